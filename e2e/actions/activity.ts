import { expect, type Page } from '@playwright/test';

export async function openLiveActivity(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
}
