import { eq } from 'drizzle-orm';
import {
  communities,
  guestPasses,
  memberships,
  users,
  type Community,
  type GuestPass,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { formatGuestQrPayload } from '../passes/pass-rules.js';
import { getDenialReason } from '../scans/denial-reason.js';
import type { DenialReason } from '../scans/schemas.js';

const TOKEN_PATTERN = /^[A-Z2-7]{32}$/i;

export type VisitorPassState = Exclude<DenialReason, 'unknown'> | 'valid';

/** The states in which the code opens the gate, now or later. */
const STATES_WITH_CODE: VisitorPassState[] = [
  'valid',
  'not_started',
  'outside_schedule',
];

export interface VisitorPass {
  pass: GuestPass;
  community: Community;
  hostFirstName?: string;
  /** The answer that a scan would get now. */
  state: VisitorPassState;
  /** Absent when the pass has ended or its host is suspended. */
  qrPayload?: string;
}

export async function findVisitorPass(
  { db, clock }: Context,
  token: string,
): Promise<VisitorPass | undefined> {
  if (!TOKEN_PATTERN.test(token)) {
    return undefined;
  }
  const [row] = await db
    .select({
      pass: guestPasses,
      community: communities,
      hostStatus: memberships.status,
      hostName: users.name,
    })
    .from(guestPasses)
    .innerJoin(communities, eq(communities.id, guestPasses.communityId))
    .innerJoin(memberships, eq(memberships.id, guestPasses.membershipId))
    .innerJoin(users, eq(users.id, guestPasses.createdBy))
    .where(eq(guestPasses.token, token.toUpperCase()));
  if (!row) {
    return undefined;
  }
  const { pass, community, hostStatus, hostName } = row;
  const state =
    getDenialReason(pass, hostStatus, community.timezone, clock.getNow()) ??
    'valid';
  return {
    pass,
    community,
    hostFirstName: hostName?.split(/\s/)[0],
    state,
    qrPayload: STATES_WITH_CODE.includes(state)
      ? formatGuestQrPayload(pass.token)
      : undefined,
  };
}
