import {Client, DatabaseError, escapeIdentifier} from 'pg';

const undefinedDatabaseCode = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return escapeIdentifier(name);
}

export async function withClient<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
  } catch (cause) {
    const {host} = new URL(databaseUrl);
    const reason = cause instanceof Error && cause.message;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${reason || 'connection refused'}). Start it, or set DATABASE_URL.`,
      {cause},
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

async function runMaintenanceStatement(databaseUrl: string, sql: string) {
  await withClient(replaceDatabaseName(databaseUrl, 'postgres'), client =>
    client.query(sql),
  );
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    await withClient(databaseUrl, client => client.query('SELECT 1'));
  } catch (error) {
    const cause = error instanceof Error && error.cause;
    if (!(
      cause instanceof DatabaseError && cause.code === undefinedDatabaseCode
    )) {
      throw error;
    }
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedName(databaseUrl)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string) {
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}
