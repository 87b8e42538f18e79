import { DateTime, Interval } from 'luxon';

import { i18n } from '../../i18n';
import { formatTime, toZonedDateTime } from '../../time';
import type { WeeklySchedule } from './pass-state';

/** ISO weekdays: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** A time of day has no zone. It is carried as an instant in this one, which has no daylight saving. */
export const TIME_OF_DAY_ZONE = 'UTC';

/** Converts "HH:mm" for the time picker and the formatters. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return DateTime.fromISO(timeOfDay, { zone: TIME_OF_DAY_ZONE }).toJSDate();
}

export function serializeTimeOfDay(instant: Date): string {
  return instant.toISOString().slice(11, 16);
}

export function formatTimeOfDay(timeOfDay: string): string {
  return formatTime(parseTimeOfDay(timeOfDay), TIME_OF_DAY_ZONE);
}

/** Shortens "8:00 AM" to "8 AM". */
export function omitZeroMinutes(formattedTime: string): string {
  return formattedTime.replace(':00 ', ' ');
}

/** "Tue, Fri", "Weekdays", "Weekends" or "Every day". */
export function formatWeekdays(weekdays: number[]): string {
  const selected = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  switch (selected.join('')) {
    case '1234567':
      return i18n.t('passes:schedule.everyDay');
    case '12345':
      return i18n.t('passes:schedule.weekdays');
    case '67':
      return i18n.t('passes:schedule.weekends');
    default:
      return selected
        .map((weekday) => i18n.t(`passes:schedule.shortDays.${weekday}`))
        .join(', ');
  }
}

export function isOvernight({
  startTime,
  endTime,
}: Pick<WeeklySchedule, 'startTime' | 'endTime'>): boolean {
  return endTime <= startTime;
}

/** "Tue, Fri · 8 AM to 12:30 PM" */
export function formatSchedule(schedule: WeeklySchedule): string {
  const days = formatWeekdays(schedule.weekdays);
  if (schedule.startTime === '00:00' && schedule.endTime === '00:00') {
    return i18n.t('passes:schedule.allDay', { days });
  }
  return i18n.t(
    isOvernight(schedule)
      ? 'passes:schedule.overnightHours'
      : 'passes:schedule.hours',
    {
      days,
      startTime: omitZeroMinutes(formatTimeOfDay(schedule.startTime)),
      endTime: omitZeroMinutes(formatTimeOfDay(schedule.endTime)),
    },
  );
}

/** Hours that run past midnight belong to the weekday on which they start. */
export function isWithinSchedule(
  schedule: WeeklySchedule,
  instant: Date,
  timeZone: string,
): boolean {
  const { weekdays, startTime, endTime } = schedule;
  const localTime = toZonedDateTime(instant, timeZone);
  const timeOfDay = [localTime.hour, localTime.minute]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  const hasStartedToday =
    weekdays.includes(localTime.weekday) && timeOfDay >= startTime;
  if (!isOvernight(schedule)) {
    return hasStartedToday && timeOfDay < endTime;
  }
  const previousWeekday = localTime.minus({ days: 1 }).weekday;
  return (
    hasStartedToday ||
    (weekdays.includes(previousWeekday) && timeOfDay < endTime)
  );
}

function setTimeOfDay(day: DateTime, timeOfDay: string): DateTime {
  const { hour, minute } = DateTime.fromISO(timeOfDay, {
    zone: TIME_OF_DAY_ZONE,
  });
  return day.set({ hour, minute });
}

/** False when no scheduled hour lies between `from` and `until`, so the pass could never be used. */
export function hasScheduledHours(
  schedule: WeeklySchedule,
  from: Date,
  until: Date,
  timeZone: string,
): boolean {
  const validity = Interval.fromDateTimes(from, until);
  // The previous day's hours may run past midnight into the first day.
  const previousDay = toZonedDateTime(from, timeZone)
    .startOf('day')
    .minus({ days: 1 });

  return Array.from({ length: WEEKDAYS.length + 2 }, (_, dayOffset) =>
    previousDay.plus({ days: dayOffset }),
  )
    .filter((day) => schedule.weekdays.includes(day.weekday))
    .some((day) => {
      const endDay = isOvernight(schedule) ? day.plus({ days: 1 }) : day;
      return Interval.fromDateTimes(
        setTimeOfDay(day, schedule.startTime),
        setTimeOfDay(endDay, schedule.endTime),
      ).overlaps(validity);
    });
}
