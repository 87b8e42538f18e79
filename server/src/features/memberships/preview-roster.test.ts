import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createWorkbook } from '../../../test/create-workbook.js';
import {
  createTestCommunity,
  type TestMember,
} from '../../../test/fixtures.js';
import { listResidents } from '../../../test/invites.js';
import { useTestServer } from '../../../test/test-server.js';
import { MAX_ROSTER_BYTES } from './preview-roster.js';

const server = useTestServer();

beforeAll(() => {
  // The roster subprocess loads TypeScript sources outside Vitest.
  vi.stubEnv('NODE_OPTIONS', '--import tsx');
});

function previewRoster(manager: TestMember, file: string | Buffer) {
  return manager
    .request('post', '/invites/preview')
    .type('application/octet-stream')
    .send(Buffer.from(file));
}

/** Sends every row of the preview, whatever its status. */
async function importRoster(manager: TestMember, csv: string) {
  const { body } = await previewRoster(manager, csv).expect(200);
  await manager.post('/invites/batch', { invites: body.rows }).expect(200);
}

describe('POST /invites/preview', () => {
  it('returns the rows of a workbook', async () => {
    const { manager } = await createTestCommunity(server);
    const file = createWorkbook({
      Owners: [
        ['Name', 'Email', 'Unit'],
        ['Amy Reed', 'amy@example.com', 4],
      ],
    });

    const response = await previewRoster(manager, file);

    expect(response.body.rows).toEqual([
      {
        rowNumber: 2,
        email: 'amy@example.com',
        name: 'Amy Reed',
        unit: '4',
        status: 'new',
      },
    ]);
  });

  it('marks only members of this community as existing', async () => {
    const { manager, resident } = await createTestCommunity(server);
    const { resident: otherResident } = await createTestCommunity(server);
    const csv = `Email\n${resident.user.email.toUpperCase()}\n${otherResident.user.email}`;

    const response = await previewRoster(manager, csv);

    expect(response.body.rows).toMatchObject([
      { status: 'existing' },
      { status: 'new' },
    ]);
  });

  it('returns no_email_column for a file without an email column', async () => {
    const { manager } = await createTestCommunity(server);

    const response = await previewRoster(manager, 'Name,Phone\nAmy,555-0100');

    expect(response.body).toMatchObject({
      status: 400,
      errorCode: 'unreadable_roster',
      detail: expect.stringContaining('no email column was found'),
      errors: [{ field: 'file', errorCode: 'no_email_column' }],
    });
  });

  it('rejects a file over 5 MiB', async () => {
    const { manager } = await createTestCommunity(server);

    const response = await previewRoster(
      manager,
      Buffer.alloc(MAX_ROSTER_BYTES + 1),
    );

    expect(response.body.errorCode).toBe('payload_too_large');
  });
});

describe('importing a roster', () => {
  it('is idempotent', async () => {
    const { manager } = await createTestCommunity(server);
    const csv = 'Email,Unit\namy@example.com,4\nbo@example.com,5';
    await importRoster(manager, csv);
    const expectedResidents = await listResidents(manager);

    await importRoster(manager, csv);

    expect(await listResidents(manager)).toEqual(expectedResidents);
  });

  it('keeps the members whom the file omits or lists with another unit', async () => {
    const { manager, resident } = await createTestCommunity(server);
    const expectedResidents = await listResidents(manager);

    await importRoster(manager, `Email,Unit\n${resident.user.email},99`);

    expect(await listResidents(manager)).toEqual(expectedResidents);
  });
});
