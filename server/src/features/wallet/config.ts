import { createPrivateKey, X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { parseOptionalGroup, type Environment } from '../../environment.js';
import { serviceAccountSchema } from '../../google-service-account.js';
import { parseKeyFile } from '../../key-file.js';
import { createAppleWalletSigner } from './apple-wallet-signer.js';
import { createGoogleWalletSigner } from './google-wallet-signer.js';
import type {
  AppleWalletSigner,
  GoogleWalletSigner,
  WalletSigners,
} from './wallet-signers.js';

const appleGroupSchema = z.object({
  APPLE_WALLET_CERTIFICATE_PATH: z.string(),
  APPLE_WALLET_KEY_PATH: z.string(),
  APPLE_WALLET_WWDR_PATH: z.string(),
});

const googleGroupSchema = z.object({
  GOOGLE_WALLET_ISSUER_ID: z.string().regex(/^\d+$/),
  GOOGLE_WALLET_SERVICE_ACCOUNT_PATH: z.string(),
});

export function createWalletSigners(environment: Environment): WalletSigners {
  const appleGroup = parseOptionalGroup(appleGroupSchema, environment);
  const googleGroup = parseOptionalGroup(googleGroupSchema, environment);
  return {
    ...(appleGroup && { apple: loadAppleSigner(appleGroup) }),
    ...(googleGroup && { google: loadGoogleSigner(googleGroup) }),
  };
}

// passkit-generator signs with mismatched credentials and Wallet then rejects
// the pass without a reason, so they are checked here, at start.
function loadAppleSigner(
  group: z.infer<typeof appleGroupSchema>,
): AppleWalletSigner {
  const certificate = parseKeyFile(group, 'APPLE_WALLET_CERTIFICATE_PATH', {
    format: 'a PEM certificate',
    parse: (text) => new X509Certificate(text),
  });
  const wwdrCertificate = parseKeyFile(group, 'APPLE_WALLET_WWDR_PATH', {
    format: 'a PEM certificate',
    parse: (text) => new X509Certificate(text),
  });
  const key = parseKeyFile(group, 'APPLE_WALLET_KEY_PATH', {
    format: 'an unencrypted PEM private key',
    parse: (text) => createPrivateKey(text),
  });

  if (!certificate.checkPrivateKey(key)) {
    throw new Error(
      'APPLE_WALLET_KEY_PATH is not the key of APPLE_WALLET_CERTIFICATE_PATH',
    );
  }
  if (!certificate.verify(wwdrCertificate.publicKey)) {
    throw new Error(
      'APPLE_WALLET_WWDR_PATH is not the issuer of APPLE_WALLET_CERTIFICATE_PATH',
    );
  }
  if (new Date(certificate.validTo) < new Date()) {
    throw new Error(
      `APPLE_WALLET_CERTIFICATE_PATH expired on ${certificate.validTo}`,
    );
  }

  return createAppleWalletSigner({
    passTypeId: getSubjectAttribute(certificate, 'UID'),
    teamId: getSubjectAttribute(certificate, 'OU'),
    signerCertificate: certificate.toString(),
    signerKey: key.export({ type: 'pkcs8', format: 'pem' }).toString(),
    wwdrCertificate: wwdrCertificate.toString(),
  });
}

function loadGoogleSigner(
  group: z.infer<typeof googleGroupSchema>,
): GoogleWalletSigner {
  const account = parseKeyFile(group, 'GOOGLE_WALLET_SERVICE_ACCOUNT_PATH', {
    format:
      'a service account JSON key with client_email and an RSA private_key',
    parse: (text) => serviceAccountSchema.parse(JSON.parse(text)),
  });
  return createGoogleWalletSigner({
    issuerId: group.GOOGLE_WALLET_ISSUER_ID,
    serviceAccountEmail: account.client_email,
    privateKey: createPrivateKey(account.private_key),
  });
}

function getSubjectAttribute(
  certificate: X509Certificate,
  attributeName: string,
): string {
  const match = new RegExp(`^${attributeName}=(.+)$`, 'm').exec(
    certificate.subject,
  );
  if (!match?.[1]) {
    throw new Error(
      `APPLE_WALLET_CERTIFICATE_PATH is not a Pass Type ID certificate: its subject has no ${attributeName}`,
    );
  }
  return match[1];
}
