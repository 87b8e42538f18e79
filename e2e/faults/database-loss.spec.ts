import type { TestDatabase } from '../harness/database.js';
import {
  countPassUses,
  createGuestPass,
  createScanSender,
  expect,
  getControllerStatus,
  inviteResident,
  isHealthy,
  LoadGenerator,
  openGate,
  test,
} from './harness/index.js';

const TERMINATION_COUNT = 10;

async function terminateConnectionsRepeatedly(
  database: TestDatabase,
  load: LoadGenerator,
): Promise<void> {
  for (let index = 0; index < TERMINATION_COUNT; index++) {
    await load.waitForSuccesses(20);
    await database.terminateConnections();
  }
}

async function startOutage(database: TestDatabase): Promise<void> {
  await database.setAcceptingConnections(false);
  await database.terminateConnections();
}

test.describe('when every database connection is terminated under load', () => {
  test('scans get 200 or 503, and each counts one use and one event after it is retried', async ({
    database,
    server,
    manager,
    controller,
  }) => {
    const { qrPayload } = await createGuestPass(manager, { maxUses: null });
    const load = new LoadGenerator(
      createScanSender(server.url, controller, qrPayload),
    );

    await terminateConnectionsRepeatedly(database, load);
    const outcomes = await load.stop();
    await load.retryFailedRequests();

    expect(outcomes).toEqual([200, 503]);
    expect(await countPassUses(database)).toEqual({
      usedCount: load.requestCount,
      eventCount: load.requestCount,
    });
  });

  test('transactions get 200 or 503, and the connection pool recovers', async ({
    database,
    server,
    manager,
  }) => {
    const pass = await createGuestPass(manager);
    const load = new LoadGenerator((index) =>
      manager.api.PATCH('/passes/{passId}', {
        params: { path: { passId: pass.id } },
        body: { note: `Edit ${index}` },
      }),
    );

    await terminateConnectionsRepeatedly(database, load);

    expect(await load.stop()).toEqual([200, 503]);
    await expect.poll(() => isHealthy(server.url)).toBe(true);
  });
});

test.describe('during a database outage', () => {
  test('a request gets service_unavailable, and not a 401 that would sign the user out', async ({
    database,
    manager,
  }) => {
    await startOutage(database);

    const { error } = await manager.api.GET('/me');

    expect(error).toMatchObject({
      status: 503,
      errorCode: 'service_unavailable',
    });
  });

  test('a scan leaves the gate closed', async ({
    database,
    manager,
    controller,
  }) => {
    const { qrPayload } = await createGuestPass(manager);
    await startOutage(database);

    const outcome = await controller.scanCode(qrPayload);

    expect(outcome.result).toBe('failed');
    expect(controller.relayClosureCount).toBe(0);
  });

  test('an event stream ends, so that the app refetches', async ({
    database,
    manager,
  }) => {
    const { response } = await manager.api.GET('/events/stream', {
      parseAs: 'stream',
    });

    await startOutage(database);

    expect(await response.text()).toContain('stream_ready');
  });
});

test.describe('after a database outage', () => {
  test('an open reaches the controller', async ({
    database,
    server,
    manager,
    gate,
    controller,
  }) => {
    await startOutage(database);
    await expect
      .poll(() => server.getOutput())
      .toContain('recording heartbeats failed');

    await database.setAcceptingConnections(true);

    await expect
      .poll(() => server.getOutput())
      .toContain('LISTEN connection restored');
    await expect.poll(() => getControllerStatus(manager.api)).toBe('online');
    expect(await openGate(manager.api, gate.id)).toBe('acked');
    await expect.poll(() => controller.relayClosureCount).toBe(1);
  });

  test('jobs run again, although one finished during the outage', async ({
    database,
    server,
    smtp,
    manager,
  }) => {
    smtp.pause();
    await inviteResident(manager.api, 'first@example.com');
    await expect
      .poll(() => smtp.inbox.listMails('first@example.com'))
      .toHaveLength(1);
    await startOutage(database);
    smtp.resume();
    await expect
      .poll(() => server.getOutput())
      .toContain('starting the job runner failed');

    await database.setAcceptingConnections(true);
    await inviteResident(manager.api, 'second@example.com');

    await expect
      .poll(() => smtp.inbox.listMails('second@example.com'))
      .toHaveLength(1);
  });
});
