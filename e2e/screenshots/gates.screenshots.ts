import type { Page } from '@playwright/test';

import { getPairingCode } from '../harness/index.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  test,
} from './harness/index.js';

const CONNECTION_TIMEOUT_MS = 30_000;

async function openGate(page: Page, name: string): Promise<void> {
  await page.goto('/settings');
  await page.getByRole('button', { name }).tap();
}

async function openPairingOfNewGate(page: Page): Promise<void> {
  await page.goto('/gates/new');
  await page.getByRole('textbox', { name: 'Gate name' }).fill('Pool gate');
  await page.getByRole('button', { name: 'Add gate' }).tap();
  await expect(page.getByText('Enter the pairing code')).toBeVisible();
}

test.beforeEach(({ signIn }) => signIn(SEEDED_MANAGER));

test('new gate', async ({ page, network }) => {
  await page.goto('/gates/new');
  await expect(
    page.getByRole('button', { name: 'Add gate', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/new-gate');

  await page.getByRole('textbox', { name: 'Open duration' }).fill('90');
  await page.getByRole('button', { name: 'Add gate', exact: true }).tap();
  await expect(
    page.getByText('Enter a name for this gate.', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/new-gate-invalid');

  await page.getByRole('textbox', { name: 'Gate name' }).fill('Pool gate');
  await page.getByRole('textbox', { name: 'Open duration' }).fill('8');
  await network.failRequests('POST /gates');
  await page.getByRole('button', { name: 'Add gate', exact: true }).tap();
  await expect(page.getByText(/Something went wrong/)).toBeVisible();
  await captureThemes(page, 'community/new-gate-failed');
});

test('gate with an online controller', async ({ page }) => {
  await openGate(page, 'Main gate');
  await expect(
    page.getByRole('button', { name: 'Replace controller', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/gate-online');
  await captureLayouts(page, 'community/gate-online', { height: 1400 });

  await page
    .getByRole('button', { name: 'Unpair controller', exact: true })
    .tap();
  await expect(
    page.getByText('Unpair this controller?', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/gate-unpair-sheet');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Unpair controller', exact: true })
    .tap();
  await expect(
    page.getByRole('button', { name: 'Pair controller', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/gate-unpaired');

  await page.getByRole('button', { name: 'Delete gate', exact: true }).tap();
  await expect(
    page.getByText('Delete Main gate?', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/gate-delete-sheet');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete gate', exact: true })
    .tap();
  await expect(page.getByText('Gate deleted', { exact: true })).toBeVisible();
  await captureThemes(page, 'community/gate-deleted');
});

test('gate with an offline controller', async ({
  page,
  network,
  seededControllers: [mainController],
}) => {
  mainController.setConnected(false);
  await openGate(page, 'Main gate');
  await expect(page.getByText(/Check the controller's power/)).toBeVisible();
  await captureThemes(page, 'community/gate-controller-offline');

  await network.disconnect();
  await expect(page.getByText(/Reconnect to make changes/)).toBeVisible();
  await captureThemes(page, 'community/gate-offline');
});

test('gate loading, error and not found', async ({ page, network }) => {
  const resume = await network.suspendRequests('GET /gates');
  await page.goto(`/gates/${crypto.randomUUID()}`);
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await captureThemes(page, 'community/gate-loading');

  await resume();
  await expect(page.getByText('Gate not found', { exact: true })).toBeVisible();
  await captureThemes(page, 'community/gate-not-found');

  await network.failRequests('GET /gates');
  await expect(
    page.getByRole('button', { name: 'Retry', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/gate-error');
});

test('pairing by code', async ({ page, network, startController }) => {
  const controller = await startController();
  await openPairingOfNewGate(page);
  await captureThemes(page, 'community/pair-empty');

  await page.getByLabel('Pairing code').fill('7KQ4M2XD');
  await expect(page.getByText(/That code didn't match/)).toBeVisible();
  await captureThemes(page, 'community/pair-wrong-code');
  await captureLayouts(page, 'community/pair-wrong-code');

  const resume = await network.suspendRequests('POST /controllers/pair');
  await page.getByLabel('Pairing code').fill(getPairingCode(controller));
  await expect(
    page.getByRole('button', { name: 'Pairing…', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/pair-busy');

  await resume();
  await expect(
    page.getByText('Controller paired', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/pair-online');
});

test('pairing of a disconnected controller', async ({
  page,
  startController,
}) => {
  const controller = await startController();
  const pairingCode = getPairingCode(controller);
  controller.setConnected(false);
  await openPairingOfNewGate(page);
  await page.getByLabel('Pairing code').fill(pairingCode);
  await expect(
    page.getByText('Waiting for the controller…', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/pair-waiting');

  await expect(page.getByText('Paired, but offline')).toBeVisible({
    timeout: CONNECTION_TIMEOUT_MS,
  });
  await captureThemes(page, 'community/pair-controller-offline');
});

test('pairing by camera', async ({ page }) => {
  await openPairingOfNewGate(page);
  await page
    .getByRole('button', { name: 'Scan the code instead', exact: true })
    .tap();
  await page.getByRole('button', { name: 'Simulate scan', exact: true }).tap();
  await expect(page.getByText(/isn't a pairing code/)).toBeVisible();
  await captureThemes(page, 'community/pair-scanner');

  await page
    .getByRole('button', { name: 'Deny camera access', exact: true })
    .tap();
  await expect(
    page.getByRole('button', { name: 'Open settings', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/pair-camera-denied');
});

test('replacement', async ({ page, network }) => {
  await openGate(page, 'Main gate');
  await page
    .getByRole('button', { name: 'Replace controller', exact: true })
    .tap();
  await expect(page.getByText('Current device', { exact: true })).toBeVisible();
  await captureThemes(page, 'community/pair-replace');

  await network.disconnect();
  await expect(
    page.getByRole('button', { name: 'Pair', exact: true }).last(),
  ).toBeDisabled();
  await captureThemes(page, 'community/pair-offline');
});
