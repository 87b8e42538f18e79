import { and, eq, ne } from 'drizzle-orm';
import type { z } from 'zod';
import { HOUR_MS } from '../../clock.js';
import { memberships } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import { readRosterInSubprocess } from './roster/read-roster-in-subprocess.js';
import type { Roster } from './roster/read-roster.js';
import { RosterError } from './roster/roster-error.js';
import type { rosterPreviewSchema } from './schemas.js';

export const MAX_ROSTER_BYTES = 5 * 1024 * 1024;

const PREVIEW_LIMIT: RateLimit = {
  name: 'roster previews',
  maxCount: 60,
  windowMs: HOUR_MS,
};

export async function previewRoster(
  { db }: Context,
  manager: ActiveMembership,
  file: Uint8Array,
): Promise<z.output<typeof rosterPreviewSchema>> {
  await consumeRateLimit(db, PREVIEW_LIMIT, manager.userId);
  const { sheetName, rows } = await readUploadedRoster(file);
  const members = await db
    .select({ email: memberships.email })
    .from(memberships)
    .where(
      and(
        eq(memberships.communityId, manager.communityId),
        ne(memberships.status, 'removed'),
      ),
    );
  const memberEmails = new Set<string | null>(
    members.map(({ email }) => email),
  );
  return {
    sheetName,
    rows: rows.map((row) =>
      row.status === 'new' && memberEmails.has(row.email)
        ? { ...row, status: 'existing' }
        : row,
    ),
  };
}

async function readUploadedRoster(file: Uint8Array): Promise<Roster> {
  try {
    return await readRosterInSubprocess(file);
  } catch (error) {
    if (!(error instanceof RosterError)) throw error;
    throw new ApiError('unreadable_roster', error.message, {
      errors: [{ field: 'file', errorCode: error.reason }],
    });
  }
}
