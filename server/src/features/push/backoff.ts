import { SECOND_MS } from '../../clock.js';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 120 * SECOND_MS;

/** Doubles with each attempt, plus up to 25% of jitter. */
export function getBackoffMs(attemptNumber: number): number {
  const backoffMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** (attemptNumber - 1),
    MAX_BACKOFF_MS,
  );
  return Math.round(backoffMs * (1 + Math.random() / 4));
}
