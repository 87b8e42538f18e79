import type { SecureStorageService } from '../../src/services';

const KEY_PREFIX = 'secureStorage.';

export const secureStorage: SecureStorageService = {
  getItem: (key) => Promise.resolve(localStorage.getItem(KEY_PREFIX + key)),
  setItem: (key, value) =>
    Promise.resolve(localStorage.setItem(KEY_PREFIX + key, value)),
  removeItem: (key) =>
    Promise.resolve(localStorage.removeItem(KEY_PREFIX + key)),
};
