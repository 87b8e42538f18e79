import type { Logger } from 'pino';

import { Connection } from './connection.js';
import { EventQueue } from './event-queue.js';
import { handleOpenCommand, handleScan } from './gate-access.js';
import type { Network } from './network.js';
import type {
  CodeReader,
  ManualInput,
  Relay,
  StateStore,
  StatusDisplay,
} from './peripherals.js';
import type { ChannelMessage } from './protocol.js';
import { RelayTimer } from './relay-timer.js';
import type { Timing } from './timing.js';

export interface ControllerOptions {
  /** Without a trailing slash. */
  serverUrl: string;
  firmwareVersion: string;
  relay: Relay;
  codeReader?: CodeReader;
  manualInput?: ManualInput;
  stateStore: StateStore;
  display: StatusDisplay;
  network: Network;
  timing: Timing;
  logger: Logger;
}

export interface Controller {
  /** Releases the relay synchronously. Nothing closes it afterwards. */
  stop(): void;
}

export function startController(options: ControllerOptions): Controller {
  const { relay, codeReader, manualInput, display, logger } = options;
  // The previous process may have crashed with the relay closed.
  relay.setClosed(false);

  const abortController = new AbortController();
  const { signal } = abortController;
  const connection = new Connection({ ...options, signal });
  const { api } = connection;
  const eventQueue = new EventQueue({ ...options, api, signal });
  const relayTimer = new RelayTimer(relay);
  const context = { api, relay, relayTimer, eventQueue, logger };

  function handleMessage(message: ChannelMessage): void {
    if (message.type === 'open_command') {
      void handleOpenCommand(context, message);
      return;
    }
    const { pairingCode, gateName } = message;
    display.showStatus(
      pairingCode === null
        ? { state: 'online', gateName }
        : { state: 'unpaired', pairingCode },
    );
    void eventQueue.flushEvents();
  }

  function handleCode(qrPayload: string): void {
    void handleScan(context, qrPayload).then((outcome) =>
      display.showScanOutcome(outcome),
    );
  }

  // The keypad or remote opens the gate through its own wiring. The input only
  // records that, so electrical noise on it cannot open the gate.
  function handleManualActivation(): void {
    eventQueue.addEvent('manual');
  }

  codeReader?.on('code', handleCode);
  manualInput?.on('activation', handleManualActivation);
  void connection.runReconnectLoop({
    onMessage: handleMessage,
    onDisconnect: () => display.showStatus({ state: 'offline' }),
  });

  return {
    stop() {
      codeReader?.off('code', handleCode);
      manualInput?.off('activation', handleManualActivation);
      abortController.abort();
      relayTimer.stop();
    },
  };
}
