import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'gatepost-controller-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Returns the path of a regular file that replaces a GPIO value file. */
export function createValueFile(initialValue: '0' | '1'): string {
  const valuePath = join(createTemporaryDirectory(), 'value');
  writeFileSync(valuePath, initialValue);
  return valuePath;
}
