import { getDeviceTimeZone, getTimeZoneLabel, searchTimeZones } from '.';

describe('searchTimeZones', () => {
  it.each([
    ['los ang', 'America/Los_Angeles'],
    ['Pacific Time', 'America/Los_Angeles'],
    ['arizona', 'America/Phoenix'],
    ['Germany', 'Europe/Berlin'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['Asia/Kolkata', 'Asia/Kolkata'],
  ])('for %j ranks %s first', (search, expectedId) => {
    expect(searchTimeZones(search, 'UTC')[0]).toBe(expectedId);
  });

  it.each([
    ['Texas', ['America/Chicago', 'America/Denver']],
    ['Oregon', ['America/Los_Angeles', 'America/Denver']],
    ['Nevada', ['America/Los_Angeles', 'America/Denver']],
    ['Arizona', ['America/Phoenix', 'America/Denver']],
  ])('returns both zones of %s, the larger first', (state, expectedIds) => {
    expect(searchTimeZones(state, 'UTC')).toEqual(expectedIds);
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
  it('returns the full name of UTC', () => {
    expect(getTimeZoneLabel('UTC').name).toBe('Coordinated Universal Time');
  });

  it('labels a zone that is not listed from its id', () => {
    expect(getTimeZoneLabel('Asia/Calcutta')).toEqual({
      name: 'Calcutta',
      location: 'Asia/Calcutta',
    });
  });
});
