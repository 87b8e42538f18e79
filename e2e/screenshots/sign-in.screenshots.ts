import type { Page } from '@playwright/test';

import { getWrongCode, requestSignInCode } from '../actions/auth.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_RESIDENT,
  test,
} from './harness/index.js';

const LONG_EMAIL =
  'maximiliana.featherstonehaugh-bergerdorff@upper-meadows.example.org';

/** Enters `code`, and waits until the rejection has emptied the field. */
async function enterRejectedCode(page: Page, code: string): Promise<void> {
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.fill(code);
  await expect(codeField).toHaveValue('');
}

test('sign-in', async ({ page, network }) => {
  const emailField = page.getByRole('textbox', { name: 'Email' });
  const submitButton = page.getByRole('button', { name: 'Email me a code' });
  await page.goto('/');
  await expect(emailField).toBeVisible();
  await captureThemes(page, 'sign-in/email-empty');
  await captureLayouts(page, 'sign-in/email-empty');

  await emailField.fill('dana@');
  await submitButton.tap();
  await expect(page.getByText('Enter an email address like')).toBeVisible();
  await captureThemes(page, 'sign-in/email-invalid');

  await emailField.fill(SEEDED_RESIDENT.email);
  await network.failRequests('POST /auth/code', 503, 'mail_unavailable');
  const resumeRequests = await network.suspendRequests('POST /auth/code');
  await submitButton.tap();
  await expect(submitButton).toHaveAttribute('aria-busy', 'true');
  await captureThemes(page, 'sign-in/email-busy');

  await resumeRequests();
  await submitButton.tap();
  await expect(page.getByText("We couldn't send the email")).toBeVisible();
  await captureThemes(page, 'sign-in/email-failed');

  await network.disconnect();
  await page.reload();
  await expect(page.getByText('Offline · Reconnect to sign in')).toBeVisible();
  await captureThemes(page, 'sign-in/email-offline');
});

test('sign-in after the server ends the session', async ({
  page,
  signIn,
  database,
}) => {
  await signIn(SEEDED_RESIDENT);
  await database.query('DELETE FROM sessions');
  await expect(page.getByText("You've been signed out")).toBeVisible();
  await captureThemes(page, 'sign-in/email-signed-out');
});

test('code', async ({ page, server, database }) => {
  await page.goto('/');
  const wrongCode = getWrongCode(
    await requestSignInCode(page, server, SEEDED_RESIDENT.email),
  );
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('482');
  await expect(page.getByText('Send a new code in')).toBeVisible();
  await captureThemes(page, 'sign-in/code-countdown');
  await captureLayouts(page, 'sign-in/code-countdown');

  await enterRejectedCode(page, wrongCode);
  await expect(page.getByText("That code didn't match")).toBeVisible();
  await captureThemes(page, 'sign-in/code-wrong');

  await enterRejectedCode(page, wrongCode);
  await enterRejectedCode(page, wrongCode);
  await enterRejectedCode(page, wrongCode);
  await enterRejectedCode(page, wrongCode);
  await expect(page.getByText('Too many wrong tries')).toBeVisible();
  await captureThemes(page, 'sign-in/code-attempts-exhausted');

  const resendButton = page.getByRole('button', { name: 'Send a new code' });
  const newCode = await server.inbox.receiveSignInCode(
    SEEDED_RESIDENT.email,
    () => resendButton.tap(),
  );
  await expect(page.getByText('New code sent')).toBeVisible();
  await captureThemes(page, 'sign-in/code-resent');

  await database.query('UPDATE sign_in_codes SET expires_at = now()');
  await page.clock.setFixedTime(Date.now() + 11 * 60_000);
  await enterRejectedCode(page, newCode);
  await expect(page.getByText('That code has expired')).toBeVisible();
  await expect(resendButton).toBeVisible();
  await captureThemes(page, 'sign-in/code-expired');
});

test('code on a slow and a lost connection', async ({
  page,
  server,
  network,
}) => {
  await page.goto('/');
  const signInCode = await requestSignInCode(page, server, LONG_EMAIL);
  await network.suspendRequests('POST /auth/verify');
  await page
    .getByRole('textbox', { name: 'Sign-in code' })
    .fill(`${signInCode.slice(0, 3)} ${signInCode.slice(3)}`);
  await expect(page.getByText('Signing you in…')).toBeVisible();
  await captureThemes(page, 'sign-in/code-pasted');

  await expect(page.getByText('That took too long.')).toBeVisible();
  await captureThemes(page, 'sign-in/code-timeout');
  await captureLayouts(page, 'sign-in/code-timeout');

  await network.disconnect();
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByText("Can't reach Gatepost.")).toBeVisible();
  await captureThemes(page, 'sign-in/code-offline');
});

test('name', async ({ page, signIn, network }) => {
  const nameField = page.getByRole('textbox', { name: 'Full name' });
  const submitButton = page.getByRole('button', { name: 'Continue' });
  await signIn({ email: 'amara@example.org' });
  await expect(nameField).toHaveValue('Amara Diallo');
  await captureThemes(page, 'sign-in/name-prefilled');
  await captureLayouts(page, 'sign-in/name-prefilled');

  await nameField.clear();
  await submitButton.tap();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureThemes(page, 'sign-in/name-invalid');

  await nameField.fill('Amara Diallo');
  await network.failRequests('PATCH /me');
  const resumeRequests = await network.suspendRequests('PATCH /me');
  await submitButton.tap();
  await expect(submitButton).toHaveAttribute('aria-busy', 'true');
  await captureThemes(page, 'sign-in/name-busy');

  await resumeRequests();
  await submitButton.tap();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureThemes(page, 'sign-in/name-failed');

  await network.disconnect();
  await page.reload();
  await expect(page.getByText('Offline · Reconnect to continue')).toBeVisible();
  await captureThemes(page, 'sign-in/name-offline');
});
