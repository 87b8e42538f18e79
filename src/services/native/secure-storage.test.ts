import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSecureStorage } from './secure-storage';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

it('keeps a value across launches', async () => {
  await createSecureStorage().setItem('sessionToken', 'secret');

  expect(await createSecureStorage().getItem('sessionToken')).toBe('secret');
});

it('does not return a value of the previous installation', async () => {
  await createSecureStorage().setItem('sessionToken', 'secret');
  await AsyncStorage.clear();

  expect(await createSecureStorage().getItem('sessionToken')).toBeNull();
});

it('keeps both of two concurrent writes on the first launch', async () => {
  const storage = createSecureStorage();

  await Promise.all([
    storage.setItem('first', '1'),
    storage.setItem('second', '2'),
  ]);

  const nextStorage = createSecureStorage();
  expect([
    await nextStorage.getItem('first'),
    await nextStorage.getItem('second'),
  ]).toEqual(['1', '2']);
});

it('returns the value after a failed read of the installation id', async () => {
  await createSecureStorage().setItem('sessionToken', 'secret');
  const storage = createSecureStorage();
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('locked'));
  await expect(storage.getItem('sessionToken')).rejects.toThrow('locked');

  expect(await storage.getItem('sessionToken')).toBe('secret');
});

it('removes a value', async () => {
  const storage = createSecureStorage();
  await storage.setItem('sessionToken', 'secret');

  await storage.removeItem('sessionToken');

  expect(await storage.getItem('sessionToken')).toBeNull();
});
