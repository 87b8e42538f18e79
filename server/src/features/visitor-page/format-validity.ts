import { DateTime, Info } from 'luxon';
import type { WeeklySchedule } from '../../db/schema/index.js';

const LOCALE = 'en-US';
const weekdayNames = Info.weekdays('short', { locale: LOCALE });
const groupNameByDayList: Record<string, string> = {
  'Mon, Tue, Wed, Thu, Fri, Sat, Sun': 'Every day',
  'Mon, Tue, Wed, Thu, Fri': 'Weekdays',
  'Sat, Sun': 'Weekends',
};

/** Formats an instant in `timezone`, as in "Tue, Jan 12" and "6 PM PST". */
export function formatInstant(
  instant: Date,
  timezone: string,
  now: Date,
): { date: string; time: string } {
  const localTime = DateTime.fromJSDate(instant, { zone: timezone }).setLocale(
    LOCALE,
  );
  const isCurrentYear =
    localTime.year === DateTime.fromJSDate(now, { zone: timezone }).year;
  return {
    date: localTime.toFormat(isCurrentYear ? 'EEE, MMM d' : 'MMM d, yyyy'),
    time: `${formatTime(localTime)} ${localTime.toFormat('ZZZZ')}`,
  };
}

/** Formats a schedule, as in "Tue, Fri · 8 AM to 12 PM". */
export function formatSchedule({
  weekdays,
  startTime,
  endTime,
}: WeeklySchedule): string {
  const days = formatWeekdays(weekdays);
  if (startTime === '00:00' && endTime === '00:00') {
    return `${days} · All day`;
  }
  const hours = `${formatScheduleTime(startTime)} to ${formatScheduleTime(endTime)}`;
  return `${days} · ${hours}${endTime <= startTime ? ' the next day' : ''}`;
}

function formatWeekdays(weekdays: number[]): string {
  const dayList = weekdayNames
    .filter((_, index) => weekdays.includes(index + 1))
    .join(', ');
  return groupNameByDayList[dayList] ?? dayList;
}

function formatScheduleTime(time: string): string {
  return formatTime(DateTime.fromISO(time, { zone: 'utc', locale: LOCALE }));
}

function formatTime(time: DateTime): string {
  return time.toFormat(time.minute === 0 ? 'h a' : 'h:mm a');
}
