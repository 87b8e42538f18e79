import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createTestCommunity,
  createTestMember,
  type TestMember,
} from '../../../test/fixtures.js';
import { createTestInvite } from '../../../test/invites.js';
import { useTestServer } from '../../../test/test-server.js';
import { memberships } from '../../db/schema/index.js';

const server = useTestServer();

function demoteMember(caller: TestMember, target: TestMember) {
  return caller.patch(`/residents/${target.membership.id}`, {
    role: 'resident',
  });
}

function suspendMember(caller: TestMember, target: TestMember) {
  return caller.post(`/residents/${target.membership.id}/suspend`);
}

function removeMember(caller: TestMember, target: TestMember) {
  return caller.delete(`/residents/${target.membership.id}`);
}

function countActiveManagers(communityId: string) {
  return server.db.$count(
    memberships,
    and(
      eq(memberships.communityId, communityId),
      eq(memberships.role, 'manager'),
      eq(memberships.status, 'active'),
    ),
  );
}

describe.each([
  ['demoting', demoteMember],
  ['suspending', suspendMember],
  ['removing', removeMember],
])('%s a manager', (_action, sendRequest) => {
  it('returns last_manager for the only manager', async () => {
    const { manager } = await createTestCommunity(server);

    const response = await sendRequest(manager, manager);

    expect(response.body).toMatchObject({
      status: 409,
      errorCode: 'last_manager',
    });
  });

  it('returns last_manager when the other managers are invited or suspended', async () => {
    const { community, manager } = await createTestCommunity(server);
    await createTestInvite(manager, { role: 'manager' });
    await createTestMember(server, community.id, {
      role: 'manager',
      status: 'suspended',
    });

    const response = await sendRequest(manager, manager);

    expect(response.body.errorCode).toBe('last_manager');
  });

  it('succeeds when another manager is active', async () => {
    const { community, manager } = await createTestCommunity(server);
    await createTestMember(server, community.id, { role: 'manager' });

    const response = await sendRequest(manager, manager);

    expect(response.ok).toBe(true);
  });

  it(
    'leaves one manager when two act on each other concurrently',
    { repeats: 9 },
    async () => {
      const { community, manager } = await createTestCommunity(server);
      const otherManager = await createTestMember(server, community.id, {
        role: 'manager',
      });

      await Promise.all([
        sendRequest(manager, otherManager),
        sendRequest(otherManager, manager),
      ]);

      expect(await countActiveManagers(community.id)).toBe(1);
    },
  );
});
