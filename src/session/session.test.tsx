import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../dev/fake-api';
import { FAKE_SESSION_TOKEN } from '../../dev/fake-api/account';
import { createFakeServices } from '../../test/fake-services';
import { pressButton } from '../../test/press-button';
import { advanceTime, renderApp } from '../../test/render-app';
import { readAsyncStorage } from '../../test/storage';
import { ACCOUNT_QUERY_KEY } from './account';
import { Session } from './session';
import { getResidentPassStorageKey, SESSION_TOKEN_KEY } from './token-storage';

/** Long enough for a refetch of the gates and a write of the persisted cache. */
const REFETCH_AND_PERSIST_MS = 7_000;

/** Opens Home and waits until the cache and the TOTP secret are stored. */
async function renderCachedApp() {
  const app = await renderApp();
  await advanceTime(2_000);
  expect(await readAsyncStorage()).toContain('Main gate');
  expect(
    app.services.secureStorage.items.has(
      getResidentPassStorageKey(app.api.state.membership.id),
    ),
  ).toBe(true);
  return app;
}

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

describe('a 401 response', () => {
  async function receiveUnauthorized() {
    const app = await renderCachedApp();
    app.api.failOperation('GET /gates', {
      status: 401,
      errorCode: 'unauthenticated',
    });
    await advanceTime(REFETCH_AND_PERSIST_MS);
    return app;
  }

  it('signs the user out', async () => {
    const { router } = await receiveUnauthorized();

    expect(router.getPathname()).toBe('/sign-in');
  });

  it('explains the sign-out on the sign-in screen', async () => {
    await receiveUnauthorized();

    expect(screen.getByText(/You've been signed out/)).toBeVisible();
  });

  it('deletes the session token and the TOTP secret', async () => {
    const { services } = await receiveUnauthorized();

    expect([...services.secureStorage.items.keys()]).toEqual([]);
  });

  it('deletes the shared files', async () => {
    const { services } = await receiveUnauthorized();

    expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
  });

  it('dismisses the delivered notifications', async () => {
    const { services } = await receiveUnauthorized();

    expect(services.notifications.dismissAll).toHaveBeenCalled();
  });

  it('deletes the persisted cache', async () => {
    await receiveUnauthorized();

    expect(await readAsyncStorage()).not.toMatch(
      /Main gate|Cedar Ridge|dana@example.org/,
    );
  });
});

describe('a failure other than 401', () => {
  it.each<[string, (api: FakeApi) => void]>([
    [
      'a 503',
      (api) =>
        api.failOperation('GET /me', {
          status: 503,
          errorCode: 'service_unavailable',
        }),
    ],
    ['a timeout', (api) => api.delayOperation('GET /me', 60_000)],
    ['an unreachable server', (api) => (api.isReachable = false)],
  ])('keeps the session after %s', async (_failure, injectFailure) => {
    const { api, router, services } = await renderCachedApp();

    injectFailure(api);
    await advanceTime(80_000);

    expect(router.getPathname()).toBe('/');
    expect(services.secureStorage.items.get(SESSION_TOKEN_KEY)).toBe(
      FAKE_SESSION_TOKEN,
    );
  });

  it('keeps the session when the keychain fails at launch, and uses it once readable', async () => {
    const { api, router, services } = await renderCachedApp();
    router.unmount();
    services.secureStorage.getItem.mockRejectedValue(
      new Error('keychain is locked'),
    );
    await renderApp({ api, services });
    api.state.gates[0].name = 'North gate';

    services.secureStorage.getItem.mockImplementation(
      async (key) => services.secureStorage.items.get(key) ?? null,
    );
    await advanceTime(REFETCH_AND_PERSIST_MS);

    expect(screen.getAllByText('North gate')[0]).toBeVisible();
    expect(
      api.getRequests('GET /gates').at(-1)?.headers.get('Authorization'),
    ).toBe(`Bearer ${FAKE_SESSION_TOKEN}`);
  });
});

describe('a suspension reported by a 403', () => {
  async function receiveSuspension() {
    const app = await renderCachedApp();
    app.api.state.membership.status = 'suspended';
    app.api.failOperation('GET /gates', {
      status: 403,
      errorCode: 'membership_suspended',
    });
    await advanceTime(REFETCH_AND_PERSIST_MS);
    return app;
  }

  it('opens the suspended screen', async () => {
    await receiveSuspension();

    expect(screen.getByText('Your access is suspended')).toBeVisible();
  });

  it("deletes that community's cache and TOTP secret", async () => {
    const { services } = await receiveSuspension();

    expect(await readAsyncStorage()).not.toContain('Main gate');
    expect([...services.secureStorage.items.keys()]).toEqual([
      SESSION_TOKEN_KEY,
    ]);
  });
});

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

describe('loadAccount', () => {
  it('keeps the cached object when only serverTime has changed', async () => {
    jest.useFakeTimers();
    const api = new FakeApi();
    const session = new Session(createFakeServices({ fetch: api.fetch }));
    const firstAccount = await session.loadAccount();
    api.state.clockOffsetMs = 60_000;

    await session.loadAccount();

    expect(session.queryClient.getQueryData(ACCOUNT_QUERY_KEY)).toBe(
      firstAccount,
    );
  });
});

describe('launch', () => {
  it('renders Home from the cache before the server answers', async () => {
    const { api, router, services } = await renderCachedApp();
    router.unmount();
    api.delayOperation('GET /me', 10_000);
    api.delayOperation('GET /gates', 10_000);

    await renderApp({ api, services });

    expect(screen.getAllByText('Main gate')[0]).toBeVisible();
  });

  it('renders Home from the cache while offline, also after a failed refresh', async () => {
    const { api, router, services } = await renderCachedApp();
    api.isReachable = false;
    await advanceTime(REFETCH_AND_PERSIST_MS);
    router.unmount();

    await renderApp({ api, services });

    expect(screen.getByText(/^Offline/)).toBeVisible();
    expect(screen.getAllByText('Main gate')[0]).toBeVisible();
  });

  it('opens Home on reconnection after an offline launch without a cache', async () => {
    const api = new FakeApi();
    api.isReachable = false;
    const { services } = await renderApp({ api });
    await screen.findByText("You're offline");

    act(() => services.network.setConnected(true));

    expect(await screen.findByLabelText('Home')).toBeVisible();
  });

  it('offers Retry after 15 s when no account is cached and the request times out', async () => {
    const api = new FakeApi();
    api.delayOperation('GET /me', 60_000);
    await renderApp({ api });

    await advanceTime(15_100);

    expect(screen.getByText(/That took too long/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('opens Home on Retry when no account is cached and loading it failed', async () => {
    const api = new FakeApi();
    api.failOperation('GET /me', { status: 500, errorCode: 'internal_error' });
    const { user } = await renderApp({ api });
    api.restoreOperation('GET /me');

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByLabelText('Home')).toBeVisible();
  });
});
