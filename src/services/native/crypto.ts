import {
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import type { CryptoService } from '../services';

export const crypto: CryptoService = {
  createUuid: randomUUID,
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async computeSha256(text) {
    const bytes = new TextEncoder().encode(text);
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  },
};
