import { describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '../../clock.js';

const server = useTestServer();

async function listGuestNames(member, query) {
  const response = await member.get('/passes', query).expect(200);
  return response.body.items.map((pass) => pass.guestName);
}

async function createNamedPasses(member, guestNames) {
  for (const guestName of guestNames) {
    server.clock.advanceBy(SECOND_MS);
    await member.createGuestPass({ guestName });
  }
}

/** Creates one pass per status, named after it. The sweep has not run. */
async function createPassInEachStatus({ resident, controller }) {
  await resident.createGuestPass({ guestName: 'active' });
  await resident.createGuestPass({
    guestName: 'expired',
    expiresAt: addMilliseconds(server.clock.getNow(), HOUR_MS),
  });
  await resident.revokeGuestPass(
    (await resident.createGuestPass({ guestName: 'revoked' })).id,
  );
  await controller.validateScan(
    (await resident.createGuestPass({ guestName: 'exhausted', maxUses: 1 }))
      .qrPayload,
  );
  server.clock.advanceBy(2 * HOUR_MS);
}

describe('GET /passes', () => {
  it.each([
    [['active']],
    [['expired']],
    [['revoked']],
    [['exhausted', 'expired']],
  ])('filters by status %j', async (status) => {
    const fixture = await createTestCommunity(server);
    await createPassInEachStatus(fixture);

    const guestNames = await listGuestNames(fixture.resident, { status });

    expect(guestNames.sort()).toEqual(status);
  });

  it.each([
    ['LOPEZ', ['Maria Lopez']],
    ['%', ['100% Pools']],
    ['_', []],
  ])('searches guest names for %s', async (search, expected) => {
    const { resident } = await createTestCommunity(server);
    await createNamedPasses(resident, ['Maria Lopez', '100% Pools']);

    expect(await listGuestNames(resident, { search })).toEqual(expected);
  });

  it('continues after nextCursor, newest first', async () => {
    const { resident } = await createTestCommunity(server);
    await createNamedPasses(resident, ['first', 'second', 'third', 'fourth']);
    const firstPage = await resident.get('/passes', { limit: 2 });

    const secondPage = await resident.get('/passes', {
      limit: 2,
      cursor: firstPage.body.nextCursor,
    });

    expect(secondPage.body).toMatchObject({
      items: [{ guestName: 'second' }, { guestName: 'first' }],
      nextCursor: null,
    });
  });

  it.each([
    ['own', ['of the manager']],
    ['community', ['of the manager', 'of the resident']],
  ])("lists a manager's scope %s", async (scope, expected) => {
    const { resident, manager } = await createTestCommunity(server);
    await createNamedPasses(resident, ['of the resident']);
    await createNamedPasses(manager, ['of the manager']);

    expect(await listGuestNames(manager, { scope })).toEqual(expected);
  });

  it('filters scope community by membershipId', async () => {
    const { resident, manager } = await createTestCommunity(server);
    await createNamedPasses(resident, ['of the resident']);
    await createNamedPasses(manager, ['of the manager']);

    const guestNames = await listGuestNames(manager, {
      scope: 'community',
      membershipId: resident.membership.id,
    });

    expect(guestNames).toEqual(['of the resident']);
  });

  it("lists nothing for another community's membershipId", async () => {
    const { resident } = await createTestCommunity(server);
    const { manager } = await createTestCommunity(server);
    await resident.createGuestPass();

    const guestNames = await listGuestNames(manager, {
      scope: 'community',
      membershipId: resident.membership.id,
    });

    expect(guestNames).toEqual([]);
  });

  it('refuses scope community to a resident', async () => {
    const { resident } = await createTestCommunity(server);

    const response = await resident.get('/passes', { scope: 'community' });

    expect(response.status).toBe(403);
  });
});
