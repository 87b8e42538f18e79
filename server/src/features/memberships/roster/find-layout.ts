import { containsEmail } from './cell-values.js';
import {
  parseColumnTitle,
  UNIT_FIELDS,
  type ColumnField,
  type ColumnTitle,
} from './column-titles.js';

const HEADER_SEARCH_ROW_COUNT = 50;

interface Column extends ColumnTitle {
  index: number;
}

export interface PersonColumns {
  emailIndexes: number[];
  /** The cells at these indexes, joined by spaces, are the person's name. */
  nameIndexes: number[];
}

export interface Layout {
  headerIndex: number;
  unitIndex: number | undefined;
  people: PersonColumns[];
}

/** Returns undefined when the sheet has no email column. */
export function findLayout(rows: string[][]): Layout | undefined {
  const header = findHeader(rows);
  if (!header) return undefined;
  const bodyRows = rows.slice(header.index + 1);
  const columns = header.columns.filter(
    (column) => column.field !== 'email' || hasEmailValues(column, bodyRows),
  );
  const personKeys = new Set(
    columns.filter(isEmailColumn).map((column) => column.personKey),
  );
  if (personKeys.size === 0) return undefined;
  return {
    headerIndex: header.index,
    unitIndex: UNIT_FIELDS.flatMap((field) => getIndexes(columns, field))[0],
    people: [...personKeys]
      .sort()
      .map((personKey) => getPersonColumns(columns, personKey)),
  };
}

/** Returns the row with the most known titles, since a title row can contain "email" too. */
function findHeader(
  rows: string[][],
): { index: number; columns: Column[] } | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => ({ index, columns: parseColumns(row) }))
    .filter(({ columns }) => columns.some(isEmailColumn))
    .sort((left, right) => right.columns.length - left.columns.length)[0];
}

function parseColumns(row: string[]): Column[] {
  if (containsEmail(row)) return [];
  return row.flatMap((cell, index) => {
    const title = parseColumnTitle(cell);
    return title ? [{ ...title, index }] : [];
  });
}

function isEmailColumn(column: Column): boolean {
  return column.field === 'email';
}

/** False for a column such as "Email opt-in", which has values but no address. */
function hasEmailValues(column: Column, bodyRows: string[][]): boolean {
  const cells = bodyRows.map((row) => row[column.index] ?? '').filter(Boolean);
  return cells.length === 0 || containsEmail(cells);
}

function getIndexes(columns: Column[], field: ColumnField): number[] {
  return columns
    .filter((column) => column.field === field)
    .map((column) => column.index);
}

function getPersonColumns(columns: Column[], personKey: string): PersonColumns {
  const ownColumns = columns.filter((column) => column.personKey === personKey);
  const getFirstIndex = (field: ColumnField): number[] =>
    getIndexes(ownColumns, field).slice(0, 1);
  const nameAlternatives = [
    getFirstIndex('fullName'),
    [...getFirstIndex('firstName'), ...getFirstIndex('lastName')],
    getFirstIndex('person'),
  ];
  return {
    emailIndexes: getIndexes(ownColumns, 'email'),
    nameIndexes: nameAlternatives.find((indexes) => indexes.length > 0) ?? [],
  };
}
