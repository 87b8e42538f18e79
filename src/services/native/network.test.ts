import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetwork } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: undefined }, true],
])('reports the initial state %j as %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  const listener = jest.fn();

  createNetwork(jest.fn()).addListener(listener);
  await new Promise(setImmediate);

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('discards an initial state that arrives after a change', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  const listener = jest.fn();
  createNetwork(jest.fn()).addListener(listener);

  const [emitChange] = jest.mocked(addNetworkStateListener).mock.lastCall;
  emitChange({ isConnected: true });
  await new Promise(setImmediate);

  expect(listener.mock.calls).toEqual([[true]]);
});
