import type { Schemas } from '../api';

export type Account = Schemas['Account'];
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
  const joined = memberships.filter(({ status }) => status !== 'invited');
  return (
    joined.find(({ communityId }) => communityId === selectedCommunityId) ??
    joined.find(({ status }) => status === 'active') ??
    joined.find(({ status }) => status === 'suspended') ??
    joined[0]
  );
}
