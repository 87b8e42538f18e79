import type { QueryKey } from '@tanstack/react-query';

export function getPassListsKey(communityId: string): QueryKey {
  return [communityId, 'passes', 'list'];
}

export function getPassKey(communityId: string, passId: string): QueryKey {
  return [communityId, 'passes', 'detail', passId];
}
