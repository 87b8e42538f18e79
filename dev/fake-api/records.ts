import type { Schemas } from '../../src/api';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

let lastIdNumber = 0;

/** A UUID that is unique within the test file. */
export function createId(): string {
  lastIdNumber += 1;
  return `00000000-0000-4000-8000-${String(lastIdNumber).padStart(12, '0')}`;
}

export function createUser(
  overrides: Partial<Schemas['User']> = {},
): Schemas['User'] {
  return {
    id: createId(),
    email: 'dana@example.org',
    name: 'Dana Kim',
    phone: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createCommunity(
  overrides: Partial<Schemas['Community']> = {},
): Schemas['Community'] {
  return {
    id: createId(),
    name: 'Cedar Ridge',
    timezone: 'America/Los_Angeles',
    defaultPassHours: 24,
    maxPassUses: 50,
    residentsSeeAll: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createMembership({
  community = createCommunity(),
  ...overrides
}: Partial<Schemas['OwnMembership']> = {}): Schemas['OwnMembership'] {
  return {
    id: createId(),
    communityId: community.id,
    community,
    unit: '14',
    role: 'resident',
    status: 'active',
    invitedName: null,
    invitedAt: CREATED_AT,
    isInviteExpired: false,
    joinedAt: CREATED_AT,
    ...overrides,
  };
}

export function createGate(
  overrides: Partial<Schemas['Gate']> = {},
): Schemas['Gate'] {
  const {
    controller = {
      id: createId(),
      status: 'online',
      lastSeenAt: new Date().toISOString(),
      firmwareVersion: '1.0.0',
    },
  } = overrides;
  return {
    id: createId(),
    communityId: createId(),
    name: 'Main gate',
    openSeconds: 5,
    controllerId: controller?.id ?? null,
    controller,
    ...overrides,
  };
}
