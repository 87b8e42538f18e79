import { beforeEach, expect, it } from 'vitest';
import { createTestCommunity, createTestGate } from '../../../test/fixtures.js';
import {
  setEnabledPreferences,
  registerDevice,
  usePushServer,
} from '../../../test/push-fixtures.js';
import { HOUR_MS } from '../../clock.js';
import { pushThrottles } from '../../db/schema/index.js';
import { listEventPushes } from './event-pushes.js';
import { deleteOldThrottles, dropThrottledPushes } from './throttle.js';

const push = usePushServer();
const { server } = push;

beforeEach(() => server.clock.setNow('2027-01-12T17:12:00Z'));

async function createHostWithRevokedPass() {
  const community = await createTestCommunity(server);
  const deviceToken = await registerDevice(community.resident);
  const pass = await community.resident.createGuestPass();
  await community.resident.revokeGuestPass(pass.id);
  const scanPass = async () => {
    const scan = await community.controller.validateScan(pass.qrPayload);
    await push.waitForJobs();
    return scan;
  };
  return { ...community, deviceToken, pass, scanPass };
}

it.each([
  [59_999, 1],
  [60_000, 2],
])(
  'for two denials of a pass %i ms apart, sends %i pushes',
  async (intervalMs, expectedCount) => {
    const { deviceToken, scanPass } = await createHostWithRevokedPass();

    await scanPass();
    server.clock.advanceBy(intervalMs);
    await scanPass();

    expect(await push.listTitles(deviceToken)).toHaveLength(expectedCount);
  },
);

it('measures the interval from the last push, not from the last denial', async () => {
  const { deviceToken, scanPass } = await createHostWithRevokedPass();

  await scanPass();
  server.clock.advanceBy(40_000);
  await scanPass();
  server.clock.advanceBy(40_000);
  await scanPass();

  expect(await push.listTitles(deviceToken)).toHaveLength(2);
});

it('sends one push for concurrent denials of a pass', async () => {
  const { deviceToken, scanPass } = await createHostWithRevokedPass();

  await Promise.all(Array.from({ length: 10 }, scanPass));

  expect(await push.listTitles(deviceToken)).toHaveLength(1);
});

it("throttles each of a host's passes separately", async () => {
  const { resident, controller, deviceToken, scanPass } =
    await createHostWithRevokedPass();
  const otherPass = await resident.createGuestPass({ guestName: 'Tom Wu' });
  await resident.revokeGuestPass(otherPass.id);

  await scanPass();
  await controller.validateScan(otherPass.qrPayload);

  expect(await push.listTitles(deviceToken)).toEqual([
    'Maria Lopez was declined',
    'Tom Wu was declined',
  ]);
});

it("notifies the host while the gate's denials are throttled for managers", async () => {
  const { manager, controller, deviceToken, scanPass } =
    await createHostWithRevokedPass();
  await setEnabledPreferences(manager, ['allEvents']);
  const managerToken = await registerDevice(manager);
  await controller.validateScan('not a pass');
  await push.waitForJobs();

  await scanPass();

  expect(await push.listTitles(managerToken)).toEqual([
    'An unknown code was declined',
  ]);
  expect(await push.listTitles(deviceToken)).toEqual([
    'Maria Lopez was declined',
  ]);
});

it('throttles each gate separately for managers', async () => {
  const { community, manager, controller } = await createTestCommunity(server);
  const northGate = await createTestGate(server, community.id);
  await setEnabledPreferences(manager, ['allEvents']);
  const deviceToken = await registerDevice(manager);

  await controller.validateScan('not a pass');
  await northGate.controller.validateScan('not a pass');

  expect(await push.listTitles(deviceToken)).toHaveLength(2);
});

it('does not throttle guest_scan events', async () => {
  const { resident, controller } = await createTestCommunity(server);
  const deviceToken = await registerDevice(resident);
  const pass = await resident.createGuestPass({ maxUses: 2 });

  await controller.validateScan(pass.qrPayload);
  await controller.validateScan(pass.qrPayload);

  expect(await push.listTitles(deviceToken)).toHaveLength(2);
});

it('does not throttle a second run of the same job', async () => {
  const { scanPass } = await createHostWithRevokedPass();
  const { eventId } = await scanPass();
  const pushes = await listEventPushes(server.db, eventId);

  expect(await dropThrottledPushes(server.db, pushes)).toHaveLength(1);
});

it('deletes throttles that are over an hour old', async () => {
  await (await createHostWithRevokedPass()).scanPass();
  server.clock.advanceBy(2 * HOUR_MS);
  const recent = await createHostWithRevokedPass();
  await recent.scanPass();

  await deleteOldThrottles(server.context);

  expect(await server.db.select().from(pushThrottles)).toMatchObject([
    { subjectId: recent.pass.id },
  ]);
});
