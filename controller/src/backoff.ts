import type { Timing } from './timing.js';

/**
 * Returns a random delay in the upper half of an exponentially growing range.
 * The jitter also applies at `maxBackoffMs`, so that controllers that lost the
 * same server do not reconnect simultaneously.
 */
export function getBackoffDelayMs(
  retryCount: number,
  { minBackoffMs, maxBackoffMs }: Timing,
): number {
  const upperBoundMs = Math.min(minBackoffMs * 2 ** retryCount, maxBackoffMs);
  return (upperBoundMs * (1 + Math.random())) / 2;
}
