import { expect, type Page } from '@playwright/test';

import type { Inbox } from './inbox.js';

export async function signInPage(
  page: Page,
  inbox: Inbox,
  email: string,
): Promise<void> {
  await page.goto('/');
  const emailField = page.getByRole('textbox', { name: /email/i });
  await emailField.fill(email);
  const signInCode = await inbox.receiveSignInCode(email, () =>
    emailField.press('Enter'),
  );
  const codeField = page.getByRole('textbox', { name: /code/i });
  await codeField.fill(signInCode);
  await expect(codeField).toBeHidden();
}
