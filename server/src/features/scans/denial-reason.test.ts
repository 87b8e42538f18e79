import { describe, expect, it } from 'vitest';
import { getDenialReason } from './denial-reason.js';

const TIMEZONE = 'America/Los_Angeles';
const marchPass = {
  status: 'active',
  startsAt: new Date('2027-03-01T00:00:00Z'),
  expiresAt: new Date('2027-03-31T00:00:00Z'),
  schedule: null,
};

function getScheduleReason(schedule, time) {
  return getDenialReason(
    { ...marchPass, schedule },
    'active',
    TIMEZONE,
    new Date(time),
  );
}

describe('getDenialReason', () => {
  it.each([
    ['revoked', 'suspended', '2027-04-01', 'revoked'],
    ['exhausted', 'suspended', '2027-04-01', 'suspended'],
    ['exhausted', 'active', '2027-04-01', 'exhausted'],
    ['active', 'active', '2027-04-01', 'expired'],
    ['active', 'active', '2027-02-01', 'not_started'],
    ['active', 'removed', '2027-03-10', 'revoked'],
    ['active', 'active', '2027-03-10', null],
  ])(
    'for status %s and host status %s on %s returns %s',
    (status, hostStatus, date, expected) => {
      expect(
        getDenialReason(
          { ...marchPass, status },
          hostStatus,
          TIMEZONE,
          new Date(date),
        ),
      ).toBe(expected);
    },
  );

  // Daylight saving time starts on Sunday 2027-03-14.
  it.each([
    ['2027-03-12T15:30Z', 'outside_schedule'],
    ['2027-03-12T16:00Z', null],
    ['2027-03-13T17:00Z', 'outside_schedule'],
    ['2027-03-15T15:00Z', null],
    ['2027-03-15T18:59:59.999Z', null],
    ['2027-03-15T19:00Z', 'outside_schedule'],
  ])('for weekdays 08:00 to 12:00 at %s returns %s', (time, expected) => {
    const schedule = {
      weekdays: [1, 2, 3, 4, 5],
      startTime: '08:00',
      endTime: '12:00',
    };

    expect(getScheduleReason(schedule, time)).toBe(expected);
  });

  it.each([
    ['Friday 01:00', '2027-03-05T01:00-08:00', 'outside_schedule'],
    ['Friday 22:00', '2027-03-05T22:00-08:00', null],
    ['Saturday 01:00', '2027-03-06T01:00-08:00', null],
    ['Saturday 02:00', '2027-03-06T02:00-08:00', 'outside_schedule'],
    ['Saturday 23:00', '2027-03-06T23:00-08:00', 'outside_schedule'],
  ])(
    'for Friday 22:00 to 02:00 on %s (%s) returns %s',
    (_label, time, expected) => {
      const schedule = { weekdays: [5], startTime: '22:00', endTime: '02:00' };

      expect(getScheduleReason(schedule, time)).toBe(expected);
    },
  );

  it.each([
    ['Sunday 08:59', '2027-03-07T08:59-08:00', 'outside_schedule'],
    ['Monday 08:59', '2027-03-08T08:59-08:00', null],
    ['Monday 09:00', '2027-03-08T09:00-08:00', 'outside_schedule'],
  ])(
    'for Sunday 09:00 to 09:00 on %s (%s) returns %s',
    (_label, time, expected) => {
      const schedule = { weekdays: [7], startTime: '09:00', endTime: '09:00' };

      expect(getScheduleReason(schedule, time)).toBe(expected);
    },
  );
});
