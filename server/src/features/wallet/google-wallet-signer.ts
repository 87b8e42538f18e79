import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { formatUnit } from '../memberships/format-unit.js';
import {
  formatWalletPayload,
  type GoogleWalletSigner,
} from './wallet-signers.js';

const SAVE_URL_PREFIX = 'https://pay.google.com/gp/v/save/';

// Browsers may truncate a save link whose JWT exceeds 1,800 characters. These
// limits keep the JWT below that length for any community, resident and unit.
const MAX_NAME_BYTES = 48;
const MAX_UNIT_BYTES = 24;

export interface GoogleWalletCredentials {
  issuerId: string;
  serviceAccountEmail: string;
  privateKey: KeyObject;
}

interface LocalizedString {
  defaultValue: { language: string; value: string };
}

export function createGoogleWalletSigner({
  issuerId,
  serviceAccountEmail,
  privateKey,
}: GoogleWalletCredentials): GoogleWalletSigner {
  const classId = `${issuerId}.gate-pass`;
  const passClass = {
    id: classId,
    multipleDevicesAndHoldersAllowedStatus: 'ONE_USER_ALL_DEVICES',
  };

  return {
    async createSaveUrl(content, { logoUrl, issuedAt }): Promise<string> {
      const subheader = formatUnit(content.unit) || 'Gate pass';
      const passObject = {
        // A save link does not update an existing object, so each
        // walletSerial has its own object id.
        id: `${issuerId}.${content.walletSerial}`,
        classId,
        state: 'ACTIVE',
        cardTitle: createLocalizedString(content.communityName, MAX_NAME_BYTES),
        header: createLocalizedString(content.residentName, MAX_NAME_BYTES),
        subheader: createLocalizedString(subheader, MAX_UNIT_BYTES),
        hexBackgroundColor: '#d43e00',
        logo: { sourceUri: { uri: logoUrl } },
        barcode: {
          type: 'QR_CODE',
          value: formatWalletPayload(content.walletSerial),
        },
      };
      const jwt = await new SignJWT({
        typ: 'savetowallet',
        origins: [],
        payload: { genericClasses: [passClass], genericObjects: [passObject] },
      })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuer(serviceAccountEmail)
        .setAudience('google')
        .setIssuedAt(issuedAt)
        .sign(privateKey);
      return SAVE_URL_PREFIX + jwt;
    },
  };
}

function createLocalizedString(
  text: string,
  maxBytes: number,
): LocalizedString {
  return {
    defaultValue: { language: 'en-US', value: truncateText(text, maxBytes) },
  };
}

/** Removes whole graphemes until the JSON encoding of `text` fits `maxBytes`. */
function truncateText(text: string, maxBytes: number): string {
  const graphemes = Array.from(
    new Intl.Segmenter().segment(text),
    ({ segment }) => segment,
  );
  let truncatedText = text;
  while (Buffer.byteLength(JSON.stringify(truncatedText)) > maxBytes) {
    graphemes.pop();
    truncatedText = `${graphemes.join('')}…`;
  }
  return truncatedText;
}
