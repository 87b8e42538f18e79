import type { Page } from '@playwright/test';

/** Presses the import screen's button that opens the file picker, and picks a CSV file. */
export async function chooseRoster(page: Page, content: Buffer): Promise<void> {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'owners.csv',
    mimeType: 'text/csv',
    buffer: content,
  });
}
