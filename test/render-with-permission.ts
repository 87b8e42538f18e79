import { FakeApi } from '../dev/fake-api';
import type { NotificationPermission } from '../src/services';
import { createFakeServices } from './fake-services';
import { advanceTime, renderApp } from './render-app';

interface Options {
  url?: string;
  api?: FakeApi;
  services?: ReturnType<typeof createFakeServices>;
}

/** Launches the app on a phone with this notification permission, and lets it register. */
export async function renderWithPermission(
  permission: NotificationPermission,
  {
    url,
    api = new FakeApi(),
    services = createFakeServices({ fetch: api.fetch }),
  }: Options = {},
) {
  services.notifications.setPermission(permission);
  const app = await renderApp({ url, api, services });
  await advanceTime(10);
  return app;
}
