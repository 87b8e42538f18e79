import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { Inbox } from './inbox.js';

const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server', import.meta.url),
);
const START_TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 100;

export interface TestServer {
  url: string;
  inbox: Inbox;
  getOutput(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the server's dev entry, without seed data, as a child process. */
export async function startTestServer(
  databaseUrl: string,
  environment: Record<string, string> = {},
): Promise<TestServer> {
  const [freePort, inboxPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
  ]);
  const port = environment.PORT ?? String(freePort);
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: port,
      INBOX_PORT: String(inboxPort),
      PUBLIC_URL: url,
      SEED: 'false',
      ...environment,
    },
  });
  const exitPromise = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      child.kill('SIGKILL');
      throw new Error(`Server at ${url} did not start:\n${output}`);
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    url,
    inbox: new Inbox(`http://127.0.0.1:${inboxPort}`),
    getOutput: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exitPromise;
    },
  };
}

function isHealthy(serverUrl: string): Promise<boolean> {
  return fetch(`${serverUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
