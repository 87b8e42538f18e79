export const PAIRING_CODE_LENGTH = 8;

/** Digits and letters other than 0, O, 1, I and L. */
const PAIRING_CODE_PATTERN = new RegExp(
  `^[2-9A-HJKMNP-Z]{${PAIRING_CODE_LENGTH}}$`,
);

/** Ignores case, white space and hyphens. Returns null when `text` cannot be a pairing code. */
export function parsePairingCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  return PAIRING_CODE_PATTERN.test(code) ? code : null;
}
