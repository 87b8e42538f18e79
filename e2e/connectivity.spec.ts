import type { Page } from '@playwright/test';

import { deleteQueryCache, requestSignInCode } from './actions/auth.js';
import { confirmAction } from './actions/confirm-action.js';
import { expect, test } from './harness/index.js';

const COMMUNITY_LABEL = 'Cedar Ridge · Unit 14';

async function waitUntilCached(page: Page, text: string): Promise<void> {
  await expect
    .poll(() =>
      page.evaluate(() => localStorage.getItem('gatepost.queryCache')),
    )
    .toContain(text);
}

test('an offline launch renders Home from the cache', async ({
  page,
  signIn,
  network,
  resident,
  gate,
}) => {
  await signIn(resident);
  await waitUntilCached(page, gate.name);
  await network.disconnect();

  await page.reload();

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByText(gate.name).first()).toBeVisible();
});

test('an offline launch without a cache opens Home on reconnection', async ({
  page,
  signIn,
  network,
  resident,
}) => {
  await signIn(resident);
  await deleteQueryCache(page);
  const reconnect = await network.disconnect();
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();

  await reconnect();

  await expect(page.getByText(COMMUNITY_LABEL)).toBeVisible();
});

test('Retry opens Home after loading the account timed out', async ({
  page,
  signIn,
  network,
  resident,
}) => {
  await signIn(resident);
  await deleteQueryCache(page);
  const resumeRequests = await network.suspendRequests('GET /me');
  await page.reload();
  await expect(page.getByText('That took too long.')).toBeVisible();
  await resumeRequests();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(COMMUNITY_LABEL)).toBeVisible();
});

test('Retry signs in with a code that was entered while offline', async ({
  page,
  server,
  network,
  resident,
}) => {
  await page.goto('/');
  const signInCode = await requestSignInCode(page, server, resident.email);
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  const reconnect = await network.disconnect();
  await codeField.fill(signInCode);
  await expect(page.getByText("Can't reach Gatepost.")).toBeVisible();
  await reconnect();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(COMMUNITY_LABEL)).toBeVisible();
});

test('an offline sign-out reaches the server on reconnection', async ({
  page,
  signIn,
  network,
  resident,
}) => {
  await signIn(resident);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: resident.name }).click();
  const reconnect = await network.disconnect();
  await confirmAction(page, 'Sign out');
  await expect(page.getByText('Offline · Reconnect to sign in')).toBeVisible();
  const responsePromise = page.waitForResponse('**/auth/sign-out');

  await reconnect();

  expect((await responsePromise).status()).toBe(204);
});
