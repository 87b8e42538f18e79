import type { Locator, Page } from '@playwright/test';

export function waitForRegistration(page: Page): Promise<unknown> {
  return page.waitForResponse(
    (response) =>
      response.url().endsWith('/me/push-device') &&
      response.request().method() === 'PUT',
  );
}

export async function enableNotifications(page: Page): Promise<void> {
  const registration = waitForRegistration(page);
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await registration;
}

export function getBanner(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `Notification: ${title}` });
}
