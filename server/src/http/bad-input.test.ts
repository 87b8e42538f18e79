import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createTestCommunity } from '../../test/fixtures.js';
import { useTestServer } from '../../test/test-server.js';
import { validBodies } from '../../test/valid-bodies.js';
import { createApiRouter } from '../api-router.js';
import type { Route } from './add-route.js';

const server = useTestServer();
const { routes } = createApiRouter();
const jsonRoutes = routes.filter((route) => route.body);

let fixture: Awaited<ReturnType<typeof createTestCommunity>>;
let recordIds: Record<string, string>;

// Refused requests change nothing, so the tests share one community.
beforeAll(async () => {
  fixture = await createTestCommunity(server);
  recordIds = {
    gateId: fixture.gate.id,
    membershipId: fixture.resident.membership.id,
    passId: (await fixture.manager.createGuestPass()).id,
  };
});

/** Builds a request by an authorized caller, with `pathId` in place of a real record's id. */
function createRequest(route: Route, pathId?: string) {
  const client = route.access.startsWith('controller')
    ? fixture.controller
    : fixture.manager;
  const path = route.path.replace(
    /:(\w+)/g,
    (_match, name) => pathId ?? recordIds[name] ?? randomUUID(),
  );
  return client.request(route.method, path).type('json');
}

/** Lists one copy of `value` per leaf, with that leaf replaced. */
function replaceEachLeaf(value, replacement, path: string[] = []) {
  if (typeof value !== 'object') {
    return [{ field: path.join('.'), body: replacement }];
  }
  return Object.keys(value).flatMap((key) =>
    replaceEachLeaf(value[key], replacement, [...path, key]).map(
      ({ field, body }) => ({
        field,
        body: Object.assign(structuredClone(value), { [key]: body }),
      }),
    ),
  );
}

function createCases(
  selectedRoutes: Route[],
  listCases: (route: Route) => object[],
) {
  return selectedRoutes.flatMap((route) =>
    listCases(route).map((fields) => ({
      route,
      operationId: route.operationId,
      ...fields,
    })),
  );
}

function encodeCursor(sortKey: unknown) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

describe('a JSON body', () => {
  it.each(jsonRoutes)(
    'of $operationId has a valid example that sets every field',
    ({ operationId, body }) => {
      expect(Object.keys(body.parse(validBodies[operationId])).sort()).toEqual(
        Object.keys(body.shape).sort(),
      );
    },
  );

  it.each(
    createCases(jsonRoutes, () => [
      { text: '{"name":' },
      { text: 'null' },
      { text: '[]' },
    ]),
  )('of $operationId gets 400 when it is $text', async ({ route, text }) => {
    expect((await createRequest(route).send(text)).status).toBe(400);
  });

  it.each(jsonRoutes)(
    'of $operationId gets 413 over 256 KiB',
    async (route) => {
      const response = await createRequest(route).send({
        padding: 'a'.repeat(256 * 1024),
      });

      expect(response.status).toBe(413);
    },
  );

  describe.each([
    ['contains NUL', 'a\0b'],
    ['has 5,000 characters', 'a'.repeat(5_000)],
    ['is 2 ** 31', 2 ** 31],
    ['is an object', { nested: true }],
  ])('with a field that %s', (_description, value) => {
    // Any text that a reader decodes is a scan, which is denied as unknown.
    const cases = createCases(jsonRoutes, ({ operationId }) =>
      replaceEachLeaf(validBodies[operationId], value),
    ).filter(({ field }) => !(field === 'qrPayload' && value === 'a\0b'));

    it.each(cases)(
      'gets 400 for $field of $operationId',
      async ({ route, body }) => {
        expect((await createRequest(route).send(body)).status).toBe(400);
      },
    );
  });

  it('of validateScan is denied as unknown when qrPayload contains NUL', async () => {
    expect(await fixture.controller.validateScan('G.\0')).toMatchObject({
      reason: 'unknown',
    });
  });
});

describe('a binary body', () => {
  // The roster reader's subprocess runs the TypeScript source.
  beforeAll(() => void vi.stubEnv('NODE_OPTIONS', '--import tsx'));

  const binaryRoutes = routes.filter((route) => route.binaryBodyLimitBytes);

  it.each(binaryRoutes)(
    'of $operationId gets 413 over its limit',
    async (route) => {
      const response = await createRequest(route)
        .type('application/octet-stream')
        .send(Buffer.alloc(route.binaryBodyLimitBytes + 1));

      expect(response.status).toBe(413);
    },
  );

  it.each(
    createCases(binaryRoutes, () => [{ byteCount: 0 }, { byteCount: 100 }]),
  )(
    'of $operationId gets 400 for $byteCount NUL bytes',
    async ({ route, byteCount }) => {
      const response = await createRequest(route)
        .type('application/octet-stream')
        .send(Buffer.alloc(byteCount));

      expect(response.status).toBe(400);
    },
  );
});

describe('a path', () => {
  const pathRoutes = routes.filter((route) => route.params);

  it.each(
    createCases(pathRoutes, () => [
      { pathId: '42' },
      { pathId: '%00' },
      { pathId: '%E0%A4%A' },
    ]),
  )(
    'of $operationId gets 400 for the id $pathId',
    async ({ route, pathId }) => {
      const response = await createRequest(route, pathId).send(
        validBodies[route.operationId],
      );

      expect(response.status).toBe(400);
    },
  );

  it.each(pathRoutes)(
    'of $operationId gets 404 for an unknown id',
    async (route) => {
      const response = await createRequest(route, randomUUID()).send(
        validBodies[route.operationId],
      );

      expect(response.status).toBe(404);
    },
  );

  it.each([
    '/p/%00',
    '/p/%00/qr.png',
    '/p/%E0%A4%A',
    '/wallet/download/%00',
    '/auth/sign-in?state=%00',
  ])('%s of a page gets a 4xx', async (path) => {
    expect((await server.anonymous.get(path)).clientError).toBe(true);
  });
});

describe('a query', () => {
  const queryRoutes = routes.filter((route) => route.query);

  it.each(
    createCases(queryRoutes, ({ query }) =>
      Object.keys(query.shape).flatMap((name) => [
        { text: `${name}=a%00b` },
        { text: `${name}=a&${name}=b` },
      ]),
    ),
  )('of $operationId gets 400 for $text', async ({ route, text }) => {
    expect((await createRequest(route).query(text)).status).toBe(400);
  });

  it.each(
    createCases(
      queryRoutes.filter(({ query }) => 'cursor' in query.shape),
      () => [
        { sortKey: null },
        { sortKey: ['2027-03-01T10:00:00Z', '42'] },
        { sortKey: ['0000-01-01T00:00:00Z\0', randomUUID()] },
      ],
    ),
  )(
    'of $operationId gets 400 for a cursor that encodes $sortKey',
    async ({ route, sortKey }) => {
      const response = await createRequest(route).query({
        cursor: encodeCursor(sortKey),
      });

      expect(response.body.errors).toMatchObject([{ field: 'cursor' }]);
    },
  );
});

describe('an X-Community-Id that is not a UUID', () => {
  it.each(
    routes.filter(({ access }) => ['member', 'manager'].includes(access)),
  )('gets 400 from $operationId', async (route) => {
    const response = await createRequest(route).set('X-Community-Id', '42');

    expect(response.body.errors).toMatchObject([{ field: 'x-community-id' }]);
  });
});
