import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { controllers, gates } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { ResponseOf } from '../../http/add-route.js';
import { requireRecord } from '../../http/api-error.js';
import { getControllerStatus } from '../controllers/controller-status.js';
import type { gateSchema } from './schemas.js';

export type GateResponse = ResponseOf<typeof gateSchema>;

/** Matches the community's gates that are not deleted; with `gateId`, only that one. */
export function isCommunityGate(
  communityId: string,
  gateId?: string,
): SQL | undefined {
  return and(
    eq(gates.communityId, communityId),
    isNull(gates.deletedAt),
    gateId ? eq(gates.id, gateId) : undefined,
  );
}

export function listGates(
  context: Context,
  communityId: string,
): Promise<GateResponse[]> {
  return selectGates(context, isCommunityGate(communityId));
}

export async function getGate(
  context: Context,
  communityId: string,
  gateId: string,
): Promise<GateResponse> {
  const [gate] = await selectGates(
    context,
    isCommunityGate(communityId, gateId),
  );
  return requireRecord(gate, `gate ${gateId}`);
}

async function selectGates(
  { db, clock }: Context,
  condition: SQL | undefined,
): Promise<GateResponse[]> {
  const rows = await db
    .select({ gate: gates, controller: controllers })
    .from(gates)
    .leftJoin(controllers, eq(controllers.gateId, gates.id))
    .where(condition)
    .orderBy(gates.createdAt, gates.id);
  return rows.map(({ gate, controller }) => ({
    id: gate.id,
    communityId: gate.communityId,
    name: gate.name,
    openSeconds: gate.openSeconds,
    controllerId: controller?.id ?? null,
    controller: controller && {
      id: controller.id,
      status: getControllerStatus(controller, clock.getNow()),
      lastSeenAt: controller.lastSeenAt,
      firmwareVersion: controller.firmwareVersion,
    },
  }));
}
