import type { Locator, Page } from '@playwright/test';

import { decodeQrCode } from '../harness/index.js';

export function getOpenButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Open gate, Main gate' });
}

export function readResidentCode(page: Page): Promise<string> {
  return decodeQrCode(
    page.getByRole('img', { name: 'Your gate pass QR code' }),
  );
}
