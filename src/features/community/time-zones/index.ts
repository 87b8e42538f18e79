import { IANAZone } from 'luxon';

import { i18n } from '../../../i18n';
// Hermes has no Intl.supportedValuesOf, so the IANA zones are listed with their CLDR names.
import namesAndCountries from './names-and-countries.json';
// A state that spans two zones lists the zone of most of its area first.
import idsByUsState from './us-states.json';

/** At least the zone count of any one country. */
const MAX_RESULT_COUNT = 30;

const COMMON_IDS = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];

const namesAndCountriesById: Record<string, string[]> = namesAndCountries;

interface TimeZoneLabel {
  /** "Pacific Time" */
  name: string;
  /** "Los Angeles, United States" */
  location: string;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** A zone that is not listed, such as the alias Asia/Calcutta, is labelled from `id`. */
export function getTimeZoneLabel(id: string): TimeZoneLabel {
  const city = id.slice(id.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const [name, country] = namesAndCountriesById[id] ?? [];
  if (name) {
    return { name, location: `${city}, ${country}` };
  }
  return {
    name: city === 'UTC' ? i18n.t('community:timeZone.utc') : city,
    location: id,
  };
}

/** Lower-case words without diacritics. */
function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

function matchesSearch(text: string, searchWords: string[]): boolean {
  const words = splitWords(text);
  return searchWords.every((searchWord) =>
    words.some((word) => word.startsWith(searchWord)),
  );
}

function searchByUsState(searchWords: string[]): string[] {
  return Object.entries(idsByUsState)
    .filter(([state]) => matchesSearch(state, searchWords))
    .flatMap(([, ids]) => ids);
}

function searchByLabel(searchWords: string[]): string[] {
  return [...COMMON_IDS, ...Object.keys(namesAndCountries)].filter((id) => {
    const { name, location } = getTimeZoneLabel(id);
    return matchesSearch(`${name} ${location} ${id}`, searchWords);
  });
}

/**
 * The ids of the zones that match `search` and that this phone can format.
 * An empty `search` returns `selectedId`, the phone's zone and the common zones.
 */
export function searchTimeZones(search: string, selectedId: string): string[] {
  const searchWords = splitWords(search);
  if (searchWords.length === 0) {
    return [...new Set([selectedId, getDeviceTimeZone(), ...COMMON_IDS])];
  }
  const ids = new Set([
    ...searchByUsState(searchWords),
    ...searchByLabel(searchWords),
  ]);
  return [...ids]
    .slice(0, MAX_RESULT_COUNT)
    .filter((id) => IANAZone.create(id).isValid);
}
