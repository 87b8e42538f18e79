import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import {
  communities,
  memberships,
  residentPasses,
  users,
} from '../../db/schema/index.js';
import type { WalletPassContent } from './wallet-signers.js';

/** Returns undefined unless `condition` selects an active member with a Wallet code. */
export async function findPassContent(
  db: Database,
  condition: SQL | undefined,
): Promise<WalletPassContent | undefined> {
  const [row] = await db
    .select({
      membershipId: memberships.id,
      walletSerial: residentPasses.walletSerial,
      communityName: communities.name,
      residentName: users.name,
      unit: memberships.unit,
    })
    .from(residentPasses)
    .innerJoin(memberships, eq(memberships.id, residentPasses.membershipId))
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.status, 'active'), condition));
  if (!row?.walletSerial) {
    return undefined;
  }
  return {
    ...row,
    walletSerial: row.walletSerial,
    residentName: row.residentName ?? 'Resident',
  };
}
