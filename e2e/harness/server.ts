import { Inbox, type Messages } from './inbox.js';
import { findFreePort } from './free-port.js';
import { startServerProcess, type ServerProcess } from './server-process.js';

export interface TestServer extends ServerProcess {
  inbox: Inbox;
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
  const serverProcess = await startServerProcess(
    url,
    ['--import', 'tsx', 'dev/main.ts'],
    {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: port,
      INBOX_PORT: String(inboxPort),
      PUBLIC_URL: url,
      SEED: 'false',
      ...environment,
    },
  );
  const inbox = new Inbox(async () => {
    const response = await fetch(`http://127.0.0.1:${inboxPort}/messages`);
    return response.json() as Promise<Messages>;
  });
  return { ...serverProcess, inbox };
}
