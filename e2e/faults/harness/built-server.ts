import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { findFreePort } from '../../harness/free-port.js';
import {
  SERVER_DIRECTORY,
  startServerProcess,
} from '../../harness/server-process.js';
import type { TestServer } from '../../harness/server.js';
import type { SmtpSink } from './smtp-sink.js';

export async function runServerScript(
  scriptName: string,
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)('npm', ['run', scriptName], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}

/** Runs the production entry with only the required variables and PORT. */
export async function startBuiltServer(
  databaseUrl: string,
  smtp: SmtpSink,
): Promise<TestServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = await startServerProcess(url, ['dist/main.js'], {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Gatepost <gate@example.com>',
    PORT: String(port),
  });
  return { ...serverProcess, inbox: smtp.inbox };
}
