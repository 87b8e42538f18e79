import { act, screen } from '@testing-library/react-native';
import { router as appRouter } from 'expo-router';

import { FakeApi } from '../../../../dev/fake-api';
import { createEvent } from '../../../../dev/fake-api/activity';
import { advanceTime, renderApp } from '../../../../test/render-app';

describe('route guards', () => {
  it('shows the Residents tab to a manager', async () => {
    await renderApp({ api: new FakeApi({ role: 'manager' }) });

    expect(screen.getByLabelText('Residents')).toBeVisible();
  });

  it.each([
    '/residents',
    '/residents/invite',
    '/settings/community',
    '/gates/new',
    '/sign-in',
    '/no-access',
  ])('redirects a resident from %s to Home', async (url) => {
    const { router } = await renderApp({ url });

    expect(router.getPathname()).toBe('/');
  });

  it('closes a manager screen when the manager is demoted', async () => {
    const { api, router } = await renderApp({
      api: new FakeApi({ role: 'manager' }),
      url: '/residents/invite',
    });

    api.state.membership.role = 'resident';
    await advanceTime(61_000);

    expect(router.getPathname()).toBe('/');
  });
});

describe('fallback screens', () => {
  it('navigates from an unknown link to Home', async () => {
    const { router, user } = await renderApp({ url: '/no/such/route' });

    await user.press(screen.getByRole('button', { name: 'Go to Home' }));

    expect(router.getPathname()).toBe('/');
  });

  it('navigates a signed-out user from an unknown link to Sign-in', async () => {
    const { router, user } = await renderApp({
      url: '/no/such/route',
      isSignedIn: false,
    });

    await user.press(screen.getByRole('button', { name: 'Go to Home' }));

    expect(router.getPathname()).toBe('/sign-in');
  });

  /** An invalid time makes the event screen throw while it renders. */
  async function crashEventScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const app = await renderApp();
    const event = createEvent({ at: 'not a time' });
    app.api.state.events = [event];
    act(() => appRouter.push(`/events/${event.id}`));
    await screen.findByText('Something went wrong');
    app.api.state.events = [];
    return app;
  }

  it('reports a render error', async () => {
    const { services } = await crashEventScreen();

    expect(services.reportError).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'RangeError' }),
    );
  });

  it('navigates from a render error to Home', async () => {
    const { router, user } = await crashEventScreen();

    await user.press(screen.getByRole('button', { name: 'Go to Home' }));

    expect(await screen.findByLabelText('Home')).toBeVisible();
    expect(router.getPathname()).toBe('/');
  });
});
