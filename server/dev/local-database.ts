import { existsSync } from 'node:fs';
import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/gatepost_dev';
const environmentFile = new URL('../.env', import.meta.url);

/** Returns DATABASE_URL from the environment or server/.env, or the default. */
export function getLocalDatabaseUrl(): string {
  if (existsSync(environmentFile)) {
    process.loadEnvFile(environmentFile);
  }
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Returns the URL of the database `databaseName` on the same server. */
export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  await withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    const existing = await client.query(
      'select from pg_database where datname = $1',
      [databaseName],
    );
    if (existing.rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)}`,
      );
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    await client.query(
      `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
    );
  });
}

async function withMaintenanceClient(
  databaseUrl: string,
  runQueries: (client: pg.Client, databaseName: string) => Promise<void>,
): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${message || code}). Start it, or set DATABASE_URL in the environment or in server/.env.`,
    );
  }
  try {
    await runQueries(client, decodeURIComponent(pathname.slice(1)));
  } finally {
    await client.end();
  }
}
