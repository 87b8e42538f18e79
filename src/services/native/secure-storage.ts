import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import {
  deleteItemAsync,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecureStorageService } from '../services';

const INSTALLATION_ID_KEY = 'secureStorage.installationId';

const storeOptions: SecureStoreOptions = {
  keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

async function loadInstallationId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const installationId = randomUUID();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/**
 * The iOS keychain outlives an uninstall and cannot be enumerated. Keys are
 * therefore prefixed with an id from AsyncStorage, which an uninstall deletes,
 * so that a new installation never reads the previous one's secrets.
 */
export function createSecureStorage(): SecureStorageService {
  let installationId: Promise<string> | undefined;

  async function prefixKey(key: string): Promise<string> {
    installationId ??= loadInstallationId().catch((error: unknown) => {
      installationId = undefined;
      throw error;
    });
    return `${await installationId}.${key}`;
  }

  return {
    getItem: async (key) => getItemAsync(await prefixKey(key), storeOptions),
    setItem: async (key, value) =>
      setItemAsync(await prefixKey(key), value, storeOptions),
    removeItem: async (key) =>
      deleteItemAsync(await prefixKey(key), storeOptions),
  };
}
