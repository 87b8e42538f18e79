import { analyse } from 'chardet';
import { unzipSync, zipSync } from 'fflate';
import { decode } from 'iconv-lite';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { RosterError } from './roster-error.js';

export const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;

const EMPTY_PLACEHOLDER = /^(n\/a|none|no e-?mail|[-–—]+)$/i;
const FORMULA_ERROR = /^#(DIV\/0!|N\/A|NAME\?|NULL!|NUM!|REF!|VALUE!)$/;
/** Out of 100. A single NUL character in ASCII text gives UTF-16 a confidence of 20. */
const MIN_UNICODE_CONFIDENCE = 25;
const ZIP_SIGNATURE = '504b0304';
const UNSUPPORTED_SIGNATURES = new Map([
  ['d0cf11e0', 'an XLS or password-protected workbook'],
  ['25504446', 'a PDF document'],
]);

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Includes blank rows, so that index + 1 is the spreadsheet's row number. */
  rows: string[][];
}

export async function readSheets(file: Uint8Array): Promise<Sheet[]> {
  if (file.length === 0) throw new RosterError('no_people', 'file is empty');
  const signature = Buffer.from(file.subarray(0, 4)).toString('hex');
  const unsupportedFormat = UNSUPPORTED_SIGNATURES.get(signature);
  if (unsupportedFormat) {
    throw new RosterError(
      'unsupported_format',
      `file is ${unsupportedFormat}; expected CSV or XLSX`,
    );
  }
  return signature === ZIP_SIGNATURE ? readWorkbook(file) : [readCsv(file)];
}

function readCsv(file: Uint8Array): Sheet {
  // chardet validates Unicode encodings, but only estimates single-byte ones.
  const encoding =
    analyse(file).find(
      ({ name, confidence }) =>
        name.startsWith('UTF-') && confidence >= MIN_UNICODE_CONFIDENCE,
    )?.name ?? 'windows-1252';
  const text = decode(file, encoding).replace(/\r\n?/g, '\n');
  // Title and blank rows have no delimiters and would skew the delimiter detection.
  const tableLines = text.split('\n').filter((line) => /@|mail/i.test(line));
  const { delimiter } = Papa.parse(tableLines.join('\n'), { preview: 1 }).meta;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  // A malformed quote merges the following rows into one cell.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new RosterError(
      'unclosed_quote',
      `row ${(quoteError.row ?? 0) + 1} has a quoted cell without a valid closing quote`,
    );
  }
  return { name: null, rows: data.map((row) => row.map(normalizeCell)) };
}

async function readWorkbook(file: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readExcelFile(inflateArchive(file));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(normalizeCell)),
    }));
  } catch (error) {
    if (error instanceof RosterError) throw error;
    throw new RosterError(
      'unsupported_format',
      `file is not a valid XLSX workbook: ${String(error)}`,
    );
  }
}

/**
 * Returns the archive without compression. read-excel-file inflates without a
 * limit, whereas fflate never outputs more than an entry's declared size.
 */
function inflateArchive(file: Uint8Array): Buffer {
  let unpackedBytes = 0;
  const entries = unzipSync(file, {
    filter: ({ size, originalSize }) => {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new RosterError(
          'too_large_to_read',
          `workbook exceeds ${MAX_UNPACKED_BYTES} bytes unpacked`,
        );
      }
      return true;
    },
  });
  return Buffer.from(zipSync(entries, { level: 0 }));
}

/** Converts a cell to one trimmed line without control or zero-width characters. */
function normalizeCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string') return '';
  const text = value
    .normalize()
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return EMPTY_PLACEHOLDER.test(text) || FORMULA_ERROR.test(text) ? '' : text;
}
