import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { WebSocket } from 'ws';
import { controllers, gates } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { renewPairingCode } from './pairing-code.js';

type ControllerMessage =
  | {
      type: 'controller_status';
      pairingCode: string | null;
      gateName: string | null;
    }
  | { type: 'open_command'; commandId: string; openSeconds: number };

/** One controller's WebSocket, and its connectionId in the database. */
export class ControllerConnection {
  readonly id = randomUUID();
  /** Whether the controller has answered the latest ping. */
  isAlive = true;
  private lastStatusMessage?: string;
  private lastOperation = Promise.resolve();

  constructor(
    private readonly context: Context,
    readonly controllerId: string,
    readonly socket: WebSocket,
  ) {
    socket.on('pong', () => (this.isAlive = true));
    socket.on('error', (error) =>
      context.logger.warn(
        { err: error, controllerId },
        'controller socket failed',
      ),
    );
  }

  /** Records this connection as the controller's current one, replacing any other. */
  markConnected(firmwareVersion: string | undefined): void {
    this.enqueueOperation(async () => {
      await this.context.db
        .update(controllers)
        .set({
          connectionId: this.id,
          lastSeenAt: this.context.clock.getNow(),
          firmwareVersion,
        })
        .where(eq(controllers.id, this.controllerId));
    });
    this.refreshStatus();
  }

  /** Has no effect when a newer connection has replaced this one. */
  markDisconnected(): Promise<void> {
    this.enqueueOperation(async () => {
      await this.context.db
        .update(controllers)
        .set({ connectionId: null })
        .where(
          and(
            eq(controllers.id, this.controllerId),
            eq(controllers.connectionId, this.id),
          ),
        );
    });
    return this.lastOperation;
  }

  /** Sends controller_status if it changed; closes the socket if it was replaced. */
  refreshStatus(): void {
    this.enqueueOperation(async () => {
      await renewPairingCode(this.context, this.controllerId);
      const [status] = await this.context.db
        .select({ pairingCode: controllers.pairingCode, gateName: gates.name })
        .from(controllers)
        .leftJoin(gates, eq(gates.id, controllers.gateId))
        .where(
          and(
            eq(controllers.id, this.controllerId),
            eq(controllers.connectionId, this.id),
          ),
        );
      if (!status) {
        this.socket.terminate();
      } else if (JSON.stringify(status) !== this.lastStatusMessage) {
        this.lastStatusMessage = JSON.stringify(status);
        this.sendMessage({ type: 'controller_status', ...status });
      }
    });
  }

  sendMessage(message: ControllerMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  /**
   * Runs database operations in order, so that a disconnect cannot overtake its
   * connect. After a failure the socket is closed, and the controller reconnects.
   */
  private enqueueOperation(operation: () => Promise<void>): void {
    this.lastOperation = this.lastOperation
      .then(operation)
      .catch((error: unknown) => {
        this.context.logger.warn(
          { err: error, controllerId: this.controllerId },
          'updating a controller connection failed',
        );
        this.socket.terminate();
      });
  }
}
