import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';
import pRetry from 'p-retry';

import type { Network } from './network.js';
import {
  credentialsSchema,
  type Credentials,
  type PendingEvent,
  type ScanResult,
} from './protocol.js';
import { ResponseError } from './response-error.js';
import type { paths } from './schema.js';
import type { Timing } from './timing.js';

const FIRST_RETRY_DELAY_MS = 100;

interface ApiClientOptions {
  serverUrl: string;
  network: Network;
  timing: Timing;
  getSecret: () => string | undefined;
}

export class ApiClient {
  private readonly client: Client<paths>;
  private readonly timing: Timing;

  constructor({ serverUrl, network, timing, getSecret }: ApiClientOptions) {
    this.timing = timing;
    this.client = createClient<paths>({
      baseUrl: serverUrl,
      fetch: (request) => network.fetch(request),
      redirect: 'error',
    });
    this.client.use({
      onRequest({ request }) {
        const secret = getSecret();
        if (secret) request.headers.set('Authorization', `Bearer ${secret}`);
      },
    });
  }

  async registerController(firmwareVersion: string): Promise<Credentials> {
    const { data, error, response } = await this.client.POST(
      '/controller/register',
      {
        body: { firmwareVersion },
        signal: AbortSignal.timeout(this.timing.requestTimeoutMs),
      },
    );
    if (!data) throw new ResponseError(response.status, error);
    return credentialsSchema.parse(data);
  }

  /** Every attempt carries one `scanId`, so the server counts one use. */
  validateScan(qrPayload: string): Promise<ScanResult> {
    const body = { qrPayload, scanId: randomUUID() };
    return this.retryUntilDeadline(async (signal) => {
      const { data, error, response } = await this.client.POST(
        '/controller/validate',
        { body, signal },
      );
      if (!data?.result) throw new ResponseError(response.status, error);
      return data;
    });
  }

  /**
   * Resolves only when the server accepts the acknowledgement. Every attempt
   * carries one `acknowledgementId`, so a lost response still opens the gate.
   */
  acknowledgeCommand(
    commandId: string,
    state: 'acked' | 'failed',
  ): Promise<void> {
    const body = { commandId, state, acknowledgementId: randomUUID() };
    return this.retryUntilDeadline(async (signal) => {
      const { error, response } = await this.client.POST('/controller/ack', {
        body,
        signal,
      });
      if (response.status !== 204) {
        throw new ResponseError(response.status, error);
      }
    });
  }

  async uploadEvents(events: PendingEvent[]): Promise<void> {
    const { error, response } = await this.client.POST('/controller/events', {
      body: { events },
      signal: AbortSignal.timeout(this.timing.requestTimeoutMs),
    });
    if (response.status !== 204) {
      throw new ResponseError(response.status, error);
    }
  }

  // The deadline prevents a late response from opening the gate for a later vehicle.
  private retryUntilDeadline<Result>(
    sendRequest: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const { openDeadlineMs, attemptTimeoutMs } = this.timing;
    return pRetry(() => sendRequest(AbortSignal.timeout(attemptTimeoutMs)), {
      minTimeout: FIRST_RETRY_DELAY_MS,
      signal: AbortSignal.timeout(openDeadlineMs),
      shouldRetry: (error) =>
        !(error instanceof ResponseError) || error.status >= 500,
    });
  }
}
