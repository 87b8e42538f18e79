import { once } from 'node:events';
import type { IncomingMessage, Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type Express } from 'express';
import { onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';

import type { PendingEvent } from '../src/protocol.js';

export const VALID_PAYLOAD = 'G.VALID';

/**
 * `unreachable` drops the request, `response_lost` processes it and drops the
 * response, `proxy_401` and `proxy_200` respond without processing it.
 */
type Fault = 'unreachable' | 'response_lost' | 'proxy_401' | 'proxy_200';

/** The server's side of the controller protocol, on a loopback port. */
export class FakeServer {
  url = '';
  /** Applies to every request and handshake. */
  fault: Fault | undefined;
  /** Each applies to one request, before `fault`. */
  readonly nextFaults: Fault[] = [];
  pairingCode: string | null = null;
  registrationCount = 0;
  connectionCount = 0;
  readonly knownSecrets = new Set<string>();
  readonly pendingCommandIds = new Set<string>();
  readonly acknowledgements: { commandId: string; state: string }[] = [];
  readonly scans: { qrPayload: string; scanId: string }[] = [];
  readonly events: PendingEvent[] = [];
  private webSocketServer: WebSocketServer | undefined;

  async listen(): Promise<void> {
    const server = this.createApp().listen(0, '127.0.0.1');
    await once(server, 'listening');
    this.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    this.acceptChannels(server);
    onTestFinished(() => {
      this.closeChannels();
      server.close();
    });
  }

  sendMessage(message: object): void {
    this.webSocketServer?.clients.forEach((socket) =>
      socket.send(JSON.stringify(message)),
    );
  }

  /** Delivers a command, whether or not it is still pending. */
  deliverCommand(commandId: string, openSeconds = 60): void {
    this.sendMessage({ type: 'open_command', commandId, openSeconds });
  }

  createCommand(commandId: string, openSeconds = 60): void {
    this.pendingCommandIds.add(commandId);
    this.deliverCommand(commandId, openSeconds);
  }

  closeChannels(): void {
    this.webSocketServer?.clients.forEach((socket) => socket.terminate());
  }

  private createApp(): Express {
    const app = express().use(express.json());
    app.use((request, response, next) => {
      const fault = this.nextFaults.shift() ?? this.fault;
      if (fault === 'unreachable') return void request.socket.destroy();
      if (fault === 'proxy_401') return void response.sendStatus(401);
      if (fault === 'proxy_200') return void response.json({});
      if (fault === 'response_lost') request.socket.destroy();
      next();
    });
    app.post('/controller/register', (_request, response) => {
      this.registrationCount += 1;
      const secret = `secret-${this.registrationCount}`;
      this.knownSecrets.add(secret);
      response.status(201).json({ controllerId: 'controller-id', secret });
    });
    app.post('/controller/validate', ({ body }, response) => {
      this.scans.push(body);
      response.json(
        body.qrPayload === VALID_PAYLOAD
          ? { result: 'opened', reason: null, openSeconds: 60 }
          : { result: 'denied', reason: 'unknown', openSeconds: 60 },
      );
    });
    app.post('/controller/ack', ({ body }, response) => {
      this.acknowledgements.push(body);
      if (this.pendingCommandIds.delete(body.commandId)) {
        response.sendStatus(204);
      } else {
        response.status(409).json({ errorCode: 'command_not_pending' });
      }
    });
    app.post('/controller/events', ({ body }, response) => {
      if (this.pairingCode === null) {
        this.events.push(...body.events);
        response.sendStatus(204);
      } else {
        response.status(403).json({ errorCode: 'controller_unpaired' });
      }
    });
    return app;
  }

  private acceptChannels(server: Server): void {
    this.webSocketServer = new WebSocketServer({
      server,
      verifyClient: ({ req }, respond) => {
        if (this.fault === 'unreachable') req.socket.destroy();
        else if (this.fault === 'proxy_401') respond(false, 401);
        else if (this.hasKnownSecret(req)) respond(true);
        else respond(false, 401, '{"errorCode":"unknown_controller"}');
      },
    });
    this.webSocketServer.on('connection', () => {
      this.connectionCount += 1;
      this.sendMessage({
        type: 'controller_status',
        pairingCode: this.pairingCode,
        gateName: this.pairingCode === null ? 'Main gate' : null,
      });
    });
  }

  private hasKnownSecret({ headers }: IncomingMessage): boolean {
    const secret = headers.authorization?.replace('Bearer ', '') ?? '';
    return this.knownSecrets.has(secret);
  }
}

export async function startFakeServer(): Promise<FakeServer> {
  const server = new FakeServer();
  await server.listen();
  return server;
}
