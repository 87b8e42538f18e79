import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { createTestCommunity } from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

async function fetchControllerStatus(member) {
  return (await member.get('/gates')).body.items[0].controller.status;
}

describe('the controller channel', () => {
  it('marks a connected controller online', async () => {
    const { resident, controller } = await createTestCommunity(server);

    await controller.connect();

    expect(await fetchControllerStatus(resident)).toBe('online');
  });

  it('marks the controller offline when its socket closes', async () => {
    const { resident, controller } = await createTestCommunity(server);
    server.clock.setNow(new Date());
    const { socket } = await controller.connect();

    socket.close();

    await expect.poll(() => fetchControllerStatus(resident)).toBe('offline');
  });

  it('marks the controller offline when its instance stops', async () => {
    const { resident, controller } = await createTestCommunity(server);
    const instance = await server.addInstance();
    await controller.withUrl(instance.url).connect();

    await instance.stop();

    expect(await fetchControllerStatus(resident)).toBe('offline');
  });

  it('closes a socket that does not answer pings', async () => {
    const { controller } = await createTestCommunity(server);

    const { socket } = await controller.connect({ isAnsweringPings: false });

    await expect
      .poll(() => socket.readyState, { timeout: 20_000 })
      .toBe(WebSocket.CLOSED);
  });

  it('stays online when a connection on another instance replaces the old one', async () => {
    const { resident, controller } = await createTestCommunity(server);
    const oldInstance = await server.addInstance();
    const { socket } = await controller.withUrl(oldInstance.url).connect();

    await Promise.all([once(socket, 'close'), controller.connect()]);
    await oldInstance.stop();

    expect(await fetchControllerStatus(resident)).toBe('online');
  });

  it('sends the new name when the gate is renamed', async () => {
    const { manager, gate, controller } = await createTestCommunity(server);
    const { statuses } = await controller.connect();

    await manager
      .patch(`/gates/${gate.id}`, { name: 'Front gate' })
      .expect(200);

    await expect.poll(() => statuses.at(-1).gateName).toBe('Front gate');
  });

  it('closes with code 1009 on a message over 4 KiB', async () => {
    const { controller } = await createTestCommunity(server);
    const { socket } = await controller.connect();

    socket.send('a'.repeat(4_097));

    expect((await once(socket, 'close'))[0]).toBe(1009);
  });

  it('refuses a wrong secret with errorCode unknown_controller', async () => {
    const socket = new WebSocket(`${server.url}/controller/channel`, {
      headers: { Authorization: 'Bearer wrong-secret' },
    });

    const [, response] = await once(socket, 'unexpected-response');

    expect(await json(response)).toMatchObject({
      status: 401,
      errorCode: 'unknown_controller',
    });
  });
});
