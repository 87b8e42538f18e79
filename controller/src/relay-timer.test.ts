import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createRecordingRelay } from '../test/test-controller.js';
import { RelayTimer } from './relay-timer.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it.each([
  { elapsedMs: 4_999, expectedValues: ['1'] },
  { elapsedMs: 5_000, expectedValues: ['1', '0'] },
])(
  'has written $expectedValues $elapsedMs ms into an open of 5 s',
  ({ elapsedMs, expectedValues }) => {
    const relay = createRecordingRelay();

    new RelayTimer(relay).closeRelay(5);
    vi.advanceTimersByTime(elapsedMs);

    expect(relay.values).toEqual(expectedValues);
  },
);

it.each([
  { elapsedMs: 4_999, expectedValues: ['1'] },
  { elapsedMs: 5_000, expectedValues: ['1', '0'] },
])(
  'has written $expectedValues $elapsedMs ms into an overlapping open of 5 s',
  ({ elapsedMs, expectedValues }) => {
    const relay = createRecordingRelay();
    const relayTimer = new RelayTimer(relay);
    relayTimer.closeRelay(5);
    vi.advanceTimersByTime(1_000);

    relayTimer.closeRelay(5);
    vi.advanceTimersByTime(elapsedMs);

    expect(relay.values).toEqual(expectedValues);
  },
);

it('does not shorten a closure when a shorter open overlaps it', () => {
  const relay = createRecordingRelay();
  const relayTimer = new RelayTimer(relay);

  relayTimer.closeRelay(10);
  relayTimer.closeRelay(3);
  vi.advanceTimersByTime(9_999);

  expect(relay.values).toEqual(['1']);
});

it('refuses to close the relay after stop', () => {
  const relay = createRecordingRelay();
  const relayTimer = new RelayTimer(relay);

  relayTimer.stop();

  expect(() => relayTimer.closeRelay(5)).toThrow(
    'after the controller stopped',
  );
  expect(relay.values).toEqual(['0']);
});
