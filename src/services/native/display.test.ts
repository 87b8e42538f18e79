import { AppState } from 'react-native';

import { createDisplay } from './display';

const SYSTEM_STATE = { brightness: 0.4, isKeptAwake: false };
const MAXIMIZED_STATE = { brightness: 1, isKeptAwake: true };
const mockScreen = { ...SYSTEM_STATE };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.brightness,
  setBrightnessAsync: async (brightness) =>
    (mockScreen.brightness = brightness),
  restoreSystemBrightnessAsync: async () => (mockScreen.brightness = 0.4),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (mockScreen.isKeptAwake = true),
  deactivateKeepAwake: async () => (mockScreen.isKeptAwake = false),
}));

function emitAppState(state: string) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener(state);
}

async function getSettledScreen() {
  await new Promise(setImmediate);
  return mockScreen;
}

beforeEach(() => {
  Object.assign(mockScreen, SYSTEM_STATE);
});

it('sets full brightness and keeps the screen awake', async () => {
  createDisplay(jest.fn()).maximizeBrightness();

  expect(await getSettledScreen()).toEqual(MAXIMIZED_STATE);
});

it('restores the screen when the cleanup runs before the change has finished', async () => {
  const restoreBrightness = createDisplay(jest.fn()).maximizeBrightness();

  restoreBrightness();

  expect(await getSettledScreen()).toEqual(SYSTEM_STATE);
});

it('restores the screen when the app leaves the foreground', async () => {
  createDisplay(jest.fn()).maximizeBrightness();

  emitAppState('inactive');

  expect(await getSettledScreen()).toEqual(SYSTEM_STATE);
});

it('sets full brightness again when the app returns', async () => {
  createDisplay(jest.fn()).maximizeBrightness();
  emitAppState('background');

  emitAppState('active');

  expect(await getSettledScreen()).toEqual(MAXIMIZED_STATE);
});

it('does not save full brightness as the value to restore', async () => {
  const restoreBrightness = createDisplay(jest.fn()).maximizeBrightness();
  emitAppState('active');

  restoreBrightness();

  expect(await getSettledScreen()).toEqual(SYSTEM_STATE);
});
