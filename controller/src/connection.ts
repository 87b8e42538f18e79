import { setTimeout as delay } from 'node:timers/promises';

import type { Logger } from 'pino';

import { ApiClient } from './api-client.js';
import { getBackoffDelayMs } from './backoff.js';
import { runChannel } from './channel.js';
import type { Network } from './network.js';
import type { StateStore } from './peripherals.js';
import type { ChannelMessage, Credentials } from './protocol.js';
import { hasErrorCode } from './response-error.js';
import type { Timing } from './timing.js';

interface ConnectionOptions {
  serverUrl: string;
  firmwareVersion: string;
  stateStore: StateStore;
  network: Network;
  timing: Timing;
  logger: Logger;
  signal: AbortSignal;
}

interface ConnectionListeners {
  onMessage: (message: ChannelMessage) => void;
  onDisconnect: () => void;
}

/** Owns the credentials, and keeps the channel connected until `signal` aborts. */
export class Connection {
  readonly api: ApiClient;
  private credentials: Credentials | undefined;
  private isSecretUnknown = false;
  private retryCount = 0;

  constructor(private readonly options: ConnectionOptions) {
    this.credentials = options.stateStore.readCredentials();
    this.api = new ApiClient({
      ...options,
      getSecret: () => this.credentials?.secret,
    });
  }

  async runReconnectLoop(listeners: ConnectionListeners): Promise<void> {
    const { timing, logger, signal } = this.options;
    while (!signal.aborted) {
      try {
        await this.connectChannel(listeners.onMessage);
      } catch (error) {
        // A bare 401 can come from a proxy, and must not discard the pairing.
        if (hasErrorCode(error, 'unknown_controller')) {
          this.isSecretUnknown = true;
        }
        logger.warn({ err: error }, 'Connection to the server failed');
      }
      listeners.onDisconnect();

      const delayMs = getBackoffDelayMs(this.retryCount, timing);
      this.retryCount += 1;
      logger.info({ delayMs }, 'Reconnection scheduled');
      // The delay rejects only when signal aborts, which also ends the loop.
      await delay(delayMs, undefined, { signal }).catch(() => undefined);
    }
  }

  private async connectChannel(
    onMessage: ConnectionListeners['onMessage'],
  ): Promise<void> {
    const { secret } = await this.ensureCredentials();
    await runChannel({
      ...this.options,
      secret,
      onMessage: (message) => {
        this.retryCount = 0;
        onMessage(message);
      },
    });
  }

  private async ensureCredentials(): Promise<Credentials> {
    if (this.credentials && !this.isSecretUnknown) return this.credentials;

    const { firmwareVersion, stateStore } = this.options;
    const credentials = await this.api.registerController(firmwareVersion);
    stateStore.writeCredentials(credentials);
    this.credentials = credentials;
    this.isSecretUnknown = false;
    return credentials;
  }
}
