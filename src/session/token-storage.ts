import { ApiError } from '../api';
import type { Services } from '../services';

export const SESSION_TOKEN_KEY = 'sessionToken';

/** The secure storage key of a membership's TOTP secret. */
export function getResidentPassStorageKey(membershipId: string): string {
  return `residentPass.${membershipId}`;
}

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}

function throwStorageError(cause: unknown): never {
  throw new ApiError(
    'secure_storage_unavailable',
    `secure storage access failed for key ${SESSION_TOKEN_KEY}`,
    { cause },
  );
}

/** Reads the session token once; a failed read is repeated by the next request. */
export function createTokenStorage({ secureStorage }: Services): TokenStorage {
  let cachedToken: string | null | undefined;

  return {
    async getToken() {
      if (cachedToken === undefined) {
        cachedToken = await secureStorage
          .getItem(SESSION_TOKEN_KEY)
          .catch(throwStorageError);
      }
      return cachedToken;
    },
    async saveToken(token) {
      await secureStorage
        .setItem(SESSION_TOKEN_KEY, token)
        .catch(throwStorageError);
      cachedToken = token;
    },
    async removeToken() {
      cachedToken = null;
      await secureStorage.removeItem(SESSION_TOKEN_KEY);
    },
  };
}
