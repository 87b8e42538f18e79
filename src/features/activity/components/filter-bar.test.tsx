import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createEvent, publishEvent } from '../../../../dev/fake-api/activity';
import { advanceTime, renderApp } from '../../../../test/render-app';

const url = '/activity';

async function selectOption(user, filterName: string, optionName: string) {
  await user.press(
    await screen.findByRole('button', { name: new RegExp(`^${filterName}:`) }),
  );
  await user.press(
    await screen.findByRole('radio', { name: new RegExp(optionName) }),
  );
  await advanceTime(1);
}

function getLastQuery(api: FakeApi) {
  return Object.fromEntries(api.getRequests('GET /events').at(-1).query);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41-08:00') });
});

it.each([
  ['Date', 'Last 7 days', { fromDate: '2027-01-06', toDate: '2027-01-12' }],
  ['Type', 'Declined', { type: 'denied_scan' }],
])(
  'requests the events for %s: %s',
  async (filterName, optionName, expected) => {
    const { api, user } = await renderApp({ url });

    await selectOption(user, filterName, optionName);

    expect(getLastQuery(api)).toEqual(expected);
  },
);

it('requests the events of the selected gate', async () => {
  const { api, user } = await renderApp({ url });

  await selectOption(user, 'Gate', 'Main gate');

  expect(getLastQuery(api)).toEqual({ gateId: api.state.gates[0].id });
});

it('interprets a picked date as a day in the community time zone', async () => {
  const { api, user } = await renderApp({ url });
  await selectOption(user, 'Date', 'Custom range');
  await user.press(screen.getByRole('button', { name: 'From: Jan 6, 2027' }));

  fireEvent(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date('2027-01-02T07:30:00Z'),
  );
  await advanceTime(1);

  expect(getLastQuery(api)).toEqual({
    fromDate: '2027-01-01',
    toDate: '2027-01-12',
  });
});

it('moves the Today filter to the next day at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-12T23:59:30-08:00'));
  const { api, user } = await renderApp({ url });
  await selectOption(user, 'Date', 'Today');

  await advanceTime(61_000);

  expect(getLastQuery(api)).toEqual({
    fromDate: '2027-01-13',
    toDate: '2027-01-13',
  });
});

it('omits a streamed event that does not match the filters', async () => {
  const { api, user } = await renderApp({ url });
  await selectOption(user, 'Type', 'Manual opens');

  publishEvent(api.state, createEvent({ type: 'app_open' }));
  publishEvent(api.state, createEvent({ type: 'manual' }));

  await screen.findByText('Opened at the gate');
  expect(screen.queryByText('You opened the gate')).toBeNull();
});

it('clears the filters from the no-match state', async () => {
  const api = new FakeApi();
  api.state.events = [createEvent({ type: 'app_open' })];
  const { user } = await renderApp({ url, api });
  await selectOption(user, 'Type', 'Declined');

  await user.press(
    await screen.findByRole('button', { name: 'Show all activity' }),
  );

  expect(await screen.findByText('You opened the gate')).toBeVisible();
});

it('offers a resident no member filter', async () => {
  await renderApp({ url });

  await screen.findByRole('button', { name: 'Type: All types' });
  expect(screen.queryByRole('button', { name: /^Resident:/ })).toBeNull();
});

it('moves an active filter to the start of the row', async () => {
  const { user } = await renderApp({ url });

  await selectOption(user, 'Type', 'Declined');

  const [firstChip] = screen.getAllByRole('button', {
    name: /^(Date|Gate|Type):/,
  });
  expect(firstChip).toHaveAccessibleName('Type: Declined');
});
