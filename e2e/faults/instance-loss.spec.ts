import {
  countPassUses,
  createApi,
  createGuestPass,
  createScanSender,
  expect,
  getControllerStatus,
  getData,
  listCommandStates,
  LoadGenerator,
  openGate,
  startPendingOpen,
  test,
} from './harness/index.js';

/** Covers two runs of the minute sweep. */
const SWEEP_TIMEOUT_MS = 150_000;

test.describe('when the instance that received an open request is killed', () => {
  test('the other instance accepts the acknowledgement and logs the open', async ({
    database,
    startInstance,
    manager,
    gate,
    controller,
  }) => {
    const instance = await startInstance();
    controller.network.pauseChannel();
    const api = createApi(instance.url, manager.sessionToken);
    const { outcome } = await startPendingOpen(database, api, gate.id);

    await instance.stop('SIGKILL');
    controller.network.resumeChannel();

    expect(await outcome).toBe('no_response');
    await expect.poll(() => controller.relayClosureCount).toBe(1);
    const events = await getData(manager.api.GET('/events'));
    expect(events.items).toMatchObject([{ type: 'app_open' }]);
  });

  test('the sweep times out a command that is never acknowledged', async ({
    database,
    startInstance,
    manager,
    gate,
    controller,
  }) => {
    test.slow();
    const instance = await startInstance();
    controller.setAcknowledging(false);
    const api = createApi(instance.url, manager.sessionToken);
    const { outcome } = await startPendingOpen(database, api, gate.id);

    await instance.stop('SIGKILL');

    expect(await outcome).toBe('no_response');
    await expect
      .poll(() => listCommandStates(database), { timeout: SWEEP_TIMEOUT_MS })
      .toEqual(['timed_out']);
    const events = await getData(manager.api.GET('/events'));
    expect(events.items).toMatchObject([
      { type: 'command_failed', reason: 'timed_out' },
    ]);
  });
});

test.describe("when the instance that holds the controller's socket is killed", () => {
  test('an open in flight times out on the other instance', async ({
    database,
    server,
    startInstance,
    manager,
    gate,
    controller,
  }) => {
    const otherInstance = await startInstance();
    controller.setAcknowledging(false);
    const api = createApi(otherInstance.url, manager.sessionToken);
    const { outcome } = await startPendingOpen(database, api, gate.id);

    await server.stop('SIGKILL');

    expect(await outcome).toBe('command_timed_out');
    expect(await listCommandStates(database)).toEqual(['timed_out']);
  });

  test("the controller's status is offline until it connects to the other instance", async ({
    server,
    startInstance,
    proxy,
    manager,
    gate,
    controller,
  }) => {
    const otherInstance = await startInstance();
    const api = createApi(otherInstance.url, manager.sessionToken);

    await server.stop('SIGKILL');
    await expect.poll(() => getControllerStatus(api)).toBe('offline');
    proxy.targetUrl = otherInstance.url;

    await expect.poll(() => getControllerStatus(api)).toBe('online');
    expect(await openGate(api, gate.id)).toBe('acked');
    await expect.poll(() => controller.relayClosureCount).toBe(1);
  });
});

test.describe('when an instance is killed during scans', () => {
  test('the other instance returns 200 for every scan', async ({
    server,
    startInstance,
    manager,
    controller,
  }) => {
    const instance = await startInstance();
    const { qrPayload } = await createGuestPass(manager, { maxUses: null });
    const interruptedLoad = new LoadGenerator(
      createScanSender(instance.url, controller, qrPayload),
    );
    const load = new LoadGenerator(
      createScanSender(server.url, controller, qrPayload),
    );
    await interruptedLoad.waitForSuccesses(50);

    await instance.stop('SIGKILL');
    await interruptedLoad.stop();

    await load.waitForSuccesses(50);
    expect(await load.stop()).toEqual([200]);
  });

  test('each scan counts one use and one event after it is retried', async ({
    database,
    server,
    startInstance,
    manager,
    controller,
  }) => {
    const instance = await startInstance();
    const { qrPayload } = await createGuestPass(manager, { maxUses: null });
    const load = new LoadGenerator(
      createScanSender(instance.url, controller, qrPayload),
    );
    await load.waitForSuccesses(50);

    await instance.stop('SIGKILL');
    await load.stop();
    await load.retryFailedRequests(
      createScanSender(server.url, controller, qrPayload),
    );

    expect(await countPassUses(database)).toEqual({
      usedCount: load.requestCount,
      eventCount: load.requestCount,
    });
  });
});

test('an instance that receives SIGTERM completes its pending open and exits with 0', async ({
  database,
  startInstance,
  manager,
  gate,
  controller,
}) => {
  const instance = await startInstance();
  controller.network.pauseChannel();
  const api = createApi(instance.url, manager.sessionToken);
  const { outcome } = await startPendingOpen(database, api, gate.id);

  const exitCode = instance.stop('SIGTERM');
  controller.network.resumeChannel();

  expect(await outcome).toBe('acked');
  expect(await exitCode).toBe(0);
});
