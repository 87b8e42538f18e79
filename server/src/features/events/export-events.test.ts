import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { exportEvents, insertEvent } from '../../../test/events.js';
import { createTestCommunity } from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

const BYTE_ORDER_MARK = '\uFEFF';
const HEADER_LINE = 'Time,Gate,Type,Result,Reason,Resident,Unit,Guest\r\n';

async function exportGuestEntry(guestName: string) {
  const { manager, resident, controller } = await createTestCommunity(server);
  const pass = await resident.createGuestPass({ guestName });
  await controller.validateScan(pass.qrPayload);
  const [row] = await exportEvents(manager);
  return row;
}

it('writes UTF-8 with a byte order mark and CRLF line ends', async () => {
  const { manager, resident, gate } = await createTestCommunity(server);
  const pass = await resident.createGuestPass({ guestName: 'José Núñez' });
  await insertEvent(server, gate, {
    actor: resident,
    passId: pass.id,
    type: 'denied_scan',
    result: 'denied',
    reason: 'exhausted',
    at: new Date('2027-01-12T17:12:05Z'),
  });

  const { text } = await manager.get('/events/export');

  expect(text).toBe(
    `${BYTE_ORDER_MARK}${HEADER_LINE}2027-01-12 09:12:05 -08:00,Main gate,Declined scan,Declined,Used up,Dana Kim,14,José Núñez\r\n`,
  );
});

it('answers with a CSV attachment', async () => {
  const { manager } = await createTestCommunity(server);

  const { headers } = await manager.get('/events/export');

  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename="gate-activity.csv"',
  });
});

it('writes only the header when no event matches', async () => {
  const { manager } = await createTestCommunity(server);

  const { text } = await manager.get('/events/export');

  expect(text).toBe(BYTE_ORDER_MARK + HEADER_LINE);
});

it('distinguishes the repeated hour at the end of daylight saving time by its offset', async () => {
  const { manager, gate } = await createTestCommunity(server);
  await insertEvent(server, gate, { at: new Date('2027-11-07T08:59:59Z') });
  await insertEvent(server, gate, { at: new Date('2027-11-07T09:00:00Z') });

  expect(await exportEvents(manager)).toMatchObject([
    { Time: '2027-11-07 01:00:00 -08:00' },
    { Time: '2027-11-07 01:59:59 -07:00' },
  ]);
});

it.each([
  ['UTC', '2027-01-12 17:00:00 +00:00'],
  ['Asia/Kolkata', '2027-01-12 22:30:00 +05:30'],
  ['America/St_Johns', '2027-01-12 13:30:00 -03:30'],
])('writes a time in %s as %s', async (timezone, expected) => {
  const { manager, gate } = await createTestCommunity(server, { timezone });
  await insertEvent(server, gate, { at: new Date('2027-01-12T17:00:00Z') });

  expect(await exportEvents(manager)).toMatchObject([{ Time: expected }]);
});

it.each(['=1+1', '+1 555 0100', '-Maria', '@Maria', '＝1+1'])(
  'prefixes the guest name %s with an apostrophe',
  async (guestName) => {
    expect((await exportGuestEntry(guestName)).Guest).toBe(`'${guestName}`);
  },
);

it.each(['Lopez, Maria', 'Maria "Mia" Lopez', 'Maria\nLopez', 'Maria; Luis'])(
  'keeps the guest name %j in one cell',
  async (guestName) => {
    expect((await exportGuestEntry(guestName)).Guest).toBe(guestName);
  },
);

it("writes a controller's own failure reason unchanged", async () => {
  const { manager, gate } = await createTestCommunity(server);
  await insertEvent(server, gate, {
    type: 'command_failed',
    result: 'failed',
    reason: 'relay stuck',
  });

  expect(await exportEvents(manager)).toMatchObject([
    { Reason: 'relay stuck' },
  ]);
});

it('applies the filters of the list', async () => {
  const { manager, resident, gate } = await createTestCommunity(server);
  await insertEvent(server, gate, {
    actor: resident,
    at: new Date('2027-01-12T17:00:00Z'),
  });
  await insertEvent(server, gate, {
    actor: resident,
    at: new Date('2027-01-11T17:00:00Z'),
  });
  await insertEvent(server, gate, {
    type: 'manual',
    at: new Date('2027-01-12T18:00:00Z'),
  });

  const rows = await exportEvents(manager, {
    type: 'app_open',
    fromDate: '2027-01-12',
  });

  expect(rows).toMatchObject([{ Time: '2027-01-12 09:00:00 -08:00' }]);
});

it('writes each event once across several batches of equal times', async () => {
  const { manager, gate } = await createTestCommunity(server);
  await server.db.execute(sql`
    insert into gate_events (community_id, gate_id, type, result, unit, at)
    select ${gate.communityId}, ${gate.id}, 'manual', 'opened', number, '2020-01-01'
    from generate_series(1, 1201) as number
  `);

  const rows = await exportEvents(manager);

  expect(rows).toHaveLength(1201);
  expect(new Set(rows.map((row) => row.Unit)).size).toBe(1201);
});
