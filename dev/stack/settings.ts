import path from 'node:path';

export const repositoryRoot = path.resolve(__dirname, '../..');

const defaultDatabaseUrl =
  'postgres://postgres@127.0.0.1:5432/vizita_dev?sslmode=disable';

/** Addresses of one running set of server, mail catcher and preview. */
export interface StackSettings {
  databaseUrl: string;
  /** Interface on which the server listens. */
  apiHost: string;
  apiPort: number;
  previewPort: number;
  smtpPort: number;
  /** Port on which the mail catcher serves the received messages. */
  mailPort: number;
  /** Holds the server binary, uploads and the built preview. */
  dataDirectory: string;
}

export function readPort(variable: string, defaultPort: number): number {
  const value = process.env[variable];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variable} must be a port number, got "${value}".`);
  }
  return port;
}

export function readDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || defaultDatabaseUrl;
  if (!/^postgres(ql)?:\/\/.*\/[^/?]+/.test(databaseUrl)) {
    throw new Error(
      'DATABASE_URL must look like postgres://user@host:5432/database.',
    );
  }
  return databaseUrl;
}

export function getDevSettings(): StackSettings {
  return {
    databaseUrl: readDatabaseUrl(),
    apiHost: process.env.API_HOST || '127.0.0.1',
    apiPort: readPort('API_PORT', 8080),
    previewPort: readPort('PREVIEW_PORT', 5173),
    smtpPort: readPort('SMTP_PORT', 1025),
    mailPort: readPort('MAIL_PORT', 8025),
    dataDirectory: path.join(repositoryRoot, '.dev/development'),
  };
}

export function getServerBinaryPath(settings: StackSettings): string {
  const fileName = process.platform === 'win32' ? 'vizita.exe' : 'vizita';
  return path.join(settings.dataDirectory, fileName);
}

/** The caller's environment overrides the first three values, but never the addresses. */
export function getServerEnvironment(
  settings: StackSettings,
): NodeJS.ProcessEnv {
  return {
    JWT_SECRET: 'development-only-secret-of-32-bytes-or-more',
    SMTP_FROM: 'Vizita <no-reply@vizita.test>',
    RATE_LIMIT_PER_MINUTE: '0',
    ...process.env,
    DATABASE_URL: settings.databaseUrl,
    HTTP_ADDR: `${settings.apiHost}:${settings.apiPort}`,
    PUBLIC_URL: `http://127.0.0.1:${settings.apiPort}`,
    SMTP_ADDR: `127.0.0.1:${settings.smtpPort}`,
    UPLOAD_DIRECTORY: path.join(settings.dataDirectory, 'uploads'),
  };
}
