import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import {
  setEnabledPreferences,
  registerDevice,
  usePushServer,
} from '../../../test/push-fixtures.js';
import { MINUTE_MS } from '../../clock.js';
import { controllers } from '../../db/schema/index.js';
import { raiseControllerAlerts } from './controller-alerts.js';
import { PushError } from './push-sender.js';

const push = usePushServer();
const { server } = push;

beforeEach(async () => {
  // The task covers every community, including those of earlier tests.
  await server.db.delete(controllers);
  server.clock.setNow('2027-01-12T17:12:00Z');
});

async function createOfflineController(offlineDurationMs = 2 * MINUTE_MS) {
  const community = await createTestCommunity(server);
  await server.db
    .update(controllers)
    .set({ lastSeenAt: server.clock.getNow() })
    .where(eq(controllers.id, community.controller.id));
  server.clock.advanceBy(offlineDurationMs);
  return { ...community, deviceToken: await registerDevice(community.manager) };
}

async function runAlertTask() {
  await raiseControllerAlerts(server.context);
  await push.waitForJobs();
}

it('alerts a manager whose preferences are all off', async () => {
  const { community, manager, gate, deviceToken } =
    await createOfflineController();
  await setEnabledPreferences(manager, []);

  await runAlertTask();

  expect(push.sender.messages).toMatchObject([
    {
      deviceToken,
      title: 'Main gate is offline',
      body: expect.stringContaining('Cedar Ridge, last seen at 9:12 AM.'),
      data: { communityId: community.id, gateId: gate.id },
    },
  ]);
});

it('does not alert before 2 minutes have passed', async () => {
  const { deviceToken } = await createOfflineController(2 * MINUTE_MS - 1);

  await runAlertTask();

  expect(await push.listTitles(deviceToken)).toEqual([]);
});

it('does not alert a resident', async () => {
  const { resident } = await createOfflineController();
  const residentToken = await registerDevice(resident);

  await runAlertTask();

  expect(await push.listTitles(residentToken)).toEqual([]);
});

it('does not alert a suspended manager', async () => {
  const { manager, deviceToken } = await createOfflineController();
  await manager.setStatus('suspended');

  await runAlertTask();

  expect(await push.listTitles(deviceToken)).toEqual([]);
});

it('does not alert for a controller that was unpaired', async () => {
  const { manager, controller, deviceToken } = await createOfflineController();
  await manager.delete(`/controllers/${controller.id}`).expect(204);

  await runAlertTask();

  expect(await push.listTitles(deviceToken)).toEqual([]);
});

it('alerts once per outage, also when runs overlap', async () => {
  const { deviceToken } = await createOfflineController();

  await Promise.all([runAlertTask(), runAlertTask()]);
  server.clock.advanceBy(MINUTE_MS);
  await runAlertTask();

  expect(await push.listTitles(deviceToken)).toEqual(['Main gate is offline']);
});

it('alerts once when the controller reconnects', async () => {
  const { controller, deviceToken } = await createOfflineController();
  await runAlertTask();
  await controller.connect();

  await runAlertTask();
  await runAlertTask();

  expect(await push.listTitles(deviceToken)).toEqual([
    'Main gate is offline',
    'Main gate is back online',
  ]);
});

it('does not alert when the controller reconnects before an offline alert', async () => {
  const { controller, deviceToken } = await createOfflineController();
  await controller.connect();

  await runAlertTask();

  expect(await push.listTitles(deviceToken)).toEqual([]);
});

it('drops the retry of an offline alert after the controller reconnects', async () => {
  const { controller, deviceToken } = await createOfflineController();
  push.sender.failWith(
    new PushError('test failure', {
      kind: 'transient',
      retryAfterMs: MINUTE_MS,
    }),
  );
  await runAlertTask();
  push.sender.clearFaults();
  await controller.connect();
  await runAlertTask();

  await push.runRetryJobs();

  expect(await push.listTitles(deviceToken)).toEqual([
    'Main gate is back online',
  ]);
});
