import {
  countPassUses,
  createGuestPass,
  expect,
  getControllerStatus,
  listCommandStates,
  openGate,
  test,
} from './harness/index.js';

/** Covers the controller's heartbeat timeout and a handshake that gets no response. */
const RECONNECT_TIMEOUT_MS = 90_000;

test.describe("when the controller's link drops every packet", () => {
  test('the controller detects the loss', async ({ proxy, controller }) => {
    proxy.setDroppingData(true);

    await expect
      .poll(() => controller.status.state, { timeout: RECONNECT_TIMEOUT_MS })
      .toBe('offline');
  });

  test('an open that is sent after detection is refused without a command', async ({
    database,
    proxy,
    manager,
    gate,
    controller,
  }) => {
    proxy.setDroppingData(true);
    await expect.poll(() => getControllerStatus(manager.api)).toBe('offline');

    expect(await openGate(manager.api, gate.id)).toBe('controller_offline');
    expect(await listCommandStates(database)).toEqual([]);
    expect(controller.relayClosureCount).toBe(0);
  });

  test('an open that is sent before detection times out', async ({
    database,
    proxy,
    manager,
    gate,
    controller,
  }) => {
    proxy.setDroppingData(true);

    expect(await openGate(manager.api, gate.id)).toBe('command_timed_out');
    expect(await listCommandStates(database)).toEqual(['timed_out']);
    expect(controller.relayClosureCount).toBe(0);
  });

  test('a scan fails and counts no use', async ({
    database,
    proxy,
    manager,
    controller,
  }) => {
    const { qrPayload } = await createGuestPass(manager);
    proxy.setDroppingData(true);

    const outcome = await controller.scanCode(qrPayload);

    expect(outcome.result).toBe('failed');
    expect(await countPassUses(database)).toEqual({
      usedCount: 0,
      eventCount: 0,
    });
  });

  test('the controller reconnects once the link is restored', async ({
    proxy,
    manager,
    gate,
    controller,
  }) => {
    proxy.setDroppingData(true);
    await expect.poll(() => getControllerStatus(manager.api)).toBe('offline');

    proxy.setDroppingData(false);

    await expect
      .poll(() => getControllerStatus(manager.api), {
        timeout: RECONNECT_TIMEOUT_MS,
      })
      .toBe('online');
    expect(await openGate(manager.api, gate.id)).toBe('acked');
    await expect.poll(() => controller.relayClosureCount).toBe(1);
  });
});
