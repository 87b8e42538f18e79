import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createGate } from '../../../../dev/fake-api/records';
import { advanceTime, renderApp } from '../../../../test/render-app';

const REQUEST_TIMEOUT_MS = 15_000;

type App = Awaited<ReturnType<typeof renderApp>>;

function renderNewGateForm(): Promise<App> {
  const api = new FakeApi({ role: 'manager' });
  api.state.gates = [];
  return renderApp({ api, url: '/gates/new' });
}

async function submitGate({ user }: App, name: string) {
  await user.paste(screen.getByLabelText('Gate name'), name);
  await user.press(screen.getByRole('button', { name: 'Add gate' }));
}

/** The server stores the gate, and its response does not arrive before the timeout. */
async function submitGateWithLostResponse(app: App, name: string) {
  app.api.delayOperation('POST /gates', 2 * REQUEST_TIMEOUT_MS);
  await submitGate(app, name);
  await advanceTime(REQUEST_TIMEOUT_MS);
  await screen.findByText(/took too long/);
  const [request] = app.api.getRequests('POST /gates');
  app.api.state.gates.push(createGate({ ...request?.body, controller: null }));
  app.api.restoreOperation('POST /gates');
}

describe('NewGateScreen', () => {
  it('continues to pairing after the gate is added', async () => {
    const app = await renderNewGateForm();

    await submitGate(app, 'North gate');

    expect(await screen.findByText(/controller at North gate/)).toBeVisible();
  });

  it('rejects an empty name without a request', async () => {
    const app = await renderNewGateForm();

    await submitGate(app, '');

    expect(
      await screen.findByText('Enter a name for this gate.'),
    ).toBeVisible();
    expect(app.api.getRequests('POST /gates')).toHaveLength(0);
  });

  it('creates one gate when a request times out and is retried', async () => {
    const app = await renderNewGateForm();
    await submitGateWithLostResponse(app, 'North gate');

    await submitGate(app, 'North gate');

    await screen.findByText('Enter the pairing code');
    expect(app.api.state.gates).toHaveLength(1);
  });

  it('stores a name that was edited before the retry', async () => {
    const app = await renderNewGateForm();
    await submitGateWithLostResponse(app, 'Nort gate');

    await submitGate(app, 'North gate');

    await screen.findByText('Enter the pairing code');
    expect(app.api.state.gates).toMatchObject([{ name: 'North gate' }]);
  });
});
