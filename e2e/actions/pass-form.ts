import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';

import { decodeQrCode } from '../harness/index.js';

const COMMUNITY_TIME_ZONE = 'America/Los_Angeles';

export function getCommunityNow(): DateTime {
  return DateTime.now().setZone(COMMUNITY_TIME_ZONE);
}

export async function openPassForm(
  page: Page,
  guestName: string,
): Promise<void> {
  await page.goto('/passes');
  await page.getByRole('button', { name: 'New pass' }).click();
  await page.getByRole('textbox', { name: 'Guest name' }).fill(guestName);
}

export async function pickDateTime(
  page: Page,
  field: 'Starts' | 'Expires',
  value: DateTime,
): Promise<void> {
  await page.getByRole('button', { name: `${field}:` }).click();
  await page
    .getByTestId('date-time-picker')
    .fill(value.toFormat("yyyy-MM-dd'T'HH:mm"));
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Saves the form and returns the payload decoded from the ticket. */
export async function submitPassForm(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Create pass' }).click();
  return decodeQrCode(page.getByRole('img', { name: /^QR code for/ }));
}
