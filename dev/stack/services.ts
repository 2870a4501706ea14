import {once} from 'node:events';
import {mkdir} from 'node:fs/promises';
import {createServer} from 'node:net';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {seedIfEmpty} from '../seed/seed';
import {createDatabaseIfMissing, withClient} from './database';
import type {ProcessGroup} from './ProcessGroup';
import {
  getServerBinaryPath,
  getServerEnvironment,
  type StackSettings,
} from './settings';

const startTimeoutMs = 120_000;
const pollIntervalMs = 100;
const viteCli = 'node_modules/vite/bin/vite.js';
const viteOptions = [
  '--config=dev/preview/vite.config.mts',
  '--logLevel=error',
];

/** `ports` maps the name of an environment variable to its port. */
export async function assertPortsFree(ports: Record<string, number>) {
  for (const [variable, port] of Object.entries(ports)) {
    const server = createServer().listen(port, '127.0.0.1');
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(`Port ${port} is in use. Set ${variable}.`, {cause});
    }
    await once(server.close(), 'close');
  }
}

async function waitUntilReady(url: string) {
  const deadline = Date.now() + startTimeoutMs;
  const isReady = () =>
    fetch(url).then(
      response => response.ok,
      () => false,
    );
  while (!(await isReady())) {
    if (Date.now() > deadline) {
      throw new Error(`${url} was not ready within ${startTimeoutMs} ms.`);
    }
    await setTimeout(pollIntervalMs);
  }
}

/** Builds the server, prepares its database and resolves when it is ready. */
export async function startServer(
  group: ProcessGroup,
  settings: StackSettings,
) {
  const binary = getServerBinaryPath(settings);
  const env = getServerEnvironment(settings);

  await createDatabaseIfMissing(settings.databaseUrl);
  await mkdir(path.join(settings.dataDirectory, 'uploads'), {recursive: true});
  console.log('Building the server…');
  await group.runTask('go', [
    '-C',
    'server',
    'build',
    '-o',
    binary,
    './cmd/vizita',
  ]);
  await group.runTask(binary, ['migrate'], {env});
  await withClient(settings.databaseUrl, seedIfEmpty);
  group.startService('The server', binary, ['serve'], {env});
  await waitUntilReady(`http://127.0.0.1:${settings.apiPort}/readyz`);
}

/** `watch` serves the sources with hot reload; `build` serves a production build. */
export async function startPreview(
  group: ProcessGroup,
  settings: StackSettings,
  mode: 'watch' | 'build',
) {
  const env = {
    ...process.env,
    API_PORT: String(settings.apiPort),
    PREVIEW_PORT: String(settings.previewPort),
    PREVIEW_CACHE_DIR: path.join(settings.dataDirectory, 'node_modules/vite'),
  };
  const getArgs = (...args: string[]) => [viteCli, ...args, ...viteOptions];
  const outDir = `--outDir=${path.join(settings.dataDirectory, 'preview')}`;

  if (mode === 'build') {
    await group.runTask(process.execPath, getArgs('build', outDir), {env});
  }
  const args = mode === 'build' ? getArgs('preview', outDir) : getArgs();
  group.startService('The preview', process.execPath, args, {env});
  await waitUntilReady(`http://127.0.0.1:${settings.previewPort}/`);
}
