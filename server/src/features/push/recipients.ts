import type { GateEvent, Membership } from '../../db/schema/index.js';
import type { NotificationPreferences } from './schemas.js';

export interface Candidate {
  /** True for the resident who opened the gate, or the guest's host. */
  isActor: boolean;
  role: Membership['role'];
  preferences: NotificationPreferences;
}

/** Returns the preference under which an active member is notified, if any. */
export function getMatchingPreference(
  event: Pick<GateEvent, 'type' | 'passId'>,
  { isActor, role, preferences }: Candidate,
): keyof NotificationPreferences | undefined {
  const isResidentOpen =
    event.type === 'app_open' || event.type === 'resident_scan';
  if (isActor && isResidentOpen && preferences.ownOpens) {
    return 'ownOpens';
  }
  if (isActor && event.passId !== null && preferences.guestEntries) {
    return 'guestEntries';
  }
  if (role === 'manager' && preferences.allEvents) {
    return 'allEvents';
  }
  return undefined;
}
