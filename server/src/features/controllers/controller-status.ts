import type { Controller } from '../../db/schema/index.js';

/** Over two heartbeat intervals. It covers an instance that died holding the socket. */
const HEARTBEAT_TIMEOUT_MS = 12_000;

export function getControllerStatus(
  { connectionId, lastSeenAt }: Pick<Controller, 'connectionId' | 'lastSeenAt'>,
  now: Date,
): 'online' | 'offline' {
  const isHeartbeatRecent =
    lastSeenAt !== null &&
    now.getTime() - lastSeenAt.getTime() < HEARTBEAT_TIMEOUT_MS;
  return connectionId !== null && isHeartbeatRecent ? 'online' : 'offline';
}
