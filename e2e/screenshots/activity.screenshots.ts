import type { Page } from '@playwright/test';

import { openLiveActivity } from '../actions/activity.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  SEEDED_RESIDENT,
  storeLongestNames,
  test,
} from './harness/index.js';

async function openFilter(page: Page, filterName: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${filterName}:`) }).tap();
  await expect(page.getByRole('radio').first()).toBeVisible();
}

async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test("a manager's list", async ({ page, signIn, network, database }) => {
  await signIn(SEEDED_MANAGER);
  await openLiveActivity(page);
  await captureThemes(page, 'activity/list-live');
  await captureLayouts(page, 'activity/list');

  const reconnect = await network.disconnect();
  await page.reload();
  await expect(page.getByText(/^Offline ·/)).toBeVisible();
  await captureThemes(page, 'activity/list-offline');
  await reconnect();

  const restoreStream = await network.failRequests('GET /events/stream');
  await page.reload();
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await captureThemes(page, 'activity/list-reconnecting');
  await captureLayouts(page, 'activity/list-reconnecting');
  await restoreStream();

  const restoreEvents = await network.failRequests('GET /events');
  await page.reload();
  await expect(page.getByText("Couldn't refresh")).toBeVisible();
  await captureThemes(page, 'activity/list-refresh-failed');
  await restoreEvents();

  await storeLongestNames(database);
  await page.reload();
  await expect(
    page.getByRole('button', { name: /Feather/ }).first(),
  ).toBeVisible();
  await captureThemes(page, 'activity/list-longest-names');
});

test("a resident's list", async ({ page, signIn, network, database }) => {
  const restoreRequests = await network.failRequests('GET /events');
  await signIn(SEEDED_RESIDENT);
  await openLiveActivity(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureThemes(page, 'activity/list-error');
  await restoreRequests();

  const resumeRequests = await network.suspendRequests('GET /events');
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureThemes(page, 'activity/list-loading');

  await resumeRequests();
  await expect(
    page.getByRole('button', { name: /Maria Lopez entered/ }),
  ).toBeVisible();
  await captureThemes(page, 'activity/list-resident');

  await database.query('DELETE FROM gate_events');
  await page.reload();
  await expect(page.getByText('No activity yet')).toBeVisible();
  await captureThemes(page, 'activity/list-empty');
});

test('filters', async ({ page, signIn }) => {
  await signIn(SEEDED_MANAGER);
  await openLiveActivity(page);

  await openFilter(page, 'Date');
  await captureThemes(page, 'activity/filter-date');
  await selectOption(page, 'Custom range');
  await expect(page.getByRole('button', { name: /^From:/ })).toBeVisible();
  await captureThemes(page, 'activity/list-custom-range');
  await captureLayouts(page, 'activity/list-custom-range');

  await openFilter(page, 'Gate');
  await captureThemes(page, 'activity/filter-gate');
  await selectOption(page, 'North gate');

  await openFilter(page, 'Resident');
  await captureThemes(page, 'activity/filter-resident');
  await page.getByRole('searchbox').fill('Zelda');
  await expect(page.getByText('No residents match')).toBeVisible();
  await captureThemes(page, 'activity/filter-resident-no-match');
  await page.getByRole('searchbox').fill('');
  await selectOption(page, 'Everyone');

  await openFilter(page, 'Type');
  await captureThemes(page, 'activity/filter-type');
  await selectOption(page, 'Guest entries');
  await expect(page.getByText('No matching activity')).toBeVisible();
  await captureThemes(page, 'activity/list-no-match');
});

test('export', async ({ page, signIn, network }) => {
  await signIn(SEEDED_MANAGER);
  await openLiveActivity(page);
  await openFilter(page, 'Date');
  await selectOption(page, 'Custom range');
  await page.getByRole('button', { name: 'Export activity' }).tap();
  await expect(page.getByText(/CSV file/)).toBeVisible();
  await captureThemes(page, 'activity/export-confirmation');
  await captureLayouts(page, 'activity/export');

  await network.failRequests('GET /events/export');
  const resumeRequests = await network.suspendRequests('GET /events/export');
  await page.getByRole('button', { name: 'Export CSV' }).tap();
  await expect(page.getByText('Preparing the file…')).toBeVisible();
  await captureThemes(page, 'activity/export-busy');

  await resumeRequests();
  await expect(page.getByText(/^Something went wrong/)).toBeVisible();
  await captureThemes(page, 'activity/export-failed');
});
