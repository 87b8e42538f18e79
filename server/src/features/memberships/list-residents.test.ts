import { describe, expect, it } from 'vitest';
import {
  createTestCommunity,
  createTestMember,
} from '../../../test/fixtures.js';
import { createTestInvite, listResidents } from '../../../test/invites.js';
import { useTestServer } from '../../../test/test-server.js';
import { DAY_MS } from '../../clock.js';

const server = useTestServer();

function getNames(residents: { name: string }[]) {
  return residents.map(({ name }) => name);
}

describe('GET /residents', () => {
  it('sorts a member by the name that they change to', async () => {
    const { manager, resident } = await createTestCommunity(server);
    await resident.patch('/me', { name: 'Zoe Kim' }).expect(200);

    const { body } = await manager.get('/residents');

    expect(body.items).toMatchObject([
      { name: 'Priya Nair' },
      { name: 'Zoe Kim' },
    ]);
  });

  it('sorts by name, ignoring letter case', async () => {
    const { manager } = await createTestCommunity(server);
    await createTestInvite(manager, { name: 'eva Diaz' });

    expect(getNames(await listResidents(manager))).toEqual([
      'Dana Kim',
      'eva Diaz',
      'Priya Nair',
    ]);
  });

  it('omits removed members', async () => {
    const { manager, resident } = await createTestCommunity(server);
    await resident.setStatus('removed');

    expect(getNames(await listResidents(manager))).toEqual(['Priya Nair']);
  });

  it.each(['PEÑA', 'renee@', 'X-9', 'Unit x-9'])(
    'finds a resident by "%s"',
    async (search) => {
      const { manager } = await createTestCommunity(server);
      await createTestInvite(manager, {
        name: 'Renée Peña',
        email: 'renee@example.org',
        unit: 'X-9',
      });

      expect(getNames(await listResidents(manager, { search }))).toEqual([
        'Renée Peña',
      ]);
    },
  );

  it('treats % in the search as a literal', async () => {
    const { manager } = await createTestCommunity(server);

    expect(await listResidents(manager, { search: '%' })).toEqual([]);
  });

  it('pages between two residents with the same name', async () => {
    const { community, manager } = await createTestCommunity(server);
    await createTestMember(server, community.id, { name: 'Dana Kim' });
    const firstPage = (await manager.get('/residents', { limit: 1 })).body;

    const remainingItems = await listResidents(manager, {
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...remainingItems]).toEqual(
      await listResidents(manager),
    );
  });
});

describe('GET /residents/counts', () => {
  it('counts each status and the expired invites', async () => {
    const { manager, resident } = await createTestCommunity(server);
    await resident.setStatus('suspended');
    await createTestInvite(manager);
    server.clock.advanceBy(14 * DAY_MS);
    await createTestInvite(manager);

    const response = await manager.get('/residents/counts');

    expect(response.body).toEqual({
      activeCount: 1,
      invitedCount: 2,
      suspendedCount: 1,
      expiredInviteCount: 1,
    });
  });

  it('counts only the matches of a search', async () => {
    const { manager } = await createTestCommunity(server);

    const response = await manager.get('/residents/counts', {
      search: 'Dana K',
    });

    expect(response.body.activeCount).toBe(1);
  });
});

describe('GET /residents/{membershipId}', () => {
  it('counts only the passes that a removal would revoke', async () => {
    const { manager, resident } = await createTestCommunity(server);
    await resident.createGuestPass();
    await resident.revokeGuestPass((await resident.createGuestPass()).id);

    const response = await manager.get(`/residents/${resident.membership.id}`);

    expect(response.body.activePassCount).toBe(1);
  });

  it('lists the other current residents of the unit', async () => {
    const { community, manager, resident } = await createTestCommunity(server);
    await createTestMember(server, community.id, {
      name: 'Joon Kim',
      unit: '14',
    });
    await createTestMember(server, community.id, {
      unit: '14',
      status: 'removed',
    });

    const response = await manager.get(`/residents/${resident.membership.id}`);

    expect(getNames(response.body.otherUnitResidents)).toEqual(['Joon Kim']);
  });

  it('does not group residents who have no unit', async () => {
    const { manager } = await createTestCommunity(server);
    await createTestInvite(manager, { unit: '' });
    const invite = await createTestInvite(manager, { unit: '' });

    const response = await manager.get(`/residents/${invite.id}`);

    expect(response.body.otherUnitResidents).toEqual([]);
  });
});
