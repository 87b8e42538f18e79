import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import type { ControllerStatus, ScanOutcome } from '../src/peripherals.js';
import type { SimulatedController } from './simulated-controller.js';

const MANUAL_OPEN_DURATION_MS = 5_000;

interface GateView {
  id: string;
  gateName: string | null;
  status: ControllerStatus;
  isBarrierOpen: boolean;
  isRelayClosed: boolean;
  isConnected: boolean;
  isAcknowledging: boolean;
}

/** A gate operator with its keypad and a controller. */
export class SimulatedGate extends EventEmitter<{ change: [] }> {
  readonly id = randomUUID();
  private gateName: string | null = null;
  private manualOpenTimer: NodeJS.Timeout | undefined;

  constructor(readonly controller: SimulatedController) {
    super();
    controller.on('change', () => {
      // The name is kept while the controller is offline.
      const { status } = controller;
      if (status.state === 'online') this.gateName = status.gateName;
      if (status.state === 'unpaired') this.gateName = null;
      this.emit('change');
    });
  }

  /** Accepts a QR payload, or the link of a guest pass in place of its code. */
  scanText(text: string): Promise<ScanOutcome> {
    const token = /https?:\/\/\S+\/p\/([A-Za-z0-9]+)/.exec(text)?.[1];
    return this.controller.scanCode(token ? `G.${token}` : text);
  }

  /** A keypad opens the barrier directly, and also signals the controller. */
  openManually(): void {
    clearTimeout(this.manualOpenTimer);
    this.manualOpenTimer = setTimeout(() => {
      this.manualOpenTimer = undefined;
      this.emit('change');
    }, MANUAL_OPEN_DURATION_MS);
    this.controller.activateManualInput();
    this.emit('change');
  }

  getView(): GateView {
    const { status, isRelayClosed, network } = this.controller;
    return {
      id: this.id,
      gateName: this.gateName,
      status,
      isBarrierOpen: isRelayClosed || this.manualOpenTimer !== undefined,
      isRelayClosed,
      isConnected: network.isConnected,
      isAcknowledging: network.isAcknowledging,
    };
  }
}
