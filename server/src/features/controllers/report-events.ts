import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import {
  controllers,
  gateEvents,
  gates,
  type Controller,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { createUnpairedControllerError } from './authenticate-controller.js';
import type { reportEventsSchema } from './schemas.js';

export async function reportEvents(
  { db, clock }: Context,
  controller: Controller,
  { events }: z.output<typeof reportEventsSchema>,
): Promise<void> {
  const [gate] = await db
    .select({ id: gates.id, communityId: gates.communityId })
    .from(gates)
    .innerJoin(controllers, eq(controllers.gateId, gates.id))
    .where(eq(controllers.id, controller.id));
  if (!gate) {
    throw createUnpairedControllerError();
  }
  const now = clock.getNow();
  await db
    .insert(gateEvents)
    .values(
      events.map(({ id, type, at, reason }) => ({
        communityId: gate.communityId,
        gateId: gate.id,
        controllerId: controller.id,
        idempotencyKey: id,
        type,
        result: type === 'manual' ? ('opened' as const) : ('failed' as const),
        reason,
        // A controller whose clock is ahead must not date an event in the future.
        at: at < now ? at : now,
      })),
    )
    .onConflictDoNothing();
}
