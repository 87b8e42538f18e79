import { DAY_MS } from '../../clock.js';
import type { Queryable } from '../../db/database.js';
import type { Membership } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import {
  consumeRateLimit,
  refundRateLimit,
  type RateLimit,
} from '../../http/rate-limit.js';
import { enqueueJobs } from '../../jobs/jobs.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import { inviteMailTask } from './invite-mail.js';

export const INVITE_LIMIT: RateLimit = {
  name: 'invites',
  maxCount: 10_000,
  windowMs: DAY_MS,
};

/** A higher number sorts later, so that the query for push jobs does not scan a roster import's jobs. */
const JOB_PRIORITY = 10;
/** With exponential backoff, the attempts span about 22 hours. */
const JOB_MAX_ATTEMPTS = 13;

/**
 * Runs `writeInvites` in a transaction and enqueues a mail for each of the at
 * most `maxCount` rows that it returns. Only those count toward INVITE_LIMIT.
 */
export async function sendInvites(
  { db }: Context,
  manager: ActiveMembership,
  maxCount: number,
  writeInvites: (transaction: Queryable) => Promise<Membership[]>,
): Promise<Membership[]> {
  let invites: Membership[] = [];
  try {
    await consumeRateLimit(db, INVITE_LIMIT, manager.userId, maxCount);
    invites = await db.transaction(async (transaction) => {
      const rows = await writeInvites(transaction);
      const payloads = rows.map(({ id }) => ({ membershipId: id }));
      await enqueueJobs(transaction, inviteMailTask.name, payloads, {
        priority: JOB_PRIORITY,
        maxAttempts: JOB_MAX_ATTEMPTS,
      });
      return rows;
    });
    return invites;
  } finally {
    if (invites.length < maxCount) {
      await refundRateLimit(
        db,
        INVITE_LIMIT,
        manager.userId,
        maxCount - invites.length,
      );
    }
  }
}
