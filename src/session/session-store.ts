import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface MembershipReference {
  id: string;
  communityId: string;
}

export interface SessionState {
  /** Stored separately from the token, so that a keychain error causes no sign-out. */
  isSignedIn: boolean;
  /** True from a 401 response until the next sign-in. */
  isSignedOutByServer: boolean;
  selectedCommunityId: string | null;
  /** Server time minus phone time. */
  clockOffsetMs: number;
  /** The memberships that may have cached data or a TOTP secret on this phone. */
  cachedMemberships: MembershipReference[];
}

export type SessionStore = Mutate<
  StoreApi<SessionState>,
  [['zustand/persist', unknown]]
>;

export const SIGNED_OUT_STATE: SessionState = {
  isSignedIn: false,
  isSignedOutByServer: false,
  selectedCommunityId: null,
  clockOffsetMs: 0,
  cachedMemberships: [],
};

/** The store holds SIGNED_OUT_STATE until `store.persist.rehydrate()` resolves. */
export function createSessionStore(): SessionStore {
  return createStore<SessionState>()(
    persist(() => SIGNED_OUT_STATE, {
      name: 'gatepost.session',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
