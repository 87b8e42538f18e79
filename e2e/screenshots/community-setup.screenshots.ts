import { getPairingCode } from '../harness/index.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  test,
} from './harness/index.js';

test.use({ timezoneId: 'America/Los_Angeles' });

test.beforeEach(async ({ page, signIn }) => {
  await signIn({ email: 'morgan@example.org' });
  await page.getByRole('textbox', { name: 'Full name' }).fill('Morgan Reyes');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('button', { name: 'I manage a community' }).tap();
});

test('community step', async ({ page, network }) => {
  await expect(
    page.getByText('Set up your community', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/setup-community');
  await captureLayouts(page, 'community/setup-community');

  await page.getByRole('button', { name: 'Continue', exact: true }).tap();
  await expect(
    page.getByText("Enter your community's name.", { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/setup-community-invalid');

  await page
    .getByRole('textbox', { name: 'Community name' })
    .fill('Oak Hollow');
  const restore = await network.failRequests('POST /communities');
  await page.getByRole('button', { name: 'Continue', exact: true }).tap();
  await expect(page.getByText(/Something went wrong/)).toBeVisible();
  await captureThemes(page, 'community/setup-community-failed');

  await restore();
  await network.suspendRequests('POST /communities');
  await page.getByRole('button', { name: 'Continue', exact: true }).tap();
  await expect(
    page.getByRole('button', { name: 'Continue', exact: true }).last(),
  ).toBeDisabled();
  await captureThemes(page, 'community/setup-community-busy');
});

test('gate and controller steps', async ({ page, startController }) => {
  const controller = await startController();
  await page
    .getByRole('textbox', { name: 'Community name' })
    .fill('Oak Hollow');
  await page.getByRole('button', { name: 'Continue', exact: true }).tap();
  await expect(
    page.getByText('Add your first gate', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/setup-gate');
  await captureLayouts(page, 'community/setup-gate');

  await page.getByRole('button', { name: 'Add gate', exact: true }).tap();
  await expect(
    page.getByText('Enter the pairing code', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/setup-controller');
  await captureLayouts(page, 'community/setup-controller');

  await page.getByLabel('Pairing code').fill(getPairingCode(controller));
  await expect(
    page.getByText('Controller paired', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/setup-paired');
});
