import { and, eq, or } from 'drizzle-orm';
import type { z } from 'zod';
import { guestPasses, type Membership } from '../../db/schema/index.js';
import { containsText } from '../../db/search.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import {
  createPage,
  isBeforeCursor,
  type Page,
} from '../../http/pagination.js';
import { hasPassStatus } from './pass-rules.js';
import type { listPassesQuerySchema } from './schemas.js';
import { selectPasses, type GuestPassResponse } from './select-passes.js';

export async function listGuestPasses(
  context: Context,
  membership: Membership,
  {
    scope,
    membershipId,
    status = [],
    search,
    cursor,
    limit,
  }: z.output<typeof listPassesQuerySchema>,
): Promise<Page<GuestPassResponse>> {
  if (scope === 'community' && membership.role !== 'manager') {
    throw new ApiError(
      'forbidden',
      'scope community requires the manager role',
    );
  }
  const hostId = scope === 'own' ? membership.id : membershipId;
  const now = context.clock.getNow();
  const condition = and(
    hostId ? eq(guestPasses.membershipId, hostId) : undefined,
    or(...status.map((value) => hasPassStatus(value, now))),
    search ? containsText(guestPasses.guestName, search) : undefined,
    isBeforeCursor(guestPasses.createdAt, guestPasses.id, cursor),
  );
  const passes = await selectPasses(
    context,
    membership.communityId,
    condition,
    limit + 1,
  );
  return createPage(passes, limit, (pass) => [pass.createdAt, pass.id]);
}
