import { encode as encodeBase64 } from 'base-64';

import type { Services } from '../../services';

const RANDOM_BYTE_COUNT = 32;

function encodeBase64Url(bytes: Uint8Array): string {
  return encodeBase64(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

interface PkceParameters {
  codeVerifier: string;
  codeChallenge: string;
  state: string;
}

/** Generates the values of one authorization request, with the S256 method of RFC 7636. */
export async function generatePkceParameters(
  crypto: Services['crypto'],
): Promise<PkceParameters> {
  const codeVerifier = encodeBase64Url(
    crypto.createRandomBytes(RANDOM_BYTE_COUNT),
  );
  return {
    codeVerifier,
    codeChallenge: encodeBase64Url(await crypto.computeSha256(codeVerifier)),
    state: encodeBase64Url(crypto.createRandomBytes(RANDOM_BYTE_COUNT)),
  };
}
