import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { TestServer } from './test-server.js';
import { waitUntil } from './wait-until.js';

async function countBlockedQueries(server: TestServer) {
  const { rows } = await server.db.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

export async function waitForBlockedQueries(
  server: TestServer,
  queryCount: number,
) {
  await waitUntil(
    async () => (await countBlockedQueries(server)) === queryCount,
  );
}

/**
 * Blocks `sendFirst` at its first write to `table`, and resumes it once
 * `sendSecond` has either completed or blocked on a lock too.
 */
export async function interleaveRequests<First, Second>(
  server: TestServer,
  table: PgTable,
  sendFirst: () => PromiseLike<First>,
  sendSecond: () => PromiseLike<Second>,
) {
  const pendingResponses = await server.db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${table} in share mode`);
    const first = Promise.resolve(sendFirst());
    await waitForBlockedQueries(server, 1);
    let isSecondComplete = false;
    const second = Promise.resolve(sendSecond()).finally(() => {
      isSecondComplete = true;
    });
    await waitUntil(
      async () => isSecondComplete || (await countBlockedQueries(server)) === 2,
    );
    return [first, second] as const;
  });
  return Promise.all(pendingResponses);
}
