import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createWorkbook } from '../../../../test/create-workbook.js';
import { readRosterInSubprocess } from './read-roster-in-subprocess.js';
import { MAX_ROSTER_PEOPLE, readRoster } from './read-roster.js';
import { MAX_UNPACKED_BYTES } from './read-sheets.js';

function createLargeCsv(personCount: number) {
  const lines = Array.from(
    { length: personCount },
    (_value, index) => `owner${index}@example.com,${index}`,
  );
  return Buffer.from(['Email,Unit', ...lines].join('\n'));
}

describe('readRoster', () => {
  it.each([
    [
      'a file without an email column',
      Buffer.from('Name,Phone\nAmy,555-0100'),
      'no_email_column',
    ],
    ['an empty file', Buffer.alloc(0), 'no_people'],
    ['a header without rows', Buffer.from('Name,Email\n'), 'no_people'],
    [
      'an XLS workbook',
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      'unsupported_format',
    ],
    ['a PDF document', Buffer.from('%PDF-1.7'), 'unsupported_format'],
    [
      'a truncated workbook',
      createWorkbook({ Owners: [['Email']] }).subarray(0, 90),
      'unsupported_format',
    ],
    ['10,001 people', createLargeCsv(MAX_ROSTER_PEOPLE + 1), 'too_many_people'],
  ])('rejects %s', async (_description, file, reason) => {
    await expect(readRoster(file)).rejects.toMatchObject({ reason });
  });

  it('names the row of an unclosed quote', async () => {
    const csv =
      'Name,Email\nAmy,amy@example.com\n"Bo,bo@example.com\nCy,cy@example.com';

    await expect(readRoster(Buffer.from(csv))).rejects.toMatchObject({
      reason: 'unclosed_quote',
      message: expect.stringContaining('row 3'),
    });
  });

  it('names the row whose unquoted comma shifts its cells', async () => {
    const csv =
      'Email,Name,Unit\nbo@example.com,Bo,3\namy@example.com,Reed, Amy,4';

    await expect(readRoster(Buffer.from(csv))).rejects.toMatchObject({
      reason: 'too_many_cells',
      message: expect.stringContaining('row 3'),
    });
  });

  it('rejects a workbook over 50 MiB unpacked', async () => {
    const file = createWorkbook({ Owners: ' '.repeat(MAX_UNPACKED_BYTES) });

    await expect(readRoster(file)).rejects.toMatchObject({
      reason: 'too_large_to_read',
    });
  });
});

describe('readRosterInSubprocess', () => {
  beforeAll(() => {
    // The subprocess loads TypeScript sources outside Vitest.
    vi.stubEnv('NODE_OPTIONS', '--import tsx');
  });

  it('reads 10,000 people', async () => {
    const roster = await readRosterInSubprocess(
      createLargeCsv(MAX_ROSTER_PEOPLE),
    );

    expect(roster.rows).toHaveLength(MAX_ROSTER_PEOPLE);
  });

  it('rejects a sheet whose used range does not fit the heap limit', async () => {
    const file = createWorkbook({
      Owners:
        '<worksheet><sheetData><row r="100000"><c r="XFD100000"><v>1</v></c></row></sheetData></worksheet>',
    });

    await expect(readRosterInSubprocess(file)).rejects.toMatchObject({
      reason: 'too_large_to_read',
    });
  });
});
