import { createHash, createHmac } from 'node:crypto';

import { computeTotp, TOTP_STEP_MS } from './totp';

const RFC_6238_SECRET = 'MTIzNDU2Nzg5MDEyMzQ1Njc4OTA=';

function computeReferenceTotp(key: Buffer, step: number): string {
  const message = Buffer.alloc(8);
  message.writeBigUInt64BE(BigInt(step));
  const digest = createHmac('sha1', key).update(message).digest();
  const value = digest.readUInt32BE(digest[19] & 0xf) & 0x7fffffff;
  return String(value).slice(-6).padStart(6, '0');
}

describe('computeTotp', () => {
  it.each([
    [59, '287082'],
    [1111111109, '081804'],
    [1111111111, '050471'],
    [1234567890, '005924'],
    [2000000000, '279037'],
    [20000000000, '353130'],
  ])('matches the RFC 6238 vector at Unix time %d', (seconds, expectedCode) => {
    const step = Math.floor((seconds * 1000) / TOTP_STEP_MS);

    expect(computeTotp(RFC_6238_SECRET, step)).toBe(expectedCode);
  });

  it('treats secret bytes above 0x7f as bytes, not as UTF-8 text', () => {
    const step = Math.floor(59_000 / TOTP_STEP_MS);

    expect(computeTotp('gIaMkpiepKqwtrzCyM7U2uDm7PI=', step)).toBe('411577');
  });

  it("agrees with Node's HMAC for 500 seeded pseudo-random secrets", () => {
    const step = 60_000_000;
    const keys = Array.from({ length: 500 }, (_, seed) =>
      createHash('sha1').update(String(seed)).digest(),
    );

    const codes = keys.map((key) => computeTotp(key.toString('base64'), step));

    expect(codes).toEqual(keys.map((key) => computeReferenceTotp(key, step)));
  });
});
