import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {
  getDevSettings,
  getServerBinaryPath,
  getServerEnvironment,
} from './stack/settings';

const settings = getDevSettings();
const binary = getServerBinaryPath(settings);

if (existsSync(binary)) {
  const {status} = spawnSync(binary, process.argv.slice(2), {
    // npm runs scripts in the repository root; file arguments are relative to the caller.
    cwd: process.env.INIT_CWD,
    env: getServerEnvironment(settings),
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} else {
  console.error('The server is not built yet. Run "npm run dev" first.');
  process.exitCode = 1;
}
