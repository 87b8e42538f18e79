import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';

const migrationsDirectory = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies the job queue's migrations, then the server's own. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  await runMigrations({ pgPool: pool });
  await migrate(drizzle({ client: pool }), {
    migrationsFolder: migrationsDirectory,
  });
}
