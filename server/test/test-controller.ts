import { once } from 'node:events';
import { vi } from 'vitest';
import { WebSocket } from 'ws';
import { TestClient } from './test-client.js';
import type { TestServer } from './test-server.js';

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
      (type === 'open_command' ? commands : statuses).push(message);
      if (type === 'open_command' && isAcknowledging) {
        await this.post('/controller/ack', {
          commandId: message.commandId,
          state: 'acked',
        });
      }
    });
    await once(socket, 'message');
    const waitForCommand = () =>
      vi.waitUntil(() => commands.at(-1), { timeout: 10_000 });
    return { socket, statuses, commands, waitForCommand };
  }
}
