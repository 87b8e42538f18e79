import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import writeFileAtomic from 'write-file-atomic';
import type { z } from 'zod';

import type { StateStore } from '../peripherals.js';
import { credentialsSchema, pendingEventSchema } from '../protocol.js';

export function createFileStateStore(stateDirectory: string): StateStore {
  mkdirSync(stateDirectory, { recursive: true, mode: 0o700 });
  // Separate files, so that queueing an event never rewrites the secret.
  const credentialsPath = join(stateDirectory, 'credentials.json');
  const eventsPath = join(stateDirectory, 'pending-events.json');

  return {
    readCredentials: () => readJsonFile(credentialsPath, credentialsSchema),
    writeCredentials: (credentials) =>
      writeJsonFile(credentialsPath, credentials),
    readPendingEvents: () =>
      readJsonFile(eventsPath, pendingEventSchema.array()) ?? [],
    writePendingEvents: (events) => writeJsonFile(eventsPath, events),
  };
}

function readJsonFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (!existsSync(filePath)) return undefined;
  const text = readFileSync(filePath, 'utf8');
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // The parser's message is omitted because it can quote the secret.
    throw new Error(`State file ${filePath} is invalid; restore or delete it`);
  }
}

function writeJsonFile(filePath: string, value: unknown): void {
  writeFileAtomic.sync(filePath, JSON.stringify(value), { mode: 0o600 });
}
