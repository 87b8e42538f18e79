import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import helmet from 'helmet';

const require = createRequire(import.meta.url);
const publicDirectory = fileURLToPath(new URL('../../public', import.meta.url));
const fontDirectory = dirname(require.resolve('@fontsource-variable/inter'));

/** Serves public/ and the Inter typeface under /assets. */
export function createAssetRouter(): Router {
  return Router()
    .use(
      '/assets',
      // Webmail loads the logo from another origin.
      helmet.crossOriginResourcePolicy({ policy: 'cross-origin' }),
      express.static(publicDirectory),
    )
    .use('/assets/inter', express.static(fontDirectory, { maxAge: '30d' }));
}
