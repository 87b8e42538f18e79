import { afterEach, expect, it, vi } from 'vitest';

import { startFakeServer } from '../test/fake-server.js';
import { startTestController, TEST_TIMING } from '../test/test-controller.js';

const FAILURE_MESSAGE = 'Connection to the server failed';

afterEach(() => vi.restoreAllMocks());

function listDelaysMs(logRecords: { delayMs?: number }[]): number[] {
  return logRecords.flatMap(({ delayMs }) => delayMs ?? []);
}

it('registers at first start and shows the pairing code', async () => {
  const server = await startFakeServer();
  server.pairingCode = '7KQ4M2XD';

  const { statuses } = await startTestController({ server });

  expect(statuses).toEqual([{ state: 'unpaired', pairingCode: '7KQ4M2XD' }]);
});

it('reuses the stored secret after a restart', async () => {
  const { server, stateStore, stop } = await startTestController();
  stop();

  const { statuses } = await startTestController({ server, stateStore });

  expect(statuses).toEqual([{ state: 'online', gateName: 'Main gate' }]);
  expect(server.registrationCount).toBe(1);
});

it('reconnects after the channel closes', async () => {
  const { server, statuses } = await startTestController();

  server.closeChannels();

  await expect
    .poll(() => statuses.map(({ state }) => state))
    .toEqual(['online', 'offline', 'online']);
});

it('reconnects when no ping arrives within heartbeatTimeoutMs', async () => {
  const { server } = await startTestController({
    timing: { ...TEST_TIMING, heartbeatTimeoutMs: 200 },
  });

  await expect.poll(() => server.connectionCount).toBeGreaterThan(1);
});

it('doubles the jittered delay up to maxBackoffMs', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const { server, logRecords } = await startTestController();

  server.fault = 'unreachable';
  server.closeChannels();

  await expect
    .poll(() => listDelaysMs(logRecords).slice(0, 5))
    .toEqual([7.5, 15, 30, 60, 60]);
});

it('resets the delay after a successful connection', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const { server, statuses, logRecords } = await startTestController();
  server.closeChannels();
  await expect.poll(() => statuses).toHaveLength(3);

  server.closeChannels();

  await expect.poll(() => listDelaysMs(logRecords)).toEqual([7.5, 7.5]);
});

it("keeps its secret after a proxy's 401", async () => {
  const { server, stateStore, countLogRecords } = await startTestController();
  server.fault = 'proxy_401';
  server.closeChannels();
  await expect.poll(() => countLogRecords(FAILURE_MESSAGE)).toBeGreaterThan(1);

  server.fault = undefined;

  await expect.poll(() => server.connectionCount).toBe(2);
  expect(stateStore.readCredentials()?.secret).toBe('secret-1');
});

it('registers again on unknown_controller', async () => {
  const { server, stateStore } = await startTestController();

  server.knownSecrets.clear();
  server.closeChannels();

  await expect.poll(() => server.connectionCount).toBe(2);
  expect(stateStore.readCredentials()?.secret).toBe('secret-2');
});

it('does not connect with a new secret that it could not store', async () => {
  const { server, stateStore } = await startTestController();
  vi.spyOn(stateStore, 'writeCredentials').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  server.knownSecrets.clear();
  server.closeChannels();

  await expect.poll(() => server.registrationCount).toBeGreaterThan(2);
  expect(server.connectionCount).toBe(1);
});

it.each([
  ['an unknown type', { type: 'firmware_update' }],
  [
    'openSeconds above 60',
    { type: 'open_command', commandId: 'invalid', openSeconds: 61 },
  ],
])('ignores a message with %s', async (_name, message) => {
  const { server } = await startTestController();

  server.sendMessage(message);
  server.createCommand('valid');

  await expect
    .poll(() => server.acknowledgements)
    .toEqual([
      {
        commandId: 'valid',
        state: 'acked',
        acknowledgementId: expect.any(String),
      },
    ]);
});
