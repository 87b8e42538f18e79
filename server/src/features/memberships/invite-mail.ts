import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { DAY_MS } from '../../clock.js';
import type { Queryable } from '../../db/database.js';
import {
  communities,
  memberships,
  users,
  type Membership,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import {
  consumeRateLimit,
  refundRateLimit,
  type RateLimit,
} from '../../http/rate-limit.js';
import { enqueueJobs, type TaskDefinition } from '../../jobs/jobs.js';
import { renderInviteMail } from '../../mail/messages.js';
import type { ActiveMembership } from '../auth/active-membership.js';

export const INVITE_LIMIT: RateLimit = {
  name: 'invites',
  maxCount: 10_000,
  windowMs: DAY_MS,
};

/** A higher number sorts later, so that the query for push jobs does not read past a roster import's jobs. */
const JOB_PRIORITY = 10;
/** With exponential backoff, the attempts span about 22 hours. */
const JOB_MAX_ATTEMPTS = 13;

const payloadSchema = z.object({ membershipId: z.uuid() });

export const inviteMailTask: TaskDefinition = {
  name: 'send_invite_mail',
  run: (context, payload) =>
    sendInviteMail(context, payloadSchema.parse(payload).membershipId),
};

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

async function sendInviteMail(
  { db, mailSender, settings }: Context,
  membershipId: string,
): Promise<void> {
  const [invite] = await db
    .select({
      to: memberships.email,
      name: memberships.invitedName,
      communityName: communities.name,
      inviterName: users.name,
    })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .leftJoin(users, eq(users.id, memberships.invitedBy))
    .where(
      and(eq(memberships.id, membershipId), eq(memberships.status, 'invited')),
    );
  // The invite may have been accepted or canceled since the job was enqueued.
  if (!invite) return;
  const { appDownloadUrl, publicUrl } = settings;
  await mailSender.sendMail(
    renderInviteMail({ ...invite, appDownloadUrl, publicUrl }),
  );
}
