import { hash, randomBytes } from 'node:crypto';
import { base32 } from '@scure/base';

/** Returns 256 random bits, base64url, for a bearer credential. */
export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns 160 random bits as 32 upper-case base32 characters, for a QR payload. */
export function generateScanToken(): string {
  return base32.encode(randomBytes(20));
}

export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
