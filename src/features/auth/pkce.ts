import { Base64url, SHA256 } from 'crypto-es';
import { getRandomBytes } from 'expo-crypto';

const RANDOM_BYTE_COUNT = 32;

/** 256 random bits as 64 hexadecimal digits, for a code verifier or a state. */
export function generateRandomToken(): string {
  return Array.from(getRandomBytes(RANDOM_BYTE_COUNT), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

/** The S256 transformation of RFC 7636. */
export function computeCodeChallenge(codeVerifier: string): string {
  return SHA256(codeVerifier).toString(Base64url);
}
