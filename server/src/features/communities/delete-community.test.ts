import { describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import { interleaveRequests } from '../../../test/locks.js';
import { useTestServer } from '../../../test/test-server.js';
import { validBodies } from '../../../test/valid-bodies.js';
import {
  formerMembers,
  gateEvents,
  guestPasses,
} from '../../db/schema/index.js';

const server = useTestServer();

/** The manager is the only remaining member; the resident is removed. */
async function createDeletableCommunity() {
  const testCommunity = await createTestCommunity(server);
  await testCommunity.resident.setStatus('removed');
  return testCommunity;
}

describe('DELETE /community', () => {
  it.each(['active', 'suspended'])(
    'is refused while another member is %s',
    async (status) => {
      const { manager, resident } = await createTestCommunity(server);
      await resident.setStatus(status);

      const response = await manager.delete('/community');

      expect(response.body).toMatchObject({
        status: 409,
        errorCode: 'community_not_empty',
      });
    },
  );

  it('deletes a community that has passes and events', async () => {
    const { manager, resident, controller } = await createTestCommunity(server);
    await controller.validateScan((await resident.createGuestPass()).qrPayload);
    await resident.setStatus('removed');

    await manager.delete('/community').expect(204);

    expect((await manager.get('/me')).body.memberships).toEqual([]);
  });

  it(
    'fails no request while guests of the manager are scanning',
    { repeats: 4 },
    async () => {
      const { manager, controller } = await createDeletableCommunity();
      const { qrPayload } = await manager.createGuestPass({ maxUses: null });
      const sendScans = () =>
        Array.from({ length: 20 }, () =>
          controller.post('/controller/validate', { qrPayload }),
        );

      const responses = await Promise.all([
        ...sendScans(),
        manager.delete('/community'),
        ...sendScans(),
      ]);

      expect(responses.map(({ status }) => status)).not.toContain(500);
    },
  );

  it('succeeds while the manager is creating a pass', async () => {
    const { manager } = await createDeletableCommunity();

    const [creation, deletion] = await interleaveRequests(
      server,
      guestPasses,
      () => manager.post('/passes', validBodies.updateGuestPass),
      () => manager.delete('/community'),
    );

    // The response reads the pass back, before or after the deletion commits.
    expect(creation.status).toBeOneOf([201, 404]);
    expect(deletion.status).toBe(204);
  });

  it('succeeds while a removed member is deleting their account', async () => {
    const { manager, resident } = await createDeletableCommunity();

    const responses = await interleaveRequests(
      server,
      gateEvents,
      () => resident.delete('/me'),
      () => manager.delete('/community'),
    );

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it("ends the manager's pending open with not_a_member", async () => {
    const { manager, gate, controller } = await createDeletableCommunity();
    const channel = await controller.connect({ isAcknowledging: false });
    const pendingOpen = Promise.resolve(manager.post(`/gates/${gate.id}/open`));
    await channel.waitForCommand();

    await manager.delete('/community').expect(204);

    expect((await pendingOpen).body).toMatchObject({
      status: 403,
      errorCode: 'not_a_member',
    });
  });

  it('makes a concurrent PATCH /community fail with not_found', async () => {
    const { manager } = await createDeletableCommunity();

    const [, update] = await interleaveRequests(
      server,
      formerMembers,
      () => manager.delete('/community').expect(204),
      () => manager.patch('/community', { name: 'Oak Hill' }),
    );

    expect(update.body).toMatchObject({ status: 404, errorCode: 'not_found' });
  });
});
