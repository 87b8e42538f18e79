import type { Page } from '@playwright/test';

import type { components } from '../../src/api/schema.js';

/** Replaces fields of the account, such as the platforms for which the server has keys. */
export async function overrideAccount(
  page: Page,
  serverUrl: string,
  overrides: Partial<components['schemas']['Account']>,
): Promise<void> {
  await page.route(`${serverUrl}/me`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), ...overrides },
    });
  });
}
