import { describe, expect, it } from 'vitest';
import { createTestCommunity, createTestUser } from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';
import { DAY_MS } from '../../clock.js';
import { updateUser } from './update-user.js';

const server = useTestServer();

function inviteUser(manager, { user }) {
  return manager
    .post('/invites', { email: user.email, unit: '7', role: 'resident' })
    .expect(201);
}

describe('GET /me', () => {
  it('joins the pending invite of a user who has never had a membership', async () => {
    const { manager } = await createTestCommunity(server);
    const user = await createTestUser(server);
    await inviteUser(manager, user);

    const response = await user.get('/me');

    expect(response.body.memberships).toMatchObject([
      { status: 'active', unit: '7', community: { name: 'Cedar Ridge' } },
    ]);
  });

  it('reports a 14-day-old invite as expired without joining it', async () => {
    const { manager } = await createTestCommunity(server);
    const user = await createTestUser(server);
    await inviteUser(manager, user);
    server.clock.advanceBy(14 * DAY_MS);

    const response = await user.get('/me');

    expect(response.body.memberships).toMatchObject([
      { status: 'invited', isInviteExpired: true },
    ]);
  });

  it('leaves the invite pending for a member of another community', async () => {
    const { resident } = await createTestCommunity(server);
    const { manager } = await createTestCommunity(server);
    await inviteUser(manager, resident);

    const response = await resident.get('/me');

    expect(response.body.memberships).toMatchObject([
      { status: 'active' },
      { status: 'invited' },
    ]);
  });

  it.each([
    { deletion: 'community', path: '/community' },
    { deletion: "manager's account", path: '/me' },
  ])(
    'leaves the invite pending for a former member after the deletion of the $deletion',
    async ({ path }) => {
      const { resident, manager } = await createTestCommunity(server);
      await resident.setStatus('removed');
      await manager.delete(path).expect(204);
      await inviteUser((await createTestCommunity(server)).manager, resident);

      const response = await resident.get('/me');

      expect(response.body.memberships).toMatchObject([{ status: 'invited' }]);
    },
  );

  it('lists a new invite instead of a removed membership in the same community', async () => {
    const { resident, manager } = await createTestCommunity(server);
    await resident.setStatus('removed');
    await inviteUser(manager, resident);

    const response = await resident.get('/me');

    expect(response.body.memberships).toMatchObject([{ status: 'invited' }]);
  });
});

describe('PATCH /me', () => {
  it('changes the phone and keeps the name', async () => {
    const user = await createTestUser(server, { name: 'Dana Kim' });

    const response = await user.patch('/me', { phone: '555 010 0101' });

    expect(response.body).toMatchObject({
      name: 'Dana Kim',
      phone: '555 010 0101',
    });
  });

  it('keeps a name that another request saved after this one was authenticated', async () => {
    const user = await createTestUser(server, { name: 'Dana Kim' });
    await user.patch('/me', { name: 'Dana Reyes' }).expect(200);

    const updatedUser = await updateUser(server.context, user.user, {
      phone: '555 010 0101',
    });

    expect(updatedUser.name).toBe('Dana Reyes');
  });

  it('clears the phone when it is empty', async () => {
    const user = await createTestUser(server, { phone: '555 010 0101' });

    const response = await user.patch('/me', { phone: '' });

    expect(response.body.phone).toBeNull();
  });
});
