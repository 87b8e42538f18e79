import type { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Clock } from './clock.js';
import type { Database } from './db/database.js';
import type { NotificationListener } from './db/notifications.js';
import type { AppLinks } from './features/app-links/config.js';
import type { EventStreams } from './features/events/event-streams.js';
import type { PushSenders } from './features/push/push-sender.js';
import type { WalletSigners } from './features/wallet/wallet-signers.js';
import type { Logger } from './logger.js';
import type { MailSender } from './mail/mail-sender.js';

export interface Settings {
  /** The origin that users reach the server at, without a trailing slash. */
  publicUrl: string;
  trustProxyHops: number;
  appDownloadUrl?: string;
  appLinks: AppLinks;
}

/** What an entry point chooses and passes to startServer. */
export interface Dependencies {
  settings: Settings;
  db: Database;
  clock: Clock;
  logger: Logger;
  mailSender: MailSender;
  pushSenders: PushSenders;
  walletSigners: WalletSigners;
}

/** The dependencies and the per-instance state that startServer creates. */
export interface Context extends Dependencies {
  listener: NotificationListener;
  eventStreams: EventStreams;
  scanRateLimiter: RateLimiterMemory;
}
