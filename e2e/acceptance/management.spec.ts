import { confirmAction } from '../actions/confirm-action.js';
import type { TestMember } from '../harness/community.js';
import {
  createGuestPass,
  expect,
  getData,
  getPairingCode,
  test,
} from '../harness/index.js';

const ONLINE_TIMEOUT_MS = 10_000;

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

test('check 1: a new manager creates a community and a gate, and the paired controller shows online', async ({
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

test('check 2: an invited user who signs in appears as active with their unit', async ({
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

test('check 10: a suspended resident shows as suspended, and their Wallet code and guest pass are denied', async ({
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

test('check 11: the only manager cannot demote themselves, and is told why', async ({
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
