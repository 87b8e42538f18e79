import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ephemeral range, from which the system could assign the port to an
// outgoing connection before the child process listens on it.
const MIN_PORT = 20_000;
const MAX_PORT = 32_000;

export async function findFreePort(): Promise<number> {
  const port = randomInt(MIN_PORT, MAX_PORT);
  return (await isPortFree(port)) ? port : findFreePort();
}

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}
