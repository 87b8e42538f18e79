import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { FAKE_DEVICE_TOKEN } from '../../../../test/fake-services';
import { advanceTime } from '../../../../test/render-app';
import { renderWithPermission } from '../../../../test/render-with-permission';

function listRegistrations(api: FakeApi) {
  return api.getRequests('PUT /me/push-device').map(({ body }) => body);
}

it('registers the token at launch when the permission is granted', async () => {
  const { api } = await renderWithPermission('granted');

  expect(listRegistrations(api)).toEqual([
    { expoToken: FAKE_DEVICE_TOKEN, platform: 'ios' },
  ]);
});

it.each(['undetermined', 'denied'] as const)(
  'neither prompts nor registers when the permission is %s',
  async (permission) => {
    const { api, services } = await renderWithPermission(permission);

    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
    expect(listRegistrations(api)).toEqual([]);
  },
);

it('does not register when the server has no keys for the platform', async () => {
  const api = new FakeApi();
  api.state.pushPlatforms = ['android'];

  await renderWithPermission('granted', { api });

  expect(listRegistrations(api)).toEqual([]);
});

it('registers a token that the system replaces', async () => {
  const { api, services } = await renderWithPermission('granted');

  act(() => services.notifications.emitDeviceToken('new-token'));
  await advanceTime(10);

  expect(listRegistrations(api).at(-1)?.expoToken).toBe('new-token');
});

it('registers on return from the system settings with the permission granted', async () => {
  const { api, services } = await renderWithPermission('denied');
  act(() => focusManager.setFocused(false));
  services.notifications.setPermission('granted');

  act(() => focusManager.setFocused(true));
  await advanceTime(10);
  await advanceTime(10);

  expect(listRegistrations(api)).toHaveLength(1);
});

it('retries a failed registration', async () => {
  const api = new FakeApi();
  api.failOperation('PUT /me/push-device', {
    status: 500,
    errorCode: 'internal_error',
  });
  await renderWithPermission('granted', { api });
  api.restoreOperation('PUT /me/push-device');

  await advanceTime(10_000);

  expect(listRegistrations(api)).toHaveLength(2);
});
