import type { QueryClient } from '@tanstack/react-query';

import {
  type ApiClient,
  type ApiError,
  createApiClient,
  createPersistOptions,
  createQueryClient,
  type PersistOptions,
} from '../api';
import type { Services } from '../services';
import {
  type Account,
  ACCOUNT_QUERY_KEY,
  getCurrentMembership,
} from './account';
import { revokePendingSessions, revokeSession } from './session-revocation';
import {
  createSessionStore,
  type MembershipReference,
  type SessionStore,
  SIGNED_OUT_STATE,
} from './session-store';
import {
  createTokenStorage,
  getResidentPassStorageKey,
  type TokenStorage,
} from './token-storage';

/** A longer round trip makes the estimate of clockOffsetMs too imprecise. */
const MAX_CLOCK_SAMPLE_ROUND_TRIP_MS = 10_000;

/** Owns everything that the phone stores about the signed-in user. */
export class Session {
  readonly store: SessionStore = createSessionStore();
  readonly queryClient: QueryClient = createQueryClient();
  readonly persistOptions: PersistOptions = createPersistOptions({
    // A response can arrive after the sign-out has deleted the persisted cache.
    isEnabled: () => this.store.getState().isSignedIn,
  });
  readonly accountQuery = {
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }: { signal: AbortSignal }) => this.fetchAccount(signal),
    meta: { isRequiredAtLaunch: true },
  };
  private readonly services: Services;
  private readonly tokenStorage: TokenStorage;

  constructor(services: Services) {
    this.services = services;
    this.tokenStorage = createTokenStorage(services);
  }

  createApi(communityId?: string): ApiClient {
    return createApiClient({
      apiUrl: this.services.apiUrl,
      fetch: this.services.fetch,
      communityId,
      getSessionToken: this.tokenStorage.getToken,
      onError: (error, sessionToken) =>
        void this.handleRequestError(error, sessionToken),
    });
  }

  async restore(): Promise<void> {
    await this.store.persist.rehydrate();
  }

  async signIn(sessionToken: string): Promise<void> {
    await this.tokenStorage.saveToken(sessionToken);
    // A mutation of the previous user may have settled after the sign-out.
    this.queryClient.clear();
    // After a failure here, the account loading screen offers Retry.
    await this.loadAccount().catch(() => undefined);
    this.store.setState({ isSignedIn: true, isSignedOutByServer: false });
  }

  /** Works offline: the session is revoked once the server is reachable. */
  async signOut(): Promise<void> {
    const sessionToken = await this.tokenStorage.getToken().catch(() => null);
    await this.clearLocalData();
    if (sessionToken) {
      await revokeSession(this.services, sessionToken).catch(
        this.services.reportError,
      );
    }
  }

  async revokePendingSessions(): Promise<void> {
    await revokePendingSessions(this.services).catch(this.services.reportError);
  }

  /** Signs out on this phone only, for a session that the server has ended. */
  async clearLocalData({ isSignedOutByServer = false } = {}): Promise<void> {
    const { cachedMemberships } = this.store.getState();
    this.store.setState({ ...SIGNED_OUT_STATE, isSignedOutByServer });
    this.queryClient.clear();
    await Promise.all([
      this.tokenStorage.removeToken(),
      this.persistOptions.persister.removeClient(),
      ...cachedMemberships.map((membership) =>
        this.clearMembershipData(membership),
      ),
      this.clearFilesAndNotifications(),
    ]).catch(this.services.reportError);
  }

  /** Shared files and delivered notifications contain pass codes and guest names. */
  private async clearFilesAndNotifications(): Promise<void> {
    this.services.sharing.deleteSharedFiles();
    await this.services.notifications.dismissAll();
  }

  /** Unlike `refreshAccount`, this sends the request while offline too, and rejects on failure. */
  async loadAccount(): Promise<Account> {
    const account = await this.fetchAccount();
    this.queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    return account;
  }

  async refreshAccount(): Promise<void> {
    await this.queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }

  private async fetchAccount(signal?: AbortSignal): Promise<Account> {
    const sentAtMs = Date.now();
    const { serverTime, ...account } = await this.createApi().get('/me', {
      signal,
    });
    const roundTripMs = Date.now() - sentAtMs;
    if (roundTripMs <= MAX_CLOCK_SAMPLE_ROUND_TRIP_MS) {
      const clockOffsetMs =
        Date.parse(serverTime) - (sentAtMs + roundTripMs / 2);
      this.store.setState({ clockOffsetMs });
    }
    return account;
  }

  /** Selects the current community, and deletes the data of memberships that are no longer active. */
  applyAccount({ memberships }: Account): void {
    const { cachedMemberships, selectedCommunityId } = this.store.getState();
    const activeMemberships = memberships
      .filter(({ status }) => status === 'active')
      .map(({ id, communityId }) => ({ id, communityId }));
    const currentMembership = getCurrentMembership(
      memberships,
      selectedCommunityId,
    );
    this.store.setState({
      cachedMemberships: activeMemberships,
      selectedCommunityId:
        selectedCommunityId ?? currentMembership?.communityId ?? null,
    });
    for (const membership of cachedMemberships) {
      if (!activeMemberships.some(({ id }) => id === membership.id)) {
        this.clearMembershipData(membership).catch(this.services.reportError);
      }
    }
  }

  private async clearMembershipData({
    id,
    communityId,
  }: MembershipReference): Promise<void> {
    this.queryClient.removeQueries({ queryKey: [communityId] });
    await this.services.secureStorage.removeItem(getResidentPassStorageKey(id));
  }

  private async handleRequestError(
    error: ApiError,
    sessionToken: string | null,
  ): Promise<void> {
    // A late response to an earlier session's request must not affect this one.
    const isCurrentToken =
      sessionToken === (await this.tokenStorage.getToken());
    if (!isCurrentToken || !this.store.getState().isSignedIn) {
      return;
    }
    if (error.status === 401) {
      await this.clearLocalData({ isSignedOutByServer: true });
    } else if (error.status === 403) {
      // The membership's role or status may have changed.
      await this.queryClient.invalidateQueries(
        { queryKey: ACCOUNT_QUERY_KEY },
        { cancelRefetch: false },
      );
    }
  }
}
