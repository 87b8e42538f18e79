import type { Page } from '@playwright/test';

import { getOpenButton } from '../actions/dashboard.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  SEEDED_RESIDENT,
  storeLongestNames,
  test,
} from './harness/index.js';

const OPEN_OPERATION = 'POST /gates/*/open';
const FULL_HEIGHT = { height: 1300 };
const OPEN_FAILURES = [
  { status: 504, errorCode: 'command_timed_out', text: "didn't respond" },
  { status: 502, errorCode: 'command_failed', text: "couldn't open" },
  { status: 409, errorCode: 'request_expired', text: 'arrived too late' },
  { status: 429, errorCode: 'rate_limited', text: 'Too many attempts' },
  { status: 403, errorCode: 'forbidden', text: 'Not allowed' },
];

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
}

/** The cooldown is measured with `Date`, so a fixed time keeps the result on screen. */
async function tapOpenAtFixedTime(page: Page): Promise<void> {
  await waitForText(page, /^Online$/);
  await page.clock.setFixedTime(Date.now());
  await getOpenButton(page).tap();
}

test('idle', async ({ page, signIn, database }) => {
  await signIn(SEEDED_RESIDENT);
  await waitForText(page, 'Know when your guests arrive');
  await captureThemes(page, 'dashboard/home-notification-prompt', FULL_HEIGHT);
  await captureLayouts(page, 'dashboard/home', { height: 1700 });

  await page.getByRole('button', { name: 'Not now' }).tap();
  await page.getByText(/^Good /).scrollIntoViewIfNeeded();
  await captureThemes(page, 'dashboard/home-idle');

  await page.getByRole('button', { name: /^Choose a gate/ }).tap();
  await waitForText(page, 'North gate');
  await captureThemes(page, 'dashboard/home-gate-picker');

  await storeLongestNames(database);
  await page.reload();
  await waitForText(page, /^Main gate Featherstonehaugh/);
  await captureThemes(page, 'dashboard/home-longest-names', FULL_HEIGHT);
  await captureLayouts(page, 'dashboard/home-longest-names', FULL_HEIGHT);

  await page.getByRole('button', { name: /^Choose a gate/ }).tap();
  await waitForText(page, /^Choose a gate$/);
  await captureLayouts(page, 'dashboard/home-gate-picker-longest-names');
});

test('opening', async ({ page, signIn, network }) => {
  await signIn(SEEDED_RESIDENT);
  await network.suspendRequests(OPEN_OPERATION);

  await getOpenButton(page).tap();

  await waitForText(page, 'Opening…');
  await captureThemes(page, 'dashboard/home-opening');
});

test('opened', async ({ page, signIn }) => {
  await signIn(SEEDED_RESIDENT);

  await tapOpenAtFixedTime(page);

  await waitForText(page, 'Ready again in 5 s');
  await captureThemes(page, 'dashboard/home-opened');
  await captureLayouts(page, 'dashboard/home-opened');
});

for (const { status, errorCode, text } of OPEN_FAILURES) {
  test(`open failure ${errorCode}`, async ({ page, signIn, network }) => {
    await signIn(SEEDED_RESIDENT);
    await network.failRequests(OPEN_OPERATION, status, errorCode);

    await tapOpenAtFixedTime(page);

    await waitForText(page, text);
    await captureThemes(
      page,
      `dashboard/home-${errorCode.replaceAll('_', '-')}`,
    );
  });
}

test('open without a response', async ({ page, signIn, server }) => {
  await signIn(SEEDED_RESIDENT);
  await page.route(`${server.url}/gates/*/open`, (route) => route.abort());

  await tapOpenAtFixedTime(page);

  await waitForText(page, 'No answer');
  await captureThemes(page, 'dashboard/home-no-response');
  await captureLayouts(page, 'dashboard/home-no-response');
});

test('full-screen code', async ({ page, signIn, database }) => {
  await signIn(SEEDED_RESIDENT);
  await page.getByRole('button', { name: /full screen/ }).tap();
  await waitForText(page, 'Hold this up to the scanner');
  await captureThemes(page, 'dashboard/code-countdown');
  await captureLayouts(page, 'dashboard/code');

  await storeLongestNames(database);
  await page.reload();
  await page.getByRole('button', { name: /full screen/ }).tap();
  await waitForText(page, /^Dana Kim Featherstonehaugh/);
  await captureThemes(page, 'dashboard/code-longest-names');
});

test('offline', async ({ page, signIn, network }) => {
  await signIn(SEEDED_RESIDENT);
  await waitForText(page, /^New code in/);
  await network.disconnect();
  await waitForText(page, 'Status unknown');
  await captureThemes(page, 'dashboard/home-offline');

  await page.getByRole('button', { name: /full screen/ }).tap();
  await waitForText(page, 'This code still works');
  await captureThemes(page, 'dashboard/code-offline');
});

test('loading', async ({ page, signIn, network }) => {
  await network.suspendRequests('GET /gates');
  await network.suspendRequests('GET /me/resident-pass');
  await network.suspendRequests('GET /events');

  await signIn(SEEDED_RESIDENT);

  await expect(page.getByRole('progressbar')).toHaveCount(3);
  await captureThemes(page, 'dashboard/home-loading', FULL_HEIGHT);
});

test('load failures', async ({ page, signIn, network }) => {
  await network.failRequests('GET /gates');
  await network.failRequests('GET /me/resident-pass');
  await network.failRequests('GET /events');
  await signIn(SEEDED_RESIDENT);
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(3);
  await captureThemes(page, 'dashboard/home-error', FULL_HEIGHT);

  await network.disconnect();
  await waitForText(page, /^Go online once/);
  await captureThemes(page, 'dashboard/home-offline-no-cache', FULL_HEIGHT);
});

test("a resident's gates", async ({
  page,
  signIn,
  database,
  seededControllers: [mainGateController],
}) => {
  await signIn(SEEDED_RESIDENT);
  mainGateController.setConnected(false);
  await waitForText(page, 'lost its connection');
  await captureThemes(page, 'dashboard/home-gate-offline');

  await getOpenButton(page).tap();
  await waitForText(page, 'Gate controller offline');
  await captureThemes(page, 'dashboard/home-controller-offline');

  await database.query(`
    DELETE FROM gates WHERE name = 'North gate';
    DELETE FROM controllers;
  `);
  await page.reload();
  await waitForText(page, "hasn't connected this gate");
  await captureThemes(page, 'dashboard/home-one-gate-unpaired');

  await database.query('DELETE FROM gates');
  await page.reload();
  await waitForText(page, 'No gate yet');
  await waitForText(page, 'No activity yet');
  await captureThemes(page, 'dashboard/home-no-gate', FULL_HEIGHT);
});

test("a manager's gates", async ({ page, signIn, database }) => {
  await signIn(SEEDED_MANAGER);
  await database.query('DELETE FROM controllers');
  await waitForText(page, 'Pair a controller');
  await captureThemes(page, 'dashboard/home-manager-unpaired');

  await database.query('DELETE FROM gates');
  await page.reload();
  await waitForText(page, 'Add a gate');
  await captureThemes(page, 'dashboard/home-manager-no-gate');
});
