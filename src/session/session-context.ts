import { createContext } from 'react';

import type { Account, Membership } from './account';
import type { Session } from './session';

/** A single context value, so that a route guard and its screens render from the same state. */
export interface AccessState {
  isSignedIn: boolean;
  /** Undefined while signed out, and until the first load after a sign-in. */
  account?: Account;
  /** The current membership, which may be suspended or removed. */
  membership?: Membership;
}

export const SessionContext = createContext<Session | null>(null);
export const AccessContext = createContext<AccessState>({ isSignedIn: false });
