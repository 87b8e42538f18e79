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

test('an open whose acknowledgement response is lost opens the gate and logs one event', async ({
  manager,
  gate,
  controller,
}) => {
  controller.network.dropNextResponse();

  await getData(
    manager.api.POST('/gates/{gateId}/open', {
      params: { path: { gateId: gate.id } },
      body: {},
    }),
  );

  await expect.poll(() => controller.relayClosureCount).toBe(1);
  const events = await getData(manager.api.GET('/events'));
  expect(events.items).toMatchObject([{ type: 'app_open' }]);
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

test('a command that is delayed past its 8 s timeout does not close the relay', async ({
  manager,
  gate,
  controller,
}) => {
  controller.network.pauseChannel();
  const { error } = await manager.api.POST('/gates/{gateId}/open', {
    params: { path: { gateId: gate.id } },
    body: {},
  });

  controller.network.resumeChannel();

  expect(error?.errorCode).toBe('command_timed_out');
  await expect.poll(() => controller.network.lastResponseStatus).toBe(409);
  expect(controller.relayClosureCount).toBe(0);
});
