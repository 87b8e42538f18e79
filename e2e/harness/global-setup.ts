import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { PREVIEW_DIRECTORY } from './preview.js';

const DEV_DIRECTORY = fileURLToPath(new URL('../../dev', import.meta.url));

/** Exports the preview, unless E2E_REUSE_PREVIEW is true and an export exists. */
export default function exportPreview(): void {
  const isReusable =
    process.env.E2E_REUSE_PREVIEW === 'true' &&
    existsSync(join(PREVIEW_DIRECTORY, 'index.html'));
  if (isReusable) return;

  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
