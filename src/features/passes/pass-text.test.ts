import { addGuestPass } from '../../../dev/fake-api/passes';
import { createFakeState } from '../../../dev/fake-api/state';
import type { GuestPass } from './pass-state';
import { formatHost, formatPassSummary, formatShareMessage } from './pass-text';

const community = { name: 'Cedar Ridge', timezone: 'America/Los_Angeles' };
const now = new Date('2027-01-12T09:41-08:00');
const schedule = { weekdays: [2, 5], startTime: '08:00', endTime: '12:00' };

function createPass(overrides: Partial<GuestPass>): GuestPass {
  return addGuestPass(createFakeState({}), {
    startsAt: '2027-01-12T08:00-08:00',
    expiresAt: '2027-01-12T18:00-08:00',
    ...overrides,
  });
}

describe('formatPassSummary', () => {
  it.each<[string, Partial<GuestPass>]>([
    ['Expires today, 6:00 PM', {}],
    ['Expires tomorrow, 9:00 AM', { expiresAt: '2027-01-13T09:00-08:00' }],
    ['Expires in 42 min', { expiresAt: '2027-01-12T10:23-08:00' }],
    [
      'Tue, Fri · Expires Feb 9',
      { expiresAt: '2027-02-09T09:00-08:00', schedule },
    ],
    ['Today, 4:00 PM to 6:00 PM', { startsAt: '2027-01-12T16:00-08:00' }],
    [
      'Jan 22 to Jan 25',
      {
        startsAt: '2027-01-22T16:00-08:00',
        expiresAt: '2027-01-25T10:00-08:00',
      },
    ],
    [
      'Expired today, 9:41 AM',
      { status: 'active', expiresAt: '2027-01-12T09:41-08:00' },
    ],
    ['Used up · Expiry Jan 12', { status: 'exhausted' }],
    [
      'Revoked yesterday, 5:00 PM',
      { status: 'revoked', revokedAt: '2027-01-11T17:00-08:00' },
    ],
  ])('returns "%s" for %j', (expected, overrides) => {
    expect(
      formatPassSummary(createPass(overrides), community.timezone, now),
    ).toBe(expected);
  });
});

describe('formatShareMessage', () => {
  it('gives absolute times with the zone, the schedule and the link', () => {
    const pass = createPass({
      schedule,
      shareUrl: 'https://gate.example.org/p/TOKEN',
    });

    expect(formatShareMessage(pass, community).split('\n')).toEqual([
      "Here's a guest pass to Cedar Ridge for Maria Lopez.",
      'Valid from Tue, Jan 12, 8 AM PST until Tue, Jan 12, 6 PM PST.',
      'Days and hours: Tue, Fri · 8 AM to 12 PM.',
      'Show the QR code at the gate: https://gate.example.org/p/TOKEN',
    ]);
  });

  it('omits the note', () => {
    const pass = createPass({ note: 'Spare keys' });

    expect(formatShareMessage(pass, community)).not.toContain('Spare keys');
  });

  it.each([
    "Zoë O'Neil",
    '山田 太郎',
    'Pizza 🍕',
    '<script>alert(1)</script>',
    '{{communityName}} $t(appName)',
    '$& $1',
  ])('keeps the guest name %s as typed', (guestName) => {
    expect(formatShareMessage(createPass({ guestName }), community)).toContain(
      `to Cedar Ridge for ${guestName}.`,
    );
  });
});

describe('formatHost', () => {
  it.each([
    ['14', 'Sam Patel · Unit 14'],
    ['12 Oak Lane', 'Sam Patel · 12 Oak Lane'],
  ])('formats hostUnit %s as %s', (hostUnit, expected) => {
    expect(formatHost(createPass({ hostName: 'Sam Patel', hostUnit }))).toBe(
      expected,
    );
  });
});
