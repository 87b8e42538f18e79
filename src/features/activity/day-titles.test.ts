import { createEvent } from '../../../dev/fake-api/activity';
import { createDayTitleFormatter } from './day-titles';

const TIME_ZONE = 'America/Los_Angeles';
const today = new Date('2027-01-12T00:00-08:00');

/** Luxon calls `formatToParts` for each time zone conversion. */
function spyOnTimeZoneConversions() {
  return jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('converts no time zone for a second event of the same day', () => {
  const formatDayTitle = createDayTitleFormatter(TIME_ZONE, today);
  formatDayTitle(createEvent({ at: '2027-01-09T23:59-08:00' }));
  const conversions = spyOnTimeZoneConversions();

  const title = formatDayTitle(createEvent({ at: '2027-01-09T00:00-08:00' }));

  expect(title).toBe('Sat, Jan 9');
  expect(conversions).not.toHaveBeenCalled();
});

it('converts no time zone for events that it has already formatted', () => {
  const formatDayTitle = createDayTitleFormatter(TIME_ZONE, today);
  const events = [
    createEvent({ at: '2027-01-12T09:00-08:00' }),
    createEvent({ at: '2027-01-11T09:00-08:00' }),
  ];
  events.forEach(formatDayTitle);
  const conversions = spyOnTimeZoneConversions();

  const titles = events.map(formatDayTitle);

  expect(titles).toEqual(['Today', 'Yesterday']);
  expect(conversions).not.toHaveBeenCalled();
});
