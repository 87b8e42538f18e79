import { json } from 'node:stream/consumers';

import type { Logger } from 'pino';

import type { Network } from './network.js';
import { channelMessageSchema, type ChannelMessage } from './protocol.js';
import { ResponseError } from './response-error.js';
import type { Timing } from './timing.js';

const MAX_MESSAGE_BYTES = 4096;

interface ChannelOptions {
  serverUrl: string;
  firmwareVersion: string;
  secret: string;
  network: Network;
  timing: Timing;
  logger: Logger;
  signal: AbortSignal;
  onMessage: (message: ChannelMessage) => void;
}

/** Holds one WebSocket connection, and settles when that connection ends. */
export function runChannel(options: ChannelOptions): Promise<void> {
  const { serverUrl, secret, network, timing, logger, signal } = options;
  signal.throwIfAborted();
  const socket = network.createSocket(
    new URL(`${serverUrl}/controller/channel`),
    {
      headers: {
        Authorization: `Bearer ${secret}`,
        'X-Firmware-Version': options.firmwareVersion,
      },
      handshakeTimeout: timing.requestTimeoutMs,
      maxPayload: MAX_MESSAGE_BYTES,
    },
  );

  const terminateSocket = (): void => socket.terminate();
  const heartbeatTimer = setTimeout(terminateSocket, timing.heartbeatTimeoutMs);
  signal.addEventListener('abort', terminateSocket);
  socket.on('ping', () => heartbeatTimer.refresh());

  socket.on('message', (data: Buffer) => {
    const message = parseMessage(data.toString());
    if (message) options.onMessage(message);
    else logger.warn('Ignored a channel message that matches no known schema');
  });

  return new Promise((resolve, reject) => {
    socket.on('error', reject);
    socket.on('unexpected-response', (_request, response) => {
      void json(response)
        .catch(() => undefined)
        .then((body) => {
          reject(new ResponseError(response.statusCode ?? 0, body));
          terminateSocket();
        });
    });
    socket.on('close', () => {
      clearTimeout(heartbeatTimer);
      signal.removeEventListener('abort', terminateSocket);
      resolve();
    });
  });
}

function parseMessage(text: string): ChannelMessage | undefined {
  try {
    return channelMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
