import { expect, it, vi } from 'vitest';

import { startTestController } from '../test/test-controller.js';

it('reports a manual open without closing the relay', async () => {
  const { server, manualInput, relay } = await startTestController();

  manualInput.emit('activation');

  await expect.poll(() => server.events).toMatchObject([{ type: 'manual' }]);
  expect(relay.values).toEqual(['0']);
});

it('queues events on disk during an outage and uploads them once after a restart', async () => {
  const { server, stateStore, manualInput, countLogRecords, stop } =
    await startTestController();
  server.fault = 'unreachable';
  manualInput.emit('activation');
  manualInput.emit('activation');
  stop();
  await expect.poll(() => countLogRecords('Event upload failed')).toBe(1);
  const queuedEvents = stateStore.readPendingEvents();

  server.fault = undefined;
  await startTestController({ server, stateStore });

  await expect.poll(() => stateStore.readPendingEvents()).toEqual([]);
  expect(queuedEvents).toHaveLength(2);
  expect(server.events).toEqual(queuedEvents);
});

it('repeats an upload with the same id after a lost response', async () => {
  const { server, stateStore, manualInput } = await startTestController();
  server.nextFaults.push('response_lost');

  manualInput.emit('activation');

  await expect.poll(() => stateStore.readPendingEvents()).toEqual([]);
  expect(server.events).toEqual([server.events[0], server.events[0]]);
});

it("retries an upload after a proxy's 401", async () => {
  const { server, manualInput } = await startTestController();
  server.nextFaults.push('proxy_401');

  manualInput.emit('activation');

  await expect.poll(() => server.events).toHaveLength(1);
});

it('discards an event that occurs while unpaired', async () => {
  const { server, stateStore, manualInput } = await startTestController();
  server.pairingCode = '7KQ4M2XD';

  manualInput.emit('activation');

  await expect.poll(() => stateStore.readPendingEvents()).toEqual([]);
  expect(server.events).toEqual([]);
});

it('uploads an event that could not be written to disk', async () => {
  const { server, stateStore, manualInput } = await startTestController();
  vi.spyOn(stateStore, 'writePendingEvents').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  manualInput.emit('activation');

  await expect.poll(() => server.events).toHaveLength(1);
});

it('starts with an empty queue when the stored events cannot be read', async () => {
  const { server, stateStore, stop } = await startTestController();
  stop();
  vi.spyOn(stateStore, 'readPendingEvents').mockImplementationOnce(() => {
    throw new Error('State file pending-events.json is invalid');
  });
  const { manualInput } = await startTestController({ server, stateStore });

  manualInput.emit('activation');

  await expect.poll(() => server.events).toMatchObject([{ type: 'manual' }]);
});
