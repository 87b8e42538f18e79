import type { Controller } from '../../db/schema/index.js';

/** Longer than two heartbeat intervals. It applies when an instance crashed with the socket open. */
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
