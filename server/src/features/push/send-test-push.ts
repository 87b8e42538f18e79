import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { MINUTE_MS, SECOND_MS } from '../../clock.js';
import { pushDevices } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import type { SessionCaller } from '../auth/sessions.js';
import { awaitWithTimeout } from './await-with-timeout.js';
import { TEST_PUSH_TEXT } from './messages.js';
import { deviceColumns, getPushExpiry } from './push.js';
import { sendPush } from './send-push.js';

const TEST_PUSH_LIMIT: RateLimit = {
  name: 'test pushes',
  maxCount: 10,
  windowMs: MINUTE_MS,
};
/** Shorter than the app's request timeout, so that the app receives the error. */
const SEND_TIMEOUT_MS = 10 * SECOND_MS;

/** Sends to the caller's own device without the queue, so that a failure reaches the caller. */
export async function sendTestPush(
  context: Context,
  { user, sessionId }: SessionCaller,
): Promise<void> {
  const { db, clock, pushSenders } = context;
  const [device] = await db
    .select(deviceColumns)
    .from(pushDevices)
    .where(eq(pushDevices.sessionId, sessionId));
  if (!device) {
    throw new ApiError(
      'push_device_not_registered',
      'the session has no push device; call PUT /me/push-device first',
    );
  }
  const sender = pushSenders[device.platform];
  if (!sender) {
    throw new ApiError(
      'push_not_configured',
      `the server has no push keys for platform ${device.platform}`,
    );
  }
  await consumeRateLimit(db, TEST_PUSH_LIMIT, user.id);

  const data = {
    notificationId: randomUUID(),
    expiresAt: getPushExpiry(clock.getNow()),
  };
  const failureOrTimeout = await awaitWithTimeout(
    sendPush(context, sender, { ...TEST_PUSH_TEXT, device, data }),
    SEND_TIMEOUT_MS,
  );
  if (failureOrTimeout) {
    throw new ApiError(
      'push_failed',
      `the ${device.platform} push service did not accept the notification`,
    );
  }
}
