import { and, eq, gt } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import {
  gateEvents,
  guestPasses,
  memberships,
  membershipStatus,
  passStatus,
} from '../../src/db/schema/index.js';
import { TestController } from '../../test/test-controller.js';
import { useTestServer } from '../../test/test-server.js';
import { listSeededControllers } from './gates.js';
import { seedEmptyDatabase } from './seed-database.js';

const server = useTestServer();
const seededAt = new Date();
const publishedEventIds: string[] = [];

beforeAll(async () => {
  server.context.listener.on('gate_event', ({ eventId }) =>
    publishedEventIds.push(eventId),
  );
  await seedEmptyDatabase(server.db, seededAt);
});

it.each(membershipStatus.enumValues)(
  'has a membership that is %s',
  async (status) => {
    expect(
      await server.db.$count(memberships, eq(memberships.status, status)),
    ).toBeGreaterThan(0);
  },
);

it.each(passStatus.enumValues)('has a pass that is %s', async (status) => {
  expect(
    await server.db.$count(guestPasses, eq(guestPasses.status, status)),
  ).toBeGreaterThan(0);
});

it('gives each pass one opened event per use', async () => {
  const openedCount = server.db.$count(
    gateEvents,
    and(eq(gateEvents.passId, guestPasses.id), eq(gateEvents.result, 'opened')),
  );

  const passes = await server.db
    .select({ usedCount: guestPasses.usedCount, openedCount })
    .from(guestPasses);

  expect(passes.map((pass) => pass.openedCount)).toEqual(
    passes.map((pass) => pass.usedCount),
  );
});

it('has no event after the time of seeding', async () => {
  expect(await server.db.$count(gateEvents, gt(gateEvents.at, seededAt))).toBe(
    0,
  );
});

// One trigger both publishes an event and enqueues its push.
it('publishes new events but not the seeded ones', async () => {
  server.clock.setNow(seededAt);
  const [{ controllerId, secret }] = await listSeededControllers(server.db);

  const scan = await new TestController(
    server,
    controllerId,
    secret,
  ).validateScan('not a pass');

  await expect.poll(() => publishedEventIds).toEqual([scan.eventId]);
});

it('lists controller secrets that connect to the paired gates', async () => {
  const credentials = await listSeededControllers(server.db);

  const connections = await Promise.all(
    credentials.map(({ controllerId, secret }) =>
      new TestController(server, controllerId, secret).connect(),
    ),
  );

  expect(connections.map(({ statuses }) => statuses[0].gateName)).toEqual([
    'Main gate',
    'North gate',
  ]);
});

it('adds nothing to a database that has users', async () => {
  const membershipCount = await server.db.$count(memberships);

  await seedEmptyDatabase(server.db, seededAt);

  expect(await server.db.$count(memberships)).toBe(membershipCount);
});
