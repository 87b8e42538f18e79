import { and, eq, gt, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import { HOUR_MS } from '../../clock.js';
import { controllers, gates } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import {
  getGate,
  isCommunityGate,
  type GateResponse,
} from '../gates/list-gates.js';
import type { pairControllerSchema } from './schemas.js';

const PAIRING_LIMIT: RateLimit = {
  name: 'pairing attempts',
  maxCount: 10,
  windowMs: HOUR_MS,
};

/** Pairs the controller that shows `pairingCode`, and unpairs the gate's previous one. */
export async function pairController(
  context: Context,
  { communityId, userId }: ActiveMembership,
  { gateId, pairingCode }: z.output<typeof pairControllerSchema>,
): Promise<GateResponse> {
  const { db, clock } = context;
  await consumeRateLimit(db, PAIRING_LIMIT, userId);
  await db.transaction(async (transaction) => {
    const [gate] = await transaction
      .select()
      .from(gates)
      .where(isCommunityGate(communityId, gateId))
      .for('no key update');
    requireRecord(gate, `gate ${gateId}`);
    await transaction
      .update(controllers)
      .set({ gateId: null })
      .where(eq(controllers.gateId, gateId));
    const paired = await transaction
      .update(controllers)
      .set({
        gateId,
        pairingCode: null,
        pairingCodeExpiresAt: null,
        offlineAlertedAt: null,
      })
      .where(
        and(
          eq(controllers.pairingCode, pairingCode),
          gt(controllers.pairingCodeExpiresAt, clock.getNow()),
        ),
      );
    if (paired.rowCount === 0) {
      throw new ApiError(
        'invalid_pairing_code',
        'pairingCode is wrong, expired or already used',
      );
    }
  });
  return getGate(context, communityId, gateId);
}

export async function unpairController(
  { db }: Context,
  communityId: string,
  controllerId: string,
): Promise<void> {
  const communityGateIds = db
    .select({ id: gates.id })
    .from(gates)
    .where(eq(gates.communityId, communityId));
  const [controller] = await db
    .update(controllers)
    .set({ gateId: null })
    .where(
      and(
        eq(controllers.id, controllerId),
        inArray(controllers.gateId, communityGateIds),
      ),
    )
    .returning();
  requireRecord(controller, `controller ${controllerId}`);
}
