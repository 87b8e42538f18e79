import { getHostedSignInUrl, requestSignInCode } from './actions/auth.js';
import {
  createGuestPass,
  decodeQrCode,
  expect,
  getData,
  test,
} from './harness/index.js';

test.use({ javaScriptEnabled: false });

(['light', 'dark'] as const).forEach((colorScheme) => {
  test(`the visitor page's QR code decodes in the ${colorScheme} theme`, async ({
    page,
    resident,
  }) => {
    const pass = await createGuestPass(resident);
    await page.emulateMedia({ colorScheme });

    await page.goto(pass.shareUrl);

    expect(await decodeQrCode(page)).toBe(pass.qrPayload);
  });
});

test('the visitor page saves the code as a PNG file', async ({
  page,
  resident,
}) => {
  await page.goto((await createGuestPass(resident)).shareUrl);
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('link', { name: 'Save for offline use' }).click();

  expect((await downloadPromise).suggestedFilename()).toBe('guest-pass.png');
});

test("the browser follows the hosted sign-in's redirect to the app", async ({
  page,
  server,
  resident,
}) => {
  await page.goto(getHostedSignInUrl(server, 'expected-state'));
  const signInCode = await requestSignInCode(page, server, resident.email);
  const callbackPromise = page.waitForRequest(/^gatepost:/);

  await page.getByLabel('Code').fill(signInCode);
  await page.keyboard.press('Enter');

  expect((await callbackPromise).url()).toContain('state=expected-state');
});

test('the deletion page removes a resident from the community', async ({
  page,
  server,
  manager,
  resident,
}) => {
  await page.goto(`${server.url}/account/delete`);
  const signInCode = await requestSignInCode(page, server, resident.email);

  await page.getByLabel('Code').fill(signInCode);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  const residents = await getData(manager.api.GET('/residents'));
  expect(residents.items).toMatchObject([{ email: manager.email }]);
});
