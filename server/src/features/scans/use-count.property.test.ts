import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';
import { HOUR_MS } from '../../clock.js';
import { runSweep } from '../../jobs/sweep.js';

const server = useTestServer();

const OPERATIONS = {
  scan: ({ controller, pass }) => controller.validateScan(pass.qrPayload),
  repeatScan: ({ controller, pass }, value) =>
    controller.validateScan(pass.qrPayload, `scan-${value}`),
  edit: ({ resident, pass }, value) =>
    resident.patch(`/passes/${pass.id}`, { maxUses: value }),
  revoke: ({ manager, pass }) => manager.revokeGuestPass(pass.id),
  suspend: ({ manager, resident }) =>
    manager.post(`/residents/${resident.membership.id}/suspend`),
  reactivate: ({ manager, resident }) =>
    manager.post(`/residents/${resident.membership.id}/reactivate`),
  advanceClock: (_fixture, value) =>
    server.clock.advanceBy(value * 4 * HOUR_MS),
  sweep: () => runSweep(server.context),
};

const operationArbitrary = fc.record({
  name: fc.oneof(
    fc.constant('scan'),
    fc.constantFrom(...Object.keys(OPERATIONS)),
  ),
  value: fc.integer({ min: 1, max: 4 }),
});
const batchesArbitrary = fc.array(
  fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }),
  { minLength: 2, maxLength: 5 },
);

/** Runs the batches in order, and the operations of one batch concurrently. */
async function runBatches(fixture, batches) {
  for (const batch of batches) {
    await Promise.all(
      batch.map(({ name, value }) => OPERATIONS[name](fixture, value)),
    );
  }
}

it('keeps usedCount equal to the opened events and within maxUses for any order of operations', async () => {
  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      server.clock.reset();
      const fixture = await createTestCommunity(server);
      const pass = await fixture.resident.createGuestPass({ maxUses: 3 });

      await runBatches({ ...fixture, pass }, batches);

      const { usedCount, maxUses } = await fixture.manager.getGuestPass(
        pass.id,
      );
      expect(
        await fixture.manager.listEvents({ type: 'guest_scan' }),
      ).toHaveLength(usedCount);
      expect(usedCount).toBeLessThanOrEqual(maxUses);
    }),
    { seed: 20_270_110, numRuns: 40 },
  );
});
