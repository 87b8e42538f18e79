import { Buffer } from 'node:buffer';

import { crypto } from './crypto';

// expo-crypto has the same signatures as Web Crypto.
jest.mock('expo-crypto', () => {
  const { webcrypto } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm:
      jest.requireActual('expo-crypto').CryptoDigestAlgorithm,
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
    randomUUID: () => webcrypto.randomUUID(),
  };
});

it('creates a version 4 UUID', () => {
  expect(crypto.createUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

it('creates byteCount random bytes', () => {
  expect(crypto.createRandomBytes(32)).toHaveLength(32);
});

it('creates different bytes on each call', () => {
  expect(crypto.createRandomBytes(32)).not.toEqual(
    crypto.createRandomBytes(32),
  );
});

it('computes the code challenge of RFC 7636, appendix B', async () => {
  const digest = await crypto.computeSha256(
    'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
  );

  expect(Buffer.from(digest).toString('base64url')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});

it('hashes the UTF-8 encoding of non-ASCII text', async () => {
  const digest = await crypto.computeSha256('é');

  expect(Buffer.from(digest).toString('hex')).toBe(
    '4a99557e4033c3539de2eb65472017cad5f9557f7a0625a09f1c3f6e2ba69c4c',
  );
});
