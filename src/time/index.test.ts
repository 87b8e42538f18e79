import {
  formatRelativeDay,
  formatTimeAgo,
  formatTimestamp,
  formatTimeWithZone,
  formatTimeZoneName,
  getDayOffset,
} from '.';

const LOS_ANGELES = 'America/Los_Angeles';
// Tuesday, January 12, 9:41 AM in Los Angeles.
const now = new Date('2027-01-12T17:41:00Z');

it.each([
  ['2027-01-13T07:59:00Z', 'Today'],
  ['2027-01-13T08:00:00Z', 'Tomorrow'],
  ['2027-01-12T07:59:00Z', 'Yesterday'],
  ['2027-01-16T20:00:00Z', 'Sat, Jan 16'],
  ['2026-12-30T20:00:00Z', 'Dec 30, 2026'],
])(
  'formatRelativeDay formats %s as %s in the given time zone',
  (instant, expected) => {
    expect(formatRelativeDay(instant, LOS_ANGELES, now)).toBe(expected);
  },
);

it('getDayOffset counts the 23-hour day of a daylight saving change as one day', () => {
  expect(
    getDayOffset(
      '2027-03-15T07:00:00Z',
      LOS_ANGELES,
      new Date('2027-03-14T08:00:00Z'),
    ),
  ).toBe(1);
});

it.each([
  ['2027-03-12T16:00:00Z', '8:00 AM PST'],
  ['2027-03-15T15:00:00Z', '8:00 AM PDT'],
])('formatTimeWithZone formats %s as %s', (instant, expected) => {
  expect(formatTimeWithZone(instant, LOS_ANGELES)).toBe(expected);
});

it('formatTimestamp adds the date for another day', () => {
  expect(formatTimestamp('2027-01-09T17:12:00Z', LOS_ANGELES, now)).toBe(
    'Jan 9, 9:12 AM',
  );
});

it.each([
  ['2027-01-12T17:41:05Z', 'Just now'],
  ['2027-01-12T17:40:01Z', 'Just now'],
  ['2027-01-12T17:29:00Z', '12 min ago'],
  ['2027-01-12T16:41:00Z', '8:41 AM'],
])('formatTimeAgo formats %s as %s', (instant, expected) => {
  expect(formatTimeAgo(instant, LOS_ANGELES, now)).toBe(expected);
});

it.each([
  [LOS_ANGELES, 'Pacific Time'],
  ['Australia/Sydney', 'Australian Eastern Time'],
  ['UTC', 'Coordinated Universal Time'],
])('formatTimeZoneName formats %s as %s', (timeZone, expected) => {
  expect(formatTimeZoneName(timeZone, now)).toBe(expected);
});
