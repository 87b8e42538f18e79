import { createPublicKey } from 'node:crypto';
import { decodeJwt, jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import { createEphemeralGoogleCredentials } from '../../../dev/ephemeral-wallet-credentials.js';
import { createGoogleWalletSigner } from './google-wallet-signer.js';
import type { WalletPassContent } from './wallet-signers.js';

// Google limits the account name and the project id to 30 characters each.
const LONGEST_SERVICE_ACCOUNT_EMAIL = `${'a'.repeat(30)}@${'p'.repeat(30)}.iam.gserviceaccount.com`;
const LOGO_URL =
  'https://gate.cedar-ridge-homeowners-association.example.org/wallet/logo.png';

const credentials = {
  ...createEphemeralGoogleCredentials(),
  serviceAccountEmail: LONGEST_SERVICE_ACCOUNT_EMAIL,
};
const signer = createGoogleWalletSigner(credentials);

async function createJwt(
  overrides: Partial<WalletPassContent> = {},
): Promise<string> {
  const url = await signer.createSaveUrl(
    {
      membershipId: '5b0f0c7e-3f0a-4d0b-9a51-0c6f6f1f7a11',
      walletSerial: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567',
      communityName: 'Cedar Ridge',
      residentName: 'Dana Whitfield',
      unit: '14',
      ...overrides,
    },
    { logoUrl: LOGO_URL, issuedAt: new Date('2027-03-01T10:00:00Z') },
  );
  return url.replace('https://pay.google.com/gp/v/save/', '');
}

describe('createSaveUrl', () => {
  it('returns a savetowallet JWT that verifies with the public key', async () => {
    const { payload } = await jwtVerify(
      await createJwt(),
      createPublicKey(credentials.privateKey),
      { algorithms: ['RS256'] },
    );

    expect(payload).toMatchObject({
      iss: LONGEST_SERVICE_ACCOUNT_EMAIL,
      aud: 'google',
      typ: 'savetowallet',
      iat: 1803895200,
    });
  });

  it('describes a branded pass with W.<walletSerial>', async () => {
    const classId = `${credentials.issuerId}.gate-pass`;

    expect(decodeJwt(await createJwt()).payload).toMatchObject({
      genericClasses: [{ id: classId }],
      genericObjects: [
        {
          id: `${credentials.issuerId}.ABCDEFGHIJKLMNOPQRSTUVWXYZ234567`,
          classId,
          cardTitle: { defaultValue: { value: 'Cedar Ridge' } },
          header: { defaultValue: { value: 'Dana Whitfield' } },
          subheader: { defaultValue: { value: 'Unit 14' } },
          logo: { sourceUri: { uri: LOGO_URL } },
          barcode: {
            type: 'QR_CODE',
            value: 'W.ABCDEFGHIJKLMNOPQRSTUVWXYZ234567',
          },
        },
      ],
    });
  });

  it.each(['W', '界', '𠮷', '"', '\u0001'])(
    'stays under 1,800 characters when every name is 100 times %j',
    async (character) => {
      const name = character.repeat(100);

      const jwt = await createJwt({
        communityName: name,
        residentName: name,
        unit: name,
      });

      expect(jwt.length).toBeLessThan(1800);
    },
  );

  it.each([
    ['12 Oak Lane', '12 Oak Lane'],
    ['', 'Gate pass'],
  ])('shows unit %j as subheader %j', async (unit, expectedValue) => {
    expect(decodeJwt(await createJwt({ unit })).payload).toMatchObject({
      genericObjects: [
        { subheader: { defaultValue: { value: expectedValue } } },
      ],
    });
  });

  it('truncates a long name at a character boundary', async () => {
    const jwt = await createJwt({ residentName: '𠮷'.repeat(100) });

    expect(decodeJwt(jwt).payload).toMatchObject({
      genericObjects: [
        { header: { defaultValue: { value: `${'𠮷'.repeat(10)}…` } } },
      ],
    });
  });
});
