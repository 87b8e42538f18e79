import { test as setup } from '@playwright/test';

import { runServerScript } from './harness/built-server.js';

setup('builds the server', async () => {
  await runServerScript('build');
});
