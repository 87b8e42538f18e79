import { vi } from 'vitest';

/** The default of 1 s is too short on a loaded machine. */
const WAIT_TIMEOUT_MS = 10_000;

/** Polls `getValue` and resolves with its first truthy result. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: WAIT_TIMEOUT_MS });
}
