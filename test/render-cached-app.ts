import { getResidentPassStorageKey } from '../src/session/token-storage';
import { advanceTime, renderApp } from './render-app';
import { readAsyncStorage } from './storage';

/** Long enough for a refetch of the gates and a write of the persisted cache. */
export const REFETCH_AND_PERSIST_MS = 7_000;

/** Opens Home and waits until the cache and the TOTP secret are stored. */
export async function renderCachedApp() {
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
