import { readFileSync } from 'node:fs';

import { z } from 'zod';

const packageSchema = z.object({ version: z.string() });

export function readFirmwareVersion(): string {
  const packageUrl = new URL('../package.json', import.meta.url);
  return packageSchema.parse(JSON.parse(readFileSync(packageUrl, 'utf8')))
    .version;
}
