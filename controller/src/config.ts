import { isIPv4 } from 'node:net';

import { z } from 'zod';

function isLoopbackHost(hostname: string): boolean {
  return (
    hostname === 'localhost' ||
    hostname === '[::1]' ||
    (isIPv4(hostname) && hostname.startsWith('127.'))
  );
}

export const serverUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((text) => new URL(text))
  .refine((url) => url.protocol === 'https:' || isLoopbackHost(url.hostname), {
    error: 'Must use https unless the host is a loopback address',
  })
  .transform((url) => url.origin + url.pathname.replace(/\/+$/, ''));

const pathSchema = z.string().min(1);

const configSchema = z.object({
  SERVER_URL: serverUrlSchema,
  STATE_DIRECTORY: pathSchema,
  RELAY_VALUE_PATH: pathSchema,
  READER_DEVICE_PATH: pathSchema.optional(),
  READER_BAUD_RATE: z.coerce.number().int().positive().default(9600),
  MANUAL_INPUT_VALUE_PATH: pathSchema.optional(),
  MANUAL_INPUT_ACTIVE_VALUE: z.enum(['0', '1']).default('0'),
});

export function loadConfig(
  environment: NodeJS.ProcessEnv,
): z.infer<typeof configSchema> {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
