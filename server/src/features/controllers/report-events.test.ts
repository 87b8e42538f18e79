import { describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

describe('POST /controller/events', () => {
  it('stores a repeated event id once', async () => {
    const { manager, controller } = await createTestCommunity(server);
    const events = [
      { id: 'event-1', type: 'manual', at: '2026-03-01T10:00:00.000Z' },
    ];

    await controller.post('/controller/events', { events }).expect(204);
    await controller.post('/controller/events', { events }).expect(204);

    expect(await manager.listEvents()).toMatchObject([
      { type: 'manual', result: 'opened', at: '2026-03-01T10:00:00.000Z' },
    ]);
  });

  it('dates an event from the future at the server time', async () => {
    server.clock.setNow('2027-03-01T10:00:00Z');
    const { manager, controller } = await createTestCommunity(server);
    const events = [
      { id: 'event-1', type: 'manual', at: '2030-01-01T00:00:00Z' },
    ];

    await controller.post('/controller/events', { events }).expect(204);

    expect(await manager.listEvents()).toMatchObject([
      { at: '2027-03-01T10:00:00.000Z' },
    ]);
  });

  it('stores a command_failed event with its reason', async () => {
    const { manager, controller } = await createTestCommunity(server);
    const events = [
      {
        id: 'event-1',
        type: 'command_failed',
        at: new Date(),
        reason: 'relay',
      },
    ];

    await controller.post('/controller/events', { events }).expect(204);

    expect(await manager.listEvents()).toMatchObject([
      { result: 'failed', reason: 'relay' },
    ]);
  });

  it('refuses an unpaired controller', async () => {
    const { manager, controller } = await createTestCommunity(server);
    await manager.delete(`/controllers/${controller.id}`).expect(204);
    const events = [{ id: 'event-1', type: 'manual', at: new Date() }];

    const response = await controller.post('/controller/events', { events });

    expect(response.body).toMatchObject({
      status: 403,
      errorCode: 'controller_unpaired',
    });
  });
});
