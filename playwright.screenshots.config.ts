import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  projects: [{ name: 'screenshots', testMatch: '*.screenshots.ts' }],
  timeout: 600_000,
  // Without motion, no screenshot shows a transition halfway.
  use: { ...testConfig.use, contextOptions: { reducedMotion: 'reduce' } },
});
