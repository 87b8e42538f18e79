import { screen } from 'expo-router/testing-library';

import { FakeApi } from '../../../../dev/fake-api';
import { addGuestPass } from '../../../../dev/fake-api/passes';
import { pressButton } from '../../../../test/press-button';
import { advanceTime } from '../../../../test/render-app';
import { renderWithPermission } from '../../../../test/render-with-permission';

const TITLE = 'Know when your guests arrive';

async function grantPermission(): Promise<void> {
  await pressButton('Turn on notifications');
  // One round settles the permission, and one the device token.
  await advanceTime(10);
  await advanceTime(10);
}

it('registers the phone once the permission is granted', async () => {
  const { api } = await renderWithPermission('undetermined');

  await grantPermission();

  expect(api.getRequests('PUT /me/push-device')).toHaveLength(1);
});

it('is removed once the permission is granted', async () => {
  await renderWithPermission('undetermined');

  await grantPermission();

  expect(screen.queryByText(TITLE)).toBeNull();
});

it.each(['granted', 'denied'] as const)(
  'is absent when the permission is %s',
  async (permission) => {
    await renderWithPermission(permission);

    expect(screen.queryByText(TITLE)).toBeNull();
  },
);

it('is absent when the server has no push keys', async () => {
  const api = new FakeApi();
  api.state.pushPlatforms = [];

  await renderWithPermission('undetermined', { api });

  expect(screen.queryByText(TITLE)).toBeNull();
});

it('stays dismissed after a relaunch', async () => {
  const { api, services, router, user } =
    await renderWithPermission('undetermined');
  await user.press(screen.getByRole('button', { name: 'Not now' }));
  router.unmount();

  await renderWithPermission('undetermined', { api, services });

  expect(screen.queryByText(TITLE)).toBeNull();
});

it("names the guest on a pass, also after the dashboard's card is dismissed", async () => {
  const { api, services, router, user } =
    await renderWithPermission('undetermined');
  await user.press(screen.getByRole('button', { name: 'Not now' }));
  router.unmount();
  const pass = addGuestPass(api.state, { guestName: "Maria O'Neil" });

  await renderWithPermission('undetermined', {
    api,
    services,
    url: `/passes/${pass.id}`,
  });

  expect(
    await screen.findByText("Know when Maria O'Neil arrives"),
  ).toBeOnTheScreen();
});
