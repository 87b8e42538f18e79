import type { Schemas } from '../api';

/** Without serverTime, an unchanged account keeps its identity and causes no render. */
export type Account = Omit<Schemas['Account'], 'serverTime'>;
export type Membership = Schemas['OwnMembership'];

export const ACCOUNT_QUERY_KEY = ['account'];

/**
 * The membership that the app shows: the selected one, else the first active
 * one, else a suspended or removed one. An invite is never current.
 */
export function getCurrentMembership(
  memberships: Membership[],
  selectedCommunityId: string | null,
): Membership | undefined {
  const joinedMemberships = memberships.filter(
    ({ status }) => status !== 'invited',
  );
  return (
    joinedMemberships.find(
      ({ communityId }) => communityId === selectedCommunityId,
    ) ??
    joinedMemberships.find(({ status }) => status === 'active') ??
    joinedMemberships.find(({ status }) => status === 'suspended') ??
    joinedMemberships[0]
  );
}
