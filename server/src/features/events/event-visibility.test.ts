import { describe, expect, it } from 'vitest';
import {
  exportEvents,
  insertEvent,
  openEventStream,
} from '../../../test/events.js';
import {
  createTestCommunity,
  createTestMember,
} from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

const DENIAL = {
  type: 'denied_scan',
  result: 'denied',
  reason: 'expired',
} as const;
const FAILURE = {
  type: 'command_failed',
  result: 'failed',
  reason: 'timed_out',
} as const;

const OWN_EVENTS = ['ownOpen', 'ownFailure', 'ownGuestEntry', 'ownGuestDenial'];
const OTHER_OPENED_EVENTS = [
  'otherOpen',
  'otherScan',
  'otherGuestEntry',
  'manualOpen',
];
const OTHER_UNSUCCESSFUL_EVENTS = [
  'otherFailure',
  'otherGuestDenial',
  'unknownCode',
];
const ALL_EVENTS = [
  ...OWN_EVENTS,
  ...OTHER_OPENED_EVENTS,
  ...OTHER_UNSUCCESSFUL_EVENTS,
];

async function createScenario(residentsSeeAll: boolean) {
  const fixture = await createTestCommunity(server, { residentsSeeAll });
  const { resident, gate } = fixture;
  const neighbor = await createTestMember(server, gate.communityId);
  const ownPass = await resident.createGuestPass();
  const otherPass = await neighbor.createGuestPass({
    guestName: 'Pool service',
  });
  const ownGuest = { actor: resident, passId: ownPass.id };
  const otherGuest = { actor: neighbor, passId: otherPass.id };
  const fieldsByName = {
    otherFailure: { actor: neighbor, ...FAILURE },
    otherGuestDenial: { ...otherGuest, ...DENIAL },
    unknownCode: { ...DENIAL, reason: 'unknown' },
    otherOpen: { actor: neighbor },
    otherScan: { actor: neighbor, type: 'resident_scan' },
    otherGuestEntry: { ...otherGuest, type: 'guest_scan', remainingUses: 1 },
    manualOpen: {},
    ownFailure: { actor: resident, ...FAILURE },
    ownGuestEntry: { ...ownGuest, type: 'guest_scan' },
    ownGuestDenial: { ...ownGuest, ...DENIAL },
    ownOpen: { actor: resident },
  } as const;

  /** Inserts one event of each kind, a second apart, and returns their ids by name. */
  async function insertEvents() {
    const eventIds: Record<string, string> = {};
    for (const [name, fields] of Object.entries(fieldsByName)) {
      server.clock.advanceBy(1_000);
      eventIds[name] = (await insertEvent(server, gate, fields)).id;
    }
    return eventIds;
  }

  return { ...fixture, neighbor, otherPass, insertEvents };
}

function sortById(events) {
  return events.toSorted((left, right) => left.id.localeCompare(right.id));
}

describe.each([
  { role: 'resident', residentsSeeAll: false, expected: OWN_EVENTS },
  {
    role: 'resident',
    residentsSeeAll: true,
    expected: [...OWN_EVENTS, ...OTHER_OPENED_EVENTS],
  },
  { role: 'manager', residentsSeeAll: false, expected: ALL_EVENTS },
  { role: 'manager', residentsSeeAll: true, expected: ALL_EVENTS },
])(
  'a $role with residentsSeeAll $residentsSeeAll',
  ({ role, residentsSeeAll, expected }) => {
    it(`lists the ${expected.length} permitted events`, async () => {
      const scenario = await createScenario(residentsSeeAll);
      const eventIds = await scenario.insertEvents();

      const events = await scenario[role].listEvents();

      expect(events.map(({ id }) => id).sort()).toEqual(
        expected.map((name) => eventIds[name]).sort(),
      );
    });

    it('receives on the stream exactly the listed events', async () => {
      const scenario = await createScenario(residentsSeeAll);
      const stream = await openEventStream(server, scenario[role]);

      await scenario.insertEvents();

      const listedEvents = sortById(await scenario[role].listEvents());
      await expect.poll(() => sortById(stream.events)).toEqual(listedEvents);
    });
  },
);

describe.each([false, true])(
  'the export with residentsSeeAll %s',
  (residentsSeeAll) => {
    it("has a row for each event of the manager's list, in its order", async () => {
      const { manager, insertEvents } = await createScenario(residentsSeeAll);
      await insertEvents();

      const rows = await exportEvents(manager);

      expect(rows.map((row) => [row.Resident, row.Unit, row.Guest])).toEqual(
        (await manager.listEvents()).map((event) => [
          event.actorName ?? '',
          event.unit ?? '',
          event.guestName ?? '',
        ]),
      );
    });

    it('is forbidden to a resident', async () => {
      const { resident } = await createTestCommunity(server, {
        residentsSeeAll,
      });

      const response = await resident.get('/events/export');

      expect(response.body).toMatchObject({
        status: 403,
        errorCode: 'forbidden',
      });
    });
  },
);

describe("another member's event with residentsSeeAll on", () => {
  it('has no name, unit or id of a person or pass', async () => {
    const { resident, gate, insertEvents } = await createScenario(true);
    const { otherGuestEntry } = await insertEvents();

    const response = await resident.get(`/events/${otherGuestEntry}`);

    expect(response.body).toEqual({
      id: otherGuestEntry,
      gateId: gate.id,
      gateName: 'Main gate',
      type: 'guest_scan',
      result: 'opened',
      reason: null,
      at: expect.any(String),
      isOwn: false,
      actorUserId: null,
      actorName: null,
      membershipId: null,
      unit: null,
      passId: null,
      guestName: null,
      remainingUses: null,
    });
  });

  it('answers 404 when it did not open the gate', async () => {
    const { resident, insertEvents } = await createScenario(true);
    const { otherGuestDenial } = await insertEvents();

    const response = await resident.get(`/events/${otherGuestDenial}`);

    expect(response.status).toBe(404);
  });

  it('is not matched by the membershipId filter', async () => {
    const { resident, neighbor, insertEvents } = await createScenario(true);
    await insertEvents();

    expect(
      await resident.listEvents({ membershipId: neighbor.membership.id }),
    ).toEqual([]);
  });

  it('is not matched by the passId filter', async () => {
    const { resident, otherPass, insertEvents } = await createScenario(true);
    await insertEvents();

    expect(await resident.listEvents({ passId: otherPass.id })).toEqual([]);
  });
});

it("answers 404 to a manager for another community's event", async () => {
  const { manager } = await createTestCommunity(server);
  const otherCommunity = await createTestCommunity(server);
  const event = await insertEvent(server, otherCommunity.gate);

  const response = await manager.get(`/events/${event.id}`);

  expect(response.status).toBe(404);
});
