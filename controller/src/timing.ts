export interface Timing {
  /** Bounds a scan or an acknowledgement with all its retries. */
  openDeadlineMs: number;
  /** Bounds one attempt within `openDeadlineMs`. */
  attemptTimeoutMs: number;
  /** Bounds a registration, an event upload or a channel handshake. */
  requestTimeoutMs: number;
  /** The channel is dropped after this long without a ping from the server. */
  heartbeatTimeoutMs: number;
  minBackoffMs: number;
  maxBackoffMs: number;
}

export const DEFAULT_TIMING: Timing = {
  openDeadlineMs: 5_000,
  attemptTimeoutMs: 2_000,
  requestTimeoutMs: 10_000,
  heartbeatTimeoutMs: 15_000,
  minBackoffMs: 1_000,
  maxBackoffMs: 30_000,
};
