import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { createApp } from './app.js';
import { NotificationListener } from './db/notifications.js';
import type { Context, Dependencies } from './dependencies.js';
import { ControllerChannel } from './features/controllers/controller-channel.js';
import { EventStreams } from './features/events/event-streams.js';
import { createScanRateLimiter } from './features/scans/validate-scan.js';
import { JOB_QUEUES, JobRunner } from './jobs/job-runner.js';

/** Longer than the open command's timeout, so that pending opens get an answer. */
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;
/** Longer than the usual proxy's 60 s, so that the proxy closes idle connections first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface ServerOptions {
  host: string;
  port: number;
  /** Returns the request listener to serve in place of the bare app. */
  wrapApp?: (app: Express) => RequestListener;
  /** Whether this instance schedules the minute tasks. Defaults to true. */
  isCronEnabled?: boolean;
}

export interface RunningServer {
  port: number;
  context: Context;
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
  { host, port, wrapApp, isCronEnabled = true }: ServerOptions,
): Promise<RunningServer> {
  const listener = new NotificationListener(
    dependencies.db.$client.options,
    dependencies.logger,
  );
  await listener.connect();
  const context: Context = {
    ...dependencies,
    listener,
    eventStreams: new EventStreams(dependencies, listener),
    scanRateLimiter: createScanRateLimiter(),
  };
  const jobRunners = JOB_QUEUES.map(
    (queue) => new JobRunner(context, queue, isCronEnabled),
  );
  await Promise.all(jobRunners.map((runner) => runner.start()));
  const channel = new ControllerChannel(context);

  const app = createApp(context);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    wrapApp ? wrapApp(app) : app,
  );
  httpServer.on(
    'upgrade',
    (request, socket, head) =>
      void channel.handleUpgrade(request, socket, head),
  );
  await once(httpServer.listen(port, host), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    stop: async () => {
      context.eventStreams.closeAllStreams();
      await Promise.all([closeHttpServer(httpServer), channel.close()]);
      await Promise.all(jobRunners.map((runner) => runner.stop()));
      await listener.close();
    },
  };
}

/** Stops accepting connections and waits for the requests in flight. */
async function closeHttpServer(httpServer: Server): Promise<void> {
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  const shutdownTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}
