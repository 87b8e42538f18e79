import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { addGuestPass } from '../../../../dev/fake-api/passes';
import { pressButton } from '../../../../test/press-button';
import { advanceTime, renderApp } from '../../../../test/render-app';

const url = '/passes/new';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41-08:00') });
});

function toUtc(localTime: string): string {
  return new Date(`${localTime}-08:00`).toISOString();
}

function enterGuestName(guestName = 'Maria Lopez'): void {
  fireEvent.changeText(screen.getByLabelText('Guest name'), guestName);
}

async function pickTime(buttonName: RegExp, instant: string): Promise<void> {
  await pressButton(buttonName);
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date(instant),
  );
  await advanceTime(1);
}

function getSentBody(api: FakeApi) {
  return api.getRequests('POST /passes').at(-1)?.body;
}

it('shows Pass detail after saving', async () => {
  await renderApp({ url });

  enterGuestName();
  await pressButton('Create pass');

  expect(await screen.findByLabelText('QR code for Maria Lopez')).toBeVisible();
});

it.each([
  [
    'Visitor',
    { expiresAt: toUtc('2027-01-13T09:41'), maxUses: 2, schedule: null },
  ],
  [
    'Delivery',
    { expiresAt: toUtc('2027-01-12T13:41'), maxUses: 2, schedule: null },
  ],
  [
    'Party',
    { expiresAt: toUtc('2027-01-12T15:41'), maxUses: null, schedule: null },
  ],
  [
    'Regular',
    {
      expiresAt: toUtc('2027-02-11T09:41'),
      maxUses: null,
      schedule: { weekdays: [1, 2, 3, 4, 5] },
    },
  ],
])('saves the limits of the %s preset', async (presetName, expected) => {
  const { api, user } = await renderApp({ url });

  enterGuestName();
  await user.press(screen.getByRole('radio', { name: new RegExp(presetName) }));
  await pressButton('Create pass');

  expect(getSentBody(api)).toMatchObject(expected);
});

it("fills the Visitor preset from the community's settings", async () => {
  const api = new FakeApi();
  Object.assign(api.state.membership.community, {
    defaultPassHours: 48,
    maxPassUses: 1,
  });

  await renderApp({ url, api });

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /Visitor2 days · 1 use$/,
  );
});

it('fills the name from a recent guest chip', async () => {
  const api = new FakeApi();
  addGuestPass(api.state, { guestName: 'James Okafor', status: 'expired' });
  await renderApp({ url, api });

  await pressButton('Recent guest: James Okafor');

  expect(screen.getByLabelText('Guest name')).toHaveDisplayValue(
    'James Okafor',
  );
});

it('keeps the duration when the start moves', async () => {
  const { api } = await renderApp({ url });

  enterGuestName();
  await pickTime(/^Starts/, toUtc('2027-01-16T16:00'));
  await pressButton('Create pass');

  expect(getSentBody(api)).toMatchObject({
    startsAt: toUtc('2027-01-16T16:00'),
    expiresAt: toUtc('2027-01-17T16:00'),
  });
});

it('omits startsAt after Start now', async () => {
  const { api } = await renderApp({ url });
  enterGuestName();
  await pickTime(/^Starts/, toUtc('2027-01-16T16:00'));

  await pressButton('Start now');
  await pressButton('Create pass');

  expect(getSentBody(api)).not.toHaveProperty('startsAt');
});

it('moves the expiry back after Start now', async () => {
  const { api } = await renderApp({ url });
  enterGuestName();
  await pickTime(/^Starts/, toUtc('2027-01-16T16:00'));

  await pressButton('Start now');
  await pressButton('Create pass');

  expect(getSentBody(api)?.expiresAt).toBe(toUtc('2027-01-13T09:41'));
});

it("opens the picker in the community's time zone", async () => {
  await renderApp({ url });

  await pressButton(/^Expires/);

  expect(screen.getByTestId('date-time-picker')).toHaveProp(
    'timeZone',
    'America/Los_Angeles',
  );
});

it('saves a typed use limit', async () => {
  const { api } = await renderApp({ url });

  enterGuestName();
  fireEvent.changeText(screen.getByLabelText('Use limit'), '25');
  await pressButton('Create pass');

  expect(getSentBody(api)?.maxUses).toBe(25);
});

it('saves an edited weekly schedule', async () => {
  const { api, user } = await renderApp({ url });
  enterGuestName();
  await user.press(screen.getByRole('radio', { name: /Regular/ }));

  await user.press(screen.getByRole('checkbox', { name: 'Monday' }));
  await user.press(screen.getByRole('checkbox', { name: 'Saturday' }));
  await pickTime(/^Until/, '2027-01-12T12:30Z');
  await pressButton('Create pass');

  expect(getSentBody(api)?.schedule).toEqual({
    weekdays: [2, 3, 4, 5, 6],
    startTime: '08:00',
    endTime: '12:30',
  });
});

it('clears an expiry error once a preset fixes the expiry', async () => {
  const { user } = await renderApp({ url });
  await pickTime(/^Expires/, toUtc('2027-01-12T08:00'));
  await screen.findByText('Pick an expiry after the start time.');

  await user.press(screen.getByRole('radio', { name: /Delivery/ }));

  expect(screen.queryByText('Pick an expiry after the start time.')).toBeNull();
});

it('keeps the input and shows the reason when the active pass limit is reached', async () => {
  const { api } = await renderApp({ url });
  api.failOperation('POST /passes', {
    status: 409,
    errorCode: 'pass_limit_reached',
  });

  enterGuestName();
  await pressButton('Create pass');

  expect(
    await screen.findByText(/reached the limit of active passes/),
  ).toBeVisible();
  expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('Maria Lopez');
});

it('shows the new limit inline when the community lowered it while the form was open', async () => {
  const { api } = await renderApp({ url });
  api.state.membership.community.maxPassUses = 5;
  api.failOperation('POST /passes', {
    status: 400,
    errorCode: 'validation_failed',
    errors: [{ field: 'maxUses', errorCode: 'too_big' }],
  });

  enterGuestName();
  fireEvent.changeText(screen.getByLabelText('Use limit'), '25');
  await pressButton('Create pass');

  expect(await screen.findByText('Enter a number from 1 to 5.')).toBeVisible();
});

describe('after a timeout of a request that the server stored', () => {
  async function renderTimedOutForm() {
    const { api } = await renderApp({ url });
    api.delayOperation('POST /passes', 60_000);
    enterGuestName();
    await pressButton('Create pass');
    await advanceTime(15_000);
    api.restoreOperation('POST /passes');
    addGuestPass(api.state, { id: getSentBody(api)?.id });
    await screen.findByRole('button', { name: 'Retry', disabled: false });
    return api;
  }

  it('creates no second pass on Retry', async () => {
    const api = await renderTimedOutForm();

    await pressButton('Retry');
    await screen.findByLabelText('QR code for Maria Lopez');

    expect(api.state.passes).toHaveLength(1);
  });

  it('saves changes that were made before Retry', async () => {
    await renderTimedOutForm();

    enterGuestName('Maria Lopez-Reyes');
    await pressButton('Retry');

    expect(
      await screen.findByLabelText('QR code for Maria Lopez-Reyes'),
    ).toBeVisible();
  });
});

describe('leaving with typed text', () => {
  async function renderDiscardPrompt() {
    const app = await renderApp({ url: '/passes' });
    await pressButton('New pass');
    enterGuestName();
    await pressButton('Back');
    return app;
  }

  it('keeps the text on Keep editing', async () => {
    await renderDiscardPrompt();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Guest name')).toHaveDisplayValue(
      'Maria Lopez',
    );
  });

  it('returns to the list on Discard', async () => {
    const { router } = await renderDiscardPrompt();

    await pressButton('Discard');

    expect(router.getPathname()).toBe('/passes');
  });
});

it("copies an ended pass's guest, duration and limits for Invite again", async () => {
  const api = new FakeApi();
  const pass = addGuestPass(api.state, {
    status: 'expired',
    note: 'Spare keys',
    maxUses: 7,
    startsAt: toUtc('2027-01-02T10:00'),
    expiresAt: toUtc('2027-01-02T16:00'),
  });
  await renderApp({ url: `/passes/${pass.id}`, api });

  await pressButton('Invite again');
  await pressButton('Create pass');

  expect(getSentBody(api)).toMatchObject({
    guestName: 'Maria Lopez',
    note: 'Spare keys',
    maxUses: 7,
    expiresAt: toUtc('2027-01-12T15:41'),
  });
});
