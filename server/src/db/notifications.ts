import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from '../logger.js';
import type { Queryable } from './database.js';

const CHECK_INTERVAL_MS = 1_000;
const CHECK_TIMEOUT_MS = 5_000;

/** The NOTIFY channels and their payloads. Most are sent by triggers. */
interface Notifications {
  gate_event: [{ eventId: string; communityId: string }];
  membership_changed: [{ id: string }];
  session_ended: [{ id: string }];
  controller_changed: [{ id: string }];
  command_created: [
    { commandId: string; controllerId: string; openSeconds: number },
  ];
  command_settled: [{ id: string }];
}
type Channel = keyof Notifications;

const CHANNELS: Channel[] = [
  'gate_event',
  'membership_changed',
  'session_ended',
  'controller_changed',
  'command_created',
  'command_settled',
];

/** Inside a transaction, PostgreSQL delivers the notification on commit. */
export async function sendNotification<Name extends Channel>(
  db: Queryable,
  channel: Name,
  payload: Notifications[Name][0],
): Promise<void> {
  await db.execute(
    sql`select pg_notify(${channel}, ${JSON.stringify(payload)})`,
  );
}

/**
 * Re-emits PostgreSQL notifications from a dedicated connection. Notifications
 * sent between `disconnected` and `reconnected` are lost.
 */
export class NotificationListener extends EventEmitter<
  Notifications & { disconnected: []; reconnected: [] }
> {
  private client?: pg.Client;
  private checkTimer?: NodeJS.Timeout;
  private isClosed = false;

  constructor(
    private readonly clientConfig: pg.ClientConfig,
    private readonly logger: Logger,
  ) {
    super();
    // Each pending open command adds a listener.
    this.setMaxListeners(0);
  }

  get isConnected(): boolean {
    return this.client !== undefined;
  }

  async connect(): Promise<void> {
    await this.openClient();
    this.scheduleCheck();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.checkTimer);
    await this.client?.end();
  }

  private async openClient(): Promise<void> {
    const client = new pg.Client({
      ...this.clientConfig,
      application_name: 'gatepost_listener',
      query_timeout: CHECK_TIMEOUT_MS,
    });
    client.on('error', () => this.discardClient(client));
    client.on('notification', ({ channel, payload = '' }) => {
      this.emit(channel as Channel, JSON.parse(payload) as never);
    });
    try {
      await client.connect();
      await client.query(CHANNELS.map((name) => `listen ${name}`).join(';'));
    } catch (error) {
      void client.end();
      throw error;
    }
    this.client = client;
  }

  private discardClient(client: pg.Client): void {
    if (this.client === client) {
      this.client = undefined;
      void client.end();
      this.emit('disconnected');
    }
  }

  private scheduleCheck(): void {
    this.checkTimer = setTimeout(
      () => void this.checkConnection(),
      CHECK_INTERVAL_MS,
    );
  }

  /** Detects an unresponsive connection with a query, and reopens a lost one. */
  private async checkConnection(): Promise<void> {
    const { client } = this;
    try {
      if (client) {
        await client.query('select 1');
      } else {
        await this.openClient();
        this.logger.info('LISTEN connection restored');
        this.emit('reconnected');
      }
    } catch (error) {
      this.logger.warn({ err: error }, 'LISTEN connection failed');
      if (client) {
        this.discardClient(client);
      }
    }
    if (this.isClosed) {
      await this.close();
    } else {
      this.scheduleCheck();
    }
  }
}
