import { encode } from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createWorkbook } from '../../../../test/create-workbook.js';
import { readRoster } from './read-roster.js';

const onePersonPerRow = {
  shape: 'one person per row',
  cells: [
    ['Name', 'E-mail Address', 'Unit #'],
    ['Renée Peña', 'Renee.Pena@Example.com', '009'],
    ['Liam O’Hara', 'liam@example.com', 'C-4'],
  ],
  expectedRows: [
    [2, 'renee.pena@example.com', 'Renée Peña', '009', 'new'],
    [3, 'liam@example.com', 'Liam O’Hara', 'C-4', 'new'],
  ],
};

const directoryReport = {
  shape: 'a report with title, blank and total rows',
  cells: [
    ['Owner Email Directory'],
    ['Printed 02/11/2027'],
    [''],
    ['Association', 'Lot', 'Homeowner', 'Phones', 'Emails'],
    ['Oak Hill', '5', 'Müller, Zoë', '555-0101', 'zoe@example.com'],
    ['Oak Hill', '6', 'Diaz, Omar', '', 'omar@example.com; eva@example.com'],
    [''],
    ['Oak Hill', '7', 'Park, Joon', '555-0102, 555-0103', ''],
    ['Oak Hill', '8', 'Reed, Amy', '', 'amy at example.com'],
    ['Oak Hill', '9', 'Müller, Zoë', '', 'ZOE@example.com'],
    ['Total', '5', '', '', ''],
  ],
  expectedRows: [
    [5, 'zoe@example.com', 'Zoë Müller', '5', 'new'],
    [6, 'omar@example.com', 'Omar Diaz', '6', 'new'],
    [6, 'eva@example.com', null, '6', 'new'],
    [8, null, 'Joon Park', '7', 'missing_email'],
    [9, 'amy at example.com', 'Amy Reed', '8', 'invalid_email'],
    [10, 'zoe@example.com', 'Zoë Müller', '9', 'duplicate'],
  ],
};

const numberedOwners = {
  shape: 'numbered owner columns',
  cells: [
    [
      'Address',
      'Owner Name 1',
      'Owner Email 1',
      'Owner Name 2',
      'Owner Email 2',
    ],
    [
      '4 Elm St',
      'André Roy',
      'andre@example.com',
      'Bea Roy',
      'bea@example.com',
    ],
    ['6 Elm St', 'Cal Fox', 'cal@example.com', '', ''],
    ['8 Elm St', 'Di Lum', 'lums@example.com', 'Ed Lum', 'lums@example.com'],
  ],
  expectedRows: [
    [2, 'andre@example.com', 'André Roy', '4 Elm St', 'new'],
    [2, 'bea@example.com', 'Bea Roy', '4 Elm St', 'new'],
    [3, 'cal@example.com', 'Cal Fox', '6 Elm St', 'new'],
    [4, 'lums@example.com', 'Di Lum', '8 Elm St', 'new'],
    [4, 'lums@example.com', 'Ed Lum', '8 Elm St', 'duplicate'],
  ],
};

function createCsv(
  cells: string[][],
  { delimiter = ',', newline = '\n', encoding = 'utf-8', addBOM = false },
) {
  return encode(Papa.unparse(cells, { delimiter, newline }), encoding, {
    addBOM,
  });
}

async function readRows(file: Uint8Array) {
  const { rows } = await readRoster(file);
  return rows.map((row) => [
    row.rowNumber,
    row.email,
    row.name,
    row.unit,
    row.status,
  ]);
}

async function readFirstRow(csv: string) {
  const { rows } = await readRoster(Buffer.from(csv));
  return rows[0];
}

describe.each([onePersonPerRow, directoryReport, numberedOwners])(
  'a roster with $shape',
  ({ cells, expectedRows }) => {
    it.each([
      ['commas', {}],
      ['semicolons', { delimiter: ';' }],
      ['CR LF', { newline: '\r\n' }],
      ['a byte-order mark', { addBOM: true }],
      ['Windows-1252', { encoding: 'windows-1252' }],
      [
        'UTF-16 and tabs',
        { encoding: 'utf-16le', addBOM: true, delimiter: '\t' },
      ],
      ['big-endian UTF-16', { encoding: 'utf-16be', addBOM: true }],
    ])('is read from CSV with %s', async (_format, options) => {
      expect(await readRows(createCsv(cells, options))).toEqual(expectedRows);
    });

    it('is read from XLSX', async () => {
      expect(await readRows(createWorkbook({ Owners: cells }))).toEqual(
        expectedRows,
      );
    });
  },
);

it('keeps the accents of a Windows-1252 file that resembles ISO-8859-2', async () => {
  const csv =
    'Name,Email,Unit\nIñigo Kowalski,a@example.org,14\nIñigo Kim,b@example.org,2\n';

  const { rows } = await readRoster(encode(csv, 'windows-1252'));

  expect(rows[0].name).toBe('Iñigo Kowalski');
});

it('keeps the only accent of a UTF-8 file that is mostly English text', async () => {
  const note = 'the owner is in the area and the tenant is at the house';
  const csv = `Name,Email,Notes\nJosé Kim,jose@example.com,${note.repeat(20)}`;

  expect((await readFirstRow(csv))?.name).toBe('José Kim');
});

describe('columns', () => {
  it.each([
    'Email',
    'E-MAIL',
    'EmailAddress',
    'email_address',
    'Primary Email',
  ])('reads the address under the title %s', async (title) => {
    const row = await readFirstRow(`Unit,${title}\n4,amy@example.com`);

    expect(row).toMatchObject({ email: 'amy@example.com', unit: '4' });
  });

  it('joins first and last name columns', async () => {
    const row = await readFirstRow(
      'Last Name,First Name,Email\nReed,Amy,amy@example.com',
    );

    expect(row?.name).toBe('Amy Reed');
  });

  it('prefers the unit column to the street address', async () => {
    const row = await readFirstRow(
      'Address,Unit,Email\n1 Elm St,4,amy@example.com',
    );

    expect(row?.unit).toBe('4');
  });

  it('does not use the mailing address as the unit', async () => {
    const row = await readFirstRow(
      'Mailing Address,Email\nPO Box 9,amy@example.com',
    );

    expect(row?.unit).toBe('');
  });

  it('pairs a co-owner with the co-owner email', async () => {
    const csv =
      'Owner,Email,Co-Owner,Co-Owner Email\nAmy,amy@example.com,Bo,bo@example.com';

    expect(await readRows(Buffer.from(csv))).toContainEqual([
      2,
      'bo@example.com',
      'Bo',
      '',
      'new',
    ]);
  });

  it.each([
    ['Emergency Contact Email', 'sister@example.com'],
    ['Email Opt-In', 'Yes'],
  ])('discards the column %s', async (title, value) => {
    const csv = `Email,${title}\namy@example.com,${value}`;

    expect(await readRows(Buffer.from(csv))).toEqual([
      [2, 'amy@example.com', null, '', 'new'],
    ]);
  });
});

describe('rows', () => {
  it('reads two semicolon-separated columns under title rows', async () => {
    const row = await readFirstRow(
      'Owners\nMay 4, 2027\n\nName;Email\nReed, Amy;amy@example.com',
    );

    expect(row).toMatchObject({ name: 'Amy Reed', email: 'amy@example.com' });
  });

  it('reads a file with mixed line endings', async () => {
    const csv = 'Email,Unit\r\namy@example.com,1\nbo@example.com,2\r\n';

    expect(await readRows(Buffer.from(csv))).toHaveLength(2);
  });

  it('ignores a header repeated on a later page', async () => {
    const csv = 'Email,Unit\namy@example.com,1\nEmail,Unit\nbo@example.com,2';

    expect(await readRows(Buffer.from(csv))).toHaveLength(2);
  });

  it('treats N/A as a missing email', async () => {
    const row = await readFirstRow('Name,Email\nAmy,N/A');

    expect(row?.status).toBe('missing_email');
  });

  it.each(['#REF!', '#DIV/0!', '#NAME?'])(
    'treats the formula error %s as a missing unit',
    async (cell) => {
      const row = await readFirstRow(`Email,Unit\namy@example.com,${cell}`);

      expect(row?.unit).toBe('');
    },
  );

  it('accepts a trailing delimiter that the header lacks', async () => {
    const row = await readFirstRow('Email,Unit\namy@example.com,4,');

    expect(row).toMatchObject({ unit: '4', status: 'new' });
  });

  it('replaces a NUL character in a name with a space', async () => {
    const row = await readFirstRow(
      'Name,Email,Unit\nAmelia Jane\0Reed,amy@example.com,4',
    );

    expect(row?.name).toBe('Amelia Jane Reed');
  });

  it('returns too_long for a unit of 101 characters', async () => {
    const row = await readFirstRow(
      `Email,Unit\namy@example.com,${'4'.repeat(101)}`,
    );

    expect(row?.status).toBe('too_long');
  });

  it('reads the first sheet that has an email column', async () => {
    const file = createWorkbook({
      Summary: [['Homes', 1]],
      Owners: [
        ['Unit', 'Email'],
        [12, 'amy@example.com'],
      ],
    });

    expect(await readRoster(file)).toMatchObject({
      sheetName: 'Owners',
      rows: [{ email: 'amy@example.com', unit: '12' }],
    });
  });
});
