import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../src/db/database.js';
import { getOnlyRow } from '../../src/db/rows.js';
import { controllers, gates } from '../../src/db/schema/index.js';
import { hashSecret } from '../../src/secrets.js';
import type { EventSource } from './seed-context.js';

export async function insertPairedGate(
  db: Queryable,
  values: typeof gates.$inferInsert,
  now: Date,
): Promise<EventSource> {
  const gate = getOnlyRow(await db.insert(gates).values(values).returning());
  const controllerId = randomUUID();
  await db.insert(controllers).values({
    id: controllerId,
    gateId: gate.id,
    secretHash: hashSecret(deriveSecret(controllerId)),
    firmwareVersion: '1.0.0',
    lastSeenAt: now,
    createdAt: gate.createdAt,
  });
  return { communityId: gate.communityId, gateId: gate.id, controllerId };
}

/** Returns the credentials with which the simulator runs the seeded controllers. */
export async function listSeededControllers(
  db: Queryable,
): Promise<{ controllerId: string; secret: string }[]> {
  const rows = await db
    .select()
    .from(controllers)
    .orderBy(controllers.createdAt);
  return rows
    .filter(({ id, secretHash }) => hashSecret(deriveSecret(id)) === secretHash)
    .map(({ id }) => ({ controllerId: id, secret: deriveSecret(id) }));
}

/** The database stores only a hash, so a seeded secret is derived to survive a restart. */
function deriveSecret(controllerId: string): string {
  return hashSecret(`seeded-controller:${controllerId}`);
}
