import { decodeJwt } from 'jose';
import { Secret, TOTP } from 'otpauth';
import { residentPasses } from '../src/db/schema/index.js';
import type { ResidentPass } from '../src/features/resident-passes/schemas.js';
import { generateScanToken } from '../src/secrets.js';
import type { TestMember } from './fixtures.js';
import type { TestServer } from './test-server.js';

export async function fetchResidentPass(
  member: TestMember,
): Promise<ResidentPass> {
  return (await member.get('/me/resident-pass').expect(200)).body;
}

/** The payload that the app shows at `time`. */
export function createResidentPayload(
  { membershipId, secret }: ResidentPass,
  time: Date,
): string {
  const totp = TOTP.generate({
    secret: Secret.fromHex(Buffer.from(secret, 'base64').toString('hex')),
    timestamp: time.getTime(),
  });
  return `R.${membershipId}.${totp}`;
}

/** Returns the payload of a Wallet code. The server needs no signer. */
export async function insertWalletCode(
  server: TestServer,
  { membership }: TestMember,
): Promise<string> {
  const walletSerial = generateScanToken();
  await server.db.insert(residentPasses).values({
    membershipId: membership.id,
    secret: 'gIaMkpiepKqwtrzCyM7U2uDm7PI=',
    walletSerial,
    walletPlatform: 'apple',
  });
  return `W.${walletSerial}`;
}

/** Reads the barcode of a Google Wallet pass. The server needs a Google signer. */
export async function fetchWalletPayload(member: TestMember): Promise<string> {
  const { body } = await member
    .post('/wallet/pass', { platform: 'google' })
    .expect(200);
  const { payload } = decodeJwt(body.url.split('/').at(-1));
  return payload.genericObjects[0].barcode.value;
}

/** The path of a .pkpass download. The server needs an Apple signer. */
export async function fetchDownloadPath(member: TestMember): Promise<string> {
  const { body } = await member
    .post('/wallet/pass', { platform: 'apple' })
    .expect(200);
  return new URL(body.url).pathname;
}
