import { enableNotifications } from '../actions/notifications.js';
import { overrideAccount } from './account-overrides.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_MANAGER,
  SEEDED_RESIDENT,
  test,
} from './harness/index.js';

const SETTINGS_PATH = '/settings/notifications';
const LOAD_OPERATION = 'GET /me/notification-preferences';
const TEST_OPERATION = 'POST /me/push-device/test';

test('permission granted', async ({ page, signIn, network }) => {
  const testButton = page.getByRole('button', { name: /^Send a test/ });
  await signIn(SEEDED_MANAGER);
  await page.goto(SETTINGS_PATH);
  await enableNotifications(page);
  await expect(testButton).toBeEnabled();
  await captureThemes(page, 'notifications/settings-granted');
  await captureLayouts(page, 'notifications/settings', { height: 1100 });

  const restoreRequests = await network.failRequests(
    TEST_OPERATION,
    502,
    'push_failed',
  );
  await testButton.tap();
  await expect(page.getByText(/couldn't be delivered/)).toBeVisible();
  await captureThemes(page, 'notifications/settings-test-failed');
  await restoreRequests();

  await testButton.tap();
  await expect(page.getByText(/^Sent\./)).toBeVisible();
  await captureThemes(page, 'notifications/settings-test-sent');

  await network.failRequests('PUT /me/notification-preferences');
  await page.reload();
  await page.getByRole('switch', { name: 'I open the gate' }).tap();
  await expect(page.getByText("That change wasn't saved")).toBeVisible();
  await captureThemes(page, 'notifications/settings-save-failed');

  await network.disconnect();
  await page.reload();
  await expect(page.getByText(/Reconnect to make changes/)).toBeVisible();
  await captureThemes(page, 'notifications/settings-offline');
});

test('permission not granted', async ({ page, signIn, server }) => {
  await signIn(SEEDED_RESIDENT);
  await page.goto(SETTINGS_PATH);
  await expect(page.getByText('My guests arrive')).toBeVisible();
  await captureThemes(page, 'notifications/settings-not-asked');

  await page.getByRole('button', { name: 'Turn on notifications' }).tap();
  await page.getByRole('button', { name: "Don't allow" }).tap();
  await expect(page.getByText('Enable in system settings')).toHaveCount(2);
  await captureThemes(page, 'notifications/settings-denied');
  await captureLayouts(page, 'notifications/settings-denied');

  await overrideAccount(page, server.url, { pushPlatforms: [] });
  await page.reload();
  await expect(page.getByText(/aren't set up yet/)).toBeVisible();
  await captureThemes(page, 'notifications/settings-not-configured');
});

test('device registration', async ({ page, signIn, network }) => {
  await signIn(SEEDED_RESIDENT);
  await network.failRequests('PUT /me/push-device');
  const resumeRequests = await network.suspendRequests('PUT /me/push-device');
  await page.goto(SETTINGS_PATH);
  await page.getByRole('button', { name: 'Turn on notifications' }).tap();
  await page.getByRole('button', { name: 'Allow', exact: true }).tap();
  await expect(page.getByText('Setting up this phone…')).toBeVisible();
  await captureThemes(page, 'notifications/settings-registering');

  await resumeRequests();
  await expect(page.getByText(/couldn't be set up/)).toBeVisible();
  await captureThemes(page, 'notifications/settings-registration-failed');
});

test('loading the preferences', async ({ page, signIn, network }) => {
  await signIn(SEEDED_RESIDENT);
  await network.failRequests(LOAD_OPERATION);
  const resumeRequests = await network.suspendRequests(LOAD_OPERATION);
  await page.goto(SETTINGS_PATH);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureThemes(page, 'notifications/settings-loading');

  await resumeRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureThemes(page, 'notifications/settings-error');
});
