import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useStore } from 'zustand';

import { ApiContext, useConnectivityMonitor, useIsOffline } from '../api';
import { useServices } from '../services';
import { getCurrentMembership } from './account';
import { useSession } from './hooks';
import { Session } from './session';
import { AccessContext, SessionContext } from './session-context';

const ACCOUNT_REFETCH_INTERVAL_MS = 60_000;

/** Renders its children once the stored session and query cache are loaded. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [session] = useState(() => new Session(services));
  const [isRestored, setIsRestored] = useState(false);
  const isOffline = useIsOffline();
  useConnectivityMonitor();

  useEffect(() => {
    void session.restore().then(() => setIsRestored(true));
  }, [session]);

  useEffect(() => {
    if (!isOffline) {
      void session.revokePendingSessions();
    }
  }, [session, isOffline]);

  if (!isRestored) {
    return null;
  }
  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider
        client={session.queryClient}
        persistOptions={session.persistOptions}
      >
        <AccessProvider>{children}</AccessProvider>
      </PersistQueryClientProvider>
    </SessionContext>
  );
}

function AccessProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSession();
  const isRestoringCache = useIsRestoring();
  const isSignedIn = useStore(session.store, (state) => state.isSignedIn);
  const selectedCommunityId = useStore(
    session.store,
    (state) => state.selectedCommunityId,
  );
  const { data } = useQuery({
    ...session.accountQuery,
    enabled: isSignedIn,
    refetchInterval: ACCOUNT_REFETCH_INTERVAL_MS,
  });

  const account = isSignedIn ? data : undefined;
  const membership = getCurrentMembership(
    account?.memberships ?? [],
    selectedCommunityId,
  );
  const communityId = membership?.communityId;
  const api = useMemo(
    () => session.createApi(communityId),
    [session, communityId],
  );
  const access = useMemo(
    () => ({ isSignedIn, account, membership }),
    [isSignedIn, account, membership],
  );

  useEffect(() => {
    if (account) {
      session.applyAccount(account);
    }
  }, [session, account]);

  if (isRestoringCache) {
    return null;
  }
  return (
    <AccessContext value={access}>
      <ApiContext value={api}>{children}</ApiContext>
    </AccessContext>
  );
}
