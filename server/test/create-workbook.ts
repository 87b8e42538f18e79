import { strToU8, zipSync } from 'fflate';

type Cell = string | number;

const RELATIONSHIPS_URI =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function renderCell(value: Cell, reference: string): string {
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function renderSheet(rows: Cell[][]): string {
  const rowElements = rows.map((row, rowIndex) => {
    const cells = row.map((value, columnIndex) =>
      renderCell(value, String.fromCharCode(65 + columnIndex) + (rowIndex + 1)),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/**
 * Returns an XLSX file with one sheet per key of `sheets`, of up to 26 columns.
 * A sheet given as a string is used as its XML.
 */
export function createWorkbook(
  sheets: Record<string, Cell[][] | string>,
): Buffer {
  const names = Object.keys(sheets);
  const sheetElements = names.map(
    (name, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationships = names.map(
    (_name, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS_URI}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const sheetFiles = Object.values(sheets).map((sheet, index) => [
    `xl/worksheets/sheet${index}.xml`,
    strToU8(typeof sheet === 'string' ? sheet : renderSheet(sheet)),
  ]);
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8(
        `<workbook xmlns:r="${RELATIONSHIPS_URI}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships>${relationships.join('')}</Relationships>`,
      ),
      ...Object.fromEntries(sheetFiles),
    }),
  );
}
