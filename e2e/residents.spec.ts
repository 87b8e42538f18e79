import { confirmAction } from './actions/confirm-action.js';
import { chooseRoster } from './actions/roster-import.js';
import { createGuestPass, expect, getData, test } from './harness/index.js';

const ROSTER_CSV = [
  'Owner directory;;',
  'Unit;Homeowner;Email',
  '009;Peña, Renée;renee@example.com',
  '7;Park, Joon;',
].join('\r\n');

test('a manager who demotes themselves loses the Residents tab', async ({
  page,
  signIn,
  manager,
  resident,
}) => {
  await getData(
    manager.api.PATCH('/residents/{membershipId}', {
      params: { path: { membershipId: resident.membershipId } },
      body: { role: 'manager' },
    }),
  );
  await signIn(manager);
  await page.getByRole('tab', { name: 'Residents' }).click();
  await page.getByRole('button', { name: /Priya Nair/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('radio', { name: /Resident Opens/ }).click();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Residents' })).toBeHidden();
});

test("removing a resident revokes their guest's pass", async ({
  page,
  signIn,
  manager,
  resident,
  controller,
}) => {
  const pass = await createGuestPass(resident);
  await signIn(manager);
  await page.goto(`/residents/${resident.membershipId}`);

  await confirmAction(page, 'Remove');

  await expect(page.getByRole('tab', { name: 'Active 1' })).toBeVisible();
  expect(await controller.scanCode(pass.qrPayload)).toMatchObject({
    result: 'denied',
    reason: 'revoked',
  });
});

test('a Windows-1252 roster with semicolons is imported', async ({
  page,
  signIn,
  manager,
  server,
}) => {
  await signIn(manager);
  await page.goto('/residents');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await chooseRoster(page, Buffer.from(ROSTER_CSV, 'latin1'));

  await page.getByRole('button', { name: 'Invite 1 person' }).click();

  await page.getByRole('button', { name: 'View invites' }).click();
  await expect(page.getByRole('button', { name: /Renée Peña/ })).toContainText(
    'Unit 009',
  );
  await expect
    .poll(() => server.inbox.listMails('renee@example.com'))
    .toHaveLength(1);
});

test('a list that was opened offline loads after reconnection', async ({
  page,
  signIn,
  manager,
  network,
}) => {
  await signIn(manager);
  await expect(page.getByRole('tab', { name: 'Residents' })).toBeVisible();
  const reconnect = await network.disconnect();
  await page.getByRole('tab', { name: 'Residents' }).click();
  await expect(
    page.getByRole('heading', { name: "You're offline" }),
  ).toBeVisible();

  await reconnect();

  await expect(page.getByRole('button', { name: /Priya Nair/ })).toBeVisible();
});
