import { networkInterfaces } from 'node:os';
import { z } from 'zod';
import { parseEnvironment } from '../src/environment.js';
import { getLocalDatabaseUrl } from './local-database.js';

export const LOOPBACK_HOST = '127.0.0.1';
export const PREVIEW_URL = 'http://localhost:8081';

const portSchema = z.coerce.number().int().min(1).max(65_535);

const environmentSchema = z.object({
  PORT: portSchema.default(4000),
  INBOX_PORT: portSchema.default(4001),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  APP_DOWNLOAD_URL: z.url().default(PREVIEW_URL),
  SEED: z.stringbool().default(true),
});

export interface DevConfig {
  databaseUrl: string;
  port: number;
  inboxPort: number;
  publicUrl: string;
  appDownloadUrl: string;
  shouldSeed: boolean;
}

export function loadDevConfig(): DevConfig {
  // Called first, because it also loads server/.env into process.env.
  const databaseUrl = getLocalDatabaseUrl();
  const { PORT, INBOX_PORT, PUBLIC_URL, APP_DOWNLOAD_URL, SEED } =
    parseEnvironment(environmentSchema, process.env);
  return {
    databaseUrl,
    port: PORT,
    inboxPort: INBOX_PORT,
    publicUrl: new URL(PUBLIC_URL ?? `http://${getLanAddress()}:${PORT}`)
      .origin,
    appDownloadUrl: APP_DOWNLOAD_URL,
    shouldSeed: SEED,
  };
}

/** Returns the address at which a phone on the same network reaches this machine. */
function getLanAddress(): string {
  const externalInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return externalInterface?.address ?? LOOPBACK_HOST;
}
