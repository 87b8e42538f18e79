import { act, screen } from '@testing-library/react-native';
import { router as appRouter } from 'expo-router';

import { FakeApi } from '../../../../dev/fake-api';
import { addGuestPass } from '../../../../dev/fake-api/passes';
import {
  createCommunity,
  createMembership,
} from '../../../../dev/fake-api/records';
import { advanceTime, renderApp } from '../../../../test/render-app';

it("opens Pass detail for the pass's creator", async () => {
  const api = new FakeApi();
  const pass = addGuestPass(api.state);

  const { services } = await renderApp({ url: `/p/${pass.token}`, api });

  expect(await screen.findByLabelText('QR code for Maria Lopez')).toBeVisible();
  expect(services.browser.openPage).not.toHaveBeenCalled();
});

it("switches to the pass's community", async () => {
  const api = new FakeApi();
  const membership = createMembership({
    community: createCommunity({ name: 'Lake Shore' }),
  });
  api.state.memberships.push(membership);
  const pass = addGuestPass(api.state, {
    communityId: membership.communityId,
    membershipId: membership.id,
  });

  await renderApp({ url: `/p/${pass.token}`, api });

  expect(await screen.findByText('Lake Shore guest pass')).toBeVisible();
});

it.each([
  ['a signed-out visitor', false],
  ['a member who cannot access the pass', true],
])('opens the visitor page once for %s', async (_description, isSignedIn) => {
  const { services } = await renderApp({ url: '/p/OTHERTOKEN', isSignedIn });

  await screen.findByText('You have a guest pass');

  expect(services.browser.openPage.mock.calls).toEqual([
    [`${services.apiUrl}/p/OTHERTOKEN`],
  ]);
});

it('opens the visitor page again on Open the pass', async () => {
  const { services, user } = await renderApp({
    url: '/p/OTHERTOKEN',
    isSignedIn: false,
  });

  await user.press(screen.getByRole('button', { name: 'Open the pass' }));

  expect(services.browser.openPage).toHaveBeenCalledTimes(2);
});

it('leads a signed-out visitor back to Sign-in', async () => {
  const { router, user } = await renderApp({
    url: '/p/OTHERTOKEN',
    isSignedIn: false,
  });

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(router.getPathname()).toBe('/sign-in');
});

it('opens no second event stream when the app is already running', async () => {
  const { api } = await renderApp();
  const pass = addGuestPass(api.state);

  act(() => appRouter.navigate(`/p/${pass.token}`));
  await screen.findByLabelText('QR code for Maria Lopez');
  await advanceTime(100);

  expect(api.getRequests('GET /events/stream')).toHaveLength(1);
});
