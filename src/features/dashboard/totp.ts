import { decode } from 'base-64';
import { Hex, HmacSHA1, Latin1 } from 'crypto-es';

export const TOTP_STEP_MS = 30_000;
const TOTP_DIGIT_COUNT = 6;

/** Computes the RFC 6238 code (HMAC-SHA1) of a base64 `secret`; `step` counts periods since the epoch. */
export function computeTotp(secret: string, step: number): string {
  // crypto-es encodes a string key as UTF-8, which corrupts bytes above 0x7f.
  const key = Latin1.parse(decode(secret));
  const message = Hex.parse(step.toString(16).padStart(16, '0'));
  const digestHex = HmacSHA1(message, key).toString(Hex);

  // Dynamic truncation, RFC 4226 section 5.3.
  const byteOffset = parseInt(digestHex.slice(-1), 16);
  const wordHex = digestHex.slice(byteOffset * 2, byteOffset * 2 + 8);
  const value = parseInt(wordHex, 16) & 0x7fffffff;
  return String(value % 10 ** TOTP_DIGIT_COUNT).padStart(TOTP_DIGIT_COUNT, '0');
}
