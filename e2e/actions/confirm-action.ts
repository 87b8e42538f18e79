import type { Page } from '@playwright/test';

/** Presses the button `name`, and then the button of that name in its confirmation sheet. */
export async function confirmAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}
