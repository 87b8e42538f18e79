import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import type { Logger } from 'pino';

import type { ApiClient } from './api-client.js';
import { getBackoffDelayMs } from './backoff.js';
import type { StateStore } from './peripherals.js';
import type { PendingEvent } from './protocol.js';
import { hasErrorCode } from './response-error.js';
import type { Timing } from './timing.js';

const BATCH_SIZE = 100;
const MAX_PENDING_EVENT_COUNT = 10_000;
// Sending the same batch again cannot succeed after these errors.
const PERMANENT_ERROR_CODES = ['controller_unpaired', 'validation_failed'];

interface EventQueueOptions {
  api: ApiClient;
  stateStore: StateStore;
  timing: Timing;
  logger: Logger;
  signal: AbortSignal;
}

/** Stores events until the server confirms them. It deduplicates them by id. */
export class EventQueue {
  private events: PendingEvent[] = [];
  private isFlushing = false;

  constructor(private readonly options: EventQueueOptions) {
    try {
      this.events = options.stateStore.readPendingEvents();
    } catch (error) {
      // A corrupt queue file must not stop the gate from opening.
      options.logger.error(
        { err: error },
        'readPendingEvents failed; the queue starts empty',
      );
    }
  }

  addEvent(type: PendingEvent['type']): void {
    const event = { id: randomUUID(), type, at: new Date().toISOString() };
    this.setEvents([...this.events, event].slice(-MAX_PENDING_EVENT_COUNT));
    void this.flushEvents();
  }

  async flushEvents(): Promise<void> {
    if (this.isFlushing) return;
    const { timing, logger, signal } = this.options;
    this.isFlushing = true;
    let retryCount = 0;
    while (this.events.length > 0 && !signal.aborted) {
      try {
        await this.uploadBatch();
        retryCount = 0;
      } catch (error) {
        logger.warn({ err: error }, 'Event upload failed');
        await delay(getBackoffDelayMs(retryCount, timing), undefined, {
          ref: false,
        });
        retryCount += 1;
      }
    }
    this.isFlushing = false;
  }

  private async uploadBatch(): Promise<void> {
    const { api, logger, signal } = this.options;
    const batch = this.events.slice(0, BATCH_SIZE);
    try {
      await api.uploadEvents(batch);
    } catch (error) {
      if (!PERMANENT_ERROR_CODES.some((code) => hasErrorCode(error, code))) {
        throw error;
      }
      logger.warn({ err: error, events: batch }, 'Discarded rejected events');
    }
    if (signal.aborted) return;
    this.setEvents(this.events.filter((event) => !batch.includes(event)));
  }

  private setEvents(events: PendingEvent[]): void {
    this.events = events;
    try {
      this.options.stateStore.writePendingEvents(events);
    } catch (error) {
      // A full or read-only disk must not stop the gate from opening.
      this.options.logger.error(
        { err: error },
        'writePendingEvents failed; the events remain in memory',
      );
    }
  }
}
