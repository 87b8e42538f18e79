import {
  getCommunityNow,
  openPassForm,
  pickDateTime,
  submitPassForm,
} from './actions/pass-form.js';
import {
  createGuestPass,
  decodeQrCode,
  expect,
  getData,
  test,
} from './harness/index.js';

test('an edit keeps the code that was already shared', async ({
  page,
  signIn,
  resident,
}) => {
  const pass = await createGuestPass(resident, { guestName: 'Maria Lopez' });
  await signIn(resident);
  await page.goto(`/passes/${pass.id}`);

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Guest name' }).fill('Maria Reyes');
  await page.getByRole('button', { name: 'Save changes' }).click();

  expect(
    await decodeQrCode(
      page.getByRole('img', { name: 'QR code for Maria Reyes' }),
    ),
  ).toBe(pass.qrPayload);
});

test('a pass link opens Pass detail for a manager', async ({
  page,
  signIn,
  manager,
  resident,
}) => {
  const pass = await createGuestPass(resident);
  await signIn(manager);

  await page.goto(`/p/${pass.token}`);

  await expect(page).toHaveURL(new RegExp(`/passes/${pass.id}`));
  await expect(page.getByText('Dana Kim · Unit 14')).toBeVisible();
});

test('a pass link opens the visitor page for a signed-out visitor', async ({
  page,
  resident,
}) => {
  const pass = await createGuestPass(resident);
  const visitorPagePromise = page.context().waitForEvent('page');

  await page.goto(`/p/${pass.token}`);

  expect(await decodeQrCode(await visitorPagePromise)).toBe(pass.qrPayload);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('the code on Pass detail decodes to qrPayload', async ({
      page,
      signIn,
      resident,
    }) => {
      const pass = await createGuestPass(resident);
      await signIn(resident);

      await page.goto(`/passes/${pass.id}`);

      expect(await decodeQrCode(page)).toBe(pass.qrPayload);
    });

    test('the shared image decodes to qrPayload', async ({
      page,
      signIn,
      resident,
    }) => {
      const pass = await createGuestPass(resident);
      await signIn(resident);
      await page.goto(`/passes/${pass.id}`);

      await page.getByRole('button', { name: 'Share pass' }).click();

      expect(await decodeQrCode(page.getByAltText('Shared image'))).toBe(
        pass.qrPayload,
      );
    });
  });
}

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a pass is saved and shown in community time', async ({
    page,
    signIn,
    resident,
  }) => {
    const startsAt = getCommunityNow()
      .plus({ days: 3 })
      .set({ hour: 16, minute: 30 })
      .startOf('minute');
    await signIn(resident);
    await openPassForm(page, 'Maria Lopez');

    await pickDateTime(page, 'Starts', startsAt);
    await submitPassForm(page);

    const { items } = await getData(resident.api.GET('/passes'));
    expect(items).toMatchObject([{ startsAt: startsAt.toUTC().toISO() }]);
    await expect(
      page
        .getByText(`4:30 PM ${startsAt.setLocale('en-US').offsetNameShort}`)
        .first(),
    ).toBeVisible();
  });
});

test('a guest name with accents, CJK, emoji, an apostrophe and markup appears as typed', async ({
  page,
  signIn,
  resident,
  controller,
}) => {
  const guestName = "Zoë O'Neil 山田 🎉 <script>alert(1)</script>";
  await signIn(resident);
  await openPassForm(page, guestName);
  await controller.scanCode(await submitPassForm(page));
  const [pass] = (await getData(resident.api.GET('/passes'))).items;

  await test.step('on the ticket', () =>
    expect(
      page.getByRole('heading', { name: guestName, exact: true }),
    ).toBeVisible());
  await test.step('in the shared message', async () => {
    await page.getByRole('button', { name: 'Share pass' }).click();
    await expect(page.getByRole('dialog')).toContainText(`for ${guestName}.`);
  });
  await test.step('in the list', async () => {
    await page.goto('/passes');
    await expect(page.getByText(guestName, { exact: true })).toBeVisible();
  });
  await test.step('on the event that Activity opens', async () => {
    await page.goto('/activity');
    await page.getByText("Zoë O'Neil 山田 🎉 <script… entered").click();
    await expect(page.getByText(`${guestName} entered`)).toBeVisible();
  });
  await test.step('on the visitor page', async () => {
    await page.goto(pass.shareUrl);
    await expect(page.getByText(guestName, { exact: true })).toBeVisible();
  });
});
