import {
  enableNotifications,
  getBanner,
  waitForRegistration,
} from './actions/notifications.js';
import { createGuestPass, expect, getData, test } from './harness/index.js';

test("tapping a declined guest's push opens the pass", async ({
  page,
  signIn,
  resident,
  controller,
}) => {
  const pass = await createGuestPass(resident);
  await getData(
    resident.api.POST('/passes/{passId}/revoke', {
      params: { path: { passId: pass.id } },
    }),
  );
  await signIn(resident);
  await enableNotifications(page);
  await controller.scanCode(pass.qrPayload);

  await getBanner(page, 'Maria Lopez was declined').click();

  await expect(page).toHaveURL(`/passes/${pass.id}`);
});

test('a manager who turns on all events is told of a manual open', async ({
  page,
  signIn,
  manager,
  controller,
}) => {
  await signIn(manager);
  await page.goto('/settings/notifications');
  await enableNotifications(page);
  await page
    .getByRole('switch', { name: 'Anything happens at a gate' })
    .click();
  await expect
    .poll(() => getData(manager.api.GET('/me/notification-preferences')))
    .toMatchObject({ allEvents: true });

  controller.activateManualInput();

  await expect(getBanner(page, 'Main gate was opened on site')).toBeVisible();
});

test('the test notification reaches the phone', async ({
  page,
  signIn,
  resident,
}) => {
  await signIn(resident);
  await page.goto('/settings/notifications');
  await enableNotifications(page);

  await page.getByRole('button', { name: 'Send a test notification' }).click();

  await expect(getBanner(page, 'Notifications are working')).toBeVisible();
});

test("only the phone's next user gets pushes after a sign-out that never reached the server", async ({
  page,
  signIn,
  server,
  resident,
  manager,
  controller,
}) => {
  const firstUserPass = await createGuestPass(resident, {
    guestName: 'Maria Lopez',
  });
  const nextUserPass = await createGuestPass(manager, { guestName: 'Tom Wu' });
  await signIn(resident);
  await page.goto('/settings/notifications');
  await enableNotifications(page);
  await page.route(`${server.url}/auth/sign-out`, (route) => route.abort());
  await page.goto('/settings/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(page).toHaveURL('/sign-in');
  await Promise.all([waitForRegistration(page), signIn(manager)]);

  await controller.scanCode(firstUserPass.qrPayload);
  await controller.scanCode(nextUserPass.qrPayload);

  await expect(getBanner(page, 'Tom Wu has arrived')).toBeVisible();
  expect(await server.inbox.listPushes()).toMatchObject([
    { title: 'Tom Wu has arrived' },
  ]);
});
