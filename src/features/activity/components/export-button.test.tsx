import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createEvent } from '../../../../dev/fake-api/activity';
import { advanceTime, renderApp } from '../../../../test/render-app';

const EXPORT_OPERATION = 'GET /events/export';

async function renderActivity() {
  const api = new FakeApi({ role: 'manager' });
  api.state.events = [createEvent({ at: '2027-01-12T17:00:00Z' })];
  const app = await renderApp({ url: '/activity', api });
  await screen.findByText('You opened the gate');
  return app;
}

async function startExport(user) {
  await user.press(screen.getByRole('button', { name: 'Export activity' }));
  await user.press(screen.getByRole('button', { name: 'Export CSV' }));
  await advanceTime(1);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T20:00-08:00') });
});

it("shares the response as a CSV file named for the community's date", async () => {
  const { services, user } = await renderActivity();

  await startExport(user);

  expect(services.sharing.sharedFiles).toEqual([
    {
      name: 'gate-activity-2027-01-12.csv',
      mimeType: 'text/csv',
      text: '2027-01-12T17:00:00Z',
    },
  ]);
});

it('exports with the filters of the list', async () => {
  const { api, user } = await renderActivity();
  await user.press(screen.getByRole('button', { name: /^Date:/ }));
  await user.press(screen.getByRole('radio', { name: 'Today' }));
  await advanceTime(1);

  await startExport(user);

  expect(String(api.getRequests(EXPORT_OPERATION)[0].query)).toBe(
    'fromDate=2027-01-12&toDate=2027-01-12',
  );
});

it('shows a 403 error in the sheet', async () => {
  const { api, user } = await renderActivity();
  api.failOperation(EXPORT_OPERATION, { status: 403, errorCode: 'forbidden' });

  await startExport(user);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not allowed/);
});

it('shows an interrupted download in the sheet', async () => {
  const { services, user } = await renderActivity();
  services.sharing.shareFile.mockRejectedValue(new Error('connection lost'));

  await startExport(user);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /The export didn't finish/,
  );
});

it('aborts the request when Cancel is pressed', async () => {
  const { api, user } = await renderActivity();
  api.delayOperation(EXPORT_OPERATION, 5_000);
  await startExport(user);

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(api.getRequests(EXPORT_OPERATION)[0].signal.aborted).toBe(true);
});

it('is disabled while offline', async () => {
  const { services } = await renderActivity();

  act(() => services.network.setConnected(false));

  expect(
    screen.getByRole('button', { name: 'Export activity' }),
  ).toBeDisabled();
});

it('is not offered to a resident', async () => {
  await renderApp({ url: '/activity' });

  await screen.findByText('No activity yet');
  expect(screen.queryByRole('button', { name: 'Export activity' })).toBeNull();
});
