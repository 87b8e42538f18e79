import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createGate, createId } from '../../../../dev/fake-api/records';
import { advanceTime, renderApp } from '../../../../test/render-app';

/** Longer than the interval at which the gates are refetched. */
const REFETCH_WAIT_MS = 5_100;
const REQUEST_TIMEOUT_MS = 15_000;

type App = Awaited<ReturnType<typeof renderApp>>;

async function renderPairing(gate = createGate({ controller: null })) {
  const api = new FakeApi({ role: 'manager' });
  api.state.gates = [gate];
  return { gate, ...(await renderApp({ api, url: `/gates/${gate.id}/pair` })) };
}

async function enterCode({ user }: App, code = '7KQ4M2XD') {
  await user.paste(screen.getByLabelText('Pairing code'), code);
  await advanceTime(10);
}

async function openScanner({ user }: App) {
  await user.press(screen.getByText('Scan the code instead'));
  return screen.getByTestId('code-scanner');
}

async function pairOfflineController() {
  const app = await renderPairing();
  await enterCode(app);
  app.gate.controller = {
    id: createId(),
    status: 'offline',
    lastSeenAt: null,
    firmwareVersion: null,
  };
  await advanceTime(REFETCH_WAIT_MS);
  return app;
}

describe('PairControllerScreen', () => {
  it('pairs as soon as the eighth character is entered', async () => {
    const app = await renderPairing();

    await enterCode(app, '7kq4-m2xd');

    expect(screen.getByText('Controller paired')).toBeVisible();
    expect(app.api.getRequests('POST /controllers/pair')).toMatchObject([
      { body: { gateId: app.gate.id, pairingCode: '7KQ4M2XD' } },
    ]);
  });

  it('keeps a code that the server rejects', async () => {
    const app = await renderPairing();
    app.api.failOperation('POST /controllers/pair', {
      status: 400,
      errorCode: 'invalid_pairing_code',
    });

    await enterCode(app);

    expect(screen.getByText(/That code didn't match/)).toBeVisible();
    expect(screen.getByDisplayValue('7KQ4M2XD')).toBeOnTheScreen();
  });

  it.each([
    ['7KQ4', /Enter all 8 characters/],
    ['7KQ4M2XO', /never contain 0, O, 1, I or L/],
  ])('rejects %s without a request', async (code, expectedError) => {
    const app = await renderPairing();

    await enterCode(app, code);
    await app.user.press(screen.getByRole('button', { name: 'Pair' }));

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(app.api.getRequests('POST /controllers/pair')).toHaveLength(0);
  });

  it('shows the Retry-After delay of a 429 response', async () => {
    const app = await renderPairing();
    app.api.failOperation('POST /controllers/pair', {
      status: 429,
      errorCode: 'rate_limited',
      retryAfterSeconds: 600,
    });

    await enterCode(app);

    expect(screen.getByText(/Try again in 10 minutes/)).toBeVisible();
  });

  it('shows the result of a pairing whose response timed out', async () => {
    const app = await renderPairing();
    app.api.delayOperation('POST /controllers/pair', 2 * REQUEST_TIMEOUT_MS);
    await enterCode(app);
    await advanceTime(REQUEST_TIMEOUT_MS);
    await screen.findByText(/took too long/);

    app.api.state.gates = [createGate({ id: app.gate.id })];
    await advanceTime(REFETCH_WAIT_MS);

    expect(screen.getByText('Controller paired')).toBeVisible();
  });

  it('pairs with a scanned code', async () => {
    const app = await renderPairing();

    fireEvent(await openScanner(app), 'scan', '7KQ4M2XD');

    expect(await screen.findByText('Controller paired')).toBeVisible();
  });

  it('keeps scanning after a QR code that is not a pairing code', async () => {
    const app = await renderPairing();

    fireEvent(await openScanner(app), 'scan', 'https://example.org');

    expect(screen.getByText(/isn't a pairing code/)).toBeVisible();
    expect(screen.getByTestId('code-scanner')).toBeOnTheScreen();
  });

  it('returns from the scanner to the code field', async () => {
    const app = await renderPairing();
    await openScanner(app);

    await app.user.press(screen.getByText('Type the code instead'));

    expect(screen.getByLabelText('Pairing code')).toBeOnTheScreen();
  });

  it('offers the system settings when the camera is denied', async () => {
    const app = await renderPairing();

    fireEvent(await openScanner(app), 'permissionDenied');
    await app.user.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(app.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('shows the waiting state while the paired controller is not connected', async () => {
    await pairOfflineController();

    expect(screen.getByText('Waiting for the controller…')).toBeVisible();
  });

  it('reports the controller as offline after 20 s without a connection', async () => {
    await pairOfflineController();

    await advanceTime(15_000);

    expect(screen.getByText('Paired, but offline')).toBeVisible();
  });

  it('warns that pairing replaces the current controller', async () => {
    await renderPairing(createGate());

    expect(screen.getByText(/unpaired as soon as you pair/)).toBeVisible();
  });
});
