import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { sendNotification } from '../../db/notifications.js';
import { getOnlyRow } from '../../db/rows.js';
import { controllers, gates } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../http/api-error.js';
import { getGate, isCommunityGate, type GateResponse } from './list-gates.js';
import type { createGateSchema, updateGateSchema } from './schemas.js';

/** Keeps the gate list within one page. */
const MAX_GATES_PER_COMMUNITY = 50;

export async function createGate(
  context: Context,
  communityId: string,
  input: z.output<typeof createGateSchema>,
): Promise<GateResponse> {
  const { db, clock } = context;
  if (
    (await db.$count(gates, isCommunityGate(communityId))) >=
    MAX_GATES_PER_COMMUNITY
  ) {
    throw new ApiError(
      'gate_limit_reached',
      `a community has at most ${MAX_GATES_PER_COMMUNITY} gates`,
    );
  }
  const gate = getOnlyRow(
    await db
      .insert(gates)
      .values({ ...input, communityId, createdAt: clock.getNow() })
      .returning(),
  );
  return getGate(context, communityId, gate.id);
}

export async function updateGate(
  context: Context,
  communityId: string,
  gateId: string,
  changes: z.output<typeof updateGateSchema>,
): Promise<GateResponse> {
  const { db } = context;
  if (Object.keys(changes).length > 0) {
    await db
      .update(gates)
      .set(changes)
      .where(isCommunityGate(communityId, gateId));
  }
  const gate = await getGate(context, communityId, gateId);
  if (gate.controller) {
    // The controller displays the gate's name.
    await sendNotification(db, 'controller_changed', {
      id: gate.controller.id,
    });
  }
  return gate;
}

/** Hides the gate and unpairs its controller. The gate's events remain. */
export async function deleteGate(
  { db, clock }: Context,
  communityId: string,
  gateId: string,
): Promise<void> {
  await db.transaction(async (transaction) => {
    const [gate] = await transaction
      .update(gates)
      .set({ deletedAt: clock.getNow() })
      .where(isCommunityGate(communityId, gateId))
      .returning();
    requireRecord(gate, `gate ${gateId}`);
    await transaction
      .update(controllers)
      .set({ gateId: null })
      .where(eq(controllers.gateId, gateId));
  });
}
