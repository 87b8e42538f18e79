import { BlockList, isIPv6 } from 'node:net';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import type { Database } from '../src/db/database.js';
import type { Inbox } from './inbox/inbox.js';
import { listSeededControllers } from './seed/gates.js';
import { redirectSignInToPreview } from './sign-in-popup.js';

const loopbackAddresses = new BlockList();
loopbackAddresses.addSubnet('127.0.0.0', 8);
loopbackAddresses.addAddress('::1', 'ipv6');

export function isLoopbackAddress(address: string): boolean {
  return loopbackAddresses.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

/** The API port is open to the network for phones; the /dev routes are not. */
const requireLoopbackCaller: RequestHandler = (request, response, next) => {
  if (isLoopbackAddress(request.socket.remoteAddress ?? '')) {
    next();
  } else {
    response
      .status(403)
      .type('text')
      .send('/dev accepts loopback callers only');
  }
};

/** Adds what the browser preview and the gate simulator need in front of `app`. */
export function createDevApp(
  app: Express,
  db: Database,
  inbox: Inbox,
): Express {
  const devApp = express();
  devApp.use('/dev', requireLoopbackCaller);

  // Registered before CORS, so that no web page can read the secrets.
  devApp.get('/dev/controllers', async (_request, response) => {
    response.json(await listSeededControllers(db));
  });

  devApp.use(
    cors({ exposedHeaders: ['Content-Disposition', 'Date', 'Retry-After'] }),
  );
  devApp.get('/dev/pushes', (request, response) => {
    response.json(
      inbox.pushes
        .filter((push) => push.deviceToken === request.query.deviceToken)
        .map(({ id, title, body, data }) => ({ id, title, body, data })),
    );
  });
  devApp.use('/auth/sign-in', redirectSignInToPreview);
  devApp.use(app);
  return devApp;
}
