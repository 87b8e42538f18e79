import { overrideAccount } from './account-overrides.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_RESIDENT,
  storeLongestNames,
  test,
} from './harness/index.js';

const REGENERATE_OPERATION = 'POST /me/resident-pass/regenerate';

test.beforeEach(async ({ page, signIn }) => {
  await signIn(SEEDED_RESIDENT);
  await page.goto('/settings/wallet');
  await expect(page.getByText('Works without a signal')).toBeVisible();
});

test('wallet pass', async ({ page, server, network, database }) => {
  await captureThemes(page, 'wallet/pass-default');
  await captureLayouts(page, 'wallet/pass', { height: 1200 });

  await network.failRequests('POST /wallet/pass');
  await page.getByRole('button', { name: 'Add to Apple Wallet' }).tap();
  await expect(page.getByText("Couldn't add your pass")).toBeVisible();
  await captureThemes(page, 'wallet/pass-add-failed');

  const reconnect = await network.disconnect();
  await page.reload();
  await expect(page.getByText(/^Offline ·/).last()).toBeVisible();
  await captureThemes(page, 'wallet/pass-offline');
  await reconnect();

  await storeLongestNames(database);
  await page.reload();
  await expect(page.getByText(/^Dana Kim Featherstonehaugh/)).toBeVisible();
  await captureThemes(page, 'wallet/pass-longest-names');

  await overrideAccount(page, server.url, { walletPlatforms: [] });
  await page.reload();
  await expect(page.getByText(/aren't set up/)).toBeVisible();
  await captureThemes(page, 'wallet/pass-not-configured');
});

test('regenerate', async ({ page, network }) => {
  const confirmButton = page.getByRole('button', { name: 'Regenerate pass' });
  await page.getByRole('button', { name: 'Regenerate', exact: true }).tap();
  await expect(confirmButton).toBeVisible();
  await captureThemes(page, 'wallet/regenerate-confirmation');

  const restoreRequests = await network.failRequests(REGENERATE_OPERATION);
  await confirmButton.tap();
  await expect(page.getByText(/^Something went wrong/)).toBeVisible();
  await captureThemes(page, 'wallet/regenerate-failed');
  await restoreRequests();

  const resumeRequests = await network.suspendRequests(REGENERATE_OPERATION);
  await confirmButton.tap();
  await expect(confirmButton).toBeDisabled();
  await captureThemes(page, 'wallet/regenerate-busy');

  await resumeRequests();
  await expect(page.getByText('Your pass is regenerated')).toBeVisible();
  await captureThemes(page, 'wallet/regenerate-done');
});
