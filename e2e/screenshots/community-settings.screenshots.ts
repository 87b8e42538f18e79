import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  storeLongestNames,
  test,
} from './harness/index.js';

test.use({ timezoneId: 'America/Los_Angeles' });

test.beforeEach(({ signIn }) => signIn(SEEDED_MANAGER));

test('section of the Settings tab', async ({
  page,
  network,
  seededControllers: [, northController],
}) => {
  northController.setConnected(false);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByText(/^Last seen/)).toBeVisible();
  await captureThemes(page, 'community/section');
  await captureLayouts(page, 'community/section', { height: 1400 });

  await network.failRequests('GET /gates');
  await expect(page.getByText(/Couldn't refresh your gates/)).toBeVisible();
  await captureThemes(page, 'community/section-error');
});

test('form', async ({ page, network }) => {
  await page.goto('/settings/community');
  await expect(page.getByText('Maximum uses', { exact: true })).toBeVisible();
  await captureThemes(page, 'community/settings');
  await captureLayouts(page, 'community/settings', { height: 1400 });

  await page.getByRole('textbox', { name: 'Community name' }).fill('');
  await page.getByRole('textbox', { name: 'Maximum uses' }).fill('80');
  await page.getByRole('button', { name: 'Save changes', exact: true }).tap();
  await expect(
    page.getByText('Enter a number from 1 to 50.', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/settings-invalid');

  await page
    .getByRole('textbox', { name: 'Community name' })
    .fill('Cedar Ridge HOA');
  await page.getByRole('textbox', { name: 'Maximum uses' }).fill('20');
  const restore = await network.failRequests('PATCH /community');
  await page.getByRole('button', { name: 'Save changes', exact: true }).tap();
  await expect(page.getByText(/Something went wrong/)).toBeVisible();
  await captureThemes(page, 'community/settings-failed');

  await restore();
  const resume = await network.suspendRequests('PATCH /community');
  await page.getByRole('button', { name: 'Save changes', exact: true }).tap();
  await expect(
    page.getByRole('button', { name: 'Save changes', exact: true }).last(),
  ).toBeDisabled();
  await captureThemes(page, 'community/settings-busy');

  await resume();
  await expect(page.getByText('Changes saved', { exact: true })).toBeVisible();
  await captureThemes(page, 'community/settings-saved');
});

test('form offline', async ({ page, context }) => {
  await page.goto('/settings/community');
  await page.getByRole('textbox', { name: 'Maximum uses' }).fill('20');
  await context.setOffline(true);
  await expect(page.getByText(/Reconnect to make changes/)).toBeVisible();
  await captureThemes(page, 'community/settings-offline');
});

test('time zone sheet', async ({ page }) => {
  await page.goto('/settings/community');
  await page.getByRole('button', { name: /^Time zone/ }).tap();
  await expect(page.getByText('Eastern Time', { exact: true })).toBeVisible();
  await captureThemes(page, 'community/time-zone');
  await captureLayouts(page, 'community/time-zone');

  await page.getByRole('searchbox').fill('Texas');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await captureThemes(page, 'community/time-zone-search');

  await page.getByRole('searchbox').fill('Atlantis');
  await expect(
    page.getByText('No time zone found', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/time-zone-no-match');
});

test('default expiry sheet', async ({ page }) => {
  await page.goto('/settings/community');
  await page.getByRole('button', { name: /^Default expiry/ }).tap();
  await expect(page.getByText('30 days', { exact: true })).toBeVisible();
  await captureThemes(page, 'community/default-expiry');
});

test('deletion sheet', async ({ page }) => {
  await page.goto('/settings/community');
  await page
    .getByRole('button', { name: 'Delete community', exact: true })
    .tap();
  await expect(
    page.getByText('Delete Cedar Ridge?', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/delete-sheet');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete community', exact: true })
    .tap();
  await expect(page.getByText(/Remove the other members/)).toBeVisible();
  await captureThemes(page, 'community/delete-not-empty');
});

test('longest names', async ({ page, database }) => {
  await storeLongestNames(database);
  await page.goto('/settings');
  await expect(
    page.getByRole('button', { name: /^Main gate Feather/ }),
  ).toBeVisible();
  await captureThemes(page, 'community/section-longest-names', {
    height: 1200,
  });

  await page.getByRole('button', { name: /^Main gate/ }).tap();
  await expect(
    page.getByRole('button', { name: 'Replace controller', exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/gate-longest-names');

  await page
    .getByRole('button', { name: 'Replace controller', exact: true })
    .tap();
  await expect(
    page.getByText('Enter the pairing code', { exact: true }),
  ).toBeVisible();
  await captureThemes(page, 'community/pair-longest-names');
});
