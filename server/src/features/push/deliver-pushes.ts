import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { SECOND_MS } from '../../clock.js';
import type { Context } from '../../dependencies.js';
import { enqueueJobs } from '../../jobs/jobs.js';
import { awaitWithTimeout } from './await-with-timeout.js';
import { getBackoffMs } from './backoff.js';
import type { PushFailure } from './push-sender.js';
import { pushSourceSchema, type Push } from './push.js';
import { sendPush } from './send-push.js';

export const RETRY_TASK = 'retry_push';
/** The longest time for which a pending send occupies a worker of the job queue. */
const WORKER_TIMEOUT_MS = 250;
/** A send that is still pending after this time is repeated. */
const PENDING_SEND_TIMEOUT_MS = 30 * SECOND_MS;

export const retryPayloadSchema = z.object({
  source: pushSourceSchema,
  sessionId: z.uuid(),
  attemptNumber: z.int(),
});

/** Sends the pushes concurrently, and enqueues a retry for each device that needs one. */
export async function deliverPushes(
  context: Context,
  pushes: Push[],
  attemptNumber = 1,
): Promise<void> {
  await Promise.all(
    pushes.map((push) => deliverPush(context, push, attemptNumber)),
  );
}

async function deliverPush(
  context: Context,
  push: Push,
  attemptNumber: number,
): Promise<void> {
  const sender = context.pushSenders[push.device.platform];
  if (!sender || getRemainingLifetimeMs(context, push) <= 0) {
    return;
  }

  const attempt = sendPush(context, sender, push);
  const outcome = await awaitWithTimeout(attempt, WORKER_TIMEOUT_MS);
  if (outcome !== 'timed_out') {
    return retryIfTransient(context, push, attemptNumber, outcome);
  }

  // The worker is released while the send continues. The fallback job delivers
  // the push if the send never settles or this process stops first.
  const jobKey = randomUUID();
  await enqueueRetry(context, push, attemptNumber, {
    delayMs: PENDING_SEND_TIMEOUT_MS,
    jobKey,
  });
  attempt
    .then(async (failure) => {
      await retryIfTransient(context, push, attemptNumber, failure);
      await context.db.execute(
        sql`select graphile_worker.remove_job(${jobKey})`,
      );
    })
    .catch((error: unknown) => {
      context.logger.warn(
        { err: error },
        'recording the outcome of a push failed',
      );
    });
}

async function retryIfTransient(
  context: Context,
  push: Push,
  attemptNumber: number,
  failure: PushFailure | undefined,
): Promise<void> {
  if (failure?.kind === 'transient') {
    const delayMs = Math.max(
      getBackoffMs(attemptNumber),
      failure.retryAfterMs ?? 0,
    );
    await enqueueRetry(context, push, attemptNumber, { delayMs });
  }
}

/** Enqueues nothing when the push would have expired by then. */
async function enqueueRetry(
  context: Context,
  push: Push,
  attemptNumber: number,
  options: { delayMs: number; jobKey?: string },
): Promise<void> {
  if (options.delayMs >= getRemainingLifetimeMs(context, push)) {
    return;
  }
  const payload: z.infer<typeof retryPayloadSchema> = {
    source: push.source,
    sessionId: push.device.sessionId,
    attemptNumber: attemptNumber + 1,
  };
  await enqueueJobs(context.db, RETRY_TASK, [payload], options);
}

function getRemainingLifetimeMs({ clock }: Context, push: Push): number {
  return Date.parse(push.data.expiresAt) - clock.getNow().getTime();
}
