import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../logger.js';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'database connection failed');
  };
  pool.on('error', logConnectionError);
  // The pool's listener covers idle clients only. Without a listener of its
  // own, a client that fails inside a transaction terminates the process.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}
