import type { StateStore } from '../src/peripherals.js';
import type { Credentials, PendingEvent } from '../src/protocol.js';

export function createMemoryStateStore(
  initialCredentials?: Credentials,
): StateStore {
  let storedCredentials = initialCredentials;
  let storedEvents: PendingEvent[] = [];

  return {
    readCredentials: () => storedCredentials,
    writeCredentials(credentials) {
      storedCredentials = credentials;
    },
    readPendingEvents: () => storedEvents,
    writePendingEvents(events) {
      storedEvents = events;
    },
  };
}
