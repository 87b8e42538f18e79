const NAME_SUFFIX =
  /^(jr|sr|ii|iii|iv|md|phd|esq|llc|inc|ltd|lp|trustees?)\.?$/i;

export function containsEmail(cells: string[]): boolean {
  return cells.some((cell) => cell.includes('@'));
}

/**
 * Returns the lower-case addresses of an email cell. A cell that has any other
 * word is returned whole, and so fails validation: splitting
 * "mary ann@example.org" would invite ann@example.org, a different person.
 */
export function splitEmailCell(cell: string): string[] {
  if (cell === '') return [];
  const addresses = cell
    .replace(/[^<>@]*<([^<>]+)>/g, ' $1 ') // Dana Kim <dana@example.org>
    .replace(/\b(?:[a-z]+: |mailto:)/gi, ' ') // Home: dana@example.org, mailto:
    .replace(/\([^()@]*\)/g, ' ') // dana@example.org (work)
    .split(/ (?:and|or|&) |[\s,;/|]/)
    .filter(Boolean);
  return addresses.length > 0 && addresses.every((text) => text.includes('@'))
    ? addresses.map((address) => address.toLowerCase())
    : [cell];
}

/** Converts "Wong, Tess" to "Tess Wong". Any other use of a comma stays as typed. */
export function formatPersonName(cell: string): string {
  const [lastName, firstName, ...otherParts] = cell.split(/ ?, ?/);
  if (!lastName || !firstName || otherParts.length > 0) return cell;
  const canBeTwoPeople = lastName.includes(' ') && firstName.includes(' ');
  return canBeTwoPeople || NAME_SUFFIX.test(firstName)
    ? cell
    : `${firstName} ${lastName}`;
}

/** Converts the export formats `12.0` and `="007"` to 12 and 007. */
export function normalizeUnitCell(cell: string): string {
  return cell.replace(/^(\d+)\.0$/, '$1').replace(/^="(.*)"$/, '$1');
}
