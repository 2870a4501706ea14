import {parseArgs} from 'node:util';
import {testLogins, testPassword} from './data/testLogins';
import {dropDatabase} from './stack/database';
import {startMailCatcher, type CaughtMessage} from './stack/mailCatcher';
import {ProcessGroup} from './stack/ProcessGroup';
import {assertPortsFree, startPreview, startServer} from './stack/services';
import {getDevSettings, readPort, type StackSettings} from './stack/settings';

function printMessage({to, subject, code}: CaughtMessage) {
  const suffix = code ? `  >>> code ${code}` : '';
  console.log(`Mail to ${to.join(', ')}: ${subject}${suffix}`);
}

function printSummary(settings: StackSettings) {
  const logins = Object.values(testLogins).map(
    ({email, description}) => `    ${email.padEnd(26)}${description}`,
  );
  console.log(`
  Vizita is running. Ctrl-C stops it.

    App preview   http://127.0.0.1:${settings.previewPort}
    Server        http://127.0.0.1:${settings.apiPort}
    Caught mail   http://127.0.0.1:${settings.mailPort}

  Test logins, with the password ${testPassword}:

${logins.join('\n')}
`);
}

async function runDevStack(group: ProcessGroup) {
  const {values: flags} = parseArgs({
    options: {'skip-metro': {type: 'boolean'}, reset: {type: 'boolean'}},
  });
  const settings = getDevSettings();
  const metroPort = readPort('METRO_PORT', 8081);

  await assertPortsFree({
    API_PORT: settings.apiPort,
    PREVIEW_PORT: settings.previewPort,
    SMTP_PORT: settings.smtpPort,
    MAIL_PORT: settings.mailPort,
    ...(flags['skip-metro'] ? {} : {METRO_PORT: metroPort}),
  });
  if (flags.reset) {
    await dropDatabase(settings.databaseUrl);
  }
  await startMailCatcher(settings, printMessage);
  await startServer(group, settings);
  if (!flags['skip-metro']) {
    group.startService('Metro', process.execPath, [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      `--port=${metroPort}`,
    ]);
  }
  await startPreview(group, settings, 'watch');
  printSummary(settings);
}

const processGroup = new ProcessGroup();
runDevStack(processGroup).catch(processGroup.stop);
