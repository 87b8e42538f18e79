import {
  getWrongCode,
  inviteToNewCommunity,
  requestSignInCode,
} from './actions/auth.js';
import { createGuestPass, expect, getData, test } from './harness/index.js';
import { createUser } from './harness/users.js';

test('the emailed code still works after a wrong one', async ({
  page,
  server,
  resident,
}) => {
  await page.goto('/');
  const signInCode = await requestSignInCode(page, server, resident.email);
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.fill(getWrongCode(signInCode));
  await expect(
    page.getByText("That code didn't match. Try again."),
  ).toBeVisible();

  await codeField.fill(signInCode);

  await expect(page.getByText('Cedar Ridge · Unit 14')).toBeVisible();
});

test('the hosted page signs the app in', async ({ page, server, resident }) => {
  await page.goto('/');
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in with your browser' }).click();
  const hostedPage = await popupPromise;
  const signInCode = await requestSignInCode(
    hostedPage,
    server,
    resident.email,
  );

  await hostedPage.getByRole('textbox', { name: /code/i }).fill(signInCode);
  await hostedPage.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('Cedar Ridge · Unit 14')).toBeVisible();
});

test('an uninvited user joins through Check again once invited', async ({
  page,
  signIn,
  manager,
}) => {
  const email = 'sam@example.com';
  await signIn({ email });
  await page.getByRole('textbox', { name: 'Full name' }).fill('Sam Patel');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Ask your manager for an invite')).toBeVisible();
  await getData(
    manager.api.POST('/invites', {
      body: { email, unit: '22', role: 'resident' },
    }),
  );

  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page.getByText('Cedar Ridge · Unit 22')).toBeVisible();
});

test("an accepted invite opens a community without the first one's passes", async ({
  page,
  server,
  signIn,
  resident,
}) => {
  await createGuestPass(resident, { guestName: 'Maria Lopez' });
  const otherManager = await createUser(server, {
    email: 'lee@example.com',
    name: 'Lee Chen',
  });
  await inviteToNewCommunity(otherManager, 'Lakeview', resident.email);
  await signIn(resident);
  await page.getByRole('tab', { name: 'Passes' }).click();
  await expect(page.getByText('Maria Lopez')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();

  await page.getByRole('button', { name: /Switch community/ }).click();
  await page
    .getByRole('button', { name: 'Accept the invite to Lakeview' })
    .click();
  await expect(page.getByText('Lakeview · Unit 3')).toBeVisible();
  await page.getByRole('tab', { name: 'Passes' }).click();

  await expect(page.getByText('No guest passes yet')).toBeVisible();
});

test('a suspension replaces the open dashboard with the suspended screen', async ({
  page,
  signIn,
  manager,
  resident,
}) => {
  await signIn(resident);

  await getData(
    manager.api.POST('/residents/{membershipId}/suspend', {
      params: { path: { membershipId: resident.membershipId } },
    }),
  );

  await expect(page.getByText('Your access is suspended')).toBeVisible();
});

test('a removed member deletes their account', async ({
  page,
  signIn,
  manager,
  resident,
}) => {
  await getData(
    manager.api.DELETE('/residents/{membershipId}', {
      params: { path: { membershipId: resident.membershipId } },
    }),
  );
  await signIn(resident);
  await expect(page.getByText("You're no longer a member")).toBeVisible();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(
    page.getByRole('button', { name: 'Email me a code' }),
  ).toBeVisible();
  expect((await resident.api.GET('/me')).response.status).toBe(401);
});

test('a session ended by the server returns the app to sign-in', async ({
  page,
  signIn,
  resident,
}) => {
  await signIn(resident);

  // Regenerating the pass on another phone ends the user's other sessions.
  await getData(resident.api.POST('/me/resident-pass/regenerate'));

  await expect(
    page.getByRole('button', { name: 'Email me a code' }),
  ).toBeVisible();
});
