import { emailSchema, unitSchema, nameSchema } from '../../../http/schemas.js';
import {
  containsEmail,
  formatPersonName,
  normalizeUnitCell,
  splitEmailCell,
} from './cell-values.js';
import { findLayout, type Layout, type PersonColumns } from './find-layout.js';
import { readSheets } from './read-sheets.js';
import { RosterError } from './roster-error.js';

export const MAX_ROSTER_PEOPLE = 10_000;

const TOTAL_LABEL = /^(grand |sub-?)?totals?\b/i;

interface Person {
  rowNumber: number;
  email: string | null;
  name: string | null;
  unit: string;
}

export interface RosterRow extends Person {
  status: 'new' | 'duplicate' | 'missing_email' | 'invalid_email' | 'too_long';
}

export interface Roster {
  /** The sheet that was read, when the workbook has several. */
  sheetName: string | null;
  rows: RosterRow[];
}

/** Reads the first sheet that has an email column. Throws RosterError. */
export async function readRoster(file: Uint8Array): Promise<Roster> {
  const sheets = await readSheets(file);
  for (const sheet of sheets) {
    const layout = findLayout(sheet.rows);
    if (layout) {
      assertRowsFitHeader(sheet.rows, layout);
      return {
        sheetName: sheets.length > 1 ? sheet.name : null,
        rows: assignStatuses(readPeople(sheet.rows, layout)),
      };
    }
  }
  throw new RosterError(
    'no_email_column',
    'no email column was found; expected a header such as "Email" above the addresses',
  );
}

/** An unquoted delimiter in a CSV cell shifts the later cells into other columns. */
function assertRowsFitHeader(rows: string[][], { headerIndex }: Layout): void {
  const columnCount = rows[headerIndex]?.length ?? 0;
  const rowIndex = rows.findIndex(
    (row, index) =>
      index > headerIndex &&
      containsEmail(row) &&
      row.slice(columnCount).some((cell) => cell !== ''),
  );
  if (rowIndex !== -1) {
    throw new RosterError(
      'too_many_cells',
      `row ${rowIndex + 1} has more cells than the header's ${columnCount}; quote each cell that contains the delimiter`,
    );
  }
}

function readPeople(rows: string[][], layout: Layout): Person[] {
  const headerText = rows[layout.headerIndex]?.join();
  const people = rows.flatMap((row, index) => {
    // Paginated reports repeat the header on each page.
    const isBodyRow = index > layout.headerIndex && row.join() !== headerText;
    return isBodyRow && !isTotalRow(row) ? readRow(row, index + 1, layout) : [];
  });
  if (people.length === 0) {
    throw new RosterError('no_people', 'no rows were found below the header');
  }
  if (people.length > MAX_ROSTER_PEOPLE) {
    throw new RosterError(
      'too_many_people',
      `file lists ${people.length} people; the limit is ${MAX_ROSTER_PEOPLE}`,
    );
  }
  return people;
}

function isTotalRow(row: string[]): boolean {
  return row.some((cell) => TOTAL_LABEL.test(cell)) && !containsEmail(row);
}

function readRow(row: string[], rowNumber: number, layout: Layout): Person[] {
  const unit =
    layout.unitIndex === undefined
      ? ''
      : normalizeUnitCell(row[layout.unitIndex] ?? '');
  const contacts = layout.people.flatMap((columns) =>
    readContacts(row, columns),
  );
  if (contacts.length === 0 && unit !== '') {
    return [{ rowNumber, email: null, name: null, unit }];
  }
  return contacts.map((contact) => ({ rowNumber, ...contact, unit }));
}

/** Only the first address of a cell is paired with the name. */
function readContacts(
  row: string[],
  columns: PersonColumns,
): Pick<Person, 'email' | 'name'>[] {
  const nameCells = columns.nameIndexes.map((index) => row[index]);
  const name = formatPersonName(nameCells.join(' ').trim()) || null;
  const emails = columns.emailIndexes.flatMap((index) =>
    splitEmailCell(row[index] ?? ''),
  );
  if (emails.length === 0) return name ? [{ email: null, name }] : [];
  return emails.map((email, index) => ({
    email,
    name: index === 0 ? name : null,
  }));
}

function assignStatuses(people: Person[]): RosterRow[] {
  const newEmails = new Set<string | null>();
  return people.map((person) => {
    const status = getRowStatus(person, newEmails);
    if (status === 'new') newEmails.add(person.email);
    return { ...person, status };
  });
}

function getRowStatus(
  { email, name, unit }: Person,
  newEmails: Set<string | null>,
): RosterRow['status'] {
  if (email === null) return 'missing_email';
  if (!emailSchema.safeParse(email).success) return 'invalid_email';
  if (newEmails.has(email)) return 'duplicate';
  const isWithinLimits =
    nameSchema.nullable().safeParse(name).success &&
    unitSchema.safeParse(unit).success;
  return isWithinLimits ? 'new' : 'too_long';
}
