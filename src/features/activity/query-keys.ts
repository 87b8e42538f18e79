import type { EventFilters } from './gate-event';

export const eventKeys = {
  lists: (communityId: string) => [communityId, 'events', 'list'] as const,
  list: (communityId: string, filters: EventFilters) =>
    [communityId, 'events', 'list', filters] as const,
  detail: (communityId: string, eventId: string) =>
    [communityId, 'events', 'detail', eventId] as const,
};
