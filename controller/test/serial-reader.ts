import { join } from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { SerialCodeReader } from '../src/drivers/serial-code-reader.js';
import { openPseudoTerminal, type PseudoTerminal } from './pseudo-terminal.js';
import { createTemporaryDirectory } from './temporary-files.js';
import { silentLogger } from './test-controller.js';

interface SerialReaderFixture {
  devicePath: string;
  terminal: PseudoTerminal;
  reader: SerialCodeReader;
  codes: string[];
}

/** The real reader driver on a pseudo-terminal. */
export async function openSerialReader(): Promise<SerialReaderFixture> {
  const devicePath = join(createTemporaryDirectory(), 'reader');
  const terminal = await openPseudoTerminal(devicePath);
  const reader = new SerialCodeReader({
    devicePath,
    baudRate: 9600,
    logger: silentLogger,
  });
  onTestFinished(() => reader.stop());

  const codes: string[] = [];
  reader.on('code', (code) => codes.push(code));
  await expect.poll(() => reader.isOpen).toBe(true);
  return { devicePath, terminal, reader, codes };
}
