import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCommunity, createTestUser } from '../../../test/fixtures.js';
import type { TestClient } from '../../../test/test-client.js';
import { useTestServer } from '../../../test/test-server.js';

const server = useTestServer();
const validFields = { name: 'Oak Park', timezone: 'Asia/Kolkata' };

function createCommunities(
  user: TestClient,
  requestCount: number,
  fields = {},
) {
  return Promise.all(
    Array.from({ length: requestCount }, () =>
      user.post('/communities', { ...validFields, ...fields }).expect(201),
    ),
  );
}

describe('POST /communities', () => {
  it('applies the default settings', async () => {
    const user = await createTestUser(server);

    const response = await user.post('/communities', validFields);

    expect(response.body).toMatchObject({
      defaultPassHours: 24,
      maxPassUses: 50,
      residentsSeeAll: false,
    });
  });

  it('makes the caller an active manager', async () => {
    const user = await createTestUser(server);

    await user.post('/communities', { ...validFields, unit: '2' }).expect(201);

    expect((await user.get('/me')).body.memberships).toMatchObject([
      { role: 'manager', status: 'active', unit: '2' },
    ]);
  });

  it("refuses a user's sixth community in a day", async () => {
    const user = await createTestUser(server);
    await createCommunities(user, 5);

    const response = await user.post('/communities', validFields);

    expect(response.status).toBe(429);
  });

  it('returns the existing community for a repeated id', async () => {
    const user = await createTestUser(server);
    const fields = { ...validFields, id: randomUUID() };
    const first = await user.post('/communities', fields).expect(201);

    const second = await user.post('/communities', fields).expect(201);

    expect(second.body).toEqual(first.body);
  });

  it('creates one community for concurrent requests with the same id', async () => {
    const user = await createTestUser(server);
    const id = randomUUID();

    await createCommunities(user, 3, { id });

    expect((await user.get('/me')).body.memberships).toMatchObject([
      { communityId: id },
    ]);
  });

  it('counts concurrent requests with the same id once toward the daily limit', async () => {
    const user = await createTestUser(server);
    await createCommunities(user, 3, { id: randomUUID() });
    await createCommunities(user, 3);

    const response = await user.post('/communities', validFields);

    expect(response.status).toBe(201);
  });

  it('accepts a repeated id after the daily limit is reached', async () => {
    const user = await createTestUser(server);
    const fields = { ...validFields, id: randomUUID() };
    await user.post('/communities', fields).expect(201);
    await createCommunities(user, 4);

    const response = await user.post('/communities', fields);

    expect(response.status).toBe(201);
  });

  it("refuses the id of another user's community", async () => {
    const { community } = await createTestCommunity(server);
    const user = await createTestUser(server);

    const response = await user.post('/communities', {
      ...validFields,
      id: community.id,
    });

    expect(response.body).toMatchObject({
      status: 409,
      errorCode: 'community_id_conflict',
    });
  });

  it('refuses the id of a community in which the caller is a resident', async () => {
    const { community, resident } = await createTestCommunity(server);

    const response = await resident.post('/communities', {
      ...validFields,
      id: community.id,
    });

    expect(response.body).toMatchObject({
      status: 409,
      errorCode: 'community_id_conflict',
    });
  });
});

describe('PATCH /community', () => {
  it('changes only the given settings', async () => {
    const { manager } = await createTestCommunity(server);

    const response = await manager.patch('/community', {
      residentsSeeAll: true,
    });

    expect(response.body).toMatchObject({
      name: 'Cedar Ridge',
      residentsSeeAll: true,
    });
  });

  it.each([
    ['timezone', 'Mars/Olympus'],
    ['defaultPassHours', 721],
    ['maxPassUses', 51],
    ['name', ''],
  ])('refuses %s %j', async (field, value) => {
    const { manager } = await createTestCommunity(server);

    const response = await manager.patch('/community', { [field]: value });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });
});
