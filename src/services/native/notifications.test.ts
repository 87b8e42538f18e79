import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);

function createResponse(eventId: string) {
  return {
    notification: {
      request: { identifier: eventId, content: { data: { eventId } } },
    },
  };
}

function emitResponse(eventId: string) {
  const [listener] =
    nativeModule.addNotificationResponseReceivedListener.mock.lastCall;
  listener(createResponse(eventId));
}

beforeEach(() => {
  jest.resetAllMocks();
});

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expected) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(status);

  expect(await createNotifications().getPermission()).toBe(expected);
});

it.each([
  ['requestPermission', 'requestPermissionsAsync'],
  ['getDeviceToken', 'getDevicePushTokenAsync'],
])(
  '%s creates the Android channel before it calls %s',
  async (methodName, nativeName) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const calls: string[] = [];
    nativeModule.setNotificationChannelAsync.mockImplementation(
      async (channelId) => calls.push(channelId),
    );
    nativeModule[nativeName].mockImplementation(async () =>
      calls.push(nativeName),
    );

    await createNotifications()[methodName]();

    expect(calls).toEqual(['gate_activity', nativeName]);
  },
);

it('returns the native device token', async () => {
  nativeModule.getDevicePushTokenAsync.mockResolvedValue({ data: 'token' });

  expect(await createNotifications().getDeviceToken()).toBe('token');
});

it('reports a changed device token', () => {
  const listener = jest.fn();
  createNotifications().addDeviceTokenListener(listener);
  const [emitToken] = nativeModule.addPushTokenListener.mock.lastCall;

  emitToken({ data: 'next-token' });

  expect(listener).toHaveBeenCalledWith('next-token');
});

it('removes the delivered notifications from the system tray', async () => {
  await createNotifications().dismissAll();

  expect(nativeModule.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('shows a banner for a push in the foreground', async () => {
  createNotifications();

  const [handler] = nativeModule.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});

describe('the tap that launched the app', () => {
  const onTap = jest.fn();

  beforeEach(() => {
    nativeModule.getLastNotificationResponse.mockReturnValue(
      createResponse('launch'),
    );
    createNotifications().addTapListener(onTap);
  });

  it('is reported once when it also arrives as an event', () => {
    emitResponse('launch');

    expect(onTap.mock.calls).toEqual([[{ eventId: 'launch' }]]);
  });

  it('is cleared, so that the next launch does not repeat it', () => {
    expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('does not suppress a later tap', () => {
    emitResponse('later');

    expect(onTap).toHaveBeenLastCalledWith({ eventId: 'later' });
  });
});
