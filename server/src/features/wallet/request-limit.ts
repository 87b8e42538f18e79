import { HOUR_MS } from '../../clock.js';
import type { RateLimit } from '../../http/rate-limit.js';

/** Per membership. Signing an Apple pass blocks the event loop. */
export const WALLET_REQUEST_LIMIT: RateLimit = {
  name: 'wallet requests',
  maxCount: 60,
  windowMs: HOUR_MS,
};
