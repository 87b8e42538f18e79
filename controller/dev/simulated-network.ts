import type { ClientOptions, WebSocket } from 'ws';

import { systemNetwork, type Network } from '../src/network.js';

/** The system network, with switches that inject faults. */
export class SimulatedNetwork implements Network {
  isConnected = true;
  isAcknowledging = true;
  lastResponseStatus: number | undefined;
  private socket: WebSocket | undefined;
  private shouldDropResponse = false;

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) this.socket?.terminate();
  }

  /** Buffers channel messages until `resumeChannel`, like a stalled connection. */
  pauseChannel(): void {
    this.socket?.pause();
  }

  resumeChannel(): void {
    this.socket?.resume();
  }

  /** The next request reaches the server, but its response is lost. */
  dropNextResponse(): void {
    this.shouldDropResponse = true;
  }

  async fetch(request: Request): Promise<Response> {
    this.assertConnected();
    if (!this.isAcknowledging && request.url.endsWith('/controller/ack')) {
      throw new Error('Request dropped because isAcknowledging is false');
    }
    const response = await systemNetwork.fetch(request);
    this.lastResponseStatus = response.status;
    if (this.shouldDropResponse) {
      this.shouldDropResponse = false;
      throw new Error('Response dropped because shouldDropResponse is true');
    }
    return response;
  }

  createSocket(url: URL, options: ClientOptions): WebSocket {
    this.assertConnected();
    this.socket = systemNetwork.createSocket(url, options);
    return this.socket;
  }

  private assertConnected(): void {
    if (!this.isConnected) {
      throw new Error('Request dropped because isConnected is false');
    }
  }
}
