import { WebSocket, type ClientOptions } from 'ws';

export interface Network {
  fetch(request: Request): Promise<Response>;
  createSocket(url: URL, options: ClientOptions): WebSocket;
}

export const systemNetwork: Network = {
  fetch: (request) => fetch(request),
  createSocket: (url, options) => new WebSocket(url, options),
};
