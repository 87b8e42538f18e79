import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createEvent, publishEvent } from '../../../../dev/fake-api/activity';
import { addGuestPass } from '../../../../dev/fake-api/passes';
import { FAKE_IMAGE_URI } from '../../../../test/fake-services';
import { advanceTime, renderApp } from '../../../../test/render-app';
import type { GuestPass } from '../pass-state';

const CODE_LABEL = 'QR code for Maria Lopez';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41-08:00') });
});

async function renderDetail(
  overrides: Partial<GuestPass> = {},
  api = new FakeApi(),
) {
  const pass = addGuestPass(api.state, overrides);
  const app = await renderApp({ url: `/passes/${pass.id}`, api });

  async function pressButton(name: string): Promise<void> {
    // A sheet's confirm button has the label of the button that opened it, and is rendered later.
    const [lastButton] = screen.getAllByRole('button', { name }).reverse();
    await app.user.press(lastButton);
    await advanceTime(1);
  }

  return { ...app, pass, pressButton };
}

describe('ticket', () => {
  it('shows the expiry with the time zone', async () => {
    await renderDetail({ expiresAt: '2027-01-13T18:00-08:00' });

    expect(screen.getByText('Wed, Jan 13')).toBeVisible();
    expect(screen.getByText('6 PM PST')).toBeVisible();
  });

  it('labels a past expiry of a revoked pass Expired', async () => {
    await renderDetail({
      status: 'revoked',
      expiresAt: '2027-01-12T09:00-08:00',
    });

    expect(screen.getByText('Expired')).toBeVisible();
  });

  it('reads "Off hours" outside the weekly schedule', async () => {
    await renderDetail({
      schedule: { weekdays: [5], startTime: '08:00', endTime: '12:00' },
    });

    expect(screen.getByText('Off hours')).toBeVisible();
  });

  it('removes the code within 15 s of a revocation on another phone', async () => {
    const { pass } = await renderDetail();
    pass.status = 'revoked';

    await advanceTime(15_000);

    expect(await screen.findByText('This pass was revoked')).toBeVisible();
  });

  it('shows the code of an upcoming pass', async () => {
    await renderDetail({ startsAt: '2027-01-12T16:00-08:00' });

    expect(screen.getByText('Upcoming')).toBeVisible();
    expect(screen.getByLabelText(CODE_LABEL)).toBeVisible();
  });

  it.each<[string, Partial<GuestPass>]>([
    ['This pass is used up', { status: 'exhausted' }],
    ['This pass has expired', { status: 'expired' }],
    [
      'By Priya Nair on Jan 12, 9:00 AM',
      {
        status: 'revoked',
        revokedByName: 'Priya Nair',
        revokedAt: '2027-01-12T09:00-08:00',
      },
    ],
    ['The host is suspended', { isHostSuspended: true }],
  ])('shows "%s" instead of the code', async (expectedText, overrides) => {
    await renderDetail(overrides);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByLabelText(CODE_LABEL)).toBeNull();
  });

  it('removes the code when the expiry passes', async () => {
    await renderDetail({ expiresAt: '2027-01-12T09:41:05-08:00' });

    await advanceTime(10_000);

    expect(screen.getByText('This pass has expired')).toBeVisible();
  });

  it('maximizes the brightness while the code is full screen', async () => {
    const { services, pressButton } = await renderDetail();

    await pressButton('Show the code full screen');

    expect(services.display.isBrightnessMaximized).toBe(true);
  });

  it('restores the brightness when the full-screen code closes', async () => {
    const { services, pressButton } = await renderDetail();
    await pressButton('Show the code full screen');

    await pressButton('Done');

    expect(services.display.isBrightnessMaximized).toBe(false);
  });
});

it.each<[string, Partial<GuestPass>, string[]]>([
  ['an unused pass', {}, ['Edit', 'Share pass', 'Revoke pass']],
  ['a used pass', { usedCount: 1 }, ['Share pass', 'Revoke pass']],
  ['an ended pass', { status: 'expired' }, ['Invite again', 'Delete pass']],
])('offers the actions of %s', async (_description, overrides, expected) => {
  await renderDetail(overrides);

  const offered = [
    'Edit',
    'Share pass',
    'Revoke pass',
    'Invite again',
    'Delete pass',
  ].filter((name) => screen.queryByRole('button', { name }));

  expect(offered).toEqual(expected);
});

describe('sharing', () => {
  it('sends the image and the link in one share', async () => {
    const { services, pass, pressButton } = await renderDetail();

    await pressButton('Share pass');

    expect(services.sharing.shareImageWithMessage).toHaveBeenCalledWith(
      FAKE_IMAGE_URI,
      expect.stringContaining(pass.shareUrl),
    );
  });

  it('sends the image alone', async () => {
    const { services, pressButton } = await renderDetail();

    await pressButton('Share the image only');

    expect(services.sharing.shareImage).toHaveBeenCalledWith(FAKE_IMAGE_URI);
  });

  it('copies the link', async () => {
    const { services, pass, pressButton } = await renderDetail();

    await pressButton('Copy link');

    expect(services.clipboard.copyText).toHaveBeenCalledWith(pass.shareUrl);
  });

  it('reports a failed capture', async () => {
    const { services, pressButton } = await renderDetail();
    services.sharing.captureView.mockRejectedValue(new Error('capture failed'));

    await pressButton('Share pass');

    expect(
      await screen.findByText("Couldn't share the pass"),
    ).toBeOnTheScreen();
  });
});

describe('revoking', () => {
  it('revokes after confirmation', async () => {
    const { pressButton } = await renderDetail();

    await pressButton('Revoke pass');
    await pressButton('Revoke pass');

    expect(await screen.findByText(/^By you on/)).toBeVisible();
  });

  it('sends no request on Keep pass', async () => {
    const { api, pressButton } = await renderDetail();

    await pressButton('Revoke pass');
    await pressButton('Keep pass');

    expect(api.getRequests('POST /passes/{passId}/revoke')).toEqual([]);
  });

  it('shows a refusal in the sheet', async () => {
    const { api, pressButton } = await renderDetail();
    api.failOperation('POST /passes/{passId}/revoke', {
      status: 403,
      errorCode: 'forbidden',
    });

    await pressButton('Revoke pass');
    await pressButton('Revoke pass');

    expect(
      await screen.findByRole('alert', { name: 'Not allowed' }),
    ).toBeVisible();
  });
});

it('leaves the screen after deleting the pass', async () => {
  const { api, pressButton } = await renderDetail({ status: 'expired' });

  await pressButton('Delete pass');
  await pressButton('Delete pass');

  expect(api.state.passes).toEqual([]);
  expect(screen.queryByText('This pass has expired')).toBeNull();
});

describe('usage history', () => {
  it('adds a streamed denial with its reason', async () => {
    const { api, pass } = await renderDetail();
    await screen.findByText('Not used yet');

    publishEvent(
      api.state,
      createEvent({
        type: 'denied_scan',
        result: 'denied',
        reason: 'not_started',
        passId: pass.id,
      }),
    );

    expect(await screen.findByText('Too early · Main gate')).toBeVisible();
  });

  it('reads "Never used" for an ended pass without scans', async () => {
    await renderDetail({ status: 'revoked' });

    expect(await screen.findByText('Never used')).toBeVisible();
  });

  it('shows the scans after the fifth on Show more', async () => {
    const api = new FakeApi();
    api.state.events = Array.from({ length: 7 }, () =>
      createEvent({ type: 'guest_scan', passId: 'pass-1' }),
    );
    const { pressButton } = await renderDetail({ id: 'pass-1' }, api);
    expect(await screen.findAllByText('Entered')).toHaveLength(5);

    await pressButton('Show more');

    expect(screen.getAllByText('Entered')).toHaveLength(7);
  });
});

it.each([
  [404, 'not_found', 'Pass not found'],
  [403, 'forbidden', 'Not allowed'],
] as const)(
  'shows a %i %s response as "%s"',
  async (status, errorCode, expectedTitle) => {
    const api = new FakeApi();
    api.failOperation('GET /passes/{passId}', { status, errorCode });

    await renderDetail({}, api);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  },
);
