import { openSettings } from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { createNativeServices } from '.';
import { AndroidDateTimePicker } from './android-date-time-picker';
import { IosDateTimePicker } from './ios-date-time-picker';

// These three throw at import without their native module.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-share', () => ({}));

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const API_URL = 'https://gate.example.org';

function createServices() {
  return createNativeServices({ apiUrl: API_URL, reportError: jest.fn() });
}

it('uses the given apiUrl', () => {
  expect(createServices().apiUrl).toBe(API_URL);
});

it("selects the platform's date picker", () => {
  const pickers = { ios: IosDateTimePicker, android: AndroidDateTimePicker };

  expect(createServices().DateTimePicker).toBe(pickers[Platform.OS]);
});

it('names the platform for push registration', () => {
  expect(createServices().notifications.platform).toBe(Platform.OS);
});

it('sends a request through the global fetch', async () => {
  const request = new Request(`${API_URL}/me`);
  const globalFetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response());

  await createServices().fetch(request);

  expect(globalFetch).toHaveBeenCalledWith(request);
});

it("opens the app's page in the system settings", async () => {
  await createServices().openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it("passes a native module's failure to reportError", async () => {
  const error = new Error('network state unavailable');
  jest.mocked(getNetworkStateAsync).mockRejectedValue(error);
  const services = createServices();

  services.network.addListener(jest.fn());
  await new Promise(setImmediate);

  expect(services.reportError).toHaveBeenCalledWith(error);
});
