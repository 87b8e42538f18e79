import { beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../../../test/test-server.js';
import { usageCounters } from '../../db/schema/index.js';

const server = useTestServer();

beforeEach(async () => {
  server.clock.setNow('2027-01-12T23:59:00Z');
  await server.db.delete(usageCounters);
});

function postUsageEvent(eventName: string) {
  return server.anonymous.post('/usage-events', { eventName });
}

function listCounters() {
  return server.db.select().from(usageCounters).orderBy(usageCounters.day);
}

it('stores only the day, the name and the count of concurrent events', async () => {
  await Promise.all(
    Array.from({ length: 10 }, () => postUsageEvent('pass_shared').expect(204)),
  );

  expect(await listCounters()).toEqual([
    { day: '2027-01-12', eventName: 'pass_shared', count: 10 },
  ]);
});

it('starts a new counter at midnight UTC', async () => {
  await postUsageEvent('app_opened');
  server.clock.setNow('2027-01-13T00:00:00Z');

  await postUsageEvent('app_opened');

  expect(await listCounters()).toMatchObject([
    { day: '2027-01-12', count: 1 },
    { day: '2027-01-13', count: 1 },
  ]);
});

it('refuses an eventName outside the list', async () => {
  await postUsageEvent('dana@example.org').expect(400);

  expect(await listCounters()).toEqual([]);
});
