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
/** The system default of 2 hours would leave a query to an unreachable host pending that long. */
const KEEP_ALIVE_DELAY_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'database connection failed');
  };
  pool.on('error', logConnectionError);
  // The pool's listener covers idle clients only. Without a listener of its
  // own, a client that fails inside a transaction terminates the process.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  const db = drizzle({ client: pool, casing: 'snake_case' });
  db.transaction = createTransactionRunner(pool);
  return db;
}

/**
 * Drizzle's own transaction on a pool never releases the client when BEGIN
 * fails, so each lost connection would shrink the pool permanently.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  return async (runQueries, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: 'snake_case' }).transaction(
        runQueries,
        config,
      );
    } finally {
      client.release();
    }
  };
}
