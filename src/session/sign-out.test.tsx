import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../dev/fake-api';
import { FAKE_SESSION_TOKEN } from '../../dev/fake-api/account';
import { pressButton } from '../../test/press-button';
import { advanceTime, renderApp } from '../../test/render-app';
import { REFETCH_AND_PERSIST_MS } from '../../test/render-cached-app';
import { readAsyncStorage } from '../../test/storage';

/** Opens the screen for uninvited users, which has a Sign out action. */
async function openSignOutSheet() {
  const api = new FakeApi();
  api.state.memberships = [];
  const app = await renderApp({ api });
  await app.user.press(screen.getByRole('button', { name: 'Sign out' }));
  async function confirmSignOut(): Promise<void> {
    await app.user.press(
      screen.getAllByRole('button', { name: 'Sign out' })[1],
    );
    await advanceTime(100);
  }
  return { ...app, confirmSignOut };
}

describe('sign-out', () => {
  it('ends the session on the server and deletes its token', async () => {
    const { api, services, confirmSignOut } = await openSignOutSheet();

    await confirmSignOut();

    expect(
      api.getRequests('POST /auth/sign-out')[0].headers.get('Authorization'),
    ).toBe(`Bearer ${FAKE_SESSION_TOKEN}`);
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('opens sign-in at once while offline', async () => {
    const { router, services, confirmSignOut } = await openSignOutSheet();
    act(() => services.network.setConnected(false));

    await confirmSignOut();

    expect(router.getPathname()).toBe('/sign-in');
  });

  it('ends the session on the server after reconnecting', async () => {
    const { api, services, confirmSignOut } = await openSignOutSheet();
    act(() => services.network.setConnected(false));
    await confirmSignOut();

    act(() => services.network.setConnected(true));
    await advanceTime(100);
    await advanceTime(100);

    expect(api.getRequests('POST /auth/sign-out')).toHaveLength(1);
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('repeats the request at the next launch when the app exits before the response', async () => {
    const { api, router, services, confirmSignOut } = await openSignOutSheet();
    api.delayOperation('POST /auth/sign-out', 10_000);
    await confirmSignOut();
    router.unmount();

    await renderApp({ api, services, isSignedIn: false });

    expect(api.getRequests('POST /auth/sign-out')).toHaveLength(2);
  });

  it('does not persist a response that arrives afterwards', async () => {
    const { api, confirmSignOut } = await openSignOutSheet();
    api.delayOperation('GET /me', 5_000);
    await pressButton('Check again');

    await confirmSignOut();
    await advanceTime(REFETCH_AND_PERSIST_MS);

    expect(await readAsyncStorage()).not.toContain('dana@example.org');
  });

  it('shows no session-ended notice', async () => {
    const { confirmSignOut } = await openSignOutSheet();

    await confirmSignOut();

    expect(screen.queryByText(/You've been signed out/)).toBeNull();
  });
});
