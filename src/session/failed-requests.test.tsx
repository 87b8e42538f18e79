import { screen } from '@testing-library/react-native';

import type { FakeApi } from '../../dev/fake-api';
import { FAKE_SESSION_TOKEN } from '../../dev/fake-api/account';
import { advanceTime, renderApp } from '../../test/render-app';
import {
  REFETCH_AND_PERSIST_MS,
  renderCachedApp,
} from '../../test/render-cached-app';
import { readAsyncStorage } from '../../test/storage';
import { SESSION_TOKEN_KEY } from './token-storage';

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
