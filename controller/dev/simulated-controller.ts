import { EventEmitter, once } from 'node:events';

import { pino } from 'pino';

import { startController, type Controller } from '../src/controller.js';
import { readFirmwareVersion } from '../src/firmware-version.js';
import type {
  CodeReader,
  ControllerStatus,
  ManualInput,
  ScanOutcome,
  StateStore,
} from '../src/peripherals.js';
import { DEFAULT_TIMING } from '../src/timing.js';
import { SimulatedNetwork } from './simulated-network.js';

const MAX_BACKOFF_MS = 1_000;

interface SimulatedControllerEvents {
  change: [];
  scanOutcome: [outcome: ScanOutcome];
}

/** The production controller core with in-memory peripherals. */
export class SimulatedController extends EventEmitter<SimulatedControllerEvents> {
  status: ControllerStatus = { state: 'offline' };
  isRelayClosed = false;
  /** Overlapping opens extend one closure, and count once. */
  relayClosureCount = 0;
  readonly network = new SimulatedNetwork();
  private readonly codeReader: CodeReader = new EventEmitter();
  private readonly manualInput: ManualInput = new EventEmitter();
  private readonly controller: Controller;

  constructor(
    serverUrl: string,
    readonly stateStore: StateStore,
  ) {
    super();
    this.controller = startController({
      serverUrl,
      firmwareVersion: readFirmwareVersion(),
      relay: {
        isAvailable: () => true,
        setClosed: (isClosed) => this.recordRelayState(isClosed),
      },
      codeReader: this.codeReader,
      manualInput: this.manualInput,
      stateStore,
      display: {
        showStatus: (status) => this.recordStatus(status),
        showScanOutcome: (outcome) => this.emit('scanOutcome', outcome),
      },
      network: this.network,
      timing: { ...DEFAULT_TIMING, maxBackoffMs: MAX_BACKOFF_MS },
      logger: pino({ enabled: false }),
    });
  }

  /** Resolves with the next outcome, so await one scan before starting another. */
  scanCode(qrPayload: string): Promise<ScanOutcome> {
    return new Promise((resolve) => {
      this.once('scanOutcome', resolve);
      this.codeReader.emit('code', qrPayload);
    });
  }

  activateManualInput(): void {
    this.manualInput.emit('activation');
  }

  setConnected(isConnected: boolean): void {
    this.network.setConnected(isConnected);
    this.emit('change');
  }

  setAcknowledging(isAcknowledging: boolean): void {
    this.network.isAcknowledging = isAcknowledging;
    this.emit('change');
  }

  async waitUntilConnected(): Promise<void> {
    while (this.status.state === 'offline') await once(this, 'change');
  }

  stop(): void {
    this.controller.stop();
  }

  private recordRelayState(isClosed: boolean): void {
    this.isRelayClosed = isClosed;
    if (isClosed) this.relayClosureCount += 1;
    this.emit('change');
  }

  private recordStatus(status: ControllerStatus): void {
    this.status = status;
    this.emit('change');
  }
}
