import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server', import.meta.url),
);
const START_TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  url: string;
  getOutput(): string;
  /** Resolves with the exit code, which is null when the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs Node in the server's directory, and waits until `url` passes the health check. */
export async function startServerProcess(
  url: string,
  nodeArguments: string[],
  environment: NodeJS.Dict<string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: environment,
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
    getOutput: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exitPromise;
      return child.exitCode;
    },
  };
}

export function isHealthy(serverUrl: string): Promise<boolean> {
  return fetch(`${serverUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}
