import { describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import {
  createPendingInvite,
  createTestInvite,
  listMailsTo,
  listResidents,
} from '../../../test/invites.js';
import { useTestServer } from '../../../test/test-server.js';
import { DAY_MS } from '../../clock.js';

const server = useTestServer();

describe('POST /invites/{membershipId}/resend', () => {
  it('sends a second mail', async () => {
    const { manager, invite } = await createPendingInvite(server);

    await manager.post(`/invites/${invite.id}/resend`).expect(200);

    await expect.poll(() => listMailsTo(server, invite.email)).toHaveLength(2);
  });

  it('rejects an active membership', async () => {
    const { manager, resident } = await createTestCommunity(server);

    const response = await manager.post(
      `/invites/${resident.membership.id}/resend`,
    );

    expect(response.body.errorCode).toBe('invalid_membership_status');
  });
});

describe('POST /invites/resend-expired', () => {
  it('restarts the 14 days of expired invites only', async () => {
    const { manager, invite: expiredInvite } =
      await createPendingInvite(server);
    server.clock.setNow('2027-03-10T10:00:00Z');
    const recentInvite = await createTestInvite(manager);
    server.clock.setNow('2027-03-16T10:00:00Z');

    await manager.post('/invites/resend-expired').expect(200);

    expect(await listResidents(manager, { status: 'invited' })).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          id: expiredInvite.id,
          inviteExpiresAt: '2027-03-30T10:00:00.000Z',
        }),
        expect.objectContaining({
          id: recentInvite.id,
          inviteExpiresAt: '2027-03-24T10:00:00.000Z',
        }),
      ]),
    );
  });

  it("does not resend another community's expired invites", async () => {
    await createPendingInvite(server);
    const { manager: otherManager } = await createTestCommunity(server);
    server.clock.advanceBy(14 * DAY_MS);

    const response = await otherManager.post('/invites/resend-expired');

    expect(response.body).toEqual({ resentCount: 0 });
  });
});
