import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import type { Roster } from './read-roster.js';
import { RosterError } from './roster-error.js';
import type { SubprocessResult } from './subprocess-main.js';

const READ_TIMEOUT_MS = 12_000;
const HEAP_LIMIT_MB = 384;
/** V8's default young generation would be a third of the subprocess's memory. */
const SEMI_SPACE_MB = 1;

// The extension is .ts in the source tree and .js in the build output.
const entryPath = fileURLToPath(
  new URL(`./subprocess-main${extname(import.meta.url)}`, import.meta.url),
);

let previousRead: Promise<unknown> = Promise.resolve();

/**
 * Runs readRoster in a subprocess, so that a large file neither delays gate
 * scans on the event loop nor exhausts the server's heap. Reads run one at a
 * time to bound their total memory. Throws RosterError.
 */
export async function readRosterInSubprocess(
  file: Uint8Array,
): Promise<Roster> {
  const currentRead = previousRead.then(() => runSubprocess(file));
  previousRead = Promise.allSettled([currentRead]).then(() => undefined);
  const result = await currentRead;
  if ('roster' in result) return result.roster;
  throw new RosterError(result.reason, result.message);
}

async function runSubprocess(file: Uint8Array): Promise<SubprocessResult> {
  const subprocess = spawn(
    process.execPath,
    [
      ...process.execArgv,
      `--max-old-space-size=${HEAP_LIMIT_MB}`,
      `--max-semi-space-size=${SEMI_SPACE_MB}`,
      entryPath,
    ],
    { timeout: READ_TIMEOUT_MS },
  );
  const [output, errorOutput] = await Promise.all([
    text(subprocess.stdout),
    text(subprocess.stderr),
    pipeline([file], subprocess.stdin),
    once(subprocess, 'exit'),
  ]);
  // The timeout sends SIGTERM, and V8 raises SIGABRT at the heap limit.
  if (subprocess.signalCode !== null) {
    throw new RosterError(
      'too_large_to_read',
      `reading the file exceeded ${READ_TIMEOUT_MS} ms or ${HEAP_LIMIT_MB} MB of heap`,
    );
  }
  if (subprocess.exitCode !== 0) {
    throw new Error(
      `roster subprocess exited with code ${subprocess.exitCode}: ${errorOutput}`,
    );
  }
  return JSON.parse(output) as SubprocessResult;
}
