import { desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import {
  gateEvents,
  gates,
  guestPasses,
  users,
  type GateEvent,
} from '../../db/schema/index.js';

export type EventRow = Omit<
  GateEvent,
  'communityId' | 'controllerId' | 'idempotencyKey'
> & {
  gateName: string;
  actorName: string | null;
  guestName: string | null;
};

/** Returns the events that match `condition`, newest first and not yet redacted. */
export function selectEvents(
  db: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<EventRow[]> {
  return db
    .select({
      id: gateEvents.id,
      gateId: gateEvents.gateId,
      gateName: gates.name,
      type: gateEvents.type,
      result: gateEvents.result,
      reason: gateEvents.reason,
      at: gateEvents.at,
      actorUserId: gateEvents.actorUserId,
      actorName: users.name,
      membershipId: gateEvents.membershipId,
      unit: gateEvents.unit,
      passId: gateEvents.passId,
      guestName: guestPasses.guestName,
      remainingUses: gateEvents.remainingUses,
    })
    .from(gateEvents)
    .innerJoin(gates, eq(gates.id, gateEvents.gateId))
    .leftJoin(users, eq(users.id, gateEvents.actorUserId))
    .leftJoin(guestPasses, eq(guestPasses.id, gateEvents.passId))
    .where(condition)
    .orderBy(desc(gateEvents.at), desc(gateEvents.id))
    .limit(limit);
}
