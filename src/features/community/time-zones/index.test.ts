import { getDeviceTimeZone, getTimeZoneLabel, searchTimeZones } from '.';

describe('searchTimeZones', () => {
  it.each([
    ['los ang', 'America/Los_Angeles'],
    ['Pacific Time', 'America/Los_Angeles'],
    ['arizona', 'America/Phoenix'],
    ['Germany', 'Europe/Berlin'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['Asia/Kolkata', 'Asia/Kolkata'],
  ])('ranks first for %j the zone %s', (search, expectedId) => {
    expect(searchTimeZones(search, 'UTC')[0]).toBe(expectedId);
  });

  it('returns both zones of a state that has two', () => {
    expect(searchTimeZones('Texas', 'UTC')).toEqual([
      'America/Chicago',
      'America/Denver',
    ]);
  });

  it("starts with the selected zone and the phone's zone for an empty search", () => {
    expect(searchTimeZones(' ', 'Indian/Cocos').slice(0, 2)).toEqual([
      'Indian/Cocos',
      getDeviceTimeZone(),
    ]);
  });

  it('returns at most 30 zones', () => {
    expect(searchTimeZones('time', 'UTC')).toHaveLength(30);
  });
});

describe('getTimeZoneLabel', () => {
  it('labels a zone that is not listed from its id', () => {
    expect(getTimeZoneLabel('Asia/Calcutta')).toEqual({
      name: 'Calcutta',
      location: 'Asia/Calcutta',
    });
  });
});
