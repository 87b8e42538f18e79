import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createEvent } from '../../../../dev/fake-api/activity';
import { createGate } from '../../../../dev/fake-api/records';
import { pressButton } from '../../../../test/press-button';
import { advanceTime, renderApp } from '../../../../test/render-app';

const OPEN_OPERATION = 'POST /gates/{gateId}/open';

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

async function selectGate(gateName: string): Promise<void> {
  await pressButton(/^Choose a gate/);
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(gateName) }));
  await advanceTime(1_500);
}

function createApiWithTwoGates(): FakeApi {
  const api = new FakeApi();
  api.state.gates.push(createGate({ name: 'North gate' }));
  return api;
}

describe('Open gate', () => {
  it('shows a disabled "Opening…" while the request is pending', async () => {
    const { api } = await renderApp();
    api.delayOperation(OPEN_OPERATION, 3_000);

    await pressButton('Open gate, Main gate');

    expect(getButton('Opening…, Main gate')).toBeDisabled();
  });

  it('shows "Gate opened" on the button and in a toast', async () => {
    await renderApp();

    await pressButton('Open gate, Main gate');

    expect(screen.getAllByText('Gate opened')).toHaveLength(2);
  });

  it('plays a haptic for the tap and one for the success', async () => {
    const { services } = await renderApp();

    await pressButton('Open gate, Main gate');

    expect(services.haptics.play.mock.calls).toEqual([['impact'], ['success']]);
  });

  it('does not reload the events while the event stream is live', async () => {
    const { api } = await renderApp();
    await advanceTime(100);
    const requestCount = api.getRequests('GET /events').length;

    await pressButton('Open gate, Main gate');

    expect(api.getRequests('GET /events')).toHaveLength(requestCount);
  });

  it('loads the new event while the event stream is down', async () => {
    const api = new FakeApi();
    api.delayOperation('GET /events/stream', 10_000);
    await renderApp({ api });
    api.state.events.push(createEvent());

    await pressButton('Open gate, Main gate');

    expect(await screen.findByText('You opened the gate')).toBeOnTheScreen();
  });

  it('is still disabled 4.9 s after the result', async () => {
    await renderApp();
    await pressButton('Open gate, Main gate');

    await advanceTime(4_900);

    expect(getButton('Gate opened, Main gate')).toBeDisabled();
  });

  it('is enabled again 5 s after the result', async () => {
    await renderApp();
    await pressButton('Open gate, Main gate');

    await advanceTime(5_000);

    expect(getButton('Open gate, Main gate')).toBeEnabled();
  });

  it('sends one request for two taps before the next render', async () => {
    const { api } = await renderApp();
    const button = getButton('Open gate, Main gate');

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(1);

    expect(api.getRequests(OPEN_OPERATION)).toHaveLength(1);
  });

  it('sends requestedAt in server time', async () => {
    const api = new FakeApi();
    api.state.clockOffsetMs = 660_000;
    await renderApp({ api });
    const expectedTimeMs = Date.now() + 660_000;

    await pressButton('Open gate, Main gate');

    const [{ body }] = api.getRequests(OPEN_OPERATION);
    expect(Date.parse(body.requestedAt)).toBeCloseTo(expectedTimeMs, -2);
  });

  it('works while the events and the resident pass are still loading', async () => {
    const api = new FakeApi();
    api.delayOperation('GET /events', 10_000);
    api.delayOperation('GET /me/resident-pass', 10_000);
    await renderApp({ api });

    await pressButton('Open gate, Main gate');

    expect(getButton('Gate opened, Main gate')).toBeOnTheScreen();
  });

  it.each([
    [
      { status: 503, errorCode: 'controller_offline' },
      'Gate controller offline',
    ],
    [{ status: 504, errorCode: 'command_timed_out' }, "Gate didn't respond"],
    [{ status: 502, errorCode: 'command_failed' }, /couldn't open/],
    [{ status: 409, errorCode: 'request_expired' }, /arrived too late/],
    [{ status: 403, errorCode: 'forbidden' }, 'Not allowed'],
    [
      { status: 429, errorCode: 'rate_limited', retryAfterSeconds: 600 },
      /Try again in 10 minutes/,
    ],
  ] as const)('explains the failure %j', async (failure, expectedText) => {
    const { api } = await renderApp();
    api.failOperation(OPEN_OPERATION, failure);

    await pressButton('Open gate, Main gate');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getButton("Didn't open, Main gate")).toBeDisabled();
  });

  it('offers the full-screen pass when no response arrives in 15 s', async () => {
    const { api } = await renderApp();
    api.delayOperation(OPEN_OPERATION, 60_000);
    await pressButton('Open gate, Main gate');
    await advanceTime(15_000);

    await pressButton('Show pass');

    expect(screen.getByText('Hold this up to the scanner')).toBeOnTheScreen();
  });

  it('says that the open is unconfirmed when no response arrives', async () => {
    const { api } = await renderApp();
    api.delayOperation(OPEN_OPERATION, 60_000);
    await pressButton('Open gate, Main gate');

    await advanceTime(15_000);

    expect(
      screen.getByText("Couldn't confirm that it opened"),
    ).toBeOnTheScreen();
  });

  it('shows no cooldown countdown after the request finds the phone offline', async () => {
    const { api } = await renderApp();
    api.isReachable = false;

    await pressButton('Open gate, Main gate');

    expect(screen.queryByText(/^Ready again/)).toBeNull();
  });

  it('removes the advice 30 s after a failure', async () => {
    const { api } = await renderApp();
    api.failOperation(OPEN_OPERATION, {
      status: 502,
      errorCode: 'command_failed',
    });
    await pressButton('Open gate, Main gate');
    expect(screen.getByText(/Try your pass/)).toBeOnTheScreen();

    await advanceTime(30_000);

    expect(screen.queryByText(/Try your pass/)).toBeNull();
  });

  it('does not resend a failed request when the connection returns', async () => {
    const { api } = await renderApp();
    api.isReachable = false;
    await pressButton('Open gate, Main gate');

    api.isReachable = true;
    await advanceTime(10_000);

    expect(getButton('Open gate, Main gate')).toBeEnabled();
    expect(api.getRequests(OPEN_OPERATION)).toEqual([]);
  });

  it('is disabled offline, where the controller status is unknown', async () => {
    const { api } = await renderApp();

    api.isReachable = false;
    await advanceTime(5_100);

    expect(getButton('Open gate, Main gate')).toBeDisabled();
    expect(screen.getByText('Status unknown')).toBeOnTheScreen();
  });
});

describe('controller status', () => {
  it('changes to Offline within 5 s and leaves the button enabled', async () => {
    const { api } = await renderApp();

    api.state.gates[0].controller.status = 'offline';
    await advanceTime(5_100);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(getButton('Open gate, Main gate')).toBeEnabled();
  });

  it('opens the pairing screen of an unpaired gate for a manager', async () => {
    const api = new FakeApi({ role: 'manager' });
    api.state.gates[0].controller = null;
    const { router } = await renderApp({ api });

    await pressButton('Pair');

    expect(router.getPathname()).toBe(`/gates/${api.state.gates[0].id}/pair`);
  });
});

describe('gate selection', () => {
  it('opens the selected gate', async () => {
    const { api } = await renderApp({ api: createApiWithTwoGates() });
    await selectGate('North gate');

    await pressButton('Open gate, North gate');

    expect(api.getRequests(OPEN_OPERATION)).toMatchObject([
      { params: { gateId: api.state.gates[1].id } },
    ]);
  });

  it('names the remembered gate at launch, before the server answers', async () => {
    const { api, services } = await renderApp({ api: createApiWithTwoGates() });
    await selectGate('North gate');
    await advanceTime(1_500);
    screen.unmount();
    api.delayOperation('GET /me', 10_000);
    api.delayOperation('GET /gates', 10_000);

    await renderApp({ api, services });

    expect(getButton('Open gate, North gate')).toBeEnabled();
  });

  it('falls back to the first gate when the selected one is deleted', async () => {
    const { api } = await renderApp({ api: createApiWithTwoGates() });
    await selectGate('North gate');

    api.state.gates.pop();
    await advanceTime(5_100);

    expect(getButton('Open gate, Main gate')).toBeEnabled();
  });

  it("keeps the opened gate's name on the result after another is selected", async () => {
    await renderApp({ api: createApiWithTwoGates() });
    await pressButton('Open gate, Main gate');

    await selectGate('North gate');

    expect(getButton('Gate opened, Main gate')).toBeOnTheScreen();
  });

  it.each([
    ['resident', /once your manager adds it/],
    ['manager', 'Add a gate'],
  ] as const)(
    'tells a %s what to do without a gate',
    async (role, expectedText) => {
      const api = new FakeApi({ role });
      api.state.gates = [];

      await renderApp({ api });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
