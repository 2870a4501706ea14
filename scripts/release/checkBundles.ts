// Builds the release bundle of each platform and compiles it with hermesc, as Gradle and Xcode do.
import {TraceMap} from '@jridgewell/trace-mapping';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {listDevelopmentSources, sumBytecodeByPackage} from './bundleReport';

const maxBytecodeBytes = 6_000_000;
const reportedPackageCount = 15;
const outputDirectory = 'build/bundles';
const hermescByPlatform: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.join(
  'node_modules/hermes-compiler/hermesc',
  hermescByPlatform[process.platform] ?? 'linux64-bin/hermesc',
);

const readMap = (file: string) =>
  new TraceMap(readFileSync(`${file}.map`, 'utf8'));

function buildBundle(platform: string, bundlePath: string) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      stdio: 'inherit',
      env: {VIZITA_API_URL: 'https://api.vizita.example', ...process.env},
    },
  );
}

function printSizes(
  platform: string,
  totalBytes: number,
  bytesByPackage: Map<string, number>,
) {
  const formatRow = ([name, bytes]: [string, number]) =>
    `${(bytes / 1000).toFixed(0).padStart(7)} kB  ${name}`;
  const rows = [...bytesByPackage].sort((a, b) => b[1] - a[1]);
  const instructionBytes = rows.reduce((sum, [, bytes]) => sum + bytes, 0);

  console.log(formatRow([`${platform} bytecode, of which:`, totalBytes]));
  console.log(
    formatRow([
      '(strings, literals and function tables)',
      totalBytes - instructionBytes,
    ]),
  );
  console.log(rows.slice(0, reportedPackageCount).map(formatRow).join('\n'));
}

function checkBundle(platform: string) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  execFileSync(
    hermesc,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );

  const bundleMap = readMap(bundlePath);
  const totalBytes = statSync(bytecodePath).size;
  printSizes(
    platform,
    totalBytes,
    sumBytecodeByPackage(readMap(bytecodePath), bundleMap),
  );

  const sources = bundleMap.sources.map(source =>
    path.relative('.', source ?? '').replaceAll(path.sep, '/'),
  );
  if (!sources.includes('App.tsx')) {
    throw new Error(`The source map of ${bundlePath} does not list App.tsx.`);
  }
  const developmentSources = listDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}.`);
  }
  if (totalBytes > maxBytecodeBytes) {
    throw new Error(
      `${bytecodePath} has ${totalBytes} bytes; the limit is ${maxBytecodeBytes}.`,
    );
  }
}

const requestedPlatforms = process.argv.slice(2);
mkdirSync(outputDirectory, {recursive: true});
(requestedPlatforms.length > 0
  ? requestedPlatforms
  : ['android', 'ios']
).forEach(checkBundle);
