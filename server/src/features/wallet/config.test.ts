import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { decodeJwt } from 'jose';
import { afterAll, describe, expect, it } from 'vitest';
import { createEphemeralAppleCredentials } from '../../../dev/ephemeral-wallet-credentials.js';
import type { AppleWalletCredentials } from './apple-wallet-signer.js';
import { createWalletSigners } from './config.js';

const keyDirectory = mkdtempSync(join(tmpdir(), 'gatepost-wallet-config-'));
afterAll(() => rmSync(keyDirectory, { recursive: true }));

const credentials = createEphemeralAppleCredentials();
const expiredCredentials = createEphemeralAppleCredentials(
  new Date('2020-01-01T00:00:00Z'),
);
const content = {
  membershipId: '5b0f0c7e-3f0a-4d0b-9a51-0c6f6f1f7a11',
  walletSerial: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567',
  communityName: 'Cedar Ridge',
  residentName: 'Dana Whitfield',
  unit: '14',
};

function writeKeyFile(fileName: string, text: string): string {
  const path = join(keyDirectory, fileName);
  writeFileSync(path, text);
  return path;
}

function writeAppleFiles(files: AppleWalletCredentials): NodeJS.ProcessEnv {
  return {
    APPLE_WALLET_CERTIFICATE_PATH: writeKeyFile(
      'signer.pem',
      files.signerCertificate,
    ),
    APPLE_WALLET_KEY_PATH: writeKeyFile('signer.key', files.signerKey),
    APPLE_WALLET_WWDR_PATH: writeKeyFile('wwdr.pem', files.wwdrCertificate),
  };
}

function writeGoogleFiles(account: object): NodeJS.ProcessEnv {
  return {
    GOOGLE_WALLET_ISSUER_ID: '3388000000000000000',
    GOOGLE_WALLET_SERVICE_ACCOUNT_PATH: writeKeyFile(
      'account.json',
      JSON.stringify(account),
    ),
  };
}

describe('createWalletSigners', () => {
  it('returns no signer when no variable is set', () => {
    expect(createWalletSigners({})).toEqual({});
  });

  it('names the missing variable of an incomplete group', () => {
    expect(() => createWalletSigners({ GOOGLE_WALLET_ISSUER_ID: '1' })).toThrow(
      'GOOGLE_WALLET_SERVICE_ACCOUNT_PATH',
    );
  });

  it('takes the Apple identifiers from the certificate subject', () => {
    const { apple } = createWalletSigners(writeAppleFiles(credentials));

    const archive = unzipSync(apple.createPassFile(content));

    expect(JSON.parse(strFromU8(archive['pass.json']))).toMatchObject({
      passTypeIdentifier: 'pass.test.gatepost',
      teamIdentifier: 'TEAMID1234',
    });
  });

  it.each([
    [
      'the key of another certificate',
      { signerKey: expiredCredentials.signerKey },
      'APPLE_WALLET_KEY_PATH is not the key',
    ],
    [
      'another issuer',
      { wwdrCertificate: expiredCredentials.wwdrCertificate },
      'APPLE_WALLET_WWDR_PATH is not the issuer',
    ],
    [
      'an expired certificate',
      expiredCredentials,
      'APPLE_WALLET_CERTIFICATE_PATH expired on Jan  1',
    ],
    [
      'a malformed key',
      { signerKey: 'not a key' },
      'holds an unencrypted PEM private key',
    ],
  ])(
    'rejects Apple credentials with %s',
    (_defect, overrides, expectedMessage) => {
      const environment = writeAppleFiles({ ...credentials, ...overrides });

      expect(() => createWalletSigners(environment)).toThrow(expectedMessage);
    },
  );

  it('signs Google links as the configured service account', async () => {
    const { google } = createWalletSigners(
      writeGoogleFiles({
        client_email: 'wallet@example.org',
        private_key: credentials.signerKey,
      }),
    );

    const url = await google.createSaveUrl(content, {
      logoUrl: 'https://example.org/logo.png',
      issuedAt: new Date(),
    });

    expect(decodeJwt(url.split('/').at(-1)).iss).toBe('wallet@example.org');
  });

  it('rejects a service account whose key cannot sign RS256', () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const environment = writeGoogleFiles({
      client_email: 'wallet@example.org',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    });

    expect(() => createWalletSigners(environment)).toThrow(
      'GOOGLE_WALLET_SERVICE_ACCOUNT_PATH',
    );
  });

  it('rejects a service account file without private_key', () => {
    const environment = writeGoogleFiles({ client_email: 'a@example.org' });

    expect(() => createWalletSigners(environment)).toThrow(
      'GOOGLE_WALLET_SERVICE_ACCOUNT_PATH',
    );
  });
});
