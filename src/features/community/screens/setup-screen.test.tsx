import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { advanceTime, renderApp } from '../../../../test/render-app';
import { getDeviceTimeZone } from '../time-zones';

type App = Awaited<ReturnType<typeof renderApp>>;

const REQUEST_TIMEOUT_MS = 15_000;

const unavailableFailure = {
  status: 503,
  errorCode: 'service_unavailable',
} as const;

function renderSetup(): Promise<App> {
  const api = new FakeApi();
  api.state.memberships = [];
  api.state.gates = [];
  return renderApp({ api, url: '/setup' });
}

async function submitCommunity({ user }: App, name = 'Oak Hollow') {
  await user.paste(screen.getByLabelText('Community name'), name);
  await user.press(screen.getByRole('button', { name: 'Continue' }));
}

async function navigateToPairingStep(app: App) {
  await submitCommunity(app);
  await app.user.press(await screen.findByRole('button', { name: 'Add gate' }));
  await screen.findByText('Enter the pairing code');
}

describe('SetupScreen', () => {
  it("creates the community in the phone's time zone", async () => {
    const app = await renderSetup();

    await submitCommunity(app, ' Oak Hollow ');

    expect(await screen.findByText('Add your first gate')).toBeVisible();
    expect(app.api.getRequests('POST /communities')).toMatchObject([
      { body: { name: 'Oak Hollow', timezone: getDeviceTimeZone() } },
    ]);
  });

  it('rejects a blank name without a request', async () => {
    const app = await renderSetup();

    await submitCommunity(app, '  ');

    expect(
      await screen.findByText("Enter your community's name."),
    ).toBeVisible();
    expect(app.api.getRequests('POST /communities')).toHaveLength(0);
  });

  it('keeps the name when the request fails', async () => {
    const app = await renderSetup();
    app.api.failOperation('POST /communities', unavailableFailure);

    await submitCommunity(app);

    expect(await screen.findByText(/unavailable right now/)).toBeVisible();
    expect(screen.getByLabelText('Community name')).toHaveDisplayValue(
      'Oak Hollow',
    );
  });

  it('creates one community when loading the account fails and is retried', async () => {
    const app = await renderSetup();
    app.api.failOperation('GET /me', unavailableFailure);
    await submitCommunity(app);
    await screen.findByText(/unavailable right now/);

    app.api.restoreOperation('GET /me');
    await app.user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByText('Add your first gate')).toBeVisible();
    expect(app.api.state.memberships).toHaveLength(1);
  });

  it('sends the same id again after a timeout', async () => {
    const app = await renderSetup();
    app.api.delayOperation('POST /communities', 2 * REQUEST_TIMEOUT_MS);
    await submitCommunity(app);
    await advanceTime(REQUEST_TIMEOUT_MS);
    await screen.findByText(/took too long/);

    await submitCommunity(app);

    const [first, second] = app.api.getRequests('POST /communities');
    expect(first?.body.id).toEqual(expect.any(String));
    expect(second?.body.id).toBe(first?.body.id);
  });

  it('stores a name that was edited before the retry', async () => {
    const app = await renderSetup();
    app.api.failOperation('GET /me', unavailableFailure);
    await submitCommunity(app, 'Oak Holow');
    await screen.findByText(/unavailable right now/);
    app.api.restoreOperation('GET /me');

    await submitCommunity(app, 'Oak Hollow');

    await screen.findByText('Add your first gate');
    expect(app.api.state.memberships).toMatchObject([
      { community: { name: 'Oak Hollow' } },
    ]);
  });

  it('adds the gate to the new community when the user has another', async () => {
    const app = await renderApp({ url: '/setup' });

    await navigateToPairingStep(app);

    const [request] = app.api.getRequests('POST /gates');
    expect(request?.headers.get('X-Community-Id')).toBe(
      app.api.state.memberships[1]?.communityId,
    );
  });

  it('opens Home when pairing is skipped', async () => {
    const app = await renderSetup();
    await navigateToPairingStep(app);

    await app.user.press(screen.getByRole('button', { name: 'Skip' }));

    expect(app.router.getPathname()).toBe('/');
  });
});
