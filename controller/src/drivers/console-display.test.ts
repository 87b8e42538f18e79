import { PassThrough } from 'node:stream';

import QRCode from 'qrcode';
import { expect, it } from 'vitest';

import { createConsoleDisplay } from './console-display.js';

function createDisplay() {
  const output = new PassThrough({ encoding: 'utf8' });
  const writes: string[] = [];
  output.on('data', (text: string) => writes.push(text));
  return { display: createConsoleDisplay(output), writes };
}

it.each([
  ['text', async () => 'Pairing code: 7KQ4M2XD'],
  [
    'a QR code',
    () => QRCode.toString('7KQ4M2XD', { type: 'terminal', small: true }),
  ],
])('shows the pairing code as %s', async (_name, getExpectedText) => {
  const { display, writes } = createDisplay();

  display.showStatus({ state: 'unpaired', pairingCode: '7KQ4M2XD' });

  await expect.poll(() => writes.join('')).toContain(await getExpectedText());
});

it('does not repeat an unchanged status', async () => {
  const { display, writes } = createDisplay();

  display.showStatus({ state: 'offline' });
  display.showStatus({ state: 'offline' });
  display.showStatus({ state: 'online', gateName: 'Main gate' });

  await expect
    .poll(() => writes)
    .toEqual(['Offline. Trying to reach the server…\n', 'Online: Main gate\n']);
});
