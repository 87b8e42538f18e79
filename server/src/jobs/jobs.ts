import { sql } from 'drizzle-orm';
import type { JobHelpers } from 'graphile-worker';
import type { Queryable } from '../db/database.js';
import type { Context } from '../dependencies.js';

const DEFAULT_MAX_ATTEMPTS = 10;

export interface TaskDefinition {
  name: string;
  /** A crontab time pattern. One instance runs each occurrence. */
  cronPattern?: string;
  /** A rejection makes the queue retry the job with exponential backoff. */
  run(context: Context, payload: unknown, helpers: JobHelpers): Promise<void>;
}

interface JobOptions {
  delayMs?: number;
  maxAttempts?: number;
  /** Jobs with a lower value run first. */
  priority?: number;
  /** Replaces the pending job that has the same key. */
  jobKey?: string;
}

/** Adds one job per payload. Inside a transaction, the jobs commit with it. */
export async function enqueueJobs(
  db: Queryable,
  taskName: string,
  payloads: object[],
  {
    delayMs = 0,
    maxAttempts = DEFAULT_MAX_ATTEMPTS,
    priority = 0,
    jobKey,
  }: JobOptions = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${taskName},
      payload,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${maxAttempts},
      priority => ${priority},
      job_key => ${jobKey ?? null}
    )
    from json_array_elements(${JSON.stringify(payloads)}) as payload
  `);
}

/**
 * Releases the jobs that have been locked since before `cutoff`, whose instance
 * crashed or lost its connection. The queue itself would wait 4 hours.
 */
export async function unlockAbandonedJobs(
  db: Queryable,
  cutoff: Date,
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${cutoff}
  `);
}
