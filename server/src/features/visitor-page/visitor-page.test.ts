import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import QRCode from 'qrcode';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';
import { DAY_MS } from '../../clock.js';

const server = useTestServer();

// A Tuesday, 09:00 in America/Los_Angeles.
beforeEach(() => server.clock.setNow('2027-01-12T17:00:00Z'));

async function createSharedPass(fields: object = {}) {
  const community = await createTestCommunity(server);
  const pass = await community.resident.createGuestPass(fields);
  return { ...community, pass, path: new URL(pass.shareUrl).pathname };
}
type SharedPass = Awaited<ReturnType<typeof createSharedPass>>;

async function getPage(path: string) {
  return (await server.anonymous.get(path).expect(200)).text;
}

function renderQrCodeSvg(qrPayload: string) {
  return QRCode.toString(qrPayload, { type: 'svg', margin: 4 });
}

describe('a pass that can open the gate', () => {
  it.each([
    { statusLabel: 'Active', fields: {} },
    { statusLabel: 'Upcoming', fields: { startsAt: '2027-01-12T20:00:00Z' } },
    {
      statusLabel: 'Off hours',
      fields: {
        schedule: { weekdays: [3], startTime: '08:00', endTime: '12:00' },
      },
    },
  ])(
    'shows its QR code with the status $statusLabel',
    async ({ statusLabel, fields }) => {
      const { pass, path } = await createSharedPass(fields);

      const page = await getPage(path);

      expect(page).toContain(`>${statusLabel}<`);
      expect(page).toContain(await renderQrCodeSvg(pass.qrPayload));
    },
  );

  it("names the host's first name and the community", async () => {
    const { path } = await createSharedPass();

    expect(await getPage(path)).toContain(
      'Dana is expecting you at Cedar Ridge.',
    );
  });

  it("gives the expiry in the community's time zone", async () => {
    const { path } = await createSharedPass({
      expiresAt: '2027-01-13T02:00:00Z',
    });

    expect(await getPage(path)).toContain('6 PM PST');
  });

  it('shows the uses left after a scan', async () => {
    const { pass, path, controller } = await createSharedPass({ maxUses: 3 });
    await controller.validateScan(pass.qrPayload);

    expect(await getPage(path)).toContain('2 of 3');
  });

  it("omits the note and the host's last name, unit and email", async () => {
    const { path, resident } = await createSharedPass({ note: 'Spare keys' });

    const page = await getPage(path);

    expect(page).not.toMatch(/Spare keys|\bKim\b|\bUnit\b/);
    expect(page).not.toContain(resident.user.email);
  });

  it.each([
    ['Chloé 王小明 🎉', 'Chloé 王小明 🎉'],
    ["Liam O'Neil", 'Liam O&#39;Neil'],
    ['<script>alert(1)</script>', '&lt;script&gt;alert(1)&lt;/script&gt;'],
  ])('shows the guest name %s as text', async (guestName, expectedHtml) => {
    const { path } = await createSharedPass({ guestName });

    expect(await getPage(path)).toContain(`>${expectedHtml}</h2>`);
  });

  it('leaves usedCount at 0 after ten page loads', async () => {
    const { pass, path, resident } = await createSharedPass();

    await Promise.all(Array.from({ length: 10 }, () => getPage(path)));

    expect(await resident.getGuestPass(pass.id)).toMatchObject({
      usedCount: 0,
    });
  });

  it('is not cached or indexed and sends no referrer', async () => {
    const { path } = await createSharedPass();

    const { headers } = await server.anonymous.get(path);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
  });

  it('uses the logo, not the code, as its link preview image', async () => {
    const { path } = await createSharedPass();

    expect(await getPage(path)).toContain(
      'property="og:image" content="https://gate.example.org/assets/logo.png"',
    );
  });

  it('downloads as a PNG that decodes to the QR payload', async () => {
    const { pass, path } = await createSharedPass();

    const response = await server.anonymous
      .get(`${path}/qr.png`)
      .expect('Content-Disposition', /^attachment/);

    const { data, width, height } = PNG.sync.read(response.body);
    expect(jsQR(data, width, height)?.data).toBe(pass.qrPayload);
  });
});

describe.each([
  { statusLabel: 'Expired', disablePass: () => server.clock.advanceBy(DAY_MS) },
  {
    statusLabel: 'Used up',
    disablePass: ({ controller, pass }: SharedPass) =>
      controller.validateScan(pass.qrPayload),
  },
  {
    statusLabel: 'Revoked',
    disablePass: ({ manager, pass }: SharedPass) =>
      manager.revokeGuestPass(pass.id),
  },
  {
    statusLabel: 'Unavailable',
    disablePass: ({ resident }: SharedPass) => resident.setStatus('suspended'),
  },
])('a pass with the status $statusLabel', ({ statusLabel, disablePass }) => {
  let sharedPass: SharedPass;

  beforeEach(async () => {
    sharedPass = await createSharedPass({ maxUses: 1 });
    await disablePass(sharedPass);
  });

  it('shows the status and whom to ask', async () => {
    const page = await getPage(sharedPass.path);

    expect(page).toContain(`>${statusLabel}<`);
    expect(page).toContain('Ask Dana');
  });

  it('shows no QR code', async () => {
    const page = await getPage(sharedPass.path);

    expect(page).not.toContain(
      await renderQrCodeSvg(sharedPass.pass.qrPayload),
    );
  });

  it('answers 404 for the PNG', async () => {
    await server.anonymous.get(`${sharedPass.path}/qr.png`).expect(404);
  });
});

it.each(['A'.repeat(32), 'TRUNCATED', '%00'])(
  'answers 404 with an explanation for the token %s',
  async (token) => {
    const response = await server.anonymous.get(`/p/${token}`).expect(404);

    expect(response.text).toContain('find this pass');
  },
);
