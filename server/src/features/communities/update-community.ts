import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { communities, type Community } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { requireRecord } from '../../http/api-error.js';
import type { updateCommunitySchema } from './schemas.js';

export async function updateCommunity(
  { db }: Context,
  community: Community,
  changes: z.output<typeof updateCommunitySchema>,
): Promise<Community> {
  if (Object.keys(changes).length === 0) {
    return community;
  }
  const [updated] = await db
    .update(communities)
    .set(changes)
    .where(eq(communities.id, community.id))
    .returning();
  return requireRecord(updated, `community ${community.id}`);
}
