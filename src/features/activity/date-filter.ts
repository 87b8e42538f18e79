import { DateTime } from 'luxon';

import { toZonedDateTime } from '../../time';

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
