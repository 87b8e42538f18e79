import {
  formatSchedule,
  hasScheduledHours,
  isWithinSchedule,
  parseTimeOfDay,
  serializeTimeOfDay,
} from './schedule';

const LOS_ANGELES = 'America/Los_Angeles';

describe('formatSchedule', () => {
  it.each([
    [[5, 2], '08:00', '12:00', 'Tue, Fri · 8 AM to 12 PM'],
    [[1, 2, 3, 4, 5], '08:00', '17:30', 'Weekdays · 8 AM to 5:30 PM'],
    [[6, 7], '00:00', '00:00', 'Weekends · All day'],
    [[5], '22:00', '02:00', 'Fri · 10 PM to 2 AM the next day'],
    [
      [1, 2, 3, 4, 5, 6, 7],
      '09:00',
      '09:00',
      'Every day · 9 AM to 9 AM the next day',
    ],
  ])(
    'formats weekdays %j from %s to %s as "%s"',
    (weekdays, startTime, endTime, expected) => {
      expect(formatSchedule({ weekdays, startTime, endTime })).toBe(expected);
    },
  );
});

it('serializeTimeOfDay reverses parseTimeOfDay', () => {
  expect(serializeTimeOfDay(parseTimeOfDay('02:30'))).toBe('02:30');
});

describe('hasScheduledHours for Friday 22:00 to 02:00', () => {
  const schedule = { weekdays: [5], startTime: '22:00', endTime: '02:00' };

  // March 12, 2027 is a Friday.
  it.each([
    [
      'ends at the start time',
      '2027-03-12T09:00-08:00',
      '2027-03-12T22:00-08:00',
      false,
    ],
    [
      'ends a minute after the start time',
      '2027-03-12T09:00-08:00',
      '2027-03-12T22:01-08:00',
      true,
    ],
    [
      'starts within the hours after midnight',
      '2027-03-13T01:00-08:00',
      '2027-03-13T12:00-08:00',
      true,
    ],
    [
      'starts at the end time',
      '2027-03-13T02:00-08:00',
      '2027-03-15T12:00-07:00',
      false,
    ],
    [
      'reaches the next Friday',
      '2027-03-13T02:00-08:00',
      '2027-03-19T23:00-07:00',
      true,
    ],
  ])('checks a window that %s', (_description, from, until, expected) => {
    expect(
      hasScheduledHours(schedule, new Date(from), new Date(until), LOS_ANGELES),
    ).toBe(expected);
  });
});

// March 12, 2027 is a Friday.
it.each([
  ['08:00', '12:00', '2027-03-12T07:59-08:00', false],
  ['08:00', '12:00', '2027-03-12T08:00-08:00', true],
  ['08:00', '12:00', '2027-03-12T12:00-08:00', false],
  ['08:00', '12:00', '2027-03-13T09:00-08:00', false],
  ['22:00', '02:00', '2027-03-12T01:00-08:00', false],
  ['22:00', '02:00', '2027-03-12T23:00-08:00', true],
  ['22:00', '02:00', '2027-03-13T01:00-08:00', true],
  ['09:00', '09:00', '2027-03-13T08:59-08:00', true],
])(
  'isWithinSchedule for Friday %s to %s at %s returns %s',
  (startTime, endTime, instant, expected) => {
    const schedule = { weekdays: [5], startTime, endTime };

    expect(isWithinSchedule(schedule, new Date(instant), LOS_ANGELES)).toBe(
      expected,
    );
  },
);
