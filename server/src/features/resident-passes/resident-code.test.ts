import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCommunity, createTestGate } from '../../../test/fixtures.js';
import {
  createResidentPayload,
  fetchResidentPass,
} from '../../../test/resident-codes.js';
import { useTestServer } from '../../../test/test-server.js';
import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import { residentPasses } from '../../db/schema/index.js';

const STEP_MS = 30_000;
const NOW = new Date('2027-03-01T10:00:15Z');

const server = useTestServer();
beforeEach(() => server.clock.setNow(NOW));

async function createScanFixture() {
  const fixture = await createTestCommunity(server);
  const pass = await fetchResidentPass(fixture.resident);
  return { ...fixture, pass, qrPayload: createResidentPayload(pass, NOW) };
}

describe('scanning R.<membershipId>.<TOTP>', () => {
  it('logs a resident_scan event with the resident and unit', async () => {
    const { manager, controller, qrPayload } = await createScanFixture();

    await controller.validateScan(qrPayload);

    expect(await manager.listEvents()).toMatchObject([
      {
        type: 'resident_scan',
        result: 'opened',
        actorName: 'Dana Kim',
        unit: '14',
      },
    ]);
  });

  it.each([
    [-2, { result: 'denied', reason: 'expired' }],
    [-1, { result: 'opened' }],
    [0, { result: 'opened' }],
    [1, { result: 'opened' }],
    [2, { result: 'denied', reason: 'expired' }],
  ])(
    'for a code of step offset %d, returns %o',
    async (stepOffset, expectedScan) => {
      const { controller, pass } = await createScanFixture();
      const deviceTime = addMilliseconds(NOW, stepOffset * STEP_MS);

      const scan = await controller.validateScan(
        createResidentPayload(pass, deviceTime),
      );

      expect(scan).toMatchObject(expectedScan);
    },
  );

  it('denies a code that is replayed 2 minutes later', async () => {
    const { controller, qrPayload } = await createScanFixture();
    await controller.validateScan(qrPayload);
    server.clock.advanceBy(2 * MINUTE_MS);

    const scan = await controller.validateScan(qrPayload);

    expect(scan).toMatchObject({ result: 'denied', reason: 'expired' });
  });

  it('accepts the reference vector of a secret with bytes above 0x7f', async () => {
    const { controller, pass } = await createScanFixture();
    await server.db
      .update(residentPasses)
      .set({ secret: 'gIaMkpiepKqwtrzCyM7U2uDm7PI=' })
      .where(eq(residentPasses.membershipId, pass.membershipId));
    server.clock.setNow(new Date(59_000));

    const scan = await controller.validateScan(`R.${pass.membershipId}.411577`);

    expect(scan.result).toBe('opened');
  });

  it('accepts the same code again at a second gate', async () => {
    const { community, controller, qrPayload } = await createScanFixture();
    const secondGate = await createTestGate(server, community.id);
    await controller.validateScan(qrPayload);

    const scan = await secondGate.controller.validateScan(qrPayload);

    expect(scan.result).toBe('opened');
  });

  it('accepts a code that the reader upper-cased and padded', async () => {
    const { controller, qrPayload } = await createScanFixture();

    const scan = await controller.validateScan(
      ` ${qrPayload.toUpperCase()}\r\n`,
    );

    expect(scan.result).toBe('opened');
  });

  it("denies digits computed from another member's secret", async () => {
    const { manager, controller, pass } = await createScanFixture();
    const { secret } = await fetchResidentPass(manager);

    const scan = await controller.validateScan(
      createResidentPayload({ ...pass, secret }, NOW),
    );

    expect(scan).toMatchObject({ result: 'denied', reason: 'expired' });
  });

  it.each([
    ['suspended', 'suspended'],
    ['removed', 'unknown'],
  ] as const)(
    'denies a %s member with reason %s',
    async (status, expectedReason) => {
      const { resident, controller, qrPayload } = await createScanFixture();
      await resident.setStatus(status);

      const scan = await controller.validateScan(qrPayload);

      expect(scan).toMatchObject({ result: 'denied', reason: expectedReason });
    },
  );

  it('logs a code of another community as unknown, without an actor', async () => {
    const { qrPayload } = await createScanFixture();
    const otherCommunity = await createTestCommunity(server);

    await otherCommunity.controller.validateScan(qrPayload);

    expect(await otherCommunity.manager.listEvents()).toMatchObject([
      { result: 'denied', reason: 'unknown', actorName: null, unit: null },
    ]);
  });
});
