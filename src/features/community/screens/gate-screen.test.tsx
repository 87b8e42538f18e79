import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createGate, createId } from '../../../../dev/fake-api/records';
import { advanceTime, renderApp } from '../../../../test/render-app';

/** Longer than the interval at which the gates are refetched. */
const REFETCH_WAIT_MS = 5_100;

type App = Awaited<ReturnType<typeof renderApp>>;

function renderGate(gate = createGate()): Promise<App> {
  const api = new FakeApi({ role: 'manager' });
  api.state.gates = [gate];
  return renderApp({ api, url: `/gates/${gate.id}` });
}

async function pressSave({ user }: App) {
  await user.press(screen.getByRole('button', { name: 'Save changes' }));
  await advanceTime(10);
}

async function confirmAction({ user }: App, label: string) {
  await user.press(screen.getByText(label));
  await user.press(screen.getByLabelText(label));
  await advanceTime(10);
}

describe('GateScreen', () => {
  it('renames the gate', async () => {
    const app = await renderGate();

    await app.user.paste(screen.getByLabelText('Gate name'), 'North gate');
    await pressSave(app);

    expect(screen.getByRole('heading', { name: 'North gate' })).toBeVisible();
  });

  it("merges another manager's change into the unedited fields", async () => {
    const gate = createGate();
    const { user } = await renderGate(gate);
    await user.paste(screen.getByLabelText('Gate name'), 'North gate');

    Object.assign(gate, { name: 'South gate', openSeconds: 20 });
    await advanceTime(REFETCH_WAIT_MS);

    expect(screen.getByLabelText('Open duration')).toHaveDisplayValue('20');
    expect(screen.getByLabelText('Gate name')).toHaveDisplayValue('North gate');
  });

  it('sends only the edited field', async () => {
    const app = await renderGate();

    await app.user.paste(screen.getByLabelText('Gate name'), 'North gate');
    await pressSave(app);

    expect(app.api.getRequests('PATCH /gates/{gateId}')[0]?.body).toEqual({
      name: 'North gate',
    });
  });

  it.each(['3', '60'])('saves openSeconds %s', async (text) => {
    const app = await renderGate();

    await app.user.paste(screen.getByLabelText('Open duration'), text);
    await pressSave(app);

    expect(app.api.state.gates[0]?.openSeconds).toBe(Number(text));
  });

  it.each(['2', '61'])(
    'rejects openSeconds %s without a request',
    async (text) => {
      const app = await renderGate();

      await app.user.paste(screen.getByLabelText('Open duration'), text);
      await pressSave(app);

      expect(screen.getByText('Enter a number from 3 to 60.')).toBeVisible();
      expect(app.api.getRequests('PATCH /gates/{gateId}')).toHaveLength(0);
    },
  );

  it('shows when an offline controller was last seen', async () => {
    const lastSeenAt = new Date(Date.now() - 12.5 * 60_000).toISOString();
    await renderGate(
      createGate({
        controller: {
          id: createId(),
          status: 'offline',
          lastSeenAt,
          firmwareVersion: '1.0.0',
        },
      }),
    );

    expect(screen.getByText('Offline')).toBeVisible();
    expect(screen.getByText('12 min ago')).toBeVisible();
  });

  it('offers pairing after the controller is unpaired', async () => {
    const app = await renderGate();

    await confirmAction(app, 'Unpair controller');

    expect(app.api.state.gates[0]?.controller).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Pair controller' }),
    ).toBeVisible();
  });

  it('returns to Settings after a deletion, also with an unsaved edit', async () => {
    const app = await renderGate();
    await app.user.paste(screen.getByLabelText('Gate name'), 'North gate');

    await confirmAction(app, 'Delete gate');

    expect(app.api.state.gates).toEqual([]);
    expect(app.router.getPathname()).toBe('/settings');
  });

  it('shows the not-found state when another manager deletes the gate', async () => {
    const { api } = await renderGate();

    api.state.gates = [];
    await advanceTime(REFETCH_WAIT_MS);

    expect(screen.getByText('Gate not found')).toBeVisible();
  });
});
