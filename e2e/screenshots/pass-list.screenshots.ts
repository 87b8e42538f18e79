import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  SEEDED_RESIDENT,
  storeLongestNames,
  test,
} from './harness/index.js';

test('segments and search', async ({ page, signIn }) => {
  await signIn(SEEDED_RESIDENT);
  await page.goto('/passes');
  await expect(page.getByText('Valid now')).toBeVisible();
  await captureThemes(page, 'passes/list-active');
  await captureLayouts(page, 'passes/list-active');

  await page.getByRole('tab', { name: 'Expired' }).tap();
  await expect(page.getByText('Pool service')).toBeVisible();
  await captureThemes(page, 'passes/list-expired');

  await page.getByRole('tab', { name: 'Revoked' }).tap();
  await expect(page.getByText('Window cleaners')).toBeVisible();
  await captureThemes(page, 'passes/list-revoked');

  await page.getByLabel('Search guests').fill('Oliver');
  await expect(page.getByText('No matching guests')).toBeVisible();
  await captureThemes(page, 'passes/list-no-match');
});

test('loading, error, offline and empty list', async ({
  page,
  signIn,
  network,
  database,
}) => {
  await signIn(SEEDED_RESIDENT);
  const stopFailing = await network.failRequests('GET /passes');
  const resumeRequests = await network.suspendRequests('GET /passes');
  await page.getByRole('tab', { name: 'Passes' }).tap();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureThemes(page, 'passes/list-loading');

  await resumeRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureThemes(page, 'passes/list-error');

  await stopFailing();
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByText('Valid now')).toBeVisible();
  const reconnect = await network.disconnect();
  await page.getByRole('tab', { name: 'Revoked' }).tap();
  await expect(page.getByRole('button', { name: 'New pass' })).toBeDisabled();
  await captureThemes(page, 'passes/list-offline-revoked');

  await page.getByRole('tab', { name: 'Active' }).tap();
  await expect(page.getByText('Valid now')).toBeVisible();
  await captureThemes(page, 'passes/list-offline');

  await database.query(
    "UPDATE guest_passes SET deleted_at = now() WHERE status = 'revoked'",
  );
  await reconnect();
  await page.getByRole('tab', { name: 'Revoked' }).tap();
  await expect(page.getByText('No revoked passes')).toBeVisible();
  await captureThemes(page, 'passes/list-empty-segment');

  await database.query('UPDATE guest_passes SET deleted_at = now()');
  await page.goto('/passes');
  await expect(page.getByText('No guest passes yet')).toBeVisible();
  await captureThemes(page, 'passes/list-empty');
  await captureLayouts(page, 'passes/list-empty');
});

test("a manager's list", async ({ page, signIn, database }) => {
  await signIn(SEEDED_MANAGER);
  await page.goto('/passes');
  await expect(page.getByText('Summit Roofing')).toBeVisible();
  await captureThemes(page, 'passes/list-mine');

  await page.getByRole('button', { name: 'Whose passes' }).tap();
  await expect(page.getByRole('radio', { name: 'Everyone' })).toBeVisible();
  await captureThemes(page, 'passes/list-scope-sheet');

  await page.getByRole('radio', { name: 'Everyone' }).tap();
  await expect(page.getByText('Sam Patel · Unit 22')).toBeVisible();
  await captureThemes(page, 'passes/list-everyone', { height: 1500 });
  await captureLayouts(page, 'passes/list-everyone');

  await storeLongestNames(database);
  await page.goto('/passes');
  await page.getByRole('button', { name: 'Whose passes' }).tap();
  await page.getByRole('radio', { name: 'Everyone' }).tap();
  await expect(page.getByText(/^Maria Lopez Feather/)).toBeVisible();
  await captureThemes(page, 'passes/list-longest-names');
});
