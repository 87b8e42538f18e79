import { expect, it } from 'vitest';
import { getBackoffMs } from './backoff.js';

it.each([
  [1, 2_000, 2_500],
  [2, 4_000, 5_000],
  [6, 64_000, 80_000],
  [20, 120_000, 150_000],
])(
  'delays the retry of attempt %i by %i to %i ms',
  (attemptNumber, minMs, maxMs) => {
    const backoffMs = getBackoffMs(attemptNumber);

    expect(backoffMs).toBeGreaterThanOrEqual(minMs);
    expect(backoffMs).toBeLessThanOrEqual(maxMs);
  },
);
