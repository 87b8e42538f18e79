import {
  createGuestPass,
  expect,
  listSeriousViolations,
  test,
} from './harness/index.js';

// `npm run screenshots` applies the same check to every state of every screen.
const APP_SCREENS = [
  { path: '/', expectedText: 'Maria Lopez entered' },
  { path: '/passes', expectedText: 'Maria Lopez' },
  { path: '/passes/new', expectedText: 'Guest name' },
  { path: '/activity', expectedText: 'Maria Lopez entered' },
  { path: '/residents', expectedText: 'Priya Nair' },
  { path: '/settings', expectedText: 'Main gate' },
  { path: '/settings/community', expectedText: 'Time zone' },
];
const WEB_PAGE_PATHS = ['/account/delete', '/privacy'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const { path, expectedText } of APP_SCREENS) {
  test(`the screen ${path} has no serious accessibility violation`, async ({
    page,
    signIn,
    manager,
    controller,
  }) => {
    await controller.scanCode((await createGuestPass(manager)).qrPayload);
    await signIn(manager);

    await page.goto(path);

    await expect(page.getByText(expectedText).first()).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}

for (const path of WEB_PAGE_PATHS) {
  test(`the page ${path} has no serious accessibility violation`, async ({
    page,
    server,
  }) => {
    await page.goto(server.url + path);

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}

test('the visitor page has no serious accessibility violation', async ({
  page,
  resident,
}) => {
  await page.goto((await createGuestPass(resident)).shareUrl);

  expect(await listSeriousViolations(page)).toEqual([]);
});
