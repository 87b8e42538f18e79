import { expect, test } from './harness/index.js';

const SCRIM_POINT = { x: 20, y: 20 };

test('a tap on the scrim closes a sheet', async ({
  page,
  signIn,
  resident,
}) => {
  await signIn(resident);
  await page.goto('/settings/profile');
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.touchscreen.tap(SCRIM_POINT.x, SCRIM_POINT.y);

  await expect(page.getByRole('dialog')).toBeHidden();
});
