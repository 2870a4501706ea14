import path from 'node:path';
import {replaceDatabaseName} from '../../dev/stack/database';
import {
  readDatabaseUrl,
  readPort,
  repositoryRoot,
  type StackSettings,
} from '../../dev/stack/settings';

const basePort = readPort('E2E_BASE_PORT', 4300);

/** Four consecutive ports, and a database of its own on the server at DATABASE_URL. */
export const settings: StackSettings = {
  databaseUrl: replaceDatabaseName(readDatabaseUrl(), `vizita_e2e_${basePort}`),
  apiHost: '127.0.0.1',
  apiPort: basePort,
  previewPort: basePort + 1,
  smtpPort: basePort + 2,
  mailPort: basePort + 3,
  dataDirectory: path.join(repositoryRoot, `.dev/e2e-${basePort}`),
};

export const previewUrl = `http://127.0.0.1:${settings.previewPort}`;
