import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, it, onTestFinished } from 'vitest';

import { startFakeServer, VALID_PAYLOAD } from '../test/fake-server.js';
import { openPseudoTerminal } from '../test/pseudo-terminal.js';
import {
  createTemporaryDirectory,
  createValueFile,
} from '../test/temporary-files.js';

const ENTRY_PATH = fileURLToPath(new URL('main.ts', import.meta.url));

async function spawnController(environment: NodeJS.ProcessEnv = {}) {
  const server = await startFakeServer();
  const relayPath = createValueFile('1');
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: {
      SERVER_URL: server.url,
      STATE_DIRECTORY: createTemporaryDirectory(),
      RELAY_VALUE_PATH: relayPath,
      ...environment,
    },
  });
  const exitPromise = once(child, 'close');
  onTestFinished(async () => {
    child.kill();
    await exitPromise;
  });

  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  return {
    server,
    child,
    exitPromise,
    getOutput: () => output,
    readRelayValue: () => readFileSync(relayPath, 'utf8'),
  };
}

it.each(['SIGTERM', 'SIGINT'] as const)(
  'releases a closed relay on %s',
  async (signal) => {
    const { server, child, exitPromise, readRelayValue } =
      await spawnController();
    await expect.poll(() => server.connectionCount).toBe(1);
    server.createCommand('command');
    await expect.poll(() => server.acknowledgements).toHaveLength(1);
    await expect.poll(readRelayValue).toBe('1');

    child.kill(signal);
    await exitPromise;

    expect(readRelayValue()).toBe('0');
  },
);

it('opens the gate for a code on READER_DEVICE_PATH', async () => {
  const devicePath = join(createTemporaryDirectory(), 'reader');
  const terminal = await openPseudoTerminal(devicePath);
  const { getOutput, readRelayValue } = await spawnController({
    READER_DEVICE_PATH: devicePath,
  });
  await expect.poll(getOutput).toContain('Reader port opened');
  await expect.poll(getOutput).toContain('Online: Main gate');

  terminal.write(`${VALID_PAYLOAD}\r`);

  await expect.poll(readRelayValue).toBe('1');
});

it('reports a contact on MANUAL_INPUT_VALUE_PATH', async () => {
  const valuePath = createValueFile('1');
  const { server, getOutput } = await spawnController({
    MANUAL_INPUT_VALUE_PATH: valuePath,
  });
  await expect.poll(getOutput).toContain('Online: Main gate');

  writeFileSync(valuePath, '0', { flag: 'r+' });

  await expect.poll(() => server.events).toMatchObject([{ type: 'manual' }]);
});

it('exits with code 1 when RELAY_VALUE_PATH does not exist', async () => {
  const relayPath = join(createTemporaryDirectory(), 'missing');
  const { exitPromise, getOutput } = await spawnController({
    RELAY_VALUE_PATH: relayPath,
  });

  const [exitCode] = await exitPromise;

  expect(exitCode).toBe(1);
  expect(getOutput()).toContain(relayPath);
});
