import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Switch } from 'react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createFakeServices } from '../../../../test/fake-services';
import { advanceTime } from '../../../../test/render-app';
import { renderWithPermission } from '../../../../test/render-with-permission';

const url = '/settings/notifications';
const SAVE_OPERATION = 'PUT /me/notification-preferences';
const serverError = { status: 500, errorCode: 'internal_error' } as const;

// Testing Library's role query and matchers do not recognize Android's host switch.
const getSwitch = (name: string) =>
  screen
    .UNSAFE_getAllByType(Switch)
    .find(({ props }) => props.accessibilityLabel === name);
const getButton = (name: string) => screen.getByRole('button', { name });

describe('preferences', () => {
  it.each([
    ['resident', 2],
    ['manager', 3],
  ] as const)('shows a %s %i switches', async (role, switchCount) => {
    await renderWithPermission('granted', { url, api: new FakeApi({ role }) });

    expect(screen.UNSAFE_getAllByType(Switch)).toHaveLength(switchCount);
  });

  it('shows a change before it is saved', async () => {
    const { api } = await renderWithPermission('granted', { url });
    api.delayOperation(SAVE_OPERATION, 1_000);

    fireEvent(getSwitch('I open the gate'), 'valueChange', false);

    expect(getSwitch('I open the gate').props.value).toBe(false);
  });

  it('saves two changes that overlap', async () => {
    const { api } = await renderWithPermission('granted', { url });
    api.delayOperation(SAVE_OPERATION, 1_000);

    fireEvent(getSwitch('I open the gate'), 'valueChange', false);
    fireEvent(getSwitch('My guests arrive'), 'valueChange', false);
    await advanceTime(3_000);

    expect(api.state.notificationPreferences).toEqual({
      ownOpens: false,
      guestEntries: false,
      allEvents: false,
    });
  });

  it('reverts a failed change and shows a toast', async () => {
    const { api } = await renderWithPermission('granted', { url });
    api.failOperation(SAVE_OPERATION, serverError);

    fireEvent(getSwitch('I open the gate'), 'valueChange', false);

    expect(
      await screen.findByText("That change wasn't saved"),
    ).toBeOnTheScreen();
    expect(getSwitch('I open the gate').props.value).toBe(true);
  });

  it('offers Retry when they fail to load', async () => {
    const api = new FakeApi();
    api.failOperation('GET /me/notification-preferences', serverError);
    const { user } = await renderWithPermission('granted', { url, api });
    api.restoreOperation('GET /me/notification-preferences');

    await user.press(getButton('Retry'));

    expect(await screen.findByText('My guests arrive')).toBeOnTheScreen();
  });

  it('is read-only while offline', async () => {
    const { api, services } = await renderWithPermission('granted', { url });
    api.isReachable = false;

    act(() => services.network.setConnected(false));
    await advanceTime(10);

    expect(getSwitch('My guests arrive').props.disabled).toBe(true);
    expect(getButton('Send a test notification')).toBeDisabled();
  });
});

describe('permission', () => {
  it('offers the test once the user grants it', async () => {
    const { user } = await renderWithPermission('undetermined', { url });

    await user.press(getButton('Turn on notifications'));

    expect(
      await screen.findByText('Send a test notification'),
    ).toBeOnTheScreen();
  });

  it('shows "Enable in system settings" on each switch once the user denies it', async () => {
    const { services, user } = await renderWithPermission('undetermined', {
      url,
    });
    services.notifications.setPromptResult('denied');

    await user.press(getButton('Turn on notifications'));

    expect(
      await screen.findAllByText('Enable in system settings'),
    ).toHaveLength(2);
  });

  it('opens the system settings when it is denied', async () => {
    const { services, user } = await renderWithPermission('denied', { url });

    await user.press(getButton('Open system settings'));

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is not requested when the server has no push keys', async () => {
    const api = new FakeApi();
    api.state.pushPlatforms = [];

    await renderWithPermission('undetermined', { url, api });

    expect(
      screen.getByText("Notifications aren't set up yet"),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });
});

describe('test notification', () => {
  it('is sent and confirmed', async () => {
    const { api, user } = await renderWithPermission('granted', { url });

    await user.press(await screen.findByText('Send a test notification'));

    expect(await screen.findByText(/^Sent\./)).toBeOnTheScreen();
    expect(api.getRequests('POST /me/push-device/test')).toHaveLength(1);
  });

  it("shows the server's error", async () => {
    const { api, user } = await renderWithPermission('granted', { url });
    api.failOperation('POST /me/push-device/test', {
      status: 502,
      errorCode: 'push_failed',
    });

    await user.press(await screen.findByText('Send a test notification'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /couldn't be delivered/,
    );
  });

  it('is replaced by Retry while the system returns no token', async () => {
    const api = new FakeApi();
    const services = createFakeServices({ fetch: api.fetch });
    services.notifications.getDeviceToken.mockRejectedValue(
      new Error('SERVICE_NOT_AVAILABLE'),
    );
    const { user } = await renderWithPermission('granted', {
      url,
      api,
      services,
    });
    await advanceTime(10_000);
    services.notifications.getDeviceToken.mockResolvedValue('late-token');

    await user.press(getButton('Retry'));

    expect(
      await screen.findByText('Send a test notification'),
    ).toBeOnTheScreen();
  });
});
