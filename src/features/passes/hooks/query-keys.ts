import type { QueryKey } from '@tanstack/react-query';

/** The prefix of every pass query in a community. */
export function getPassesKey(communityId: string): QueryKey {
  return [communityId, 'passes'];
}

export function getPassListsKey(communityId: string): QueryKey {
  return [...getPassesKey(communityId), 'list'];
}

export function getPassKey(communityId: string, passId: string): QueryKey {
  return [...getPassesKey(communityId), 'detail', passId];
}
