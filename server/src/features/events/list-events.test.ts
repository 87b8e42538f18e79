import { describe, expect, it } from 'vitest';
import { insertEvent } from '../../../test/events.js';
import { createTestCommunity, createTestGate } from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

function insertEventsAt(gate, times: string[]) {
  return Promise.all(
    times.map((time) => insertEvent(server, gate, { at: new Date(time) })),
  );
}

describe('filters', () => {
  it.each([
    {
      day: '2027-01-12',
      dayBefore: '2027-01-12T07:59:59.999Z',
      first: '2027-01-12T08:00:00.000Z',
      last: '2027-01-13T07:59:59.999Z',
      dayAfter: '2027-01-13T08:00:00.000Z',
    },
    // Daylight saving time starts: the day has 23 hours.
    {
      day: '2027-03-14',
      dayBefore: '2027-03-14T07:59:59.999Z',
      first: '2027-03-14T08:00:00.000Z',
      last: '2027-03-15T06:59:59.999Z',
      dayAfter: '2027-03-15T07:00:00.000Z',
    },
  ])(
    'takes $day as a calendar day in the community time zone',
    async ({ day, dayBefore, first, last, dayAfter }) => {
      const { manager, gate } = await createTestCommunity(server, {
        timezone: 'America/Los_Angeles',
      });
      await insertEventsAt(gate, [dayBefore, first, last, dayAfter]);

      const events = await manager.listEvents({ fromDate: day, toDate: day });

      expect(events).toMatchObject([{ at: last }, { at: first }]);
    },
  );

  it('filters by gateId', async () => {
    const { manager, gate } = await createTestCommunity(server);
    const north = await createTestGate(server, gate.communityId, 'North gate');
    await insertEvent(server, gate);
    await insertEvent(server, north.gate);

    expect(await manager.listEvents({ gateId: north.gate.id })).toMatchObject([
      { gateName: 'North gate' },
    ]);
  });

  it('filters by type', async () => {
    const { manager, resident, gate } = await createTestCommunity(server);
    await insertEvent(server, gate, { type: 'manual' });
    await insertEvent(server, gate, { actor: resident, type: 'app_open' });

    expect(await manager.listEvents({ type: 'manual' })).toMatchObject([
      { type: 'manual' },
    ]);
  });

  it("filters by membershipId, which includes the member's guests", async () => {
    const { manager, resident, gate, controller } =
      await createTestCommunity(server);
    await controller.validateScan((await resident.createGuestPass()).qrPayload);
    await insertEvent(server, gate, { actor: manager });

    const events = await manager.listEvents({
      membershipId: resident.membership.id,
    });

    expect(events).toMatchObject([
      { guestName: 'Maria Lopez', actorName: 'Dana Kim' },
    ]);
  });

  it('filters by passId', async () => {
    const { resident, controller } = await createTestCommunity(server);
    const pass = await resident.createGuestPass({ guestName: 'Maria Lopez' });
    const otherPass = await resident.createGuestPass({
      guestName: 'Pool service',
    });
    await controller.validateScan(pass.qrPayload);
    await controller.validateScan(otherPass.qrPayload);

    expect(await resident.listEvents({ passId: pass.id })).toMatchObject([
      { guestName: 'Maria Lopez' },
    ]);
  });

  it.each([
    ['fromDate', '2027-02-30'],
    ['toDate', '0000-01-01'],
    ['gateId', 'main'],
    ['type', 'opened'],
    ['limit', '201'],
    ['cursor', 'not-a-cursor'],
  ])('rejects %s=%s and names the field', async (field, value) => {
    const { manager } = await createTestCommunity(server);

    const response = await manager.get('/events', { [field]: value });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });
});

describe('paging', () => {
  it('returns each event once when a page ends among equal times', async () => {
    const { manager, gate } = await createTestCommunity(server);
    const events = await insertEventsAt(
      gate,
      Array(4).fill('2027-01-12T17:00:00Z'),
    );

    const { body: firstPage } = await manager.get('/events', { limit: 2 });
    const { body: lastPage } = await manager.get('/events', {
      limit: 2,
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
      events
        .map(({ id }) => id)
        .sort()
        .reverse(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it('does not shift the next page when a newer event arrives', async () => {
    const { manager, gate } = await createTestCommunity(server);
    const [oldestEvent] = await insertEventsAt(gate, [
      '2027-01-12T17:00:00Z',
      '2027-01-12T18:00:00Z',
    ]);
    const { body: firstPage } = await manager.get('/events', { limit: 1 });
    await insertEventsAt(gate, ['2027-01-12T19:00:00Z']);

    const events = await manager.listEvents({ cursor: firstPage.nextCursor });

    expect(events).toMatchObject([{ id: oldestEvent.id }]);
  });
});

describe('history', () => {
  it('keeps the unit of the time after the member moves', async () => {
    const { manager, resident, controller } = await createTestCommunity(server);
    await controller.validateScan((await resident.createGuestPass()).qrPayload);

    await manager
      .patch(`/residents/${resident.membership.id}`, { unit: '30' })
      .expect(200);

    expect(await manager.listEvents()).toMatchObject([{ unit: '14' }]);
  });

  it("keeps a removed member's name", async () => {
    const { manager, resident, gate } = await createTestCommunity(server);
    await insertEvent(server, gate, { actor: resident });

    await manager.delete(`/residents/${resident.membership.id}`).expect(204);

    expect(await manager.listEvents()).toMatchObject([
      { actorName: 'Dana Kim' },
    ]);
  });
});
