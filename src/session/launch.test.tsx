import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../dev/fake-api';
import { advanceTime, renderApp } from '../../test/render-app';
import {
  REFETCH_AND_PERSIST_MS,
  renderCachedApp,
} from '../../test/render-cached-app';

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
