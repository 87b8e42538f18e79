/** In order of preference: the first field that a sheet has supplies the unit. */
export const UNIT_FIELDS = ['unit', 'lot', 'address'] as const;

export type ColumnField =
  | (typeof UNIT_FIELDS)[number]
  | 'email'
  | 'fullName'
  | 'firstName'
  | 'lastName'
  /** A title such as "Homeowner" that does not contain the word "name". */
  | 'person';

export interface ColumnTitle {
  field: ColumnField;
  /** Equal for the columns of one person: "Owner Name 2" and "Email 2" have "2". */
  personKey: string;
}

const PERSON_WORDS =
  /\b(co|spouse|partner|primary|secondary|alternate|(home ?)?owners?|residents?|tenants?|members?|occupants?|contact|s|\d+)\b/g;
const SECOND_PERSON_WORDS = /\b(co|spouse|partner|secondary|alternate)\b/;
/** These contacts do not live in the community and must not get gate access. */
const THIRD_PARTY_WORDS =
  /\b(emergency|agent|manager|management|vendor|realtor|previous|former)\b/;

const UNIT_PATTERNS: [ColumnField, RegExp][] = [
  ['unit', /^(lot )?(unit|apt|apartment)s?( (lot|no|num|number|name))?$/],
  ['lot', /^(lot|homesite)( (no|num|number))?$/],
  ['address', /^((street|property|unit|home|site) )?address( line)?( 1)?$/],
  ['address', /^street$/],
];

const NAME_PATTERNS: [ColumnField, RegExp][] = [
  ['fullName', /^((full|display) ?)?names?$/],
  ['firstName', /^(first|given) ?(name)?$/],
  ['lastName', /^((last|family) ?(name)?|surname)$/],
  ['person', /^$/],
];

/** Returns undefined for a column that the import discards. */
export function parseColumnTitle(title: string): ColumnTitle | undefined {
  const words = normalizeTitle(title);
  if (!/[a-z]/.test(words) || THIRD_PARTY_WORDS.test(words)) return undefined;
  const field = getField(words);
  return field && { field, personKey: getPersonKey(words) };
}

/** "OwnerE-mail#2" becomes "owner email 2". */
function normalizeTitle(title: string): string {
  return title
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/\d+/g, ' $& ')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/\be mail/g, 'email')
    .trim();
}

function getField(words: string): ColumnField | undefined {
  if (words.includes('email')) return 'email';
  const nameWords = words.replace(PERSON_WORDS, '').trim();
  return (
    matchField(UNIT_PATTERNS, words) ?? matchField(NAME_PATTERNS, nameWords)
  );
}

function matchField(
  patterns: [ColumnField, RegExp][],
  words: string,
): ColumnField | undefined {
  return patterns.find(([, pattern]) => pattern.test(words))?.[0];
}

function getPersonKey(words: string): string {
  const defaultNumber = SECOND_PERSON_WORDS.test(words) ? '2' : '1';
  const personNumber = /\d+/.exec(words)?.[0] ?? defaultNumber;
  return /\btenants?\b/.test(words) ? `tenant ${personNumber}` : personNumber;
}
