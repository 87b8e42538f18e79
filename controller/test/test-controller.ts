import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';

import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';

import { startController, type ControllerOptions } from '../src/controller.js';
import { createFileStateStore } from '../src/drivers/file-state-store.js';
import { createGpioRelay } from '../src/drivers/gpio-relay.js';
import { systemNetwork } from '../src/network.js';
import type {
  CodeReader,
  ControllerStatus,
  ManualInput,
  Relay,
  ScanOutcome,
  StateStore,
} from '../src/peripherals.js';
import { DEFAULT_TIMING, type Timing } from '../src/timing.js';
import { startFakeServer, type FakeServer } from './fake-server.js';
import {
  createTemporaryDirectory,
  createValueFile,
} from './temporary-files.js';

export const silentLogger = pino({ enabled: false });

// The timeouts are long enough that only a test that shortens one can reach it.
export const TEST_TIMING: Timing = {
  ...DEFAULT_TIMING,
  openDeadlineMs: 60_000,
  attemptTimeoutMs: 60_000,
  heartbeatTimeoutMs: 60_000,
  minBackoffMs: 10,
  maxBackoffMs: 80,
};

interface RecordingRelay extends Relay {
  /** The content of the value file after each write. */
  values: string[];
}

interface TestController {
  server: FakeServer;
  relay: RecordingRelay;
  stateStore: StateStore;
  codeReader: CodeReader;
  manualInput: ManualInput;
  statuses: ControllerStatus[];
  scanOutcomes: ScanOutcome[];
  logRecords: { msg: string; delayMs?: number }[];
  countLogRecords(message: string): number;
  stop(): void;
}

type TestOptions = Partial<ControllerOptions> & { server?: FakeServer };

/** The real relay driver on a temporary file that starts in the closed state. */
export function createRecordingRelay(): RecordingRelay {
  const valuePath = createValueFile('1');
  const driver = createGpioRelay(valuePath);
  const values: string[] = [];
  return {
    values,
    isAvailable: driver.isAvailable,
    setClosed(isClosed) {
      driver.setClosed(isClosed);
      values.push(readFileSync(valuePath, 'utf8'));
    },
  };
}

/** Resolves once the first connection attempt has produced a status. */
export async function startTestController(
  options: TestOptions = {},
): Promise<TestController> {
  const server = options.server ?? (await startFakeServer());
  const statuses: ControllerStatus[] = [];
  const scanOutcomes: ScanOutcome[] = [];
  const logRecords: TestController['logRecords'] = [];
  const peripherals = {
    relay: createRecordingRelay(),
    stateStore:
      options.stateStore ?? createFileStateStore(createTemporaryDirectory()),
    codeReader: options.codeReader ?? (new EventEmitter() as CodeReader),
    manualInput: new EventEmitter() as ManualInput,
  };

  const { stop } = startController({
    ...peripherals,
    serverUrl: server.url,
    firmwareVersion: '1.0.0',
    display: {
      showStatus: (status) => statuses.push(status),
      showScanOutcome: (outcome) => scanOutcomes.push(outcome),
    },
    network: systemNetwork,
    timing: TEST_TIMING,
    logger: pino({}, { write: (line) => logRecords.push(JSON.parse(line)) }),
    ...options,
  });
  onTestFinished(stop);

  await expect.poll(() => statuses).not.toEqual([]);
  return {
    ...peripherals,
    server,
    statuses,
    scanOutcomes,
    logRecords,
    countLogRecords: (message) =>
      logRecords.filter(({ msg }) => msg === message).length,
    stop,
  };
}
