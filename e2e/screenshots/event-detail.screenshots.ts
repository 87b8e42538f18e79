import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { TestDatabase } from '../harness/database.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  SEEDED_RESIDENT,
  storeLongestNames,
  test,
} from './harness/index.js';

/** Opens the newest event that meets the SQL `condition`. */
async function openEvent(
  page: Page,
  database: TestDatabase,
  condition: string,
): Promise<void> {
  const [event] = await database.query(
    `SELECT id FROM gate_events WHERE ${condition} ORDER BY at DESC LIMIT 1`,
  );
  await page.goto(`/events/${event?.id}`);
  await expect(page.getByText(/^Times are in/)).toBeVisible();
}

test("a manager's view of each event type", async ({
  page,
  signIn,
  database,
}) => {
  await signIn(SEEDED_MANAGER);
  await openEvent(page, database, "type = 'guest_scan'");
  await captureThemes(page, 'activity/event-guest-entry');

  await openEvent(page, database, "type = 'app_open'");
  await captureThemes(page, 'activity/event-app-open');

  await openEvent(page, database, "type = 'resident_scan'");
  await captureThemes(page, 'activity/event-resident-scan');

  await openEvent(page, database, "type = 'manual'");
  await captureThemes(page, 'activity/event-manual');

  await openEvent(page, database, "type = 'command_failed'");
  await captureThemes(page, 'activity/event-failed');

  await openEvent(page, database, "reason = 'exhausted'");
  await captureThemes(page, 'activity/event-denied');
  await captureLayouts(page, 'activity/event-denied', { height: 1400 });

  await storeLongestNames(database);
  await openEvent(page, database, "type = 'guest_scan'");
  await expect(page.getByText(/Featherstonehaugh/).last()).toBeVisible();
  await captureThemes(page, 'activity/event-longest-names', { height: 1200 });
});

test("a resident's view of a neighbor's event", async ({
  page,
  signIn,
  database,
}) => {
  await database.query('UPDATE communities SET residents_see_all = true');
  await signIn(SEEDED_RESIDENT);

  await openEvent(page, database, "type = 'app_open' AND unit <> '14'");

  await captureThemes(page, 'activity/event-private');
});

test('an event that does not load', async ({ page, signIn, network }) => {
  await signIn(SEEDED_RESIDENT);
  await page.goto(`/events/${randomUUID()}`);
  await expect(page.getByText("This event isn't available")).toBeVisible();
  await captureThemes(page, 'activity/event-not-found');

  await network.failRequests('GET /events/*');
  const resumeRequests = await network.suspendRequests('GET /events/*');
  await page.reload();
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureThemes(page, 'activity/event-loading');

  await resumeRequests();
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await captureThemes(page, 'activity/event-error');

  await network.disconnect();
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureThemes(page, 'activity/event-offline');
});
