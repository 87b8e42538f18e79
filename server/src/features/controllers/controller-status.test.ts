import { describe, expect, it } from 'vitest';
import { getControllerStatus } from './controller-status.js';

describe('getControllerStatus', () => {
  it.each([
    [11_999, 'online'],
    [12_000, 'offline'],
  ])('%i ms after the last heartbeat returns %s', (elapsedMs, expected) => {
    const controller = { connectionId: 'connection', lastSeenAt: new Date(0) };

    expect(getControllerStatus(controller, new Date(elapsedMs))).toBe(expected);
  });
});
