import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { renderApp } from '../../../../test/render-app';
import { getDeviceTimeZone } from '../time-zones';

type App = Awaited<ReturnType<typeof renderApp>>;

const unavailable = { status: 503, errorCode: 'service_unavailable' } as const;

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

async function reachPairingStep(app: App) {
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
    app.api.failOperation('POST /communities', unavailable);

    await submitCommunity(app);

    expect(await screen.findByText(/unavailable right now/)).toBeVisible();
    expect(screen.getByLabelText('Community name')).toHaveDisplayValue(
      'Oak Hollow',
    );
  });

  it('creates one community when loading the account fails and is retried', async () => {
    const app = await renderSetup();
    app.api.failOperation('GET /me', unavailable);
    await submitCommunity(app);
    await screen.findByText(/unavailable right now/);

    app.api.restoreOperation('GET /me');
    await app.user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByText('Add your first gate')).toBeVisible();
    expect(app.api.getRequests('POST /communities')).toHaveLength(1);
  });

  it('adds the gate to the new community when the user has another', async () => {
    const app = await renderApp({ url: '/setup' });

    await reachPairingStep(app);

    const [request] = app.api.getRequests('POST /gates');
    expect(request?.headers.get('X-Community-Id')).toBe(
      app.api.state.memberships[1]?.communityId,
    );
  });

  it('opens Home when pairing is skipped', async () => {
    const app = await renderSetup();
    await reachPairingStep(app);

    await app.user.press(screen.getByRole('button', { name: 'Skip' }));

    expect(app.router.getPathname()).toBe('/');
  });
});
