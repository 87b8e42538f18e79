import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { ReadableStream, WritableStream } from 'node:stream/web';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
// expo-router/testing-library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () =>
  jest.requireMock('react-native-reanimated/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

// Node's Response reads a polyfilled stream through queueMicrotask, which
// Jest's fake timers stall.
Object.assign(globalThis, { ReadableStream, WritableStream });

// Hermes lacks these members of Intl, so code that uses one must fail here too.
for (const memberName of [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, memberName);
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});
