import { PKPass } from 'passkit-generator';
import { readWalletImage } from './wallet-images.js';
import {
  formatWalletPayload,
  type AppleWalletSigner,
  type WalletPassContent,
} from './wallet-signers.js';

const IMAGE_FILE_NAMES = [
  'icon.png',
  'icon@2x.png',
  'icon@3x.png',
  'logo.png',
  'logo@2x.png',
  'logo@3x.png',
];

/** Certificates and the key are PEM text; the key is unencrypted RSA. */
export interface AppleWalletCredentials {
  passTypeId: string;
  teamId: string;
  signerCertificate: string;
  signerKey: string;
  wwdrCertificate: string;
}

export function createAppleWalletSigner(
  credentials: AppleWalletCredentials,
): AppleWalletSigner {
  const images = Object.fromEntries(
    IMAGE_FILE_NAMES.map((fileName) => [fileName, readWalletImage(fileName)]),
  );

  return {
    createPassFile(content: WalletPassContent): Buffer {
      const pass = new PKPass(
        images,
        {
          wwdr: credentials.wwdrCertificate,
          signerCert: credentials.signerCertificate,
          signerKey: credentials.signerKey,
        },
        {
          formatVersion: 1,
          passTypeIdentifier: credentials.passTypeId,
          teamIdentifier: credentials.teamId,
          // Wallet identifies a pass by serialNumber. It is constant per
          // membership so that a regenerated pass replaces the installed one.
          serialNumber: content.membershipId,
          organizationName: content.communityName,
          description: `${content.communityName} gate pass`,
          logoText: content.communityName,
          backgroundColor: 'rgb(212, 62, 0)',
          foregroundColor: 'rgb(255, 255, 255)',
          labelColor: 'rgb(255, 255, 255)',
          sharingProhibited: true,
        },
      );
      pass.type = 'generic';
      addPassFields(pass, content);
      pass.setBarcodes({
        format: 'PKBarcodeFormatQR',
        message: formatWalletPayload(content.walletSerial),
        messageEncoding: 'iso-8859-1',
      });
      return pass.getAsBuffer();
    },
  };
}

function addPassFields(pass: PKPass, content: WalletPassContent): void {
  pass.primaryFields.push({
    key: 'resident',
    label: 'GATE PASS',
    value: content.residentName,
  });
  if (content.unit !== '') {
    pass.secondaryFields.push({
      key: 'unit',
      label: 'UNIT',
      value: content.unit,
    });
  }
  pass.backFields.push(
    {
      key: 'usage',
      label: 'At the gate',
      value: 'Hold this code up to the scanner. It works without a signal.',
    },
    {
      key: 'lostPhone',
      label: 'Lost a phone?',
      value:
        'In Gatepost, open Settings, then Wallet pass, and tap Regenerate. This pass stops working at once.',
    },
  );
}
