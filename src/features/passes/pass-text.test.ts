import { addGuestPass } from '../../../dev/fake-api/passes';
import { createFakeState } from '../../../dev/fake-api/state';
import type { GuestPass } from './pass-state';
import { formatHost, formatPassSummary } from './pass-text';

const timeZone = 'America/Los_Angeles';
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
      'Sat, 4:00 PM to 11:00 PM',
      {
        startsAt: '2027-01-16T16:00-08:00',
        expiresAt: '2027-01-16T23:00-08:00',
      },
    ],
    [
      'Jan 19, 4:00 PM to 11:00 PM',
      {
        startsAt: '2027-01-19T16:00-08:00',
        expiresAt: '2027-01-19T23:00-08:00',
      },
    ],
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
    ['Used up · Expires Jan 12', { status: 'exhausted' }],
    [
      'Used up · Expired Jan 12',
      { status: 'exhausted', expiresAt: '2027-01-12T09:00-08:00' },
    ],
    [
      'Revoked Jan 11 · Expires Jan 12',
      { status: 'revoked', revokedAt: '2027-01-11T17:00-08:00' },
    ],
  ])('returns "%s" for %j', (expected, overrides) => {
    expect(formatPassSummary(createPass(overrides), timeZone, now)).toBe(
      expected,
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
