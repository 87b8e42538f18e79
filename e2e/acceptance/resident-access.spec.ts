import { setTimeout as delay } from 'node:timers/promises';

import { openLiveActivity } from '../actions/activity.js';
import { getOpenButton, readResidentCode } from '../actions/dashboard.js';
import { expect, getData, test } from '../harness/index.js';

const REPLAY_DELAY_MS = 120_000;

test('check 3: Open gate closes the relay and appears in Activity for the resident and the manager', async ({
  page,
  signIn,
  openPage,
  resident,
  manager,
  controller,
}) => {
  const managerPage = await openPage(manager);
  await openLiveActivity(managerPage);
  await signIn(resident);

  await getOpenButton(page).click();

  await expect(page.getByText('Gate opened').first()).toBeVisible();
  await expect.poll(() => controller.relayClosureCount).toBe(1);
  await expect(
    managerPage.getByRole('button', { name: 'Dana Kim opened' }),
  ).toContainText('Unit 14 · Main gate');
  await openLiveActivity(page);
  await expect(
    page.getByRole('button', { name: 'You opened the gate' }),
  ).toBeVisible();
});

test('check 4: a disconnected controller shows "Gate controller offline" and logs no open', async ({
  page,
  signIn,
  manager,
  resident,
  controller,
}) => {
  await signIn(resident);
  await expect(page.getByText('Online', { exact: true })).toBeVisible();
  controller.setConnected(false);
  await expect
    .poll(async () => (await getData(manager.api.GET('/gates'))).items)
    .toMatchObject([{ controller: { status: 'offline' } }]);

  await getOpenButton(page).click();

  await expect(page.getByText('Gate controller offline')).toBeVisible();
  expect((await getData(manager.api.GET('/events'))).items).toEqual([]);
  expect(controller.relayClosureCount).toBe(0);
});

test('check 9: a resident code that is replayed 2 minutes after its capture is denied', async ({
  page,
  signIn,
  resident,
  controller,
}) => {
  test.setTimeout(REPLAY_DELAY_MS * 2);
  await signIn(resident);
  const qrPayload = await readResidentCode(page);
  const firstScan = await controller.scanCode(qrPayload);
  await page.close();

  await delay(REPLAY_DELAY_MS);
  const replayedScan = await controller.scanCode(qrPayload);

  expect([firstScan, replayedScan]).toMatchObject([
    { result: 'opened' },
    { result: 'denied', reason: 'expired' },
  ]);
});
