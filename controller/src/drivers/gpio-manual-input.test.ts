import { rmSync, writeFileSync } from 'node:fs';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createValueFile } from '../../test/temporary-files.js';
import { silentLogger } from '../../test/test-controller.js';
import { GpioManualInput } from './gpio-manual-input.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startInput(initialValue: '0' | '1') {
  const valuePath = createValueFile(initialValue);
  const onActivation = vi.fn();
  new GpioManualInput({ valuePath, activeValue: '0', logger: silentLogger }).on(
    'activation',
    onActivation,
  );

  function setValueFor(value: '0' | '1', durationMs: number): void {
    writeFileSync(valuePath, `${value}\n`);
    vi.advanceTimersByTime(durationMs);
  }
  setValueFor(initialValue, 100);
  return { valuePath, onActivation, setValueFor };
}

it('emits one activation for a contact that bounces and then stays active', () => {
  const { onActivation, setValueFor } = startInput('1');

  setValueFor('0', 100);
  setValueFor('1', 20);
  setValueFor('0', 5_000);

  expect(onActivation).toHaveBeenCalledTimes(1);
});

it('emits again after the contact is released', () => {
  const { onActivation, setValueFor } = startInput('1');

  setValueFor('0', 100);
  setValueFor('1', 100);
  setValueFor('0', 100);

  expect(onActivation).toHaveBeenCalledTimes(2);
});

it('ignores a pulse of 40 ms', () => {
  const { onActivation, setValueFor } = startInput('1');

  setValueFor('0', 40);
  setValueFor('1', 100);

  expect(onActivation).not.toHaveBeenCalled();
});

it('ignores a contact that is active at start', () => {
  const { onActivation } = startInput('0');

  expect(onActivation).not.toHaveBeenCalled();
});

it('resumes after the value file was missing', () => {
  const { valuePath, onActivation, setValueFor } = startInput('1');
  rmSync(valuePath);
  vi.advanceTimersByTime(100);

  setValueFor('0', 100);

  expect(onActivation).toHaveBeenCalledTimes(1);
});
