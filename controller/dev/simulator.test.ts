import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { startFakeServer, type FakeServer } from '../test/fake-server.js';
import { createTemporaryDirectory } from '../test/temporary-files.js';
import { Simulator } from './simulator.js';

async function startSimulator(
  server: FakeServer,
  stateDirectory = createTemporaryDirectory(),
): Promise<Simulator> {
  const simulator = new Simulator(server.url, stateDirectory);
  onTestFinished(() =>
    simulator.gates.forEach((gate) => gate.controller.stop()),
  );
  await simulator.startGates();
  await expect
    .poll(() => simulator.gates[0].getView().status.state)
    .not.toBe('offline');
  return simulator;
}

it('waits for the server, then starts an unpaired controller', async () => {
  const server = await startFakeServer();
  server.pairingCode = '7KQ4M2XD';
  server.nextFaults.push('unreachable');

  const { gates } = await startSimulator(server);

  expect(gates.map((gate) => gate.getView().status)).toEqual([
    { state: 'unpaired', pairingCode: '7KQ4M2XD' },
  ]);
});

it('restores its unpaired controller instead of registering another', async () => {
  const server = await startFakeServer();
  server.pairingCode = '7KQ4M2XD';
  const stateDirectory = createTemporaryDirectory();
  await startSimulator(server, stateDirectory);

  const { gates } = await startSimulator(server, stateDirectory);

  expect(gates).toHaveLength(1);
  expect(server.registrationCount).toBe(1);
});

it('ignores a regular file in stateDirectory', async () => {
  const server = await startFakeServer();
  const stateDirectory = createTemporaryDirectory();
  writeFileSync(join(stateDirectory, '.DS_Store'), '');

  const { gates } = await startSimulator(server, stateDirectory);

  expect(gates).toHaveLength(1);
});

it.each([
  ['G.ABC234', 'G.ABC234'],
  ['http://localhost:4000/p/ABC234', 'G.ABC234'],
  ['Your pass: https://example.com/p/ABC234?source=sms', 'G.ABC234'],
])('scans the text %s as %s', async (text, expectedPayload) => {
  const server = await startFakeServer();
  const { gates } = await startSimulator(server);

  await gates[0].scanText(text);

  expect(server.scans).toMatchObject([{ qrPayload: expectedPayload }]);
});
