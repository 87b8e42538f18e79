import type { Page } from '@playwright/test';

import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  SEEDED_RESIDENT,
  storeLongestNames,
  test,
} from './harness/index.js';

async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByText('Privacy policy')).toBeVisible();
}

async function openProfile(page: Page): Promise<void> {
  await page.goto('/settings/profile');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
}

test("a resident's settings", async ({ page, signIn }) => {
  await signIn(SEEDED_RESIDENT);
  await openSettings(page);
  await captureThemes(page, 'settings/resident');
  await captureLayouts(page, 'settings/resident');
});

test("a manager's settings", async ({ page, signIn, network, database }) => {
  await signIn(SEEDED_MANAGER);
  await openSettings(page);
  await expect(
    page.getByRole('button', { name: /North gate.*Online/ }),
  ).toBeVisible();
  await captureThemes(page, 'settings/manager');
  await captureLayouts(page, 'settings/manager');

  const reconnect = await network.disconnect();
  await expect(page.getByRole('button', { name: 'Add a gate' })).toBeDisabled();
  await captureThemes(page, 'settings/manager-offline');

  await reconnect();
  await storeLongestNames(database);
  await page.reload();
  await expect(
    page.getByRole('button', { name: /Priya Nair Feather/ }),
  ).toBeVisible();
  await captureThemes(page, 'settings/manager-longest-names');
});

test("a manager's settings while the gates load", async ({
  page,
  signIn,
  network,
}) => {
  await network.failRequests('GET /gates');
  const resumeRequests = await network.suspendRequests('GET /gates');
  await signIn(SEEDED_MANAGER);
  await openSettings(page);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureThemes(page, 'settings/manager-loading');

  await resumeRequests();
  await expect(page.getByRole('button', { name: 'Add a gate' })).toBeVisible();
  await captureThemes(page, 'settings/manager-error');
});

test('profile', async ({ page, signIn, network, database }) => {
  const phoneField = page.getByRole('textbox', { name: 'Phone (optional)' });
  const saveButton = page.getByRole('button', { name: 'Save changes' });
  await signIn(SEEDED_RESIDENT);
  await openProfile(page);
  await captureThemes(page, 'settings/profile');
  await captureLayouts(page, 'settings/profile');

  await phoneField.fill('555');
  await saveButton.tap();
  await expect(page.getByText('Enter a full phone number')).toBeVisible();
  await captureThemes(page, 'settings/profile-invalid');

  await phoneField.fill('(415) 555-0199');
  const restoreRequests = await network.failRequests('PATCH /me');
  await saveButton.tap();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureThemes(page, 'settings/profile-failed');

  await restoreRequests();
  const resumeRequests = await network.suspendRequests('PATCH /me');
  await saveButton.tap();
  await expect(saveButton).toHaveAttribute('aria-busy', 'true');
  await captureThemes(page, 'settings/profile-busy');

  await resumeRequests();
  await expect(page.getByText('Changes saved')).toBeVisible();
  await captureThemes(page, 'settings/profile-saved');

  await storeLongestNames(database);
  await openProfile(page);
  await expect(
    page.getByRole('heading', { name: /Featherstonehaugh/ }),
  ).toBeVisible();
  await captureThemes(page, 'settings/profile-longest-names');

  await network.disconnect();
  await openProfile(page);
  await expect(
    page.getByRole('button', { name: 'Delete account' }),
  ).toBeDisabled();
  await captureThemes(page, 'settings/profile-offline');
});

test('sign out and delete account', async ({ page, signIn }) => {
  await signIn(SEEDED_RESIDENT);
  await openProfile(page);
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await captureThemes(page, 'settings/sign-out');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await expect(page.getByText('Delete your account?')).toBeVisible();
  await captureThemes(page, 'settings/delete-account');
  await captureLayouts(page, 'settings/delete-account');

  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await captureThemes(page, 'settings/delete-account-done');
});

test('delete account as the last manager', async ({ page, signIn }) => {
  await signIn(SEEDED_MANAGER);
  await openProfile(page);
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await expect(page.getByText('Make someone else a manager')).toBeVisible();
  await captureThemes(page, 'settings/delete-account-last-manager');
});
