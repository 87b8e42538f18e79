import type { Logger } from 'pino';

import type { ApiClient } from './api-client.js';
import type { EventQueue } from './event-queue.js';
import type { Relay, ScanOutcome } from './peripherals.js';
import { openSecondsSchema, type OpenCommand } from './protocol.js';
import type { RelayTimer } from './relay-timer.js';

interface AccessContext {
  api: ApiClient;
  relay: Relay;
  relayTimer: RelayTimer;
  eventQueue: EventQueue;
  logger: Logger;
}

export async function handleScan(
  context: AccessContext,
  qrPayload: string,
): Promise<ScanOutcome> {
  try {
    // Checked first, so that a defective relay does not increment usedCount.
    if (!context.relay.isAvailable()) throw new Error('Relay is unavailable');
    const { result, reason, openSeconds } =
      await context.api.validateScan(qrPayload);
    if (result === 'opened') {
      openGate(context, openSecondsSchema.parse(openSeconds));
    }
    return { result, reason };
  } catch (error) {
    context.logger.warn({ err: error }, 'Scan did not open the gate');
    return { result: 'failed', reason: null };
  }
}

/**
 * The server accepts one acknowledgement per command, and only within 8 s, so a
 * late or repeated command never reaches the relay.
 */
export async function handleOpenCommand(
  context: AccessContext,
  { commandId, openSeconds }: OpenCommand,
): Promise<void> {
  try {
    if (!context.relay.isAvailable()) {
      await context.api.acknowledgeCommand(commandId, 'failed');
      throw new Error('Relay is unavailable');
    }
    await context.api.acknowledgeCommand(commandId, 'acked');
    openGate(context, openSeconds);
  } catch (error) {
    context.logger.warn(
      { err: error, commandId },
      'Command did not open the gate',
    );
  }
}

// The server has logged the gate as opened by now, so a failure is reported.
function openGate(context: AccessContext, openSeconds: number): void {
  try {
    context.relayTimer.closeRelay(openSeconds);
  } catch (error) {
    context.eventQueue.addEvent('command_failed');
    throw error;
  }
}
