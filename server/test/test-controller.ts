import { once } from 'node:events';
import { WebSocket } from 'ws';
import { TestClient } from './test-client.js';
import type { TestServer } from './test-server.js';
import { waitUntil } from './wait-until.js';

export class TestController extends TestClient {
  constructor(
    private readonly server: TestServer,
    readonly id: string,
    secret: string,
  ) {
    super(server.url, { Authorization: `Bearer ${secret}` });
  }

  async validateScan(qrPayload: string, scanId?: string) {
    const response = await this.post('/controller/validate', {
      qrPayload,
      scanId,
    }).expect(200);
    return response.body;
  }

  /** Opens the channel and waits for the first controller_status. */
  async connect({ isAcknowledging = true, isAnsweringPings = true } = {}) {
    const socket = new WebSocket(`${this.url}/controller/channel`, {
      headers: this.headers,
      autoPong: isAnsweringPings,
    });
    this.server.cleanupCallbacks.push(() => socket.terminate());
    const statuses: { pairingCode: string | null; gateName: string | null }[] =
      [];
    const commands: { commandId: string; openSeconds: number }[] = [];
    socket.on('message', async (data) => {
      const { type, ...message } = JSON.parse(String(data));
      if (type === 'controller_status') {
        statuses.push(message);
        return;
      }
      commands.push(message);
      if (isAcknowledging) {
        await this.post('/controller/ack', {
          commandId: message.commandId,
          state: 'acked',
        });
      }
    });
    await once(socket, 'message');
    const waitForCommand = () => waitUntil(() => commands.at(-1));
    return { socket, statuses, commands, waitForCommand };
  }
}
