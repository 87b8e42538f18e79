import { expect, getData, getPairingCode, test } from './harness/index.js';

const ONLINE_TIMEOUT_MS = 10_000;

test('a new manager sets up a community and pairs its controller', async ({
  page,
  signIn,
  startController,
}) => {
  const controller = await startController();
  await signIn({ email: 'priya@example.com' });
  await page.getByRole('textbox', { name: 'Full name' }).fill('Priya Nair');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'I manage a community' }).click();

  await page.getByLabel('Community name').fill('Cedar Ridge');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox').fill('California');
  await page.getByRole('radio', { name: /Pacific Time/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Gate name').fill('North gate');
  await page.getByRole('button', { name: 'Add gate' }).click();
  await page.getByLabel('Pairing code').fill(getPairingCode(controller));

  await expect(page.getByText('Online', { exact: true })).toBeVisible({
    timeout: ONLINE_TIMEOUT_MS,
  });
  await expect
    .poll(() => controller.status)
    .toMatchObject({ state: 'online', gateName: 'North gate' });
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /^Open/ })).toBeEnabled();
});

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
