import { inviteToNewCommunity } from '../actions/auth.js';
import { getData } from '../harness/index.js';
import { createSession, createUser } from '../harness/users.js';
import {
  captureLayouts,
  captureThemes,
  expect,
  SEEDED_RESIDENT,
  storeLongestNames,
  test,
} from './harness/index.js';

const OTHER_MANAGER = { email: 'lee@example.org', name: 'Lee Chen' };

test('no invite', async ({ page, server, signIn, network }) => {
  const checkButton = page.getByRole('button', { name: 'Check again' });
  await signIn(
    await createUser(server, {
      email: 'alex@example.org',
      name: 'Alex Moreau',
    }),
  );
  await expect(page.getByText('Ask your manager for an invite')).toBeVisible();
  await captureThemes(page, 'membership/no-invite');
  await captureLayouts(page, 'membership/no-invite');

  await checkButton.tap();
  await expect(page.getByText('No change yet')).toBeVisible();
  await captureThemes(page, 'membership/no-invite-unchanged');

  await network.failRequests('GET /me');
  await checkButton.tap();
  await expect(page.getByText("Couldn't check")).toBeVisible();
  await captureThemes(page, 'membership/no-invite-failed');

  await network.disconnect();
  await page.reload();
  await expect(
    page.getByText('Offline · Reconnect to check again'),
  ).toBeVisible();
  await captureThemes(page, 'membership/no-invite-offline');

  await page.getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByText('You can sign in again')).toBeVisible();
  await captureThemes(page, 'membership/no-invite-sign-out');
});

test('expired invite', async ({ page, server, signIn }) => {
  await signIn(
    await createUser(server, {
      email: 'wendy@example.org',
      name: 'Wendy Clarke',
    }),
  );
  await expect(page.getByText('has expired')).toBeVisible();
  await captureThemes(page, 'membership/expired-invite');
});

test('invited after deleting a community', async ({ page, server, signIn }) => {
  const user = await createUser(server, {
    email: 'alex@example.org',
    name: 'Alex Moreau',
  });
  await getData(
    user.api.POST('/communities', {
      body: { name: 'Oak Court', timezone: 'America/Denver' },
    }),
  );
  await getData(user.api.DELETE('/community'));
  await inviteToNewCommunity(
    await createUser(server, OTHER_MANAGER),
    'Lakeview',
    user.email,
  );
  await signIn(user);
  await expect(page.getByText("You're invited")).toBeVisible();
  await captureThemes(page, 'membership/invited');
});

test('suspended', async ({ page, signIn, database }) => {
  await signIn({ email: 'victor@example.org' });
  await expect(page.getByText('Your access is suspended')).toBeVisible();
  await captureThemes(page, 'membership/suspended');

  await storeLongestNames(database);
  await page.reload();
  await expect(page.getByText(/Featherstonehaugh/).first()).toBeVisible();
  await captureThemes(page, 'membership/suspended-longest-names');
});

test('suspended with another community', async ({
  page,
  server,
  signIn,
  database,
}) => {
  const { api } = await createSession(server, SEEDED_RESIDENT.email);
  await signIn(SEEDED_RESIDENT);
  await expect(page.getByText('Cedar Ridge · Unit 14')).toBeVisible();
  await getData(
    api.POST('/communities', {
      body: { name: 'Lakeview', timezone: 'America/Denver' },
    }),
  );
  await database.query(
    `UPDATE memberships SET status = 'suspended' WHERE unit = '14'`,
  );
  await expect(page.getByText('Your other communities')).toBeVisible();
  await captureThemes(page, 'membership/suspended-other-community');
});

test('removed', async ({ page, server, signIn }) => {
  const email = 'paula@example.org';
  await signIn({ email });
  await expect(page.getByText("You're no longer a member")).toBeVisible();
  await captureThemes(page, 'membership/removed');

  await inviteToNewCommunity(
    await createUser(server, OTHER_MANAGER),
    'Lakeview',
    email,
  );
  await page.getByRole('button', { name: 'Check again' }).tap();
  await expect(page.getByText('Lakeview')).toBeVisible();
  await captureThemes(page, 'membership/removed-with-invite');
});

test('community switcher', async ({
  page,
  server,
  signIn,
  network,
  database,
}) => {
  const switcherButton = page.getByRole('button', { name: /Switch community/ });
  const acceptButton = page.getByRole('button', {
    name: 'Accept the invite to Lakeview',
  });
  const sheet = page.getByRole('dialog');
  await signIn(SEEDED_RESIDENT);
  await switcherButton.tap();
  await expect(
    sheet.getByRole('button', { name: 'current community' }),
  ).toBeVisible();
  await captureThemes(page, 'membership/switcher-one-community');

  const otherManager = await createUser(server, OTHER_MANAGER);
  await inviteToNewCommunity(otherManager, 'Lakeview', SEEDED_RESIDENT.email);
  await inviteToNewCommunity(
    otherManager,
    'Pine Hollow',
    SEEDED_RESIDENT.email,
  );
  await database.query(`
    UPDATE memberships SET invited_at = now() - interval '15 days'
    WHERE community_id = (SELECT id FROM communities WHERE name = 'Pine Hollow')
  `);
  await page.reload();
  await expect(page.getByText('1 invite')).toBeVisible();
  await captureThemes(page, 'membership/switcher-label-with-invite');

  await switcherButton.tap();
  await expect(sheet.getByText('This invite has expired')).toBeVisible();
  await captureThemes(page, 'membership/switcher-invites');
  await captureLayouts(page, 'membership/switcher-invites');

  const restoreRequests = await network.failRequests('POST /invites/*/accept');
  await acceptButton.tap();
  await expect(sheet.getByText('Something went wrong')).toBeVisible();
  await captureThemes(page, 'membership/switcher-accept-failed');

  await restoreRequests();
  await acceptButton.tap();
  await expect(page.getByText('Welcome to Lakeview')).toBeVisible();
  await captureThemes(page, 'membership/switcher-accepted');

  await storeLongestNames(database);
  await switcherButton.tap();
  await expect(sheet.getByText(/Featherstonehaugh/).first()).toBeVisible();
  await captureThemes(page, 'membership/switcher-longest-names');
});

test('community switcher while offline', async ({
  page,
  server,
  signIn,
  network,
}) => {
  await inviteToNewCommunity(
    await createUser(server, OTHER_MANAGER),
    'Lakeview',
    SEEDED_RESIDENT.email,
  );
  await signIn(SEEDED_RESIDENT);
  await network.disconnect();
  await page.getByRole('button', { name: /Switch community/ }).tap();
  await expect(page.getByRole('button', { name: /^Accept/ })).toBeDisabled();
  await captureThemes(page, 'membership/switcher-offline');
});
