import { chooseRoster } from '../actions/roster-import.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  test,
} from './harness/index.js';

const MIXED_ROWS = [
  'Lee Chen,27,lee@example.org',
  'Renée Peña,34,renee@example.org',
  'Arjun Mehta,39,arjun@example.org',
  'Sofia Rossi,41,sofia@example.org',
  'Tom Okafor,,tom@example.org',
  'Dana Kim,14,dana@example.org',
  'Mei Chen,27,lee@example.org',
  'Joon Park,42,',
  'Ada Novak,43,ada at example.org',
];

function createRoster(rows: string[]): Buffer {
  return Buffer.from(['Name,Unit,Email', ...rows].join('\n'));
}

test.beforeEach(async ({ page, signIn }) => {
  await signIn(SEEDED_MANAGER);
  await page.goto('/residents/import');
});

test('file selection', async ({ page, network }) => {
  await expect(
    page.getByRole('button', { name: 'Choose a file', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/import-intro');
  await captureLayouts(page, 'residents/import-intro');

  await chooseRoster(page, Buffer.from('Name,Unit\nLee Chen,27'));
  await expect(page.getByText(/No email column was found/)).toBeVisible();
  await captureThemes(page, 'residents/import-unreadable');

  const restore = await network.failRequests('POST /invites/preview');
  await chooseRoster(page, createRoster(MIXED_ROWS));
  await expect(
    page.getByRole('button', { name: 'Retry', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/import-upload-failed');

  await restore();
  await network.suspendRequests('POST /invites/preview');
  await page.getByRole('button', { name: 'Retry', exact: true }).tap();
  await expect(
    page.getByRole('button', { name: 'Reading your file…', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/import-reading');
});

test('preview', async ({ page }) => {
  await chooseRoster(page, createRoster(MIXED_ROWS));
  await expect(
    page.getByRole('button', { name: 'Invite 5 people', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/import-preview');
  await captureLayouts(page, 'residents/import-preview');

  await page.getByRole('tab', { name: /^Skipped/ }).tap();
  await expect(
    page.getByText('No email address', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/import-skipped');
});

test('preview without new people', async ({ page }) => {
  await chooseRoster(page, createRoster(['Dana Kim,14,dana@example.org']));
  await expect(
    page.getByText('Nobody new to invite', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/import-nobody-new');
});

test('progress and result', async ({ page, network }) => {
  await chooseRoster(page, createRoster(MIXED_ROWS));
  const restore = await network.failRequests('POST /invites/batch');
  await page
    .getByRole('button', { name: 'Invite 5 people', exact: true })
    .tap();
  await expect(
    page.getByText('The import stopped', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/import-stopped');

  await restore();
  const resume = await network.suspendRequests('POST /invites/batch');
  await page.getByRole('button', { name: 'Retry', exact: true }).tap();
  await expect(
    page.getByText('Sending invites…', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/import-progress');

  await resume();
  await expect(
    page.getByText('5 people invited', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/import-result');
});

test('offline', async ({ page, context }) => {
  await expect(
    page.getByRole('button', { name: 'Choose a file', exact: true }),
  ).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(/Reconnect to import a roster/)).toBeVisible();
  await captureThemes(page, 'residents/import-offline');
});
