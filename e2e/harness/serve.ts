import {dropDatabase} from '../../dev/stack/database';
import {startMailCatcher} from '../../dev/stack/mailCatcher';
import {ProcessGroup} from '../../dev/stack/ProcessGroup';
import {
  assertPortsFree,
  startPreview,
  startServer,
} from '../../dev/stack/services';
import {previewUrl, settings} from './settings';

async function runTestStack(group: ProcessGroup) {
  const {apiPort, previewPort, smtpPort, mailPort} = settings;
  for (const port of [apiPort, previewPort, smtpPort, mailPort]) {
    await assertPortsFree({E2E_BASE_PORT: port});
  }
  await dropDatabase(settings.databaseUrl);
  group.cleanUp = () => dropDatabase(settings.databaseUrl);
  await startMailCatcher(settings);
  await startServer(group, settings);
  const mode = process.argv.includes('--watch') ? 'watch' : 'build';
  await startPreview(group, settings, mode);
  console.log(`The test stack is running at ${previewUrl}.`);
}

const processGroup = new ProcessGroup();
runTestStack(processGroup).catch(processGroup.stop);
