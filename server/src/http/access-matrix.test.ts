import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCommunity, createTestMember } from '../../test/fixtures.js';
import { TestClient } from '../../test/test-client.js';
import { useTestServer } from '../../test/test-server.js';
import { createApiRouter } from '../api-router.js';
import { addMilliseconds, HOUR_MS } from '../clock.js';
import type { AccessLevel } from './access.js';
import type { Route } from './add-route.js';

const server = useTestServer();
const { routes } = createApiRouter();

type Fixture = Awaited<ReturnType<typeof createTestCommunity>>;

/** Each caller addresses the fixture's community. */
const callerFactories = {
  anonymous: () => server.anonymous,
  suspendedManager: ({ community }: Fixture) =>
    createTestMember(server, community.id, {
      role: 'manager',
      status: 'suspended',
    }),
  resident: ({ resident }: Fixture) => resident,
  otherManager: async ({ community }: Fixture) => {
    const { manager } = await createTestCommunity(server);
    return new TestClient(server.url, {
      ...manager.headers,
      'X-Community-Id': community.id,
    });
  },
  controller: ({ controller }: Fixture) => controller,
};
type Caller = keyof typeof callerFactories;

const callers = Object.keys(callerFactories) as Caller[];

const controllerRefusals = {
  anonymous: 401,
  suspendedManager: 401,
  resident: 401,
  otherManager: 401,
};
const userRefusals = { anonymous: 401, controller: 401 };
const memberRefusals = {
  ...userRefusals,
  suspendedManager: 403,
  otherManager: 403,
};

/** The status that a refused caller receives. An absent caller is allowed. */
const refusalStatuses: Record<AccessLevel, Partial<Record<Caller, number>>> = {
  public: {},
  user: userRefusals,
  member: memberRefusals,
  manager: { ...memberRefusals, resident: 403 },
  controller: controllerRefusals,
  controllerSecret: controllerRefusals,
};

const matrix = routes.flatMap((route) =>
  callers.map((caller) => ({
    route,
    operationId: route.operationId,
    caller,
    expectedStatus: refusalStatuses[route.access][caller],
  })),
);

/** Sends `route` with the ids of the fixture's records and returns the status. */
async function fetchStatus(client: TestClient, route: Route, fixture: Fixture) {
  const pass = await fixture.resident.createGuestPass();
  const scan = await fixture.controller.validateScan(pass.qrPayload);
  const recordIds: Record<string, string> = {
    controllerId: fixture.controller.id,
    eventId: scan.eventId,
    gateId: fixture.gate.id,
    membershipId: fixture.resident.membership.id,
    passId: pass.id,
  };
  const path = route.path.replace(
    /:(\w+)/g,
    (_match, name) => recordIds[name] ?? randomUUID(),
  );
  // These fields pass the validation that precedes a handler's own access check.
  const body = {
    qrPayload: pass.qrPayload,
    guestName: 'Maria Lopez',
    maxUses: 2,
    expiresAt: addMilliseconds(new Date(), HOUR_MS),
  };
  // Unlike supertest, fetch resolves before an event stream ends.
  const response = await fetch(server.url + path, {
    method: route.method.toUpperCase(),
    headers: { ...client.headers, 'Content-Type': 'application/json' },
    body: route.body && JSON.stringify(body),
  });
  await response.body?.cancel();
  return response.status;
}

describe('access matrix', () => {
  it.each(matrix.filter(({ expectedStatus }) => expectedStatus))(
    '$operationId returns $expectedStatus to $caller',
    async ({ route, caller, expectedStatus }) => {
      const fixture = await createTestCommunity(server);
      const client = await callerFactories[caller](fixture);

      expect(await fetchStatus(client, route, fixture)).toBe(expectedStatus);
    },
  );

  it.each(matrix.filter(({ expectedStatus }) => !expectedStatus))(
    '$operationId allows $caller',
    async ({ route, caller }) => {
      const fixture = await createTestCommunity(server);
      const client = await callerFactories[caller](fixture);

      expect(await fetchStatus(client, route, fixture)).not.toBeOneOf([
        401, 403, 500,
      ]);
    },
  );

  it.each(routes.filter(({ path }) => /:\w+Id\b/.test(path)))(
    "$operationId returns 404 for another community's record",
    async (route) => {
      const fixture = await createTestCommunity(server);
      const { manager: otherManager } = await createTestCommunity(server);

      expect(await fetchStatus(otherManager, route, fixture)).toBe(404);
    },
  );
});

// The matrix derives its expectations from the declared levels, so these tests check the declarations.
describe('declared access levels', () => {
  function listOperations(access: AccessLevel) {
    return routes
      .filter((route) => route.access === access)
      .map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  }

  it('makes only the intended operations public', () => {
    expect(listOperations('public').sort()).toEqual([
      'GET /health',
      'POST /auth/code',
      'POST /auth/token',
      'POST /auth/verify',
      'POST /controller/register',
      'POST /usage-events',
    ]);
  });

  it.each([
    'PATCH /community',
    'DELETE /community',
    'POST /gates',
    'PATCH /gates/:gateId',
    'DELETE /gates/:gateId',
    'POST /controllers/pair',
    'DELETE /controllers/:controllerId',
    'GET /events/export',
    'POST /invites',
    'POST /invites/preview',
    'POST /invites/batch',
    'POST /invites/resend-expired',
    'POST /invites/:membershipId/resend',
    'GET /residents',
    'GET /residents/counts',
    'GET /residents/:membershipId',
    'PATCH /residents/:membershipId',
    'DELETE /residents/:membershipId',
    'POST /residents/:membershipId/suspend',
    'POST /residents/:membershipId/reactivate',
  ])('restricts %s to managers', (operation) => {
    expect(listOperations('manager')).toContain(operation);
  });
});
