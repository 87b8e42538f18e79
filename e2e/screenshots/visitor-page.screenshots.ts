import type { Page } from '@playwright/test';

import {
  captureLayouts,
  captureThemes,
  expect,
  storeLongestNames,
  test as base,
} from './harness/index.js';
import { getSeededPass } from './seeded-passes.js';

// A4 at 96 pixels per inch.
const PAPER_VIEWPORT = { width: 794, height: 1123 };

const test = base.extend<{
  openVisitorPage: (guestName: string) => Promise<void>;
}>({
  openVisitorPage: ({ page, server, database }, provide) =>
    provide(async (guestName) => {
      const { token } = await getSeededPass(database, guestName);
      await page.goto(`${server.url}/p/${token}`);
    }),
});

async function expectStatus(page: Page, statusLabel: string): Promise<void> {
  await expect(page.locator('.pill')).toHaveText(statusLabel);
}

test('a pass with a code', async ({ page, openVisitorPage, database }) => {
  await openVisitorPage('Maria Lopez');
  await expectStatus(page, 'Active');
  await captureThemes(page, 'visitor-page/active');
  await captureLayouts(page, 'visitor-page/active', { height: 1400 });

  await openVisitorPage('Birthday party');
  await expectStatus(page, 'Upcoming');
  await captureThemes(page, 'visitor-page/upcoming');

  // The day after tomorrow in UTC is not today in any time zone.
  await database.query(`
    UPDATE guest_passes
    SET schedule = jsonb_set(schedule, '{weekdays}', jsonb_build_array(extract(isodow FROM now() + interval '2 days')))
    WHERE guest_name = 'Greenleaf crew'
  `);
  await openVisitorPage('Greenleaf crew');
  await expectStatus(page, 'Off hours');
  await captureThemes(page, 'visitor-page/off-hours');

  await storeLongestNames(database);
  await openVisitorPage('Maria Lopez');
  await expectStatus(page, 'Active');
  await captureThemes(page, 'visitor-page/longest-names', { height: 1100 });
});

test('a pass without a code', async ({ page, openVisitorPage, server }) => {
  await openVisitorPage('Mom');
  await expectStatus(page, 'Used up');
  await captureThemes(page, 'visitor-page/used-up');

  await openVisitorPage('Pool service');
  await expectStatus(page, 'Expired');
  await captureThemes(page, 'visitor-page/expired');

  await openVisitorPage('Window cleaners');
  await expectStatus(page, 'Revoked');
  await captureThemes(page, 'visitor-page/revoked');

  await openVisitorPage('Dog walker');
  await expectStatus(page, 'Unavailable');
  await captureThemes(page, 'visitor-page/host-suspended');

  await page.goto(`${server.url}/p/UNKNOWN`);
  await expect(page.getByText("We can't find this pass")).toBeVisible();
  await captureThemes(page, 'visitor-page/not-found');
});

test('the printed page', async ({ page, openVisitorPage }) => {
  await openVisitorPage('Maria Lopez');
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByText(/^Hold the page flat/)).toBeVisible();
  await captureThemes(page, 'visitor-page/print', PAPER_VIEWPORT);
});
