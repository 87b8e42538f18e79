import { expect, type Locator, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Takes screenshots of `target` until one holds a readable QR code. */
export async function decodeQrCode(target: Page | Locator): Promise<string> {
  let qrPayload = '';
  await expect(async () => {
    const { data, width, height } = PNG.sync.read(await target.screenshot());
    qrPayload = jsQR(new Uint8ClampedArray(data), width, height)?.data ?? '';
    expect(qrPayload, 'QR code in the screenshot').not.toBe('');
  }).toPass({ timeout: 30_000 });
  return qrPayload;
}
