import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/gatepost_dev';
const SERVER_ENV_FILE = new URL('../../server/.env', import.meta.url);

export interface TestDatabase {
  url: string;
  /** Runs one statement on a connection of its own, and returns the rows. */
  query(statement: string): Promise<pg.QueryResultRow[]>;
  terminateConnections(): Promise<void>;
  /** Affects new connections only. */
  setAcceptingConnections(isAccepting: boolean): Promise<void>;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `gatepost_e2e_${randomUUID().replaceAll('-', '')}`;
  const url = getDatabaseUrl(name);
  const runMaintenanceStatement = async (statement: string): Promise<void> => {
    await runStatement(getDatabaseUrl('postgres'), statement);
  };
  await runMaintenanceStatement(`CREATE DATABASE ${name}`);
  return {
    url,
    query: (statement) => runStatement(url, statement),
    terminateConnections: () =>
      runMaintenanceStatement(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}' AND backend_type = 'client backend'`,
      ),
    setAcceptingConnections: (isAccepting) =>
      runMaintenanceStatement(
        `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAccepting}`,
      ),
    drop: () => runMaintenanceStatement(`DROP DATABASE ${name} WITH (FORCE)`),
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
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((cause: unknown) => {
    const { host } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}; check DATABASE_URL`,
      { cause },
    );
  });
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}
