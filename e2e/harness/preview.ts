import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import express from 'express';

export const PREVIEW_DIRECTORY = fileURLToPath(
  new URL('../../dev/dist', import.meta.url),
);

interface Preview {
  url: string;
  stop(): void;
}

/** Serves the static web export as a single-page app on a free port. */
export async function servePreview(): Promise<Preview> {
  const server = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) =>
      response.sendFile('index.html', { root: PREVIEW_DIRECTORY }),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}
