import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../test/render-app';
import { reportServerUnreachable } from './connectivity';

describe('useConnectivityMonitor', () => {
  it('waits for the probe interval after a single failed request', async () => {
    const { api } = await renderApp();

    act(() => reportServerUnreachable());
    await advanceTime(1_000);

    expect(api.getRequests('GET /health')).toHaveLength(0);
  });

  it('ends the offline state when the server is reachable again', async () => {
    const { api } = await renderApp();
    api.isReachable = false;
    await advanceTime(6_000);
    await screen.findByText(/^Offline/);

    api.isReachable = true;
    await advanceTime(3_000);

    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  it('ends the offline state before the probe interval when the network reconnects', async () => {
    const { services } = await renderApp();
    act(() => services.network.setConnected(false));
    await screen.findByText(/^Offline/);

    act(() => services.network.setConnected(true));
    await advanceTime(100);

    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  it('stays offline while the network is connected and the server is unreachable', async () => {
    const { api, services } = await renderApp();
    act(() => services.network.setConnected(false));

    act(() => services.network.setConnected(true));
    api.isReachable = false;
    await advanceTime(5_000);

    expect(screen.getByText(/^Offline/)).toBeVisible();
  });
});
