import type { pushPlatform } from '../../db/schema/index.js';

export type PushPlatform = (typeof pushPlatform.enumValues)[number];

/** What the app receives beside the text. It holds no pass token or code. */
export type PushData = {
  /** Equal across retries, so that the phone shows the notification once. */
  notificationId: string;
  /** ISO 8601. The platform discards the push if it is undelivered by then. */
  expiresAt: string;
  communityId?: string;
  eventId?: string;
  /** Set for the pass's host; a tap opens the pass instead of the event. */
  passId?: string;
  /** Set on controller alerts; a tap opens the gate. */
  gateId?: string;
};

export interface PushSender {
  /** Rejects with a PushError. Any other rejection counts as transient. */
  send(
    deviceToken: string,
    title: string,
    body: string,
    data: PushData,
  ): Promise<void>;
}

/** A platform without a sender is not configured on this server. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>;

export type PushFailure =
  /** A later attempt may succeed. */
  | { kind: 'transient'; retryAfterMs?: number }
  /** The token is no longer registered with the platform. */
  | { kind: 'unregistered'; unregisteredAt?: Date }
  /** A configuration or payload error; the token may still be valid. */
  | { kind: 'permanent' };

export class PushError extends Error {
  override readonly name = 'PushError';
  readonly failure: PushFailure;

  constructor(message: string, failure: PushFailure) {
    super(message);
    this.failure = failure;
  }
}
