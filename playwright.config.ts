import {defineConfig} from '@playwright/test';
import which from 'which';
import type {HarnessOptions} from './e2e/harness';
import {phones} from './e2e/harness/phones';
import {previewUrl} from './e2e/harness/settings';

const languages = ['en', 'sq'] as const;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(command => which.sync(command, {nothrow: true}))
      .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export default defineConfig<HarnessOptions>({
  testDir: 'e2e',
  // All tests share one database, and search tests depend on the whole directory.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: phones.regular.viewport,
    // Not Kosovo's zone, so that a time formatted in the device's zone fails a test.
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'benchmark', testMatch: '*.benchmark.ts'},
    ...languages.map(language => ({
      name: `screenshots-${language}`,
      testMatch: '*.screens.ts',
      timeout: 240_000,
      use: {language, contextOptions: {reducedMotion: 'reduce' as const}},
    })),
  ],
  webServer: {
    command: 'node --import tsx e2e/harness/serve.ts',
    url: `${previewUrl}/api/readyz`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 30_000},
  },
});
