import {test as base, expect} from '@playwright/test';
import {createInstance, type TFunction} from 'i18next';
import {Factory} from '../../dev/data/Factory';
import {withClient} from '../../dev/stack/database';
import {resources} from '../../src/i18n/resources';
import {AppDriver} from './AppDriver';
import {settings} from './settings';

export interface HarnessOptions {
  /** The system language of the simulated phones. */
  language: 'en' | 'sq';
}

interface Fixtures {
  /** The phone that `page` shows. */
  app: AppDriver;
  /** Another person's phone, with a page and storage of its own. */
  secondApp: AppDriver;
  factory: Factory;
  /** The app's own translations, in `language`. */
  t: TFunction;
}

async function provideApp(
  app: AppDriver,
  provide: (app: AppDriver) => Promise<void>,
) {
  const errors: Error[] = [];
  app.page.on('pageerror', error => errors.push(error));
  await provide(app);
  expect(errors, 'uncaught errors in the app').toEqual([]);
}

export const test = base.extend<HarnessOptions & Fixtures>({
  language: ['en', {option: true}],

  app: ({page, language}, provide) =>
    provideApp(new AppDriver(page, language), provide),

  async secondApp({browser, language}, provide) {
    const context = await browser.newContext();
    await provideApp(new AppDriver(await context.newPage(), language), provide);
    await context.close();
  },

  // Playwright requires a destructuring pattern, even with no dependency.
  factory: ({}, provide) =>
    withClient(settings.databaseUrl, async client => {
      const factory = new Factory(client);
      const {startedAt} = await factory.queryRow<{startedAt: Date}>(
        'SELECT now() AS "startedAt"',
      );
      await provide(factory);
      // Later tests search the seeded directory alone.
      await factory.query(
        "UPDATE providers SET status = 'hidden' WHERE created_at >= $1",
        [startedAt],
      );
    }),

  async t({language}, provide) {
    const translate = await createInstance().init({
      resources,
      lng: language,
      interpolation: {escapeValue: false},
    });
    await provide(translate);
  },
});
