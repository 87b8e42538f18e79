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

  function holdValue(value: '0' | '1', durationMs: number): void {
    writeFileSync(valuePath, `${value}\n`);
    vi.advanceTimersByTime(durationMs);
  }
  holdValue(initialValue, 100);
  return { valuePath, onActivation, holdValue };
}

it('emits one activation for a contact that bounces and then stays active', () => {
  const { onActivation, holdValue } = startInput('1');

  holdValue('0', 100);
  holdValue('1', 20);
  holdValue('0', 5_000);

  expect(onActivation).toHaveBeenCalledTimes(1);
});

it('emits again after the contact is released', () => {
  const { onActivation, holdValue } = startInput('1');

  holdValue('0', 100);
  holdValue('1', 100);
  holdValue('0', 100);

  expect(onActivation).toHaveBeenCalledTimes(2);
});

it('ignores a pulse of 40 ms', () => {
  const { onActivation, holdValue } = startInput('1');

  holdValue('0', 40);
  holdValue('1', 100);

  expect(onActivation).not.toHaveBeenCalled();
});

it('ignores a contact that is active at start', () => {
  const { onActivation } = startInput('0');

  expect(onActivation).not.toHaveBeenCalled();
});

it('resumes after the value file was missing', () => {
  const { valuePath, onActivation, holdValue } = startInput('1');
  rmSync(valuePath);
  vi.advanceTimersByTime(100);

  holdValue('0', 100);

  expect(onActivation).toHaveBeenCalledTimes(1);
});
