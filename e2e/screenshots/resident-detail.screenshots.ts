import type { Page } from '@playwright/test';

import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  storeLongestNames,
  test,
} from './harness/index.js';

async function openResident(
  page: Page,
  status: 'active' | 'invited' | 'suspended',
  name: string,
): Promise<void> {
  await page.goto(`/residents?status=${status}`);
  await page.getByRole('searchbox').fill(name);
  // The rows move when the search applies, which leaves a status with a count of 0.
  await expect(page.getByRole('tab', { name: / 0$/ }).first()).toBeVisible();
  await page.getByRole('button', { name }).tap();
}

test.beforeEach(({ signIn }) => signIn(SEEDED_MANAGER));

test('member', async ({ page }) => {
  await openResident(page, 'active', 'Dana Kim');
  await expect(
    page.getByText('dana@example.org', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-details');
  await captureLayouts(page, 'residents/member-details', { height: 1400 });

  await page.getByRole('tab', { name: 'Passes' }).tap();
  await expect(
    page.getByRole('button', { name: /Maria Lopez/ }).first(),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-passes');

  await page.getByRole('tab', { name: 'Activity' }).tap();
  await expect(
    page.getByRole('button', { name: /Main gate/ }).first(),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-activity');
});

test('member without passes or activity', async ({ page, database }) => {
  await database.query('DELETE FROM gate_events; DELETE FROM guest_passes');
  await openResident(page, 'active', 'Ben Adeyemi');
  await page.getByRole('tab', { name: 'Passes' }).tap();
  await expect(
    page.getByText('No guest passes yet', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-no-passes');

  await page.getByRole('tab', { name: 'Activity' }).tap();
  await expect(
    page.getByText('No activity yet', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-no-activity');
});

test('suspension and reactivation', async ({ page, network }) => {
  await openResident(page, 'active', 'Dana Kim');
  await page.getByRole('button', { name: 'Suspend', exact: true }).tap();
  await expect(
    page.getByText('Suspend Dana Kim?', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-suspend-sheet');
  await captureLayouts(page, 'residents/member-suspend-sheet');

  const resume = await network.suspendRequests('POST /residents/*/suspend');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Suspend', exact: true })
    .tap();
  await expect(
    page.getByRole('button', { name: 'Suspend', exact: true }).last(),
  ).toBeDisabled();
  await captureThemes(page, 'residents/member-suspend-busy');

  await resume();
  await expect(
    page.getByText('Dana Kim is suspended', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-suspended');

  await page.getByRole('button', { name: 'Reactivate', exact: true }).tap();
  await expect(
    page.getByText('Reactivate Dana Kim?', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-reactivate-sheet');
});

test('removal', async ({ page }) => {
  await openResident(page, 'active', 'Dana Kim');
  await page.waitForURL(/\/residents\/.+/);
  const memberUrl = page.url();
  await page.getByRole('button', { name: 'Remove', exact: true }).tap();
  await expect(
    page.getByText('Remove Dana Kim?', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-remove-sheet');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Remove', exact: true })
    .tap();
  await expect(
    page.getByText('Dana Kim was removed', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-removal-toast');

  await page.goto(memberUrl);
  await expect(page.getByText(/No longer a member/)).toBeVisible();
  await captureThemes(page, 'residents/member-removed');
});

test('editor and last manager', async ({ page }) => {
  await openResident(page, 'active', 'Priya Nair');
  await page.getByRole('button', { name: 'Edit', exact: true }).tap();
  await expect(
    page.getByText('Edit unit and role', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-edit');
  await captureLayouts(page, 'residents/member-edit');

  await page.getByRole('radio', { name: /^Resident/ }).tap();
  await expect(page.getByText(/You'll lose access to residents/)).toBeVisible();
  await captureThemes(page, 'residents/member-edit-demotion');

  await page.keyboard.press('Escape');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureThemes(page, 'residents/member-edit-unsaved');
  await page.getByRole('button', { name: 'Keep editing' }).tap();

  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(
    page.getByText(/needs at least one active manager/),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-edit-last-manager');

  await page.reload();
  await page.getByRole('button', { name: 'Suspend', exact: true }).tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Suspend', exact: true })
    .tap();
  await expect(
    page.getByText(/needs at least one active manager/),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-suspend-last-manager');
});

test('invite', async ({ page, network }) => {
  await openResident(page, 'invited', 'Amara Diallo');
  await expect(page.getByText('Invite expires', { exact: true })).toBeVisible();
  await captureThemes(page, 'residents/invite-pending');

  await page.getByRole('button', { name: 'Cancel invite', exact: true }).tap();
  await expect(
    page.getByText('Cancel this invite?', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/invite-cancel-sheet');

  await openResident(page, 'invited', 'Wendy Clarke');
  await expect(page.getByText(/This invite has expired/)).toBeVisible();
  await captureThemes(page, 'residents/invite-expired');

  const restore = await network.failRequests('POST /invites/*/resend');
  await page.getByRole('button', { name: 'Resend invite', exact: true }).tap();
  await expect(page.getByText(/Something went wrong/)).toBeVisible();
  await captureThemes(page, 'residents/invite-resend-failed');

  await restore();
  await page.getByRole('button', { name: 'Resend invite', exact: true }).tap();
  await expect(page.getByText('Invite resent', { exact: true })).toBeVisible();
  await captureThemes(page, 'residents/invite-resent');
});

test('loading, error and not found', async ({ page, network }) => {
  const resume = await network.suspendRequests('GET /residents/*');
  await openResident(page, 'active', 'Dana Kim');
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-loading');
  await resume();

  await page.goto(`/residents/${crypto.randomUUID()}`);
  await expect(
    page.getByText("This person isn't listed anymore", { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-not-found');

  await network.failRequests('GET /residents/*');
  await openResident(page, 'suspended', 'Victor Hale');
  await expect(
    page.getByRole('button', { name: 'Retry', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-error');
});

test('offline', async ({ page, network }) => {
  await openResident(page, 'active', 'Dana Kim');
  await expect(
    page.getByText('dana@example.org', { exact: true }),
  ).toBeVisible();
  await network.disconnect();
  await page.getByRole('tab', { name: 'Passes' }).tap();
  await expect(
    page.getByRole('heading', { name: "You're offline" }),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Details' }).tap();
  await expect(
    page.getByRole('button', { name: 'Suspend', exact: true }).last(),
  ).toBeDisabled();
  await captureThemes(page, 'residents/member-offline');
});

test('longest names', async ({ page, database }) => {
  await storeLongestNames(database);
  await openResident(page, 'active', 'Dana Kim');
  await expect(
    page.getByText('dana@example.org', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'residents/member-longest-names');

  await page.getByRole('button', { name: 'Remove', exact: true }).tap();
  await expect(page.getByText(/^Remove Dana Kim/)).toBeVisible();
  await captureThemes(page, 'residents/member-remove-longest-names');
});
