import { use, useCallback } from 'react';
import { useStore } from 'zustand';

import type { Account, Membership } from './account';
import type { Session } from './session';
import {
  AccessContext,
  type AccessState,
  SessionContext,
} from './session-context';

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession must be called inside SessionProvider');
  }
  return session;
}

/** For route guards and unguarded screens: it does not throw while signed out. */
export function useAccess(): AccessState {
  return use(AccessContext);
}

export function useIsSignedOutByServer(): boolean {
  return useStore(useSession().store, (state) => state.isSignedOutByServer);
}

/** The first screen that the route guards allow. Navigation to a guarded route does nothing. */
export function useHomePath(): string {
  const { isSignedIn, account, membership } = useAccess();
  if (!isSignedIn) {
    return '/sign-in';
  }
  if (!account?.user.name) {
    return '/name';
  }
  return membership?.status === 'active' ? '/' : '/no-access';
}

export function useAccount(): Account {
  const { account } = useAccess();
  if (!account) {
    throw new Error('useAccount must be called in a signed-in route');
  }
  return account;
}

export function useCurrentUser(): Account['user'] {
  return useAccount().user;
}

/** The active membership, with its community. */
export function useMembership(): Membership {
  const { membership } = useAccess();
  if (membership?.status !== 'active') {
    throw new Error(
      `useMembership requires status active, got ${membership?.status}`,
    );
  }
  return membership;
}

/** Reloads the user, memberships and community settings after a change to them. */
export function useRefreshAccount(): () => Promise<void> {
  const session = useSession();
  return useCallback(() => session.refreshAccount(), [session]);
}

export function useSelectCommunity(): (communityId: string) => void {
  const { store } = useSession();
  return useCallback(
    (communityId) => store.setState({ selectedCommunityId: communityId }),
    [store],
  );
}
