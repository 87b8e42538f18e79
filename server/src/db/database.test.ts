import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { useTestServer } from '../../test/test-server.js';
import { createDatabase } from './database.js';
import { isConnectionError } from './errors.js';

const server = useTestServer();

function createTestDatabase(databaseUrl = server.databaseUrl) {
  const db = createDatabase(databaseUrl, server.logger);
  onTestFinished(() => db.$client.end());
  return db;
}

const terminateOwnConnection = sql`select pg_terminate_backend(pg_backend_pid())`;

describe('db.transaction', () => {
  it('frees its pool slot when the connection is lost before BEGIN', async () => {
    const db = createTestDatabase();
    db.$client.once('acquire', (client) => client.connection.stream.destroy());

    await expect(db.transaction(async () => undefined)).rejects.toThrow();

    expect(db.$client.totalCount).toBe(0);
  });
});

describe('isConnectionError', () => {
  it('is true when the connection is terminated during a query', async () => {
    await expect(
      createTestDatabase().execute(terminateOwnConnection),
    ).rejects.toSatisfy(isConnectionError);
  });

  it('is true when the connection is terminated during a transaction', async () => {
    await expect(
      createTestDatabase().transaction((transaction) =>
        transaction.execute(terminateOwnConnection),
      ),
    ).rejects.toSatisfy(isConnectionError);
  });

  it('is false for an error in the statement', async () => {
    await expect(server.db.execute(sql`select 1 / 0`)).rejects.not.toSatisfy(
      isConnectionError,
    );
  });
});
