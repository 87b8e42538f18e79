import { createGuestPass, expect, getData, test } from './harness/index.js';

test('a scan whose response is lost opens the gate and counts one use', async ({
  manager,
  controller,
}) => {
  const pass = await createGuestPass(manager, { maxUses: 2 });
  controller.network.dropNextResponse();

  const outcome = await controller.scanCode(pass.qrPayload);

  const { usedCount } = await getData(
    manager.api.GET('/passes/{passId}', {
      params: { path: { passId: pass.id } },
    }),
  );
  expect(outcome.result).toBe('opened');
  expect(controller.relayClosureCount).toBe(1);
  expect(usedCount).toBe(1);
});

test('a manual open during an outage is logged once, although its upload is repeated', async ({
  manager,
  controller,
}) => {
  controller.setConnected(false);
  controller.activateManualInput();
  controller.network.dropNextResponse();

  controller.setConnected(true);

  await expect
    .poll(() => controller.stateStore.readPendingEvents())
    .toEqual([]);
  const events = await getData(manager.api.GET('/events'));
  expect(events.items).toMatchObject([{ type: 'manual', result: 'opened' }]);
});
