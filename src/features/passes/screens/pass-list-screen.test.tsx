import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createEvent, publishEvent } from '../../../../dev/fake-api/activity';
import { addGuestPass } from '../../../../dev/fake-api/passes';
import { advanceTime, renderApp } from '../../../../test/render-app';

const url = '/passes';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41-08:00') });
});

it('shows the empty state to a member without passes', async () => {
  await renderApp({ url });

  expect(await screen.findByText('No guest passes yet')).toBeVisible();
});

it('shows the guest name, expiry and use count of a pass', async () => {
  const api = new FakeApi();
  addGuestPass(api.state, {
    usedCount: 1,
    expiresAt: '2027-01-12T18:00-08:00',
  });

  await renderApp({ url, api });

  expect(
    await screen.findByRole('button', { name: /Maria Lopez/ }),
  ).toHaveTextContent(/Expires today, 6:00 PM1\/2/);
});

it('lists valid passes before upcoming ones', async () => {
  const api = new FakeApi();
  addGuestPass(api.state, { guestName: 'Valid guest' });
  addGuestPass(api.state, {
    guestName: 'Later guest',
    startsAt: '2027-01-12T16:00-08:00',
  });

  await renderApp({ url, api });

  const texts = await screen.findAllByText(/^(Valid now|Upcoming|\w+ guest)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Valid now',
    'Valid guest',
    'Upcoming',
    'Later guest',
  ]);
});

it.each([
  ['exhausted', 'Expired', /^Used up/],
  ['revoked', 'Revoked', /^Revoked Jan 12/],
] as const)(
  'lists a pass with status %s under %s',
  async (status, segment, expectedSummary) => {
    const api = new FakeApi();
    addGuestPass(api.state, { status, revokedAt: '2027-01-12T09:00-08:00' });
    const { user } = await renderApp({ url, api });

    await user.press(screen.getByRole('tab', { name: segment }));

    expect(await screen.findByText(expectedSummary)).toBeVisible();
  },
);

it('lists a pass outside its weekly schedule under Off hours', async () => {
  const api = new FakeApi();
  addGuestPass(api.state, {
    schedule: { weekdays: [5], startTime: '08:00', endTime: '12:00' },
  });

  await renderApp({ url, api });

  expect(await screen.findByText('Off hours')).toBeVisible();
});

it('adds a pass within 15 s of its creation on another phone', async () => {
  const { api } = await renderApp({ url });
  await screen.findByText('No guest passes yet');
  addGuestPass(api.state);

  await advanceTime(15_000);

  expect(await screen.findByText('Maria Lopez')).toBeVisible();
});

it('removes a pass from Active when its expiry passes', async () => {
  const api = new FakeApi();
  addGuestPass(api.state, { expiresAt: '2027-01-12T09:41:05-08:00' });
  await renderApp({ url, api });
  await screen.findByText('Expires in 1 min');

  await advanceTime(10_000);

  expect(screen.getByText('No active passes')).toBeVisible();
});

it('updates the use count when a scan is streamed', async () => {
  const api = new FakeApi();
  const pass = addGuestPass(api.state);
  await renderApp({ url, api });
  await screen.findByText('0/2');

  pass.usedCount = 1;
  publishEvent(api.state, createEvent({ type: 'guest_scan', passId: pass.id }));

  expect(await screen.findByText('1/2')).toBeVisible();
});

it('removes a pass that a manager revoked when the list is shown again', async () => {
  const api = new FakeApi();
  const pass = addGuestPass(api.state);
  const { user } = await renderApp({ url, api });
  await user.press(await screen.findByText('Maria Lopez'));
  pass.status = 'revoked';

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('No active passes')).toBeVisible();
});

it('requests the next page at the end of the list', async () => {
  const api = new FakeApi();
  Array.from({ length: 51 }, () =>
    addGuestPass(api.state, { status: 'expired' }),
  );
  const { user } = await renderApp({ url, api });
  await user.press(screen.getByRole('tab', { name: 'Expired' }));
  const [firstRow] = await screen.findAllByText('Maria Lopez');

  fireEvent(firstRow, 'endReached');
  await advanceTime(1);

  expect(api.getRequests('GET /passes').at(-1)?.query.get('cursor')).toBe('50');
});

it('shows the no-match state for a search without results', async () => {
  const api = new FakeApi();
  addGuestPass(api.state);
  await renderApp({ url, api });

  fireEvent.changeText(screen.getByLabelText('Search guests'), 'Okafor');

  expect(
    await screen.findByText('No active pass matches “Okafor”.'),
  ).toBeVisible();
});

it('loads the list when Retry follows a failure', async () => {
  const api = new FakeApi();
  addGuestPass(api.state);
  api.failOperation('GET /passes', {
    status: 500,
    errorCode: 'internal_error',
  });
  const { user } = await renderApp({ url, api });
  api.restoreOperation('GET /passes');

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Maria Lopez')).toBeVisible();
});

it("shows a manager everyone's passes with their hosts", async () => {
  const api = new FakeApi({ role: 'manager' });
  addGuestPass(api.state, {
    membershipId: 'other',
    hostName: 'Sam Patel',
    hostUnit: '22',
  });
  const { user } = await renderApp({ url, api });

  await user.press(screen.getByRole('button', { name: 'Whose passes: Mine' }));
  await user.press(screen.getByRole('radio', { name: /Everyone/ }));

  expect(await screen.findByText('Sam Patel · Unit 22')).toBeVisible();
});

it('offers a resident no scope picker', async () => {
  await renderApp({ url });

  expect(screen.queryByRole('button', { name: /Whose passes/ })).toBeNull();
});

describe('while offline', () => {
  async function renderOfflineList() {
    const api = new FakeApi();
    addGuestPass(api.state, { guestName: 'Maria Lopez' });
    addGuestPass(api.state, { guestName: 'James Okafor' });
    const app = await renderApp({ url, api });
    await screen.findByText('Maria Lopez');
    act(() => app.services.network.setConnected(false));
    await screen.findByText(/^Offline/);
    return app;
  }

  it('disables New pass', async () => {
    await renderOfflineList();

    expect(screen.getByRole('button', { name: 'New pass' })).toBeDisabled();
  });

  it('searches the cached list', async () => {
    await renderOfflineList();

    fireEvent.changeText(screen.getByLabelText('Search guests'), 'okafor');
    await advanceTime(500);

    expect(screen.getByText('James Okafor')).toBeVisible();
    expect(screen.queryByText('Maria Lopez')).toBeNull();
  });

  it('shows the code of a pass that was never opened', async () => {
    const { user } = await renderOfflineList();

    await user.press(screen.getByText('Maria Lopez'));

    expect(
      await screen.findByLabelText('QR code for Maria Lopez'),
    ).toBeVisible();
  });
});
