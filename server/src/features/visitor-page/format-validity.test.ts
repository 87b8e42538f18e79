import { describe, expect, it } from 'vitest';
import { formatInstant, formatSchedule } from './format-validity.js';

describe('formatInstant', () => {
  const now = new Date('2027-01-10T12:00Z');

  it.each([
    ['2027-01-12T16:00Z', 'Tue, Jan 12', '8 AM PST'],
    ['2027-01-13T02:30Z', 'Tue, Jan 12', '6:30 PM PST'],
    ['2027-03-15T15:00Z', 'Mon, Mar 15', '8 AM PDT'],
    ['2027-01-01T07:00Z', 'Dec 31, 2026', '11 PM PST'],
  ])('formats %s in America/Los_Angeles as %s, %s', (instant, date, time) => {
    expect(
      formatInstant(new Date(instant), 'America/Los_Angeles', now),
    ).toEqual({ date, time });
  });
});

describe('formatSchedule', () => {
  it.each([
    [[5, 2], '08:00', '12:00', 'Tue, Fri · 8 AM to 12 PM'],
    [[5], '22:00', '02:30', 'Fri · 10 PM to 2:30 AM the next day'],
    [[1], '09:00', '09:00', 'Mon · 9 AM to 9 AM the next day'],
    [[6, 7], '00:00', '00:00', 'Weekends · All day'],
    [[1, 2, 3, 4, 5], '08:00', '17:30', 'Weekdays · 8 AM to 5:30 PM'],
    [[1, 2, 3, 4, 5, 6, 7], '08:00', '17:00', 'Every day · 8 AM to 5 PM'],
  ])('formats %j from %s to %s', (weekdays, startTime, endTime, expected) => {
    expect(formatSchedule({ weekdays, startTime, endTime })).toBe(expected);
  });
});
