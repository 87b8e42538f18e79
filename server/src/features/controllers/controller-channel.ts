import { once } from 'node:events';
import { ServerResponse, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import { inArray, sql } from 'drizzle-orm';
import { WebSocketServer, type WebSocket } from 'ws';
import { controllers } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { getCredentialHash } from '../../http/access.js';
import { ApiError } from '../../http/api-error.js';
import { toApiError } from '../../http/error-handler.js';
import { authenticateController } from './authenticate-controller.js';
import { ControllerConnection } from './controller-connection.js';
import { needsPairingCode } from './pairing-code.js';
import { firmwareVersionSchema } from './schemas.js';

const HEARTBEAT_INTERVAL_MS = 5_000;
const MAX_MESSAGE_BYTES = 4 * 1024;

/** The WebSocket endpoint that controllers connect to, with this instance's connections. */
export class ControllerChannel {
  private readonly webSocketServer = new WebSocketServer({
    noServer: true,
    path: '/controller/channel',
    maxPayload: MAX_MESSAGE_BYTES,
  });
  /** The latest connection of each controller id. */
  private readonly connections = new Map<string, ControllerConnection>();
  private readonly heartbeatTimer = setInterval(
    () => void this.checkHeartbeats(),
    HEARTBEAT_INTERVAL_MS,
  );

  constructor(private readonly context: Context) {
    context.listener.on('controller_changed', ({ id }) =>
      this.connections.get(id)?.refreshStatus(),
    );
    context.listener.on('reconnected', () =>
      this.connections.forEach((connection) => connection.refreshStatus()),
    );
    context.listener.on(
      'command_created',
      ({ controllerId, commandId, openSeconds }) => {
        this.connections
          .get(controllerId)
          ?.sendMessage({ type: 'open_command', commandId, openSeconds });
      },
    );
  }

  async handleUpgrade(
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ): Promise<void> {
    socket.on('error', () => socket.destroy());
    try {
      if (!this.webSocketServer.shouldHandle(request)) {
        throw new ApiError(
          'not_found',
          'no WebSocket endpoint matches the path',
        );
      }
      const controller = await authenticateController(
        this.context,
        getCredentialHash(request),
      );
      const firmwareVersion = firmwareVersionSchema.safeParse(
        request.headers['x-firmware-version'],
      ).data;
      this.webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
        const connection = this.addConnection(controller.id, webSocket);
        connection.markConnected(firmwareVersion);
      });
    } catch (error) {
      refuseUpgrade(request, socket as Socket, toApiError(error));
    }
  }

  async close(): Promise<void> {
    clearInterval(this.heartbeatTimer);
    this.webSocketServer.close();
    await Promise.all(
      [...this.connections.values()].map(async (connection) => {
        connection.socket.terminate();
        await once(connection.socket, 'close');
        await connection.markDisconnected();
      }),
    );
  }

  private addConnection(
    controllerId: string,
    socket: WebSocket,
  ): ControllerConnection {
    const connection = new ControllerConnection(
      this.context,
      controllerId,
      socket,
    );
    this.connections.get(controllerId)?.socket.terminate();
    this.connections.set(controllerId, connection);
    socket.on('close', () => {
      if (this.connections.get(controllerId) === connection) {
        this.connections.delete(controllerId);
      }
      void connection.markDisconnected();
    });
    return connection;
  }

  /** Closes the connections that missed the last ping; records and pings the rest. */
  private async checkHeartbeats(): Promise<void> {
    const liveConnectionIds: string[] = [];
    for (const connection of this.connections.values()) {
      if (connection.isAlive) {
        liveConnectionIds.push(connection.id);
        connection.isAlive = false;
        connection.socket.ping();
      } else {
        connection.socket.terminate();
      }
    }
    try {
      await this.recordHeartbeats(liveConnectionIds);
    } catch (error) {
      this.context.logger.warn({ err: error }, 'recording heartbeats failed');
    }
  }

  private async recordHeartbeats(connectionIds: string[]): Promise<void> {
    if (connectionIds.length === 0) {
      return;
    }
    const now = this.context.clock.getNow();
    const rows = await this.context.db
      .update(controllers)
      .set({ lastSeenAt: now })
      .where(inArray(controllers.connectionId, connectionIds))
      .returning({
        id: controllers.id,
        needsCode: sql<boolean>`${needsPairingCode(now)}`,
      });
    for (const row of rows.filter(({ needsCode }) => needsCode)) {
      this.connections.get(row.id)?.refreshStatus();
    }
  }
}

function refuseUpgrade(
  request: IncomingMessage,
  socket: Socket,
  error: ApiError,
): void {
  const response = new ServerResponse(request);
  response.assignSocket(socket);
  response.writeHead(error.status, {
    'Content-Type': 'application/problem+json',
    Connection: 'close',
  });
  response.end(JSON.stringify(error.toProblem()), () => socket.destroySoon());
}
