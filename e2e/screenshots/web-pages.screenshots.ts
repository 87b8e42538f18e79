import type { Page } from '@playwright/test';

import {
  getHostedSignInUrl,
  getWrongCode,
  requestSignInCode,
} from '../actions/auth.js';
import { getData } from '../harness/index.js';
import type { TestServer } from '../harness/server.js';
import { createSession } from '../harness/users.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  SEEDED_RESIDENT,
  storeLongestNames,
  test,
} from './harness/index.js';

test.use({
  serverEnvironment: {
    SEED: 'true',
    APP_DOWNLOAD_URL: 'https://example.org/download',
  },
});

async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Code').fill(code);
  await page.keyboard.press('Enter');
}

async function deleteAccount(
  page: Page,
  server: TestServer,
  email: string,
): Promise<void> {
  await page.goto(`${server.url}/account/delete`);
  await submitCode(page, await requestSignInCode(page, server, email));
}

/** Renders one part of the newest mail to `email`, as a phone's mail client would. */
async function openMail(
  page: Page,
  server: TestServer,
  email: string,
  part: 'html' | 'text',
): Promise<void> {
  await expect.poll(() => server.inbox.listMails(email)).not.toEqual([]);
  const [mail] = await server.inbox.listMails(email);
  const mailUrl = `${server.url}/mail`;
  const textDocument = `<!doctype html><html lang="en"><title>Mail</title>
    <meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
    <body style="margin:20px;font:16px/24px sans-serif;white-space:pre-wrap">${mail?.text}`;
  await page.route(mailUrl, (route) =>
    route.fulfill({
      contentType: 'text/html; charset=utf-8',
      body: part === 'html' ? mail?.html : textDocument,
    }),
  );
  await page.goto(mailUrl);
}

test('hosted sign-in', async ({ page, server }) => {
  await page.goto(getHostedSignInUrl(server, 'state'));
  await expect(page.getByText('Sign in to Gatepost')).toBeVisible();
  await captureThemes(page, 'web/sign-in-email');
  await captureLayouts(page, 'web/sign-in-email');

  await page.getByLabel('Email').fill('dana@example');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter an email address like')).toBeVisible();
  await captureThemes(page, 'web/sign-in-email-invalid');

  const signInCode = await requestSignInCode(
    page,
    server,
    SEEDED_RESIDENT.email,
  );
  await page.getByLabel('Code').fill('482');
  await captureThemes(page, 'web/sign-in-code');
  await captureLayouts(page, 'web/sign-in-code');

  await submitCode(page, getWrongCode(signInCode));
  await expect(page.getByText("That code didn't match")).toBeVisible();
  await captureThemes(page, 'web/sign-in-code-wrong');

  await page.getByRole('button', { name: 'Send a new code' }).tap();
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await captureThemes(page, 'web/sign-in-code-resent');

  await page.goto(`${server.url}/auth/sign-in`);
  await expect(page.getByText("This sign-in link doesn't work")).toBeVisible();
  await captureThemes(page, 'web/sign-in-invalid-link');
});

test('account deletion', async ({ page, server }) => {
  await page.goto(`${server.url}/account/delete`);
  await expect(page.getByText('Your profile is erased')).toBeVisible();
  await captureThemes(page, 'web/deletion-email');
  await captureLayouts(page, 'web/deletion-email');

  const signInCode = await requestSignInCode(
    page,
    server,
    SEEDED_RESIDENT.email,
  );
  await expect(page.getByText('Confirm with your code')).toBeVisible();
  await captureThemes(page, 'web/deletion-code');

  await submitCode(page, signInCode);
  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  await captureThemes(page, 'web/deletion-done');

  await deleteAccount(page, server, SEEDED_MANAGER.email);
  await expect(page.getByText('Choose another manager first')).toBeVisible();
  await captureThemes(page, 'web/deletion-last-manager');

  await deleteAccount(page, server, 'alex@example.org');
  await expect(page.getByText('No account uses this email')).toBeVisible();
  await captureThemes(page, 'web/deletion-no-account');
});

test('privacy', async ({ page, server }) => {
  await page.goto(`${server.url}/privacy`);
  await expect(page.getByText('Not linked to you')).toBeVisible();
  await captureThemes(page, 'web/privacy', { height: 2100 });
  await captureLayouts(page, 'web/privacy');
});

test('message pages', async ({ page, server }) => {
  await page.goto(`${server.url}/no/such/page`);
  await expect(page.getByText("There's nothing here")).toBeVisible();
  await captureThemes(page, 'web/not-found');

  await page.goto(`${server.url}/p/%E0%A4`);
  await expect(page.getByText("This page didn't load")).toBeVisible();
  await captureThemes(page, 'web/error');

  await page.goto(`${server.url}/wallet/download/expired`);
  await expect(page.getByText('This link has expired')).toBeVisible();
  await captureThemes(page, 'web/wallet-link-expired');
});

test('code email', async ({ page, server }) => {
  await createSession(server, SEEDED_RESIDENT.email);
  await openMail(page, server, SEEDED_RESIDENT.email, 'html');
  await expect(page.getByRole('heading')).toHaveText('Your Gatepost code');
  await captureThemes(page, 'mail/code-html');
  await captureLayouts(page, 'mail/code-html');

  await openMail(page, server, SEEDED_RESIDENT.email, 'text');
  await expect(page.getByText(/Your Gatepost code is \d{6}/)).toBeVisible();
  await captureThemes(page, 'mail/code-text');
});

test('invite email', async ({ page, server, database }) => {
  const manager = await createSession(server, SEEDED_MANAGER.email);
  const inviteResident = (email: string): Promise<unknown> =>
    getData(
      manager.api.POST('/invites', {
        body: { email, name: 'Alex Moreau', unit: '4', role: 'resident' },
      }),
    );

  await inviteResident('alex@example.org');
  await openMail(page, server, 'alex@example.org', 'html');
  await expect(page.getByRole('link', { name: 'Get the app' })).toBeVisible();
  await captureThemes(page, 'mail/invite-html');
  await captureLayouts(page, 'mail/invite-html');

  await openMail(page, server, 'alex@example.org', 'text');
  await expect(page.getByText('1. Get the Gatepost app')).toBeVisible();
  await captureThemes(page, 'mail/invite-text');

  const longEmail = 'alexandra.moreau-bergerdorff@upper-meadows.example.org';
  await storeLongestNames(database);
  await inviteResident(longEmail);
  await openMail(page, server, longEmail, 'html');
  await expect(page.getByRole('heading')).toContainText('Featherstonehaugh');
  await captureThemes(page, 'mail/invite-longest-names');
});
