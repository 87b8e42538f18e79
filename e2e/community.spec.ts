import type { Route } from '@playwright/test';

import { expect, getData, getPairingCode, test } from './harness/index.js';

/** The server handles a POST request, and the page receives a network error. */
async function dropPostResponse(route: Route): Promise<void> {
  if (route.request().method() !== 'POST') return route.fallback();
  await route.fetch();
  await route.abort();
}

test('replacing a controller returns the previous one to unpaired', async ({
  page,
  signIn,
  manager,
  gate,
  controller,
  startController,
}) => {
  const replacement = await startController();
  await signIn(manager);
  await page.goto(`/gates/${gate.id}`);

  await page.getByRole('button', { name: 'Replace controller' }).click();
  await page.getByLabel('Pairing code').fill(getPairingCode(replacement));

  await expect(page.getByText('Controller paired')).toBeVisible();
  await expect.poll(() => replacement.status.state).toBe('online');
  await expect.poll(() => controller.status.state).toBe('unpaired');
});

test('saved community settings reach a resident', async ({
  page,
  signIn,
  manager,
  resident,
}) => {
  await signIn(manager);
  await page.goto('/settings/community');

  await page.getByRole('textbox', { name: 'Maximum uses' }).fill('10');
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await getData(resident.api.GET('/community'))).toMatchObject({
    maxPassUses: 10,
    residentsSeeAll: true,
  });
});

test('a retry after a lost response creates one gate', async ({
  page,
  signIn,
  manager,
  server,
}) => {
  await signIn(manager);
  await page.goto('/gates/new');
  await page.getByLabel('Gate name').fill('Nort gate');
  await page.route(`${server.url}/gates`, dropPostResponse);
  await page.getByRole('button', { name: 'Add gate' }).click();
  await expect(page.getByText(/Can't reach Gatepost/)).toBeVisible();
  await page.unroute(`${server.url}/gates`);

  await page.getByLabel('Gate name').fill('North gate');
  await page.getByRole('button', { name: 'Add gate' }).click();

  await expect(page.getByText('Enter the pairing code')).toBeVisible();
  const { items } = await getData(manager.api.GET('/gates'));
  expect(items).toMatchObject([{ name: 'North gate' }]);
});

test('a retry after a lost response creates one community', async ({
  page,
  signIn,
  resident,
  server,
}) => {
  await signIn(resident);
  await page.goto('/setup');
  await page.getByLabel('Community name').fill('Oak Holow');
  await page.route(`${server.url}/communities`, dropPostResponse);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText(/Can't reach Gatepost/)).toBeVisible();
  await page.unroute(`${server.url}/communities`);

  await page.getByLabel('Community name').fill('Oak Hollow');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Add your first gate')).toBeVisible();
  const { memberships } = await getData(resident.api.GET('/me'));
  expect(memberships.map(({ community }) => community.name).sort()).toEqual([
    'Cedar Ridge',
    'Oak Hollow',
  ]);
});
