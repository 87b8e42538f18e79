import { z } from 'zod';

import type { paths } from './schema.js';

const MAX_OPEN_SECONDS = 60;

export type ScanResult =
  paths['/controller/validate']['post']['responses'][200]['content']['application/json'];

export const credentialsSchema = z.object({
  controllerId: z.string().min(1),
  secret: z.string().min(1),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const pendingEventSchema = z.object({
  id: z.uuid(),
  type: z.enum(['manual', 'command_failed']),
  at: z.iso.datetime(),
});
export type PendingEvent = z.infer<typeof pendingEventSchema>;

/** Bounds a relay closure, whatever the server sends. */
export const openSecondsSchema = z.number().positive().max(MAX_OPEN_SECONDS);

const openCommandSchema = z.object({
  type: z.literal('open_command'),
  commandId: z.string(),
  openSeconds: openSecondsSchema,
});
export type OpenCommand = z.infer<typeof openCommandSchema>;

const statusMessageSchema = z.object({
  type: z.literal('controller_status'),
  pairingCode: z.string().min(1).nullable(),
  gateName: z.string().nullable(),
});

export const channelMessageSchema = z.discriminatedUnion('type', [
  openCommandSchema,
  statusMessageSchema,
]);
export type ChannelMessage = z.infer<typeof channelMessageSchema>;
