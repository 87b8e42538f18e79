import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createTestCommunity,
  createTestSession,
  createTestUser,
  type TestUser,
} from '../../../test/fixtures.js';
import { registerDevice, usePushServer } from '../../../test/push-fixtures.js';
import { pushDevices } from '../../db/schema/index.js';
import { PushError } from './push-sender.js';

const push = usePushServer();
const { server } = push;

async function listDeviceTokens({ user }: TestUser) {
  const devices = await server.db
    .select()
    .from(pushDevices)
    .where(eq(pushDevices.userId, user.id));
  return devices.map((device) => device.expoToken);
}

describe('/me/notification-preferences', () => {
  const path = '/me/notification-preferences';
  const defaults = { ownOpens: true, guestEntries: true, allEvents: false };
  const preferences = { ownOpens: false, guestEntries: true, allEvents: true };

  it('returns the defaults for a new user', async () => {
    const user = await createTestUser(server);

    expect((await user.get(path)).body).toEqual(defaults);
  });

  it("replaces the caller's preferences", async () => {
    const user = await createTestUser(server);

    await user.put(path, preferences).expect(200, preferences);

    expect((await user.get(path)).body).toEqual(preferences);
  });

  it("keeps another user's preferences", async () => {
    const user = await createTestUser(server);
    const otherUser = await createTestUser(server);

    await user.put(path, preferences).expect(200);

    expect((await otherUser.get(path)).body).toEqual(defaults);
  });

  it('refuses a value that is not a boolean and saves nothing', async () => {
    const user = await createTestUser(server);

    const response = await user
      .put(path, { ownOpens: false, guestEntries: 'no', allEvents: false })
      .expect(400);

    expect(response.body.errors).toMatchObject([{ field: 'guestEntries' }]);
    expect((await user.get(path)).body).toEqual(defaults);
  });
});

describe('PUT /me/push-device', () => {
  it("replaces the session's earlier token", async () => {
    const user = await createTestUser(server);
    await registerDevice(user);

    const newToken = await registerDevice(user, {
      expoToken: 'dQw4:APA91b-H_x.1',
    });

    expect(await listDeviceTokens(user)).toEqual([newToken]);
  });

  it('keeps one token after concurrent registrations of a session', async () => {
    const user = await createTestUser(server);

    await Promise.all(Array.from({ length: 5 }, () => registerDevice(user)));

    expect(await listDeviceTokens(user)).toHaveLength(1);
  });

  it.each([
    ['expoToken', 'empty', ''],
    ['expoToken', 'a path', 'a/b'],
    ['expoToken', 'an Expo push service token', 'ExponentPushToken[abc]'],
    ['expoToken', 'over 1,024 characters', 'a'.repeat(1025)],
    ['platform', 'web', 'web'],
  ])(
    'refuses %s that is %s and keeps the earlier token',
    async (field, _description, value) => {
      const user = await createTestUser(server);
      const deviceToken = await registerDevice(user);

      const response = await user
        .put('/me/push-device', {
          expoToken: 'abc',
          platform: 'ios',
          [field]: value,
        })
        .expect(400);

      expect(response.body.errors).toMatchObject([{ field }]);
      expect(await listDeviceTokens(user)).toEqual([deviceToken]);
    },
  );

  it('deletes the token when its session signs out', async () => {
    const user = await createTestUser(server);
    await registerDevice(user);

    await user.post('/auth/sign-out').expect(204);

    expect(await listDeviceTokens(user)).toEqual([]);
  });

  it("pushes only to the phone's second user while the first user's session remains", async () => {
    const { resident, manager, gate } = await createTestCommunity(server);
    const expoToken = await registerDevice(resident);
    await registerDevice(manager, { expoToken });

    await push.insertEvent(gate, resident);
    const secondUserEvent = await push.insertEvent(gate, manager);

    await push.waitForJobs();
    expect(push.sender.messages).toMatchObject([
      { deviceToken: expoToken, data: { eventId: secondUserEvent.id } },
    ]);
  });

  it("keeps the second user's token after the first user's late sign-out", async () => {
    const { resident, manager } = await createTestCommunity(server);
    const expoToken = await registerDevice(resident);
    await registerDevice(manager, { expoToken });

    await resident.post('/auth/sign-out').expect(204);

    expect(await listDeviceTokens(manager)).toEqual([expoToken]);
  });
});

describe('POST /me/push-device/test', () => {
  const path = '/me/push-device/test';

  it("sends to the calling session's device only", async () => {
    const user = await createTestUser(server);
    const deviceToken = await registerDevice(user);
    await registerDevice(await createTestSession(server, user.user));

    await user.post(path).expect(204);

    expect(push.sender.messages).toMatchObject([
      { deviceToken, title: 'Notifications are working' },
    ]);
  });

  it('returns push_device_not_registered without a device', async () => {
    const user = await createTestUser(server);

    const response = await user.post(path).expect(409);

    expect(response.body.errorCode).toBe('push_device_not_registered');
  });

  it('returns push_not_configured for a platform without a sender', async () => {
    const user = await createTestUser(server);
    await registerDevice(user, { platform: 'android' });

    const response = await user.post(path).expect(409);

    expect(response.body.errorCode).toBe('push_not_configured');
  });

  it('returns push_failed when the platform refuses', async () => {
    const user = await createTestUser(server);
    await registerDevice(user);
    push.sender.failWith(new PushError('test failure', { kind: 'permanent' }));

    const response = await user.post(path).expect(502);

    expect(response.body.errorCode).toBe('push_failed');
  });

  it('refuses the 11th test push in a minute', async () => {
    const user = await createTestUser(server);
    await registerDevice(user);
    await Promise.all(
      Array.from({ length: 10 }, () => user.post(path).expect(204)),
    );

    await user.post(path).expect(429);

    expect(push.sender.messages).toHaveLength(10);
  });
});
