import {
  getCommunityNow,
  openPassForm,
  pickDateTime,
} from '../actions/pass-form.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_RESIDENT,
  test,
} from './harness/index.js';
import { getSeededPass, openPassDetail } from './seeded-passes.js';

test.beforeEach(({ signIn }) => signIn(SEEDED_RESIDENT));

test('presets, schedule and inline errors', async ({ page }) => {
  await openPassForm(page, 'Maria Lopez');
  await expect(
    page.getByRole('button', { name: 'Recent guest: Mom' }),
  ).toBeVisible();
  await captureThemes(page, 'passes/form-default');

  await page.getByRole('radio', { name: 'Party' }).tap();
  await pickDateTime(
    page,
    'Starts',
    getCommunityNow().plus({ days: 4 }).set({ hour: 18, minute: 30 }),
  );
  await expect(page.getByRole('button', { name: 'Start now' })).toBeVisible();
  await captureThemes(page, 'passes/form-unlimited');

  await page.getByRole('radio', { name: 'Regular' }).tap();
  await expect(page.getByRole('checkbox', { name: 'Monday' })).toBeVisible();
  await captureThemes(page, 'passes/form-schedule', { height: 1180 });
  await captureLayouts(page, 'passes/form-schedule', { height: 2000 });

  await page.getByRole('radio', { name: 'Visitor' }).tap();
  await page.getByRole('textbox', { name: 'Guest name' }).fill('');
  await page.getByRole('textbox', { name: 'Use limit' }).fill('80');
  await pickDateTime(page, 'Expires', getCommunityNow().plus({ days: 1 }));
  await page.getByRole('button', { name: 'Create pass' }).tap();
  await expect(page.getByText("Enter your guest's name.")).toBeVisible();
  await captureThemes(page, 'passes/form-errors', { height: 1060 });

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await captureThemes(page, 'passes/form-unsaved-changes');
});

test('saving', async ({ page, network }) => {
  await openPassForm(page, 'Nora Ellis');
  const stopFailing = await network.failRequests(
    'POST /passes',
    409,
    'pass_limit_reached',
  );
  const resumeRequests = await network.suspendRequests('POST /passes');
  await page.getByRole('button', { name: 'Create pass' }).tap();
  await expect(
    page.getByRole('button', { name: 'Create pass' }),
  ).toBeDisabled();
  await captureThemes(page, 'passes/form-busy');

  await resumeRequests();
  await expect(page.getByText(/limit of active passes/)).toBeVisible();
  await captureThemes(page, 'passes/form-limit-reached');

  await stopFailing();
  const reconnect = await network.disconnect();
  await page.getByRole('button', { name: 'Create pass' }).tap();
  await expect(page.getByText(/Reconnect to save/)).toBeVisible();
  await captureThemes(page, 'passes/form-offline');

  await reconnect();
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(
    page.getByRole('img', { name: 'QR code for Nora Ellis' }),
  ).toBeVisible();
  await captureThemes(page, 'passes/detail-created', { height: 1000 });
});

test('editing', async ({ page, database }) => {
  await openPassDetail(page, database, 'James Okafor');
  await page.getByRole('button', { name: 'Edit' }).tap();
  await expect(
    page.getByRole('button', { name: 'Save changes' }),
  ).toBeVisible();
  await captureThemes(page, 'passes/form-edit');

  await page.getByRole('button', { name: 'Save changes' }).tap();
  await expect(page.getByText('Pass updated')).toBeVisible();
  await captureThemes(page, 'passes/detail-updated');

  await page.getByRole('button', { name: 'Edit' }).tap();
  await database.query(
    "UPDATE guest_passes SET used_count = 1 WHERE guest_name = 'James Okafor'",
  );
  await page.getByRole('button', { name: 'Save changes' }).tap();
  await expect(page.getByText(/has been used or has ended/)).toBeVisible();
  await captureThemes(page, 'passes/form-edit-conflict');

  const usedPass = await getSeededPass(database, 'Maria Lopez');
  await page.goto(`/passes/${usedPass.id}/edit`);
  await expect(page.getByText("This pass can't be edited")).toBeVisible();
  await captureThemes(page, 'passes/form-not-editable');
});
