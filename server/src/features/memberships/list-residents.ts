import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { getOnlyRow } from '../../db/rows.js';
import { memberships, type Membership } from '../../db/schema/index.js';
import { containsText } from '../../db/search.js';
import type { Context } from '../../dependencies.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { matchesExpiredInvite } from './invite-expiry.js';
import type {
  residentCountsSchema,
  residentListQuerySchema,
} from './schemas.js';
import {
  selectResidentRows,
  toResident,
  type Resident,
} from './select-residents.js';

const sortKeySchema = z.tuple([
  z.string().refine((text) => !text.includes('\0')),
  z.guid(),
]);

/** Without `status`, lists everyone except removed members. */
export async function listResidents(
  { db, clock }: Context,
  manager: Membership,
  { search, status, cursor, limit }: z.output<typeof residentListQuerySchema>,
): Promise<Page<Resident>> {
  const condition = and(
    eq(memberships.communityId, manager.communityId),
    status ? eq(memberships.status, status) : ne(memberships.status, 'removed'),
    matchesSearch(search),
    matchesRowsAfterCursor(cursor),
  );
  const rows = await selectResidentRows(db, condition, limit + 1);
  const page = createPage(rows, limit, (row) => [
    row.membership.sortName,
    row.membership.id,
  ]);
  const now = clock.getNow();
  return { ...page, items: page.items.map((row) => toResident(row, now)) };
}

export async function countResidents(
  { db, clock }: Context,
  manager: Membership,
  search: string | undefined,
): Promise<z.output<typeof residentCountsSchema>> {
  const rows = await db
    .select({
      activeCount: countWhere(eq(memberships.status, 'active')),
      invitedCount: countWhere(eq(memberships.status, 'invited')),
      suspendedCount: countWhere(eq(memberships.status, 'suspended')),
      expiredInviteCount: countWhere(matchesExpiredInvite(clock.getNow())),
    })
    .from(memberships)
    .where(
      and(
        eq(memberships.communityId, manager.communityId),
        matchesSearch(search),
      ),
    );
  return getOnlyRow(rows);
}

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

function matchesSearch(search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  return or(
    containsText(memberships.sortName, search),
    containsText(memberships.email, search),
    // The app displays "Unit 14", so a manager may type the word too.
    containsText(memberships.unit, search.replace(/^unit +/i, '')),
  );
}

function matchesRowsAfterCursor(cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [sortName, id] = decodeCursor(sortKeySchema, cursor);
  return sql`(${memberships.sortName}, ${memberships.id}) > (${sortName}, ${id})`;
}
