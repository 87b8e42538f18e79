import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCommunity, createTestGate } from '../../../test/fixtures.js';
import { interleaveRequests } from '../../../test/locks.js';
import type { TestController } from '../../../test/test-controller.js';
import { useTestServer } from '../../../test/test-server.js';
import { gateEvents } from '../../db/schema/index.js';
import { runSweep } from '../../jobs/sweep.js';
import { ACK_TIMEOUT_MS, timeOutCommand } from './settle-command.js';

const server = useTestServer();

/** Starts an open request whose command the controller has received and not acknowledged. */
async function createPendingCommand() {
  const fixture = await createTestCommunity(server);
  const channel = await fixture.controller.connect({ isAcknowledging: false });
  server.clock.setNow(new Date());
  const openResponse = Promise.resolve(
    fixture.resident.post(`/gates/${fixture.gate.id}/open`),
  );
  const { commandId } = await channel.waitForCommand();
  server.cleanupCallbacks.push(async () => {
    await timeOutCommand(server.context, commandId);
    await openResponse;
  });
  return { ...fixture, commandId, openResponse };
}

function sendAck(
  controller: TestController,
  commandId: string,
  state = 'acked',
) {
  return controller.post('/controller/ack', { commandId, state });
}

describe('settling an open command', () => {
  it('answers command_timed_out and logs one failed event without an acknowledgement', async () => {
    const { manager, openResponse } = await createPendingCommand();

    expect((await openResponse).body.errorCode).toBe('command_timed_out');
    expect(await manager.listEvents()).toMatchObject([
      { type: 'command_failed', result: 'failed', reason: 'timed_out' },
    ]);
  });

  it('refuses an acknowledgement after the timeout and changes no event', async () => {
    const { manager, controller, commandId } = await createPendingCommand();
    await timeOutCommand(server.context, commandId);
    const eventsBeforeAck = await manager.listEvents();

    const response = await sendAck(controller, commandId);

    expect(response.body.errorCode).toBe('command_not_pending');
    expect(await manager.listEvents()).toEqual(eventsBeforeAck);
  });

  it.each([
    [7_999, 204],
    [8_000, 409],
  ])(
    'answers an acknowledgement after %d ms with %d',
    async (delayMs, expectedStatus) => {
      const { controller, commandId } = await createPendingCommand();
      server.clock.advanceBy(delayMs);

      expect((await sendAck(controller, commandId)).status).toBe(
        expectedStatus,
      );
    },
  );

  it('ignores a timeout that fires while the acknowledgement is being stored', async () => {
    const { manager, controller, commandId, openResponse } =
      await createPendingCommand();

    await interleaveRequests(
      server,
      gateEvents,
      () => sendAck(controller, commandId).expect(204),
      () => timeOutCommand(server.context, commandId),
    );

    expect((await openResponse).status).toBe(200);
    expect(await manager.listEvents()).toMatchObject([{ result: 'opened' }]);
  });

  it('refuses an acknowledgement that arrives while the timeout is being stored', async () => {
    const { manager, controller, commandId, openResponse } =
      await createPendingCommand();

    await interleaveRequests(
      server,
      gateEvents,
      () => timeOutCommand(server.context, commandId),
      () => sendAck(controller, commandId).expect(409),
    );

    expect((await openResponse).status).toBe(504);
    expect(await manager.listEvents()).toMatchObject([{ result: 'failed' }]);
  });

  it('refuses a repeated acknowledgement', async () => {
    const { controller, commandId } = await createPendingCommand();
    await sendAck(controller, commandId).expect(204);

    expect((await sendAck(controller, commandId)).status).toBe(409);
  });

  it("refuses the acknowledgement of another gate's controller", async () => {
    const { community, manager, commandId } = await createPendingCommand();
    const otherGate = await createTestGate(server, community.id);

    const response = await sendAck(otherGate.controller, commandId);

    expect(response.body.errorCode).toBe('command_not_pending');
    expect(await manager.listEvents()).toEqual([]);
  });

  it('answers command_failed when the controller reports a failure', async () => {
    const { manager, controller, commandId, openResponse } =
      await createPendingCommand();

    await sendAck(controller, commandId, 'failed').expect(204);

    expect((await openResponse).body.errorCode).toBe('command_failed');
    expect(await manager.listEvents()).toMatchObject([
      { result: 'failed', reason: 'controller_error' },
    ]);
  });

  it("times out an overdue command in another instance's sweep", async () => {
    const { manager } = await createPendingCommand();
    const { context } = await server.addInstance();
    server.clock.advanceBy(ACK_TIMEOUT_MS);

    await runSweep(context);

    expect(await manager.listEvents()).toMatchObject([{ reason: 'timed_out' }]);
  });
});

describe('a second acknowledgement', () => {
  const acknowledgementId = randomUUID();

  async function createAcknowledgedCommand() {
    const fixture = await createPendingCommand();
    const body = {
      commandId: fixture.commandId,
      state: 'acked',
      acknowledgementId,
    };
    await fixture.controller.post('/controller/ack', body).expect(204);
    return { ...fixture, body };
  }

  it('with the same acknowledgementId is accepted without a second event', async () => {
    const { manager, controller, body } = await createAcknowledgedCommand();

    expect((await controller.post('/controller/ack', body)).status).toBe(204);
    expect(await manager.listEvents()).toHaveLength(1);
  });

  it('with another acknowledgementId is refused', async () => {
    const { controller, body } = await createAcknowledgedCommand();

    const response = await controller.post('/controller/ack', {
      ...body,
      acknowledgementId: randomUUID(),
    });

    expect(response.body.errorCode).toBe('command_not_pending');
  });

  it('with the same acknowledgementId is refused after 8 s', async () => {
    const { controller, body } = await createAcknowledgedCommand();
    server.clock.advanceBy(ACK_TIMEOUT_MS);

    const response = await controller.post('/controller/ack', body);

    expect(response.body.errorCode).toBe('command_not_pending');
  });
});
