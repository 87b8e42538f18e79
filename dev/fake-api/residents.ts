import type { Schemas } from '../../src/api';
import { createNotFoundResponse, type Handlers } from './handlers';
import { createId } from './records';

type Resident = Schemas['ResidentDetail'];

export interface ResidentsState {
  residents: Resident[];
  /** The response to any uploaded roster file. */
  rosterPreview: Schemas['RosterPreview'];
}

export function createResidentsState(): ResidentsState {
  return { residents: [], rosterPreview: { sheetName: null, rows: [] } };
}

export function createResident(overrides: Partial<Resident> = {}): Resident {
  return {
    id: createId(),
    communityId: createId(),
    userId: createId(),
    email: 'sam@example.org',
    name: 'Sam Patel',
    phone: null,
    unit: '22',
    role: 'resident',
    status: 'active',
    invitedAt: '2027-01-02T20:00:00.000Z',
    inviteExpiresAt: null,
    isInviteExpired: false,
    joinedAt: '2027-01-03T20:00:00.000Z',
    activePassCount: 0,
    otherUnitResidents: [],
    ...overrides,
  };
}

export function createInvite(overrides: Partial<Resident> = {}): Resident {
  return createResident({
    status: 'invited',
    userId: null,
    joinedAt: null,
    ...overrides,
  });
}

function searchResidents(
  { residents }: ResidentsState,
  query: URLSearchParams,
): Resident[] {
  const search = query.get('search') ?? '';
  return residents.filter(({ name, email }) =>
    (name ?? email).includes(search),
  );
}

function updateResident(
  { residents }: ResidentsState,
  membershipId: string,
  changes: Partial<Resident>,
): Resident | Response {
  const resident = residents.find(({ id }) => id === membershipId);
  return resident ? Object.assign(resident, changes) : createNotFoundResponse();
}

export const residentsHandlers: Handlers = {
  'GET /residents': (state, { query }) => ({
    items: searchResidents(state, query).filter(
      ({ status }) => status === (query.get('status') ?? status),
    ),
    nextCursor: null,
  }),
  'GET /residents/counts': (state, { query }) => {
    const matches = searchResidents(state, query);
    const countStatus = (status: Resident['status']): number =>
      matches.filter((resident) => resident.status === status).length;
    return {
      activeCount: countStatus('active'),
      invitedCount: countStatus('invited'),
      suspendedCount: countStatus('suspended'),
      expiredInviteCount: matches.filter((resident) => resident.isInviteExpired)
        .length,
    };
  },
  'GET /residents/{membershipId}': ({ residents }, { params }) =>
    residents.find(({ id }) => id === params.membershipId) ??
    createNotFoundResponse(),
  'PATCH /residents/{membershipId}': (state, { params, body }) =>
    updateResident(state, params.membershipId, body),
  'DELETE /residents/{membershipId}': (state, { params }) => {
    state.residents = state.residents.filter(
      ({ id }) => id !== params.membershipId,
    );
  },
  'POST /residents/{membershipId}/suspend': (state, { params }) =>
    updateResident(state, params.membershipId, { status: 'suspended' }),
  'POST /residents/{membershipId}/reactivate': (state, { params }) =>
    updateResident(state, params.membershipId, { status: 'active' }),
  'POST /invites': ({ residents }, { body }) => {
    const invite = createInvite(body);
    residents.push(invite);
    return invite;
  },
  'POST /invites/{membershipId}/resend': (state, { params }) =>
    updateResident(state, params.membershipId, { isInviteExpired: false }),
  'POST /invites/resend-expired': (state) => {
    const expiredInvites = state.residents.filter(
      (resident) => resident.isInviteExpired,
    );
    for (const invite of expiredInvites) {
      invite.isInviteExpired = false;
    }
    return { resentCount: expiredInvites.length };
  },
  'POST /invites/preview': ({ rosterPreview }) => rosterPreview,
  'POST /invites/batch': ({ residents }, { body }) => {
    residents.push(...body.invites.map((invite) => createInvite(invite)));
    return { createdCount: body.invites.length, skippedCount: 0 };
  },
};
