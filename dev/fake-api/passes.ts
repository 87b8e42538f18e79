import type { Schemas } from '../../src/api';
import { createNotFoundResponse, type Handlers } from './handlers';
import { createId } from './records';
import type { FakeState } from './state';

type GuestPass = Schemas['GuestPass'];

const HOUR_MS = 3_600_000;
const DEFAULT_PAGE_SIZE = 50;

export interface PassesState {
  /** Newest first. */
  passes: GuestPass[];
}

export function createPassesState(): PassesState {
  return { passes: [] };
}

/** Stores an active, unused pass of the signed-in user that started an hour ago. */
export function addGuestPass(
  state: FakeState,
  overrides: Partial<GuestPass> = {},
): GuestPass {
  const id = overrides.id ?? createId();
  const token = id.replaceAll('-', '').toUpperCase();
  const isActive = (overrides.status ?? 'active') === 'active';
  const pass: GuestPass = {
    id,
    communityId: state.membership.communityId,
    membershipId: state.membership.id,
    createdBy: state.user.id,
    hostName: state.user.name,
    hostUnit: state.membership.unit,
    isHostSuspended: false,
    guestName: 'Maria Lopez',
    note: null,
    startsAt: new Date(Date.now() - HOUR_MS).toISOString(),
    expiresAt: new Date(Date.now() + 23 * HOUR_MS).toISOString(),
    maxUses: 2,
    usedCount: 0,
    schedule: null,
    status: 'active',
    token,
    qrPayload: `G.${token}`,
    shareUrl: `https://gate.example.org/p/${token}`,
    revokedBy: null,
    revokedByName: null,
    revokedAt: null,
    createdAt: new Date().toISOString(),
    isEditable: isActive && !overrides.usedCount,
    isDeletable: !isActive,
    ...overrides,
  };
  state.passes.unshift(pass);
  return pass;
}

function findPass(
  state: FakeState,
  passId: string | undefined,
): GuestPass | undefined {
  return state.passes.find((pass) => pass.id === passId);
}

function updatePass(
  state: FakeState,
  passId: string,
  changes: Partial<GuestPass>,
): GuestPass | Response {
  const pass = findPass(state, passId);
  return pass ? Object.assign(pass, changes) : createNotFoundResponse();
}

export const passesHandlers: Handlers = {
  'GET /passes': (state, { query }) => {
    const statuses = query.getAll('status');
    const search = (query.get('search') ?? '').toLowerCase();
    const hostId =
      query.get('scope') === 'community'
        ? query.get('membershipId')
        : state.membership.id;
    const matches = state.passes.filter(
      (pass) =>
        (statuses.length === 0 || statuses.includes(pass.status)) &&
        (hostId === null || pass.membershipId === hostId) &&
        pass.guestName.toLowerCase().includes(search),
    );
    const startIndex = Number(query.get('cursor') ?? 0);
    const endIndex =
      startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
    return {
      items: matches.slice(startIndex, endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  },

  'POST /passes': (state, { body }) =>
    findPass(state, body.id) ?? addGuestPass(state, body),

  'POST /passes/lookup': (state, { body }) => {
    const pass = state.passes.find(({ token }) => token === body.token);
    return pass
      ? { passId: pass.id, communityId: pass.communityId }
      : createNotFoundResponse();
  },

  'GET /passes/{passId}': (state, { params }) =>
    findPass(state, params.passId) ?? createNotFoundResponse(),

  'PATCH /passes/{passId}': (state, { params, body }) =>
    updatePass(state, params.passId, body),

  'POST /passes/{passId}/revoke': (state, { params }) =>
    updatePass(state, params.passId, {
      status: 'revoked',
      revokedBy: state.user.id,
      revokedByName: state.user.name,
      revokedAt: new Date().toISOString(),
      isEditable: false,
      isDeletable: true,
    }),

  'DELETE /passes/{passId}': (state, { params }) => {
    state.passes = state.passes.filter((pass) => pass.id !== params.passId);
  },
};
