import { randomUUID } from 'node:crypto';

import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  SEEDED_RESIDENT,
  storeLongestNames,
  test,
} from './harness/index.js';
import { openPassDetail } from './seeded-passes.js';

test('an active pass, its full-screen code and sharing', async ({
  page,
  signIn,
  database,
}) => {
  await signIn(SEEDED_RESIDENT);
  await openPassDetail(page, database, 'Maria Lopez');
  await expect(page.getByText('Entered', { exact: true })).toBeVisible();
  await captureThemes(page, 'passes/detail-active');
  await captureThemes(page, 'passes/detail-active-whole', { height: 1180 });
  await captureLayouts(page, 'passes/detail-active', { height: 2000 });

  await page.getByRole('button', { name: 'Show the code full screen' }).tap();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureThemes(page, 'passes/full-screen-code');
  await captureLayouts(page, 'passes/full-screen-code');
  await page.getByRole('button', { name: 'Done' }).tap();

  await page.getByRole('button', { name: 'Share pass' }).tap();
  await expect(page.getByAltText('Shared image')).toBeVisible();
  await captureThemes(page, 'passes/shared-image');
  await page.getByRole('button', { name: 'Done' }).tap();

  await page.getByRole('button', { name: 'Copy link' }).tap();
  await expect(page.getByText('Link copied')).toBeVisible();
  await captureThemes(page, 'passes/detail-link-copied');
});

test('upcoming, scheduled and ended passes', async ({
  page,
  signIn,
  database,
}) => {
  await signIn(SEEDED_RESIDENT);
  await openPassDetail(page, database, 'Birthday party');
  await expect(page.getByText('Not used yet')).toBeVisible();
  await captureThemes(page, 'passes/detail-upcoming', { height: 1000 });

  await openPassDetail(page, database, 'Greenleaf crew');
  await expect(page.getByText('Declined', { exact: true })).toBeVisible();
  await captureThemes(page, 'passes/detail-schedule', { height: 1250 });

  await openPassDetail(page, database, 'Mom');
  await expect(page.getByText('Declined', { exact: true })).toBeVisible();
  await captureThemes(page, 'passes/detail-used-up', { height: 1000 });

  await openPassDetail(page, database, 'Pool service');
  await expect(page.getByText('Declined', { exact: true })).toBeVisible();
  await captureThemes(page, 'passes/detail-expired');
});

test('revoking and deleting', async ({ page, signIn, database, network }) => {
  const sheet = page.getByRole('dialog');
  await signIn(SEEDED_RESIDENT);
  await openPassDetail(page, database, 'Grocery delivery');
  await page.getByRole('button', { name: 'Revoke pass' }).tap();
  await expect(sheet).toBeVisible();
  await captureThemes(page, 'passes/revoke-sheet');

  const stopFailing = await network.failRequests('POST /passes/*/revoke');
  await sheet.getByRole('button', { name: 'Revoke pass' }).tap();
  await expect(sheet.getByRole('alert')).toBeVisible();
  await captureThemes(page, 'passes/revoke-sheet-error');

  await stopFailing();
  await sheet.getByRole('button', { name: 'Revoke pass' }).tap();
  await expect(page.getByText('This pass was revoked')).toBeVisible();
  await captureThemes(page, 'passes/detail-revoked');

  await page.getByRole('button', { name: 'Delete pass' }).tap();
  await expect(sheet).toBeVisible();
  await captureThemes(page, 'passes/delete-sheet');

  await sheet.getByRole('button', { name: 'Delete pass' }).tap();
  await expect(page.getByText('Pass deleted')).toBeVisible();
  await captureThemes(page, 'passes/pass-deleted');
});

test("a manager's view of a resident's pass", async ({
  page,
  signIn,
  database,
}) => {
  await signIn(SEEDED_MANAGER);
  await openPassDetail(page, database, 'Dog walker');
  await expect(page.getByText('Declined', { exact: true })).toBeVisible();
  await captureThemes(page, 'passes/detail-host-suspended');

  await openPassDetail(page, database, 'Window cleaners');
  await expect(page.getByText('Declined', { exact: true })).toBeVisible();
  await captureThemes(page, 'passes/detail-revoked-by-host', { height: 1000 });

  await storeLongestNames(database);
  await openPassDetail(page, database, 'Maria Lopez');
  await expect(page.getByText('Declined', { exact: true })).toBeVisible();
  await captureThemes(page, 'passes/detail-longest-names', { height: 1400 });
});

test('loading, errors and offline', async ({
  page,
  signIn,
  database,
  network,
}) => {
  await signIn(SEEDED_RESIDENT);
  await page.goto(`/passes/${randomUUID()}`);
  await expect(page.getByText('Pass not found')).toBeVisible();
  await captureThemes(page, 'passes/detail-not-found');

  await openPassDetail(page, database, 'Piano tuner');
  await expect(page.getByText('Not allowed')).toBeVisible();
  await captureThemes(page, 'passes/detail-not-allowed');

  const stopFailingPass = await network.failRequests('GET /passes/*');
  const resumeRequests = await network.suspendRequests('GET /passes/*');
  await openPassDetail(page, database, 'Grocery delivery');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureThemes(page, 'passes/detail-loading');

  await resumeRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureThemes(page, 'passes/detail-error');

  await stopFailingPass();
  await network.failRequests('GET /events');
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByText("Couldn't load the history")).toBeVisible();
  await captureThemes(page, 'passes/detail-history-error', { height: 1000 });

  await network.disconnect();
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByText(/This code still works/)).toBeVisible();
  await page.getByText('Cedar Ridge guest pass').scrollIntoViewIfNeeded();
  await captureThemes(page, 'passes/detail-offline', { height: 1000 });

  await page.getByRole('button', { name: 'Show the code full screen' }).tap();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureThemes(page, 'passes/full-screen-code-offline');
});

test('a pass link for a guest', async ({ page }) => {
  await page.goto('/p/UNKNOWN');
  await expect(page.getByText('You have a guest pass')).toBeVisible();
  await page.bringToFront();
  await captureThemes(page, 'passes/link-guest');
  await captureLayouts(page, 'passes/link-guest');
});
