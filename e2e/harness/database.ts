import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/gatepost_dev';
const SERVER_ENV_FILE = new URL('../../server/.env', import.meta.url);

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `gatepost_e2e_${randomUUID().replaceAll('-', '')}`;
  await runStatement(getDatabaseUrl('postgres'), `CREATE DATABASE ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () =>
      runStatement(
        getDatabaseUrl('postgres'),
        `DROP DATABASE ${name} WITH (FORCE)`,
      ),
  };
}

function getDatabaseUrl(databaseName: string): string {
  const fileVariables: NodeJS.Dict<string> = existsSync(SERVER_ENV_FILE)
    ? { ...parseEnv(readFileSync(SERVER_ENV_FILE, 'utf8')) }
    : {};
  const url = new URL(
    process.env.DATABASE_URL ??
      fileVariables.DATABASE_URL ??
      DEFAULT_DATABASE_URL,
  );
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((cause: unknown) => {
    const { host } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}; check DATABASE_URL`,
      { cause },
    );
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
