import { afterEach, expect, it, vi } from 'vitest';

import { getBackoffDelayMs } from './backoff.js';
import { DEFAULT_TIMING } from './timing.js';

afterEach(() => vi.restoreAllMocks());

it.each([
  { retryCount: 0, randomValue: 0, expectedMs: 500 },
  { retryCount: 0, randomValue: 0.5, expectedMs: 750 },
  { retryCount: 1, randomValue: 0, expectedMs: 1_000 },
  { retryCount: 4, randomValue: 0, expectedMs: 8_000 },
  { retryCount: 5_000, randomValue: 0, expectedMs: 15_000 },
  { retryCount: 5_000, randomValue: 0.5, expectedMs: 22_500 },
])(
  'returns $expectedMs ms for retryCount $retryCount and random value $randomValue',
  ({ retryCount, randomValue, expectedMs }) => {
    vi.spyOn(Math, 'random').mockReturnValue(randomValue);

    expect(getBackoffDelayMs(retryCount, DEFAULT_TIMING)).toBe(expectedMs);
  },
);
