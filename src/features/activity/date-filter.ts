import { DateTime } from 'luxon';

import { i18n } from '../../i18n';
import { formatDate, formatDateWithYear, toZonedDateTime } from '../../time';

/** Inclusive calendar days in the community's time zone, as ISO dates. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export const DATE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
] as const;

type DatePreset = (typeof DATE_PRESETS)[number];

/** A preset follows the clock past midnight; a range is fixed. */
export type DateFilter = DatePreset | DateRange;

const presetDaysAgo: Record<DatePreset, { from: number; to: number }> = {
  today: { from: 0, to: 0 },
  yesterday: { from: 1, to: 1 },
  last7Days: { from: 6, to: 0 },
  last30Days: { from: 29, to: 0 },
};

export function toIsoDate(
  instant: Date,
  timeZone: string,
  daysAgo = 0,
): string {
  return toZonedDateTime(instant, timeZone)
    .minus({ days: daysAgo })
    .toFormat('yyyy-MM-dd');
}

export function getStartOfDay(isoDate: string, timeZone: string): Date {
  return DateTime.fromISO(isoDate, { zone: timeZone }).toJSDate();
}

export function formatIsoDate(isoDate: string, timeZone: string): string {
  return formatDateWithYear(getStartOfDay(isoDate, timeZone), timeZone);
}

/** "Jan 4 – Jan 10, 2027". The start has a year only when it differs from the end's. */
export function formatDateRange(
  { fromDate, toDate }: DateRange,
  timeZone: string,
): string {
  if (fromDate === toDate) {
    return formatIsoDate(toDate, timeZone);
  }
  const isSameYear =
    DateTime.fromISO(fromDate).year === DateTime.fromISO(toDate).year;
  return i18n.t('activity:filters.date.range', {
    from: isSameYear
      ? formatDate(getStartOfDay(fromDate, timeZone), timeZone)
      : formatIsoDate(fromDate, timeZone),
    to: formatIsoDate(toDate, timeZone),
  });
}

export function resolveDateRange(
  filter: DateFilter,
  timeZone: string,
  now: Date,
): DateRange {
  if (typeof filter === 'object') {
    return filter;
  }
  const { from, to } = presetDaysAgo[filter];
  return {
    fromDate: toIsoDate(now, timeZone, from),
    toDate: toIsoDate(now, timeZone, to),
  };
}

/** Moves the other bound too when the range would otherwise be inverted. */
export function moveRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  isoDate: string,
): DateRange {
  const movedRange = { ...range, [bound]: isoDate };
  return movedRange.fromDate <= movedRange.toDate
    ? movedRange
    : { fromDate: isoDate, toDate: isoDate };
}
