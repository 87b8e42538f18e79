import { describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import { createPendingInvite, listResidents } from '../../../test/invites.js';
import { useTestServer } from '../../../test/test-server.js';
import { DAY_MS } from '../../clock.js';

const server = useTestServer();

describe('POST /invites/{membershipId}/accept', () => {
  it('activates the membership 1 ms before the 14 days end', async () => {
    const { manager, invitee, invite } = await createPendingInvite(server);
    server.clock.advanceBy(14 * DAY_MS - 1);

    await invitee.post(`/invites/${invite.id}/accept`).expect(204);

    expect((await manager.get(`/residents/${invite.id}`)).body).toMatchObject({
      status: 'active',
      userId: invitee.user.id,
    });
  });

  it('returns invite_expired after 14 days', async () => {
    const { invitee, invite } = await createPendingInvite(server);
    server.clock.advanceBy(14 * DAY_MS);

    const response = await invitee.post(`/invites/${invite.id}/accept`);

    expect(response.body).toMatchObject({
      status: 409,
      errorCode: 'invite_expired',
    });
  });

  it('accepts an expired invite after a resend', async () => {
    const { manager, invitee, invite } = await createPendingInvite(server);
    server.clock.advanceBy(14 * DAY_MS);
    await manager.post(`/invites/${invite.id}/resend`).expect(200);

    const response = await invitee.post(`/invites/${invite.id}/accept`);

    expect(response.status).toBe(204);
  });

  it("returns 404 for another user's invite", async () => {
    const { resident, invite } = await createPendingInvite(server);

    const response = await resident.post(`/invites/${invite.id}/accept`);

    expect(response.status).toBe(404);
  });

  it.each(['suspended', 'removed'] as const)(
    'does not activate a %s membership',
    async (status) => {
      const { resident } = await createTestCommunity(server);
      await resident.setStatus(status);

      const response = await resident.post(
        `/invites/${resident.membership.id}/accept`,
      );

      expect(response.body.errorCode).toBe('invalid_membership_status');
    },
  );
});

describe('POST /invites/{membershipId}/decline', () => {
  it('deletes the invite', async () => {
    const { manager, invitee, invite } = await createPendingInvite(server);

    await invitee.post(`/invites/${invite.id}/decline`).expect(204);

    expect(await listResidents(manager, { status: 'invited' })).toEqual([]);
  });

  it('does not delete an active membership', async () => {
    const { manager } = await createTestCommunity(server);

    const response = await manager.post(
      `/invites/${manager.membership.id}/decline`,
    );

    expect(response.body.errorCode).toBe('invalid_membership_status');
  });
});
