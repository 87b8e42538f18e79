import type { Page } from '@playwright/test';

import type { TestMember } from './harness/community.js';
import { createGuestPass, expect, getData, test } from './harness/index.js';

const ROSTER_CSV = [
  'Owner directory;;',
  'Unit;Homeowner;Email',
  '009;Peña, Renée;renee@example.com',
  '7;Park, Joon;',
].join('\r\n');

/** Adds a Google Wallet pass and returns the code in its save link's JWT. */
async function createWalletCode(member: TestMember): Promise<string> {
  const { url } = await getData(
    member.api.POST('/wallet/pass', { body: { platform: 'google' } }),
  );
  const claims = Buffer.from(
    url.split('.').at(-2) ?? '',
    'base64url',
  ).toString();
  return JSON.parse(claims).payload.genericObjects[0].barcode.value;
}

async function confirmAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

async function chooseRoster(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'owners.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(ROSTER_CSV, 'latin1'),
  });
}

test('an invited user who signs in appears as active with their unit', async ({
  page,
  signIn,
  openPage,
  manager,
  server,
}) => {
  await signIn(manager);
  await page.getByRole('tab', { name: 'Residents' }).click();
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('lee@example.com');
  await page.getByRole('textbox', { name: 'Unit' }).fill('B-7');
  await page.getByRole('button', { name: 'Send invite' }).click();
  await expect
    .poll(() => server.inbox.listMails('lee@example.com'))
    .toHaveLength(1);

  const inviteePage = await openPage({ email: 'lee@example.com' });
  await expect(
    inviteePage.getByRole('textbox', { name: /name/i }),
  ).toBeVisible();

  await page.getByRole('tab', { name: /^Active/ }).click();
  await expect(
    page.getByRole('button', { name: /lee@example.com/ }),
  ).toContainText('Unit B-7');
  await expect(page.getByRole('tab', { name: 'Active 2' })).toBeVisible();
});

test("a suspended resident's Wallet code and guest pass are denied", async ({
  page,
  signIn,
  manager,
  resident,
  controller,
}) => {
  const walletCode = await createWalletCode(resident);
  const pass = await createGuestPass(resident);
  await signIn(manager);
  await page.goto('/residents');
  await page.getByRole('button', { name: /Dana Kim/ }).click();

  await confirmAction(page, 'Suspend');

  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Suspended 1' }).click();
  await expect(page.getByRole('button', { name: /Dana Kim/ })).toContainText(
    'Suspended',
  );
  const denial = { result: 'denied', reason: 'suspended' };
  expect(await controller.scanCode(walletCode)).toMatchObject(denial);
  expect(await controller.scanCode(pass.qrPayload)).toMatchObject(denial);
});

test('the only manager cannot demote themselves', async ({
  page,
  signIn,
  manager,
}) => {
  await signIn(manager);
  await page.goto(`/residents/${manager.membershipId}`);
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('radio', { name: /Resident Opens/ }).click();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toContainText(
    'A community needs at least one active manager',
  );
  const { memberships } = await getData(manager.api.GET('/me'));
  expect(memberships).toMatchObject([{ role: 'manager' }]);
});

test('a manager who hands over the role loses the Residents tab', async ({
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
  await chooseRoster(page);

  await page.getByRole('button', { name: 'Invite 1 person' }).click();

  await page.getByRole('button', { name: 'View invites' }).click();
  await expect(page.getByRole('button', { name: /Renée Peña/ })).toContainText(
    'Unit 009',
  );
  await expect
    .poll(() => server.inbox.listMails('renee@example.com'))
    .toHaveLength(1);
});
