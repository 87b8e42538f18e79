// Entry point of the subprocess: the file on stdin, the result as JSON on stdout.
import { buffer } from 'node:stream/consumers';
import { readRoster, type Roster } from './read-roster.js';
import { RosterError, type RosterErrorReason } from './roster-error.js';

export type SubprocessResult =
  { roster: Roster } | { reason: RosterErrorReason; message: string };

async function readRosterResult(file: Uint8Array): Promise<SubprocessResult> {
  try {
    return { roster: await readRoster(file) };
  } catch (error) {
    if (!(error instanceof RosterError)) throw error;
    return { reason: error.reason, message: error.message };
  }
}

const result = await readRosterResult(await buffer(process.stdin));
process.stdout.write(JSON.stringify(result));
