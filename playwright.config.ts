import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      CHROMIUM_NAMES.map((name) => join(directory, name)),
    );
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return chromiumPath;
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/harness/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  // A fault test's two instances hold up to 22 of PostgreSQL's default 100 connections.
  workers: 2,
  projects: [
    { name: 'app', testIgnore: 'faults/**' },
    { name: 'server build', testMatch: 'faults/build.setup.ts' },
    {
      name: 'faults',
      testMatch: 'faults/*.spec.ts',
      dependencies: ['server build'],
    },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    // Differs from the test community's zone, which exposes use of device time.
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
