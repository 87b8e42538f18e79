import { createEvent } from '../../../../dev/fake-api/activity';
import { insertEvent, matchesFilters } from './event-pages';

function createEventAt(hour: number) {
  return createEvent({
    id: `hour-${hour}`,
    at: new Date(Date.UTC(2027, 0, 12, hour)).toISOString(),
  });
}

describe('insertEvent', () => {
  const pages = [
    { items: [createEventAt(10), createEventAt(8)], nextCursor: 'second' },
    { items: [createEventAt(6), createEventAt(4)], nextCursor: 'third' },
  ];

  function listHoursAfterInsert(hour: number) {
    return insertEvent(pages, createEventAt(hour)).map(({ items }) =>
      items.map(({ at }) => new Date(at).getUTCHours()),
    );
  }

  it('adds the newest event first', () => {
    expect(listHoursAfterInsert(11)).toEqual([
      [11, 10, 8],
      [6, 4],
    ]);
  });

  it('adds a late event to the page of its time', () => {
    expect(listHoursAfterInsert(5)).toEqual([
      [10, 8],
      [6, 5, 4],
    ]);
  });

  it('ignores an event that is already listed', () => {
    expect(listHoursAfterInsert(8)).toEqual([
      [10, 8],
      [6, 4],
    ]);
  });

  it('ignores an event of a page that is not loaded', () => {
    expect(listHoursAfterInsert(2)).toEqual([
      [10, 8],
      [6, 4],
    ]);
  });

  it('adds the oldest event to the end of a complete list', () => {
    const [page] = insertEvent(
      [{ items: [createEventAt(8)], nextCursor: null }],
      createEventAt(2),
    );

    expect(page.items).toMatchObject([{ id: 'hour-8' }, { id: 'hour-2' }]);
  });
});

it.each([
  [{}, true],
  [{ type: undefined }, true],
  [{ type: 'app_open', gateId: 'main' }, true],
  [{ type: 'app_open', gateId: 'north' }, false],
  [{ passId: 'pass-id' }, false],
  [{ fromDate: '2027-01-11', toDate: '2027-01-11' }, true],
  [{ fromDate: '2027-01-12' }, false],
  [{ toDate: '2027-01-10' }, false],
] as const)(
  'matchesFilters with %j returns %s for an app open on January 11 in the time zone',
  (filters, expected) => {
    const event = createEvent({
      type: 'app_open',
      gateId: 'main',
      at: '2027-01-12T07:30:00Z',
    });

    expect(matchesFilters(event, filters, 'America/Los_Angeles')).toBe(
      expected,
    );
  },
);
