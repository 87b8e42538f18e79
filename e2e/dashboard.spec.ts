import type { Page } from '@playwright/test';
import { require as requireTypeScript } from 'tsx/cjs/api';

import type { SimulatedController } from '../controller/dev/simulated-controller.js';
import { getOpenButton, readResidentCode } from './actions/dashboard.js';
import type { TestMember } from './harness/community.js';
import { decodeQrCode, expect, getData, test } from './harness/index.js';

// Playwright does not compile the app's modules, which are outside this ESM package.
const { computeTotp, TOTP_STEP_MS } = requireTypeScript(
  '../src/features/dashboard/totp.ts',
  import.meta.url,
);

const MINUTE_MS = 60_000;

/** Launches the app again, with its stored data and no route to the server. */
async function relaunchOffline(page: Page, serverUrl: string): Promise<void> {
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage['gatepost.queryCache']))
    .toContain('Main gate');
  await page.route(`${serverUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/^Offline ·/)).toBeVisible();
}

/** Scans one code for each new secret, in sequence, since a new secret invalidates the previous one. */
async function scanWithNewSecrets(
  resident: TestMember,
  controller: SimulatedController,
  secretCount: number,
): Promise<string[]> {
  const results: string[] = [];
  while (results.length < secretCount) {
    const { membershipId, secret } = await getData(
      resident.api.POST('/me/resident-pass/regenerate'),
    );
    const totp = computeTotp(secret, Math.floor(Date.now() / TOTP_STEP_MS));
    const scan = await controller.scanCode(`R.${membershipId}.${totp}`);
    results.push(scan.result);
  }
  return results;
}

test.describe('Open gate', () => {
  test('works again when the connection returns', async ({
    page,
    signIn,
    network,
    resident,
    controller,
  }) => {
    await signIn(resident);
    await expect(getOpenButton(page)).toBeEnabled();
    const reconnect = await network.disconnect();
    await expect(getOpenButton(page)).toBeDisabled();

    await reconnect();
    await getOpenButton(page).click();

    await expect.poll(() => controller.relayClosureCount).toBe(1);
  });

  test('closes the relay and adds the event to Recent activity', async ({
    page,
    signIn,
    resident,
    controller,
  }) => {
    await signIn(resident);

    await getOpenButton(page).click();

    await expect(
      page.getByRole('button', { name: 'Gate opened' }),
    ).toBeDisabled();
    await expect(page.getByText('You opened the gate')).toBeVisible();
    expect(controller.relayClosureCount).toBe(1);
  });

  test('shows "Gate didn\'t respond" and logs one failed event without an acknowledgement', async ({
    page,
    signIn,
    manager,
    resident,
    controller,
  }) => {
    await signIn(resident);
    controller.setAcknowledging(false);

    await getOpenButton(page).click();

    await expect(page.getByRole('button', { name: 'Opening…' })).toBeDisabled();
    await expect(page.getByText("Gate didn't respond").first()).toBeVisible({
      timeout: 30_000,
    });
    expect((await getData(manager.api.GET('/events'))).items).toMatchObject([
      { result: 'failed' },
    ]);
    expect(controller.relayClosureCount).toBe(0);
  });

  test('works on a phone whose clock is 11 minutes slow', async ({
    page,
    signIn,
    resident,
    controller,
  }) => {
    await page.clock.setSystemTime(Date.now() - 11 * MINUTE_MS);
    await signIn(resident);

    await getOpenButton(page).click();

    await expect.poll(() => controller.relayClosureCount).toBe(1);
  });
});

test.describe('personal code', () => {
  test('opens the gate from the full-screen view', async ({
    page,
    signIn,
    resident,
    controller,
  }) => {
    await signIn(resident);
    await page.getByRole('button', { name: /full screen/ }).click();

    const qrPayload = await decodeQrCode(
      page.getByRole('img', { name: /Full-screen QR code/ }),
    );

    expect((await controller.scanCode(qrPayload)).result).toBe('opened');
  });

  test('opens the gate after an offline cold start, which disables the button', async ({
    page,
    server,
    signIn,
    resident,
    controller,
  }) => {
    await signIn(resident);

    await relaunchOffline(page, server.url);

    await expect(getOpenButton(page)).toBeDisabled();
    const outcome = await controller.scanCode(await readResidentCode(page));
    expect(outcome.result).toBe('opened');
  });

  test('opens the gate from an offline phone whose clock is 11 minutes fast', async ({
    page,
    server,
    signIn,
    resident,
    controller,
  }) => {
    await page.clock.setSystemTime(Date.now() + 11 * MINUTE_MS);
    await signIn(resident);

    await relaunchOffline(page, server.url);

    const phoneTimeMs = await page.evaluate(() => Date.now());
    expect(phoneTimeMs).toBeGreaterThan(Date.now() + 10 * MINUTE_MS);
    const outcome = await controller.scanCode(await readResidentCode(page));
    expect(outcome.result).toBe('opened');
  });

  test("the server accepts the app's TOTP for 25 generated secrets", async ({
    resident,
    controller,
  }) => {
    const results = await scanWithNewSecrets(resident, controller, 25);

    expect(results).toEqual(Array(25).fill('opened'));
  });
});

test.describe('Wallet pass', () => {
  test('Add to Wallet downloads a .pkpass file', async ({
    page,
    signIn,
    resident,
  }) => {
    await signIn(resident);
    const responsePromise = page
      .context()
      .waitForEvent('response', (response) =>
        response.url().includes('/wallet/download/'),
      );

    await page.getByRole('button', { name: 'Add to Wallet' }).click();

    expect((await responsePromise).headers()['content-type']).toBe(
      'application/vnd.apple.pkpass',
    );
  });

  test('Regenerate invalidates the old code and Home shows a valid one', async ({
    page,
    signIn,
    resident,
    controller,
  }) => {
    await signIn(resident);
    const oldPayload = await readResidentCode(page);

    await page.goto('/settings/wallet');
    await page.getByRole('button', { name: 'Regenerate', exact: true }).click();
    await page.getByRole('button', { name: 'Regenerate pass' }).click();
    await expect(page.getByText('Your pass is regenerated')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    const newPayload = await readResidentCode(page);
    expect((await controller.scanCode(oldPayload)).result).toBe('denied');
    expect((await controller.scanCode(newPayload)).result).toBe('opened');
  });
});
