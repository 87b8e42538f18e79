import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openLiveActivity } from './actions/activity.js';
import { addResident } from './harness/community.js';
import type { TestDatabase } from './harness/database.js';
import { createGuestPass, expect, getData, test } from './harness/index.js';

function getRow(page: Page, text: string) {
  return page.getByRole('button', { name: text });
}

async function terminateListenConnection(
  database: TestDatabase,
): Promise<void> {
  await database.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'gatepost_listener'",
  );
}

/** FlashList recycles rows, so their DOM order differs from their order on screen. */
function listRowTextsByPosition(
  page: Page,
  text: string,
): Promise<(string | null)[]> {
  return getRow(page, text).evaluateAll((rows) =>
    rows
      .sort(
        (left, right) =>
          left.getBoundingClientRect().top - right.getBoundingClientRect().top,
      )
      .map((row) => row.textContent),
  );
}

test('a declined guest appears live and opens a detail with the reason', async ({
  page,
  signIn,
  resident,
  controller,
}) => {
  const pass = await createGuestPass(resident, { maxUses: 1 });
  await controller.scanCode(pass.qrPayload);
  await signIn(resident);
  await openLiveActivity(page);

  await controller.scanCode(pass.qrPayload);
  await getRow(page, 'Maria Lopez declined').click();

  await expect(page.getByText('The pass had no uses left')).toBeVisible();
});

test("a resident sees a neighbor's guest without a name when residentsSeeAll is on", async ({
  page,
  signIn,
  server,
  manager,
  resident,
  controller,
}) => {
  await getData(
    manager.api.PATCH('/community', { body: { residentsSeeAll: true } }),
  );
  const neighbor = await addResident(server, manager, {
    email: 'sam@example.com',
    name: 'Sam Patel',
    unit: '22',
  });
  const pass = await createGuestPass(neighbor);
  await signIn(resident);
  await openLiveActivity(page);

  await controller.scanCode(pass.qrPayload);

  await expect(getRow(page, 'A guest entered')).toContainText(
    'Guest pass · Main gate',
  );
});

test('the list misses no event while the LISTEN connection is terminated and restored', async ({
  page,
  signIn,
  resident,
  controller,
  database,
}) => {
  const passDuringOutage = await createGuestPass(resident, {
    guestName: 'Maria',
  });
  const passAfterOutage = await createGuestPass(resident, {
    guestName: 'Luis',
  });
  await signIn(resident);
  await openLiveActivity(page);

  await terminateListenConnection(database);
  await controller.scanCode(passDuringOutage.qrPayload);
  await expect(getRow(page, 'Maria entered')).toBeVisible();
  await controller.scanCode(passAfterOutage.qrPayload);

  await expect(getRow(page, 'Luis entered')).toBeVisible();
  await expect(getRow(page, 'entered')).toHaveCount(2);
  await expect
    .poll(() => listRowTextsByPosition(page, 'entered'))
    .toEqual([
      expect.stringContaining('Luis'),
      expect.stringContaining('Maria'),
    ]);
});

test('an event that happened while the phone was offline appears when it returns', async ({
  page,
  signIn,
  resident,
  controller,
}) => {
  const pass = await createGuestPass(resident);
  await signIn(resident);
  await openLiveActivity(page);
  await page.context().setOffline(true);
  await expect(page.getByText('Live', { exact: true })).toBeHidden();

  await controller.scanCode(pass.qrPayload);
  await page.context().setOffline(false);

  await expect(getRow(page, 'Maria Lopez entered')).toBeVisible();
});

test("a manager exports one resident's events as CSV", async ({
  page,
  signIn,
  manager,
  resident,
  controller,
}) => {
  const residentPass = await createGuestPass(resident, { guestName: 'José' });
  const managerPass = await createGuestPass(manager, { guestName: 'Luis' });
  await controller.scanCode(residentPass.qrPayload);
  await controller.scanCode(managerPass.qrPayload);
  await signIn(manager);
  await openLiveActivity(page);
  await page.getByRole('button', { name: 'Resident: Everyone' }).click();
  await page.getByRole('searchbox').fill('dana');
  await page.getByRole('radio', { name: 'Dana Kim' }).click();

  await page.getByRole('button', { name: 'Export activity' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n')).toEqual([
    'Time,Gate,Type,Result,Reason,Resident,Unit,Guest',
    expect.stringContaining(',Main gate,Guest entry,Opened,,Dana Kim,14,José'),
  ]);
});
