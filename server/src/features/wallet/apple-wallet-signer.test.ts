import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { PNG } from 'pngjs';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createEphemeralAppleCredentials } from '../../../dev/ephemeral-wallet-credentials.js';
import { createAppleWalletSigner } from './apple-wallet-signer.js';

const credentials = createEphemeralAppleCredentials();
const signer = createAppleWalletSigner(credentials);
const content = {
  membershipId: '5b0f0c7e-3f0a-4d0b-9a51-0c6f6f1f7a11',
  walletSerial: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567',
  communityName: 'Cedar Ridge',
  residentName: "Zoë O'Neil",
  unit: '14',
};
const archive = unzipSync(signer.createPassFile(content));

function readEntry(fileName: string, entries = archive): Buffer {
  return Buffer.from(entries[fileName] ?? []);
}

function readPassJson(entries = archive): Record<string, unknown> {
  return JSON.parse(readEntry('pass.json', entries).toString());
}

function verifySignature(manifest: Buffer): string {
  const directory = mkdtempSync(join(tmpdir(), 'gatepost-pkpass-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'signature'), readEntry('signature'));
  writeFileSync(join(directory, 'manifest.json'), manifest);
  writeFileSync(join(directory, 'ca.pem'), credentials.wwdrCertificate);
  const opensslArguments =
    'cms -verify -binary -inform DER -in signature -content manifest.json -CAfile ca.pem -purpose any';
  return spawnSync('openssl', opensslArguments.split(' '), {
    cwd: directory,
    encoding: 'utf8',
  }).stderr;
}

describe('createPassFile', () => {
  it('writes the keys that Wallet requires', () => {
    expect(readPassJson()).toMatchObject({
      formatVersion: 1,
      passTypeIdentifier: credentials.passTypeId,
      teamIdentifier: credentials.teamId,
      serialNumber: content.membershipId,
      organizationName: 'Cedar Ridge',
      description: 'Cedar Ridge gate pass',
    });
  });

  it('writes one QR barcode with W.<walletSerial>', () => {
    expect(readPassJson().barcodes).toEqual([
      {
        format: 'PKBarcodeFormatQR',
        message: 'W.ABCDEFGHIJKLMNOPQRSTUVWXYZ234567',
        messageEncoding: 'iso-8859-1',
      },
    ]);
  });

  it('shows the resident name and the unit', () => {
    expect(readPassJson().generic).toMatchObject({
      primaryFields: [{ value: "Zoë O'Neil" }],
      secondaryFields: [{ value: '14' }],
    });
  });

  it('omits the unit field when unit is empty', () => {
    const entries = unzipSync(signer.createPassFile({ ...content, unit: '' }));

    expect(readPassJson(entries).generic).toMatchObject({
      secondaryFields: [],
    });
  });

  it.each([
    ['icon.png', 29],
    ['icon@2x.png', 58],
    ['icon@3x.png', 87],
    ['logo.png', 32],
    ['logo@2x.png', 64],
    ['logo@3x.png', 96],
  ])('includes %s at %d pixels', (fileName, sizePixels) => {
    const { width, height } = PNG.sync.read(readEntry(fileName));

    expect({ width, height }).toEqual({
      width: sizePixels,
      height: sizePixels,
    });
  });

  it('lists the SHA-1 digest of pass.json in the manifest', () => {
    const digest = createHash('sha1').update(readEntry('pass.json'));

    const manifest = JSON.parse(readEntry('manifest.json').toString());

    expect(manifest['pass.json']).toBe(digest.digest('hex'));
  });

  it('writes a signature that openssl cms -verify accepts', () => {
    expect(verifySignature(readEntry('manifest.json'))).toContain(
      'Verification successful',
    );
  });

  it('writes a signature that fails for an altered manifest', () => {
    expect(verifySignature(Buffer.from('{}'))).toContain(
      'Verification failure',
    );
  });
});
