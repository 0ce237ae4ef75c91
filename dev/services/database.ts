import os from 'node:os';
import { Client, DatabaseError, defaults, escapeIdentifier, escapeLiteral } from 'pg';

// The server's driver reads an address without a host as the local socket; pg would use TCP.
defaults.host = process.platform === 'linux' ? '/var/run/postgresql' : '/tmp';
defaults.user = os.userInfo().username;

const CONNECTION_TIMEOUT_MS = 5_000;
const UNKNOWN_DATABASE_CODE = '3D000';

export async function withDatabaseClient<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return escapeIdentifier(getDatabaseName(databaseUrl));
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  await withDatabaseClient(replaceDatabaseName(databaseUrl, 'postgres'), client =>
    client.query(statement),
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await withDatabaseClient(databaseUrl, client => client.query('SELECT 1'));
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  // WITH (FORCE) fails for an ordinary role while autovacuum works on the database.
  await runMaintenanceStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${escapeLiteral(getDatabaseName(databaseUrl))} AND usename = current_user`,
  );
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)}`,
  );
}
