import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { expect, onTestFinished } from 'vitest';

export interface PseudoTerminal {
  write(text: string): void;
  /** Removes the device, as unplugging a USB reader does. */
  close(): Promise<void>;
}

/** Creates a serial device at `devicePath` with socat. */
export async function openPseudoTerminal(
  devicePath: string,
): Promise<PseudoTerminal> {
  const socat = spawn('socat', ['-u', 'STDIN', `PTY,rawer,link=${devicePath}`]);
  await once(socat, 'spawn');
  const exitPromise = once(socat, 'exit');

  async function closeTerminal(): Promise<void> {
    socat.kill();
    await exitPromise;
  }
  onTestFinished(closeTerminal);

  await expect.poll(() => existsSync(devicePath)).toBe(true);
  return { write: (text) => socat.stdin.write(text), close: closeTerminal };
}
