import type { DateTimePickerProps } from '../services';

type DateBounds = Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

/** The native picker throws when `minimumDate` is after `maximumDate`. */
export function normalizeBounds({
  minimumDate,
  maximumDate,
}: DateBounds): DateBounds {
  const isInverted = minimumDate && maximumDate && minimumDate > maximumDate;
  return { minimumDate, maximumDate: isInverted ? minimumDate : maximumDate };
}

export function clampDate(date: Date, bounds: DateBounds): Date {
  const { minimumDate, maximumDate } = normalizeBounds(bounds);
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}
