import type { EventEmitter } from 'node:events';

import type { Credentials, PendingEvent, ScanResult } from './protocol.js';

/** The dry contact on the gate operator's open-only input. */
export interface Relay {
  isAvailable(): boolean;
  /** Synchronous, so that it can run in a process `exit` listener. */
  setClosed(isClosed: boolean): void;
}

/** Emits `code` once for each presentation of a QR code. */
export type CodeReader = EventEmitter<{ code: [qrPayload: string] }>;

/** Emits `activation` when a keypad, remote or exit loop opens the gate. */
export type ManualInput = EventEmitter<{ activation: [] }>;

/** A write is durable when it returns, and throws otherwise. */
export interface StateStore {
  readCredentials(): Credentials | undefined;
  writeCredentials(credentials: Credentials): void;
  readPendingEvents(): PendingEvent[];
  writePendingEvents(events: PendingEvent[]): void;
}

export type ControllerStatus =
  | { state: 'offline' }
  | { state: 'unpaired'; pairingCode: string }
  | { state: 'online'; gateName: string | null };

/** `failed` means that the server gave no decision or the relay did not close. */
export type ScanOutcome =
  Pick<ScanResult, 'result' | 'reason'> | { result: 'failed'; reason: null };

export interface StatusDisplay {
  showStatus(status: ControllerStatus): void;
  showScanOutcome(outcome: ScanOutcome): void;
}
