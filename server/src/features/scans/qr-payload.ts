const GUEST_PATTERN = /^G\.([A-Z2-7]{32})$/;
const WALLET_PATTERN = /^W\.([A-Z2-7]{32})$/;
const RESIDENT_PATTERN =
  /^R\.([\dA-F]{8}(?:-[\dA-F]{4}){3}-[\dA-F]{12})\.(\d{6})$/;

export type ResidentCode =
  | { kind: 'resident'; membershipId: string; totp: string }
  | { kind: 'wallet'; walletSerial: string };

type ScannedCode =
  { kind: 'guest'; token: string } | ResidentCode | { kind: 'unknown' };

/** Ignores letter case and surrounding white space, which keyboard-mode readers alter. */
export function parseQrPayload(qrPayload: string): ScannedCode {
  const text = qrPayload.trim().toUpperCase();
  const [, token] = GUEST_PATTERN.exec(text) ?? [];
  if (token) {
    return { kind: 'guest', token };
  }
  const [, membershipId, totp] = RESIDENT_PATTERN.exec(text) ?? [];
  if (membershipId && totp) {
    return { kind: 'resident', membershipId, totp };
  }
  const [, walletSerial] = WALLET_PATTERN.exec(text) ?? [];
  return walletSerial ? { kind: 'wallet', walletSerial } : { kind: 'unknown' };
}
