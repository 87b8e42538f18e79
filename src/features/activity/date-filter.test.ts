import {
  formatDateRange,
  moveRangeBound,
  resolveDateRange,
} from './date-filter';

// January 11, 11:30 PM in Los Angeles, when it is already January 12 in UTC.
const now = new Date('2027-01-12T07:30:00Z');

it.each([
  ['today', '2027-01-11', '2027-01-11'],
  ['yesterday', '2027-01-10', '2027-01-10'],
  ['last7Days', '2027-01-05', '2027-01-11'],
  ['last30Days', '2026-12-13', '2027-01-11'],
] as const)(
  'resolveDateRange resolves %s to %s through %s in the time zone',
  (preset, fromDate, toDate) => {
    expect(resolveDateRange(preset, 'America/Los_Angeles', now)).toEqual({
      fromDate,
      toDate,
    });
  },
);

it.each([
  ['fromDate', '2027-01-02', { fromDate: '2027-01-02', toDate: '2027-01-08' }],
  ['fromDate', '2027-01-10', { fromDate: '2027-01-10', toDate: '2027-01-10' }],
  ['toDate', '2027-01-02', { fromDate: '2027-01-02', toDate: '2027-01-02' }],
] as const)(
  'moveRangeBound keeps the range ordered when %s moves to %s',
  (bound, isoDate, expected) => {
    const range = { fromDate: '2027-01-05', toDate: '2027-01-08' };

    expect(moveRangeBound(range, bound, isoDate)).toEqual(expected);
  },
);

it.each([
  ['2027-01-04', '2027-01-04', 'Jan 4, 2027'],
  ['2027-01-04', '2027-01-10', 'Jan 4 – Jan 10, 2027'],
  ['2026-12-30', '2027-01-10', 'Dec 30, 2026 – Jan 10, 2027'],
])(
  'formatDateRange formats %s through %s as "%s"',
  (fromDate, toDate, expectedText) => {
    expect(formatDateRange({ fromDate, toDate }, 'America/Los_Angeles')).toBe(
      expectedText,
    );
  },
);
