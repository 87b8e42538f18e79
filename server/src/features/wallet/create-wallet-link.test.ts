import { strFromU8, unzipSync } from 'fflate';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';
import { createEphemeralWalletSigners } from '../../../dev/ephemeral-wallet-signers.js';
import { createTestCommunity } from '../../../test/fixtures.js';
import {
  fetchDownloadPath,
  fetchResidentPass,
  fetchWalletPayload,
} from '../../../test/resident-codes.js';
import { useTestServer } from '../../../test/test-server.js';
import { MINUTE_MS } from '../../clock.js';
import { consumeRateLimit } from '../../http/rate-limit.js';
import { WALLET_REQUEST_LIMIT } from './request-limit.js';

const server = useTestServer({ walletSigners: createEphemeralWalletSigners() });

async function downloadPassJson(downloadPath: string) {
  const response = await server.anonymous
    .get(downloadPath)
    .responseType('blob')
    .expect(200);
  return JSON.parse(strFromU8(unzipSync(response.body)['pass.json']));
}

describe('POST /wallet/pass', () => {
  it('returns a Google pass whose barcode opens the gate', async () => {
    const { resident, controller } = await createTestCommunity(server);

    const qrPayload = await fetchWalletPayload(resident);

    expect((await controller.validateScan(qrPayload)).result).toBe('opened');
  });

  it('returns an Apple pass whose barcode opens the gate', async () => {
    const { resident, controller } = await createTestCommunity(server);

    const { barcodes } = await downloadPassJson(
      await fetchDownloadPath(resident),
    );

    const scan = await controller.validateScan(barcodes[0].message);
    expect(scan.result).toBe('opened');
  });

  it('keeps the code when the pass is added again', async () => {
    const { resident } = await createTestCommunity(server);

    const firstPayload = await fetchWalletPayload(resident);

    expect(await fetchWalletPayload(resident)).toBe(firstPayload);
  });

  it('records walletPlatform', async () => {
    const { resident } = await createTestCommunity(server);

    await fetchDownloadPath(resident);

    expect((await fetchResidentPass(resident)).walletPlatform).toBe('apple');
  });

  it('keeps the TOTP secret', async () => {
    const { resident } = await createTestCommunity(server);
    const { secret } = await fetchResidentPass(resident);

    await fetchDownloadPath(resident);

    expect((await fetchResidentPass(resident)).secret).toBe(secret);
  });

  it('returns wallet_not_configured for a platform without keys', async () => {
    const { resident } = await createTestCommunity(server);
    const { url } = await server.addInstance({ walletSigners: {} });

    const response = await resident
      .withUrl(url)
      .post('/wallet/pass', { platform: 'apple' });

    expect(response.body).toMatchObject({
      status: 409,
      errorCode: 'wallet_not_configured',
    });
  });

  it('returns 429 after 60 requests in an hour', async () => {
    const { resident } = await createTestCommunity(server);
    const membershipId = resident.membership.id;
    await consumeRateLimit(server.db, WALLET_REQUEST_LIMIT, membershipId, 60);

    const response = await resident.post('/wallet/pass', { platform: 'apple' });

    expect(response.status).toBe(429);
  });
});

describe('GET /wallet/download/:downloadToken', () => {
  it('sends an uncached file of the pkpass media type', async () => {
    const { resident } = await createTestCommunity(server);

    const response = await server.anonymous.get(
      await fetchDownloadPath(resident),
    );

    expect(response.headers).toMatchObject({
      'content-type': 'application/vnd.apple.pkpass',
      'cache-control': 'no-store',
    });
  });

  it('allows a second download', async () => {
    const { resident } = await createTestCommunity(server);
    const downloadPath = await fetchDownloadPath(resident);

    const firstPass = await downloadPassJson(downloadPath);

    expect(await downloadPassJson(downloadPath)).toEqual(firstPass);
  });

  it('shows the expired page after 5 minutes', async () => {
    const { resident } = await createTestCommunity(server);
    const downloadPath = await fetchDownloadPath(resident);
    server.clock.advanceBy(5 * MINUTE_MS);

    const response = await server.anonymous.get(downloadPath);

    expect(response.status).toBe(404);
    expect(response.text).toContain('This link has expired');
  });

  it('returns 404 once the member is suspended', async () => {
    const { resident } = await createTestCommunity(server);
    const downloadPath = await fetchDownloadPath(resident);
    await resident.setStatus('suspended');

    expect((await server.anonymous.get(downloadPath)).status).toBe(404);
  });
});

describe('GET /wallet/logo.png', () => {
  it('sends the 660-pixel logo of the Google pass', async () => {
    const response = await server.anonymous.get('/wallet/logo.png');

    expect(PNG.sync.read(response.body).width).toBe(660);
  });
});

describe('scanning W.<walletSerial>', () => {
  it.each([
    ['suspended', 'suspended'],
    ['removed', 'unknown'],
  ] as const)(
    'denies a %s member with reason %s',
    async (status, expectedReason) => {
      const { resident, controller } = await createTestCommunity(server);
      const qrPayload = await fetchWalletPayload(resident);
      await resident.setStatus(status);

      const scan = await controller.validateScan(qrPayload);

      expect(scan).toMatchObject({ result: 'denied', reason: expectedReason });
    },
  );

  it('denies a code of another community with reason unknown', async () => {
    const { resident } = await createTestCommunity(server);
    const { controller } = await createTestCommunity(server);

    const scan = await controller.validateScan(
      await fetchWalletPayload(resident),
    );

    expect(scan).toMatchObject({ result: 'denied', reason: 'unknown' });
  });
});
