import * as Haptics from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const nativeModule = jest.mocked(Haptics);

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['impact', 'impactAsync', ['medium']],
  ['selection', 'selectionAsync', []],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
] as const)(
  'plays %s through %s',
  (feedback, functionName, expectedArguments) => {
    haptics.play(feedback);

    expect(nativeModule[functionName].mock.calls).toEqual([expectedArguments]);
  },
);

it('handles the rejection of a device without a vibration motor', () => {
  const rejection = Promise.reject(new Error('unavailable'));
  const addRejectionHandler = jest.spyOn(rejection, 'catch');
  nativeModule.selectionAsync.mockReturnValueOnce(rejection);

  haptics.play('selection');

  expect(addRejectionHandler).toHaveBeenCalledTimes(1);
});
