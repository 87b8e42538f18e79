import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { DateTime } from 'luxon';
import forge from 'node-forge';
import type { AppleWalletCredentials } from '../src/features/wallet/apple-wallet-signer.js';
import type { GoogleWalletCredentials } from '../src/features/wallet/google-wallet-signer.js';

const PASS_TYPE_ID = 'pass.test.gatepost';
const TEAM_ID = 'TEAMID1234';
const USER_ID_OID = '0.9.2342.19200300.100.1.1';

interface CertificateEntity {
  name: forge.pki.CertificateField[];
  key: forge.pki.rsa.PrivateKey;
}

export function createEphemeralAppleCredentials(
  expiresAt: Date = DateTime.now().plus({ years: 1 }).toJSDate(),
): AppleWalletCredentials {
  const authority = createCertificateEntity([
    { shortName: 'CN', value: 'Ephemeral WWDR' },
  ]);
  const signer = createCertificateEntity([
    { type: USER_ID_OID, name: 'userId', value: PASS_TYPE_ID },
    { shortName: 'CN', value: `Pass Type ID: ${PASS_TYPE_ID}` },
    { shortName: 'OU', value: TEAM_ID },
  ]);
  return {
    passTypeId: PASS_TYPE_ID,
    teamId: TEAM_ID,
    signerCertificate: issueCertificate(signer, authority, expiresAt),
    signerKey: forge.pki.privateKeyToPem(signer.key),
    wwdrCertificate: issueCertificate(authority, authority, expiresAt),
  };
}

export function createEphemeralGoogleCredentials(): GoogleWalletCredentials {
  return {
    issuerId: '3388000000000000000',
    serviceAccountEmail: 'wallet-signer@gatepost-dev.iam.gserviceaccount.com',
    privateKey: generatePrivateKey(),
  };
}

function generatePrivateKey(): KeyObject {
  return generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
}

function createCertificateEntity(
  name: forge.pki.CertificateField[],
): CertificateEntity {
  const keyPem = generatePrivateKey().export({ type: 'pkcs1', format: 'pem' });
  return { name, key: forge.pki.privateKeyFromPem(keyPem.toString()) };
}

function issueCertificate(
  subject: CertificateEntity,
  issuer: CertificateEntity,
  expiresAt: Date,
): string {
  const isAuthority = subject === issuer;
  const certificate = forge.pki.createCertificate();
  certificate.serialNumber = isAuthority ? '01' : '02';
  certificate.publicKey = forge.pki.setRsaPublicKey(
    subject.key.n,
    subject.key.e,
  );
  certificate.validity.notBefore = DateTime.fromJSDate(expiresAt)
    .minus({ years: 2 })
    .toJSDate();
  certificate.validity.notAfter = expiresAt;
  certificate.setSubject(subject.name);
  certificate.setIssuer(issuer.name);
  certificate.setExtensions([{ name: 'basicConstraints', cA: isAuthority }]);
  certificate.sign(issuer.key, forge.md.sha256.create());
  return forge.pki.certificateToPem(certificate);
}
