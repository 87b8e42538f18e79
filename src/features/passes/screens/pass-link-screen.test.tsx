import { act, fireEvent, screen } from '@testing-library/react-native';
import { router as appRouter } from 'expo-router';

import { FakeApi } from '../../../../dev/fake-api';
import { addGuestPass } from '../../../../dev/fake-api/passes';
import {
  createCommunity,
  createMembership,
} from '../../../../dev/fake-api/records';
import { pressButton } from '../../../../test/press-button';
import { advanceTime, renderApp } from '../../../../test/render-app';
import type { GuestPass } from '../pass-state';

function addPassInSecondCommunity(api: FakeApi): GuestPass {
  const membership = createMembership({
    community: createCommunity({ name: 'Lake Shore' }),
  });
  api.state.memberships.push(membership);
  return addGuestPass(api.state, {
    communityId: membership.communityId,
    membershipId: membership.id,
  });
}

async function openPassLink({ token }: GuestPass): Promise<void> {
  act(() => appRouter.navigate(`/p/${token}`));
  await advanceTime(100);
}

it("opens Pass detail for the pass's creator", async () => {
  const api = new FakeApi();
  const pass = addGuestPass(api.state);

  const { services } = await renderApp({ url: `/p/${pass.token}`, api });

  expect(await screen.findByLabelText('QR code for Maria Lopez')).toBeVisible();
  expect(services.browser.openPage).not.toHaveBeenCalled();
});

it("switches to the pass's community", async () => {
  const api = new FakeApi();
  const pass = addPassInSecondCommunity(api);

  await renderApp({ url: `/p/${pass.token}`, api });

  expect(await screen.findByText('Lake Shore guest pass')).toBeVisible();
});

it("switches to the pass's community while the current membership is suspended", async () => {
  const api = new FakeApi();
  const pass = addPassInSecondCommunity(api);
  await renderApp({ api });
  api.state.membership.status = 'suspended';
  await advanceTime(60_000);
  await screen.findAllByText(/suspended/i);

  await openPassLink(pass);

  expect(await screen.findByText('Lake Shore guest pass')).toBeVisible();
});

it('opens a pass of a community that the cached account lacks', async () => {
  const { api } = await renderApp();

  await openPassLink(addPassInSecondCommunity(api));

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

  await openPassLink(pass);
  await screen.findByLabelText('QR code for Maria Lopez');

  expect(api.getRequests('GET /events/stream')).toHaveLength(1);
});

describe('while a form has unsaved input', () => {
  async function renderFormWithInput() {
    const app = await renderApp({ url: '/passes/new' });
    fireEvent.changeText(screen.getByLabelText('Guest name'), 'James');
    return app;
  }

  it('keeps the form beneath a pass of the same community', async () => {
    const { api } = await renderFormWithInput();
    await openPassLink(addGuestPass(api.state));
    await screen.findByLabelText('QR code for Maria Lopez');

    await pressButton('Back');

    expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('James');
  });

  it('keeps the input on Keep editing', async () => {
    const { api } = await renderFormWithInput();

    await openPassLink(addPassInSecondCommunity(api));
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('James');
  });

  it("opens the other community's pass on Discard", async () => {
    const { api } = await renderFormWithInput();

    await openPassLink(addPassInSecondCommunity(api));
    await pressButton('Discard');

    expect(await screen.findByText('Lake Shore guest pass')).toBeVisible();
  });

  it('stays in the current community when the form is closed after Keep editing', async () => {
    const { api, router } = await renderFormWithInput();
    await openPassLink(addPassInSecondCommunity(api));
    await pressButton('Keep editing');

    await pressButton('Back');
    await pressButton('Discard');
    await advanceTime(1_000);

    expect(router.getPathname()).toBe('/');
  });
});
