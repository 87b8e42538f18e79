import { getTapDestination } from './tap-destination';

const communityId = '00000000-0000-4000-8000-000000000001';
const id = '00000000-0000-4000-8000-000000000002';
const otherId = '00000000-0000-4000-8000-000000000003';

it.each([
  [{ passId: id, eventId: otherId }, `/passes/${id}`],
  [{ eventId: id }, `/events/${id}`],
  [{ gateId: id }, `/gates/${id}`],
])('maps %j to %s', (ids, path) => {
  expect(getTapDestination({ communityId, ...ids })).toEqual({
    communityId,
    path,
  });
});

it.each([
  {},
  { communityId },
  { eventId: id },
  { communityId, passId: 'new' },
  { communityId, eventId: 7 },
])('returns undefined for %j', (data) => {
  expect(getTapDestination(data)).toBeUndefined();
});
