import { z } from 'zod';
import type { Settings } from './dependencies.js';
import { parseEnvironment, type Environment } from './environment.js';
import { loadAppLinks } from './features/app-links/config.js';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must not have a path'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  APP_DOWNLOAD_URL: z.url({ protocol: /^https?$/ }).optional(),
});

interface Config {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  settings: Settings;
}

export function loadConfig(environment: Environment): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    settings: {
      publicUrl: new URL(variables.PUBLIC_URL).origin,
      trustProxyHops: variables.TRUST_PROXY_HOPS,
      appDownloadUrl: variables.APP_DOWNLOAD_URL,
      appLinks: loadAppLinks(environment),
    },
  };
}
