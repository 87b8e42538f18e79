import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { sendNotification } from '../../db/notifications.js';
import { controllers, gates } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../http/api-error.js';
import { lockCommunity } from '../memberships/lock-community.js';
import { getGate, isCommunityGate, type GateResponse } from './list-gates.js';
import type { createGateSchema, updateGateSchema } from './schemas.js';

/** Keeps the gate list within one page. */
const MAX_GATES_PER_COMMUNITY = 50;

export async function createGate(
  context: Context,
  communityId: string,
  { id = randomUUID(), ...fields }: z.output<typeof createGateSchema>,
): Promise<GateResponse> {
  await context.db.transaction(async (transaction) => {
    await lockCommunity(transaction, communityId);
    const isRetry =
      (await transaction.$count(
        gates,
        and(eq(gates.communityId, communityId), eq(gates.id, id)),
      )) > 0;
    if (isRetry) {
      return;
    }

    const gateCount = await transaction.$count(
      gates,
      isCommunityGate(communityId),
    );
    if (gateCount >= MAX_GATES_PER_COMMUNITY) {
      throw new ApiError(
        'gate_limit_reached',
        `a community has at most ${MAX_GATES_PER_COMMUNITY} gates`,
      );
    }

    const inserted = await transaction
      .insert(gates)
      .values({ ...fields, id, communityId, createdAt: context.clock.getNow() })
      .onConflictDoNothing({ target: gates.id });
    if (inserted.rowCount === 0) {
      throw new ApiError(
        'gate_id_conflict',
        `id (${id}) belongs to another community's gate`,
      );
    }
  });
  return getGate(context, communityId, id);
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
