import { createParser } from 'eventsource-parser';

import { type ApiClient, ApiError } from '../../../api';
import type { GateEvent } from '../gate-event';

/** The server sends a comment every 15 s; two missed comments indicate a lost abortController. */
const READ_TIMEOUT_MS = 35_000;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface EventStreamListener {
  /** Every event that commits from now on is delivered; earlier ones are not replayed. */
  onReady: () => void;
  onEvent: (event: GateEvent) => void;
  onDisconnect: () => void;
}

/** Exponential backoff with jitter, so that clients do not all reconnect at once. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  const retryAfterSeconds =
    error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
  return Math.max(
    backoffMs * (0.5 + Math.random() / 2),
    retryAfterSeconds * 1_000,
  );
}

/** Resolves when the server ends the response, a read times out, or `signal` aborts. */
async function readStream(
  api: ApiClient,
  signal: AbortSignal,
  listener: Omit<EventStreamListener, 'onDisconnect'>,
): Promise<void> {
  const body = await api.get('/events/stream', { parseAs: 'stream', signal });
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ event: eventName, data }) {
      if (eventName === 'stream_ready') {
        listener.onReady();
      } else if (eventName === 'gate_event') {
        listener.onEvent(JSON.parse(data) as GateEvent);
      }
    },
  });

  while (!signal.aborted) {
    // Cancelling the reader resolves the pending read with `done`.
    const readTimer = setTimeout(() => void reader.cancel(), READ_TIMEOUT_MS);
    const { done, value } = await reader
      .read()
      .finally(() => clearTimeout(readTimer));
    if (done) {
      return;
    }
    parser.feed(decoder.decode(value, { stream: true }));
  }
}

/** Keeps one stream open until the returned function is called. */
export function openEventStream(
  api: ApiClient,
  listener: EventStreamListener,
): () => void {
  let abortController: AbortController;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleReconnect(error?: unknown): void {
    if (abortController.signal.aborted) {
      return;
    }
    abortController.abort();
    listener.onDisconnect();
    retryTimer = setTimeout(
      openConnection,
      getRetryDelayMs(failureCount, error),
    );
    failureCount += 1;
  }

  function openConnection(): void {
    abortController = new AbortController();
    readStream(api, abortController.signal, {
      onReady() {
        failureCount = 0;
        listener.onReady();
      },
      onEvent: listener.onEvent,
    }).then(scheduleReconnect, scheduleReconnect);
  }

  openConnection();
  return () => {
    clearTimeout(retryTimer);
    abortController.abort();
  };
}
