import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  storeLongestNames,
  test,
} from './harness/index.js';

test.beforeEach(({ signIn }) => signIn(SEEDED_MANAGER));

test('tabs', async ({ page, network }) => {
  await page.getByRole('tab', { name: 'Residents' }).tap();
  await expect(page.getByText('Dana Kim', { exact: true })).toBeVisible();
  await captureThemes(page, 'residents/list-active');
  await captureLayouts(page, 'residents/list-active');

  await page.getByRole('tab', { name: /^Invited/ }).tap();
  await expect(page.getByText('Amara Diallo', { exact: true })).toBeVisible();
  await captureThemes(page, 'residents/list-invited');
  await captureLayouts(page, 'residents/list-invited');

  const restore = await network.failRequests('POST /invites/resend-expired');
  await page.getByRole('button', { name: 'Resend all', exact: true }).tap();
  await expect(
    page.getByText("Couldn't resend", { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/list-resend-failed');

  await restore();
  await page.getByRole('button', { name: 'Resend all', exact: true }).tap();
  await expect(
    page.getByText('3 invites resent', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/list-resent');

  await page.goto('/residents?status=suspended');
  await expect(page.getByText('Victor Hale', { exact: true })).toBeVisible();
  await captureThemes(page, 'residents/list-suspended');
  await captureLayouts(page, 'residents/list-suspended');
});

test('search', async ({ page }) => {
  await page.getByRole('tab', { name: 'Residents' }).tap();
  await page.getByRole('searchbox').fill('Patel');
  await expect(page.getByRole('tab', { name: 'Active 2' })).toBeVisible();
  await captureThemes(page, 'residents/list-search');

  await page.getByRole('searchbox').fill('Amara');
  await expect(
    page.getByRole('button', { name: 'Look in Invited', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/list-no-match');
});

test('empty lists', async ({ page, database }) => {
  await database.query(
    `UPDATE memberships SET status = 'removed' WHERE role = 'resident'`,
  );
  await page.getByRole('tab', { name: 'Residents' }).tap();
  await expect(
    page.getByText('Invite everyone at once', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/list-only-manager');

  await page.getByRole('tab', { name: /^Invited/ }).tap();
  await expect(
    page.getByText('No pending invites', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/list-no-invites');
  await captureLayouts(page, 'residents/list-no-invites');

  await page.getByRole('tab', { name: /^Suspended/ }).tap();
  await expect(
    page.getByText('Nobody is suspended', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/list-no-suspensions');
});

test('loading, error and offline', async ({ page, network }) => {
  const resume = await network.suspendRequests('GET /residents');
  await page.getByRole('tab', { name: 'Residents' }).tap();
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await captureThemes(page, 'residents/list-loading');
  await resume();
  await expect(page.getByText('Dana Kim', { exact: true })).toBeVisible();

  await network.failRequests('GET /residents');
  await page.getByRole('tab', { name: /^Invited/ }).tap();
  await expect(
    page.getByRole('button', { name: 'Retry', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/list-error');

  await network.disconnect();
  await page.getByRole('tab', { name: /^Active/ }).tap();
  await expect(
    page.getByRole('button', { name: 'Invite', exact: true }),
  ).toBeDisabled();
  await captureThemes(page, 'residents/list-offline');

  await page.getByRole('tab', { name: /^Suspended/ }).tap();
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await captureThemes(page, 'residents/list-offline-uncached');
});

test('longest names', async ({ page, database }) => {
  await storeLongestNames(database);
  await page.goto('/residents');
  await expect(page.getByText(/^Ben Adeyemi Feather/)).toBeVisible();
  await captureThemes(page, 'residents/list-longest-names');

  await page.getByRole('tab', { name: /^Suspended/ }).tap();
  await expect(page.getByText(/^Victor Hale Feather/)).toBeVisible();
  await captureThemes(page, 'residents/list-suspended-longest-names');
});

test('invite form', async ({ page, network }) => {
  await page.getByRole('tab', { name: 'Residents' }).tap();
  await page.getByRole('button', { name: 'Invite', exact: true }).tap();
  await expect(page.getByText('Invite someone', { exact: true })).toBeVisible();
  await captureThemes(page, 'residents/invite-empty');
  await captureLayouts(page, 'residents/invite-empty');

  await page.getByRole('button', { name: 'Send invite', exact: true }).tap();
  await expect(
    page.getByText('Enter their email address.', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/invite-invalid');

  await page.getByRole('textbox', { name: 'Email' }).fill('dana@example.org');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lee Chen');
  await page.getByRole('textbox', { name: 'Unit' }).fill('27');
  await page.getByRole('button', { name: 'Send invite', exact: true }).tap();
  await expect(page.getByText(/already a member/)).toBeVisible();
  await captureThemes(page, 'residents/invite-duplicate');

  await page.getByRole('textbox', { name: 'Email' }).fill('lee@example.org');
  const restore = await network.failRequests('POST /invites');
  await page.getByRole('button', { name: 'Send invite', exact: true }).tap();
  await expect(page.getByText(/Something went wrong/)).toBeVisible();
  await captureThemes(page, 'residents/invite-failed');

  await restore();
  const resume = await network.suspendRequests('POST /invites');
  await page.getByRole('button', { name: 'Send invite', exact: true }).tap();
  await expect(
    page.getByRole('button', { name: 'Send invite', exact: true }).last(),
  ).toBeDisabled();
  await captureThemes(page, 'residents/invite-busy');

  await resume();
  await expect(page.getByText('Invite sent', { exact: true })).toBeVisible();
  await captureThemes(page, 'residents/invite-sent');
});

test('invite form offline', async ({ page, context }) => {
  await page.getByRole('tab', { name: 'Residents' }).tap();
  await page.getByRole('button', { name: 'Invite', exact: true }).tap();
  await page.getByRole('textbox', { name: 'Email' }).fill('lee@example.org');
  await page.getByRole('textbox', { name: 'Unit' }).fill('27');
  await context.setOffline(true);
  await expect(page.getByText(/Reconnect to send this invite/)).toBeVisible();
  await captureThemes(page, 'residents/invite-offline');

  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(
    page.getByText('Discard your changes?', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/invite-unsaved');
});
