import { DateTime } from 'luxon';
import type { Queryable } from '../../src/db/database.js';
import { getOnlyRow } from '../../src/db/rows.js';
import {
  gateEvents,
  guestPasses,
  type GuestPass,
} from '../../src/db/schema/index.js';
import { generateScanToken } from '../../src/secrets.js';
import type { PassPlan } from './pass-plans.js';
import {
  getActorColumns,
  getMember,
  type NewGateEvent,
  type SeedContext,
} from './seed-context.js';

export async function insertPassWithEvents(
  db: Queryable,
  context: SeedContext,
  plan: PassPlan,
): Promise<void> {
  const { revocation } = plan;
  const host = getMember(context, plan.hostEmail);
  const createdAt = DateTime.min(plan.startsAt, context.now).minus({
    hours: 3,
  });
  const pass = getOnlyRow(
    await db
      .insert(guestPasses)
      .values({
        communityId: host.communityId,
        membershipId: host.id,
        createdBy: host.userId,
        guestName: plan.guestName,
        note: plan.note,
        startsAt: plan.startsAt.toJSDate(),
        expiresAt: getTimeAtOffset(plan, plan.durationHours),
        maxUses: plan.maxUses,
        usedCount: plan.entryOffsetHours?.length ?? 0,
        schedule: plan.schedule,
        token: generateScanToken(),
        status: getPlannedStatus(plan, context.now),
        revokedBy:
          revocation && getMember(context, revocation.revokerEmail).userId,
        revokedAt: revocation && getTimeAtOffset(plan, revocation.offsetHours),
        createdAt: createdAt.toJSDate(),
      })
      .returning(),
  );

  const columns = {
    ...context.mainGate,
    ...getActorColumns(host),
    passId: pass.id,
  };
  const entries = (plan.entryOffsetHours ?? []).map(
    (offsetHours, index): NewGateEvent => ({
      ...columns,
      type: 'guest_scan',
      result: 'opened',
      remainingUses: plan.maxUses === null ? null : plan.maxUses - index - 1,
      at: getTimeAtOffset(plan, offsetHours),
    }),
  );
  const denials = (plan.denials ?? []).map(
    ({ offsetHours, reason }): NewGateEvent => ({
      ...columns,
      type: 'denied_scan',
      result: 'denied',
      reason,
      at: getTimeAtOffset(plan, offsetHours),
    }),
  );
  for (const event of [...entries, ...denials]) {
    await db.insert(gateEvents).values(event);
  }
}

function getPlannedStatus(plan: PassPlan, now: DateTime): GuestPass['status'] {
  if (plan.revocation) {
    return 'revoked';
  }
  if (plan.entryOffsetHours?.length === plan.maxUses) {
    return 'exhausted';
  }
  const expiresAt = getTimeAtOffset(plan, plan.durationHours);
  return expiresAt <= now.toJSDate() ? 'expired' : 'active';
}

function getTimeAtOffset(plan: PassPlan, offsetHours: number): Date {
  return plan.startsAt.plus({ hours: offsetHours }).toJSDate();
}
