import { userEvent } from '@testing-library/react-native';
import { act, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { FakeApi } from '../dev/fake-api';
import { FAKE_SESSION_TOKEN } from '../dev/fake-api/account';
import { ServicesProvider } from '../src/services';
import { createSessionStore } from '../src/session/session-store';
import { SESSION_TOKEN_KEY } from '../src/session/token-storage';
import { createFakeServices } from './fake-services';

interface RenderAppOptions {
  url?: string;
  api?: FakeApi;
  /** Pass an earlier render's services to relaunch the app on the same phone. */
  services?: ReturnType<typeof createFakeServices>;
  isSignedIn?: boolean;
}

/** Advances the fake timers, and settles the requests and renders that follow. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes on the fake API. Jest's timers are fake afterwards. */
export async function renderApp({
  url = '/',
  api = new FakeApi(),
  services = createFakeServices({ fetch: api.fetch }),
  isSignedIn = true,
}: RenderAppOptions = {}) {
  if (isSignedIn) {
    await services.secureStorage.setItem(SESSION_TOKEN_KEY, FAKE_SESSION_TOKEN);
    const store = createSessionStore();
    await store.persist.rehydrate();
    store.setState({ isSignedIn });
  }
  // Disconnecting the fake network also makes the API unreachable.
  services.network.setConnected(api.isReachable);
  services.network.addListener((isConnected) => {
    api.isReachable = isConnected;
  });
  const router = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesProvider services={services}>{children}</ServicesProvider>
    ),
  });
  // Each round settles one step: storage, the account, the screen's queries.
  for (let round = 0; round < 3; round += 1) {
    await advanceTime(1);
  }
  return { api, services, router, user: userEvent.setup() };
}
