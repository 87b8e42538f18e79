import { z } from 'zod';
import { parseEnvironment } from '../environment.js';
import { createLogger } from '../logger.js';
import { createDatabase } from './database.js';
import { migrateDatabase } from './migrate.js';

const { DATABASE_URL } = parseEnvironment(
  z.object({ DATABASE_URL: z.url() }),
  process.env,
);
const logger = createLogger();
const pool = createDatabase(DATABASE_URL, logger).$client;
await migrateDatabase(pool);
await pool.end();
logger.info('migrations applied');
