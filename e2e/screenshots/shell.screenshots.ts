import { randomUUID } from 'node:crypto';

import { deleteQueryCache } from '../actions/auth.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_RESIDENT,
  test,
} from './harness/index.js';

test('account loading', async ({ page, signIn, network }) => {
  await signIn(SEEDED_RESIDENT);
  await deleteQueryCache(page);
  await network.suspendRequests('GET /me');
  await page.reload();
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await captureThemes(page, 'shell/account-loading');

  await expect(page.getByText('That took too long.')).toBeVisible();
  await captureThemes(page, 'shell/account-timeout');

  await network.disconnect();
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureThemes(page, 'shell/account-offline');
});

test('not found', async ({ page, signIn }) => {
  await signIn(SEEDED_RESIDENT);
  await page.goto('/no/such/route');
  await expect(page.getByText("There's nothing here")).toBeVisible();
  await captureThemes(page, 'shell/not-found');
  await captureLayouts(page, 'shell/not-found');
});

test('crash fallback', async ({ page, server, signIn }) => {
  const eventPath = `/events/${randomUUID()}`;
  await signIn(SEEDED_RESIDENT);
  // An invalid time makes the event screen throw while it renders.
  await page.route(`${server.url}${eventPath}`, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { type: 'app_open', result: 'opened', at: 'not a time' },
    }),
  );
  await page.goto(eventPath);
  await expect(page.getByText('Gatepost ran into a problem')).toBeVisible();
  await captureThemes(page, 'shell/crash');
});
