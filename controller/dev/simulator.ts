import { EventEmitter } from 'node:events';
import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import pRetry from 'p-retry';

import { createFileStateStore } from '../src/drivers/file-state-store.js';
import type { StateStore } from '../src/peripherals.js';
import { credentialsSchema, type Credentials } from '../src/protocol.js';
import { createMemoryStateStore } from './memory-state-store.js';
import { SimulatedController } from './simulated-controller.js';
import { SimulatedGate } from './simulated-gate.js';

const SERVER_POLL_INTERVAL_MS = 500;

/** Runs the seeded controllers, and those added on the page. */
export class Simulator extends EventEmitter<{ change: [] }> {
  readonly gates: SimulatedGate[] = [];

  /** Added controllers keep their pairing across restarts in `stateDirectory`. */
  constructor(
    readonly serverUrl: string,
    private readonly stateDirectory: string,
  ) {
    super();
    // Each open page adds one listener.
    this.setMaxListeners(0);
    mkdirSync(stateDirectory, { recursive: true });
  }

  /** Waits for the server, and ensures that one controller is ready to pair. */
  async startGates(): Promise<void> {
    const seededCredentials = await pRetry(
      () => this.fetchSeededCredentials(),
      { forever: true, factor: 1, minTimeout: SERVER_POLL_INTERVAL_MS },
    );
    for (const credentials of seededCredentials) {
      this.startGate(createMemoryStateStore(credentials));
    }
    const entries = readdirSync(this.stateDirectory, { withFileTypes: true });
    for (const { name } of entries.filter((entry) => entry.isDirectory())) {
      this.startGate(createFileStateStore(join(this.stateDirectory, name)));
    }

    const controllers = this.gates.map((gate) => gate.controller);
    await Promise.all(
      controllers.map((controller) => controller.waitUntilConnected()),
    );
    if (!controllers.some(({ status }) => status.state === 'unpaired')) {
      this.addGate();
    }
  }

  addGate(): void {
    // A timestamp as the name restores the gates in their order of creation.
    const directory = join(this.stateDirectory, String(Date.now()));
    this.startGate(createFileStateStore(directory));
  }

  private startGate(stateStore: StateStore): void {
    const gate = new SimulatedGate(
      new SimulatedController(this.serverUrl, stateStore),
    );
    gate.on('change', () => this.emit('change'));
    this.gates.push(gate);
    this.emit('change');
  }

  private async fetchSeededCredentials(): Promise<Credentials[]> {
    const response = await fetch(`${this.serverUrl}/dev/controllers`);
    // Only the server's dev entry has this route.
    if (response.status === 404) return [];
    return credentialsSchema.array().parse(await response.json());
  }
}
