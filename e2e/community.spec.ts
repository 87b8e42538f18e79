import { expect, getData, getPairingCode, test } from './harness/index.js';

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
