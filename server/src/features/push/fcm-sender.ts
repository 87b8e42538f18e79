import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS, type Clock } from '../../clock.js';
import { PushError, type PushFailure, type PushSender } from './push-sender.js';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** The app creates this channel before it asks for permission. */
const ANDROID_CHANNEL_ID = 'gate_activity';

const errorBodySchema = z.object({
  error: z.object({
    details: z.array(z.object({ errorCode: z.string().optional() })),
  }),
});

interface FcmOptions {
  projectId: string;
  clientEmail: string;
  /** PEM. */
  privateKey: string;
  clock: Clock;
  fetch: typeof fetch;
}

export function createFcmSender(options: FcmOptions): PushSender {
  const { projectId, clock, fetch } = options;
  const url = `https://fcm.googleapis.com/v1/projects/${projectId}/messages:send`;
  const authClient = new JWT({
    email: options.clientEmail,
    key: options.privateKey,
    scopes: MESSAGING_SCOPE,
    transporterOptions: {
      fetchImplementation: fetch,
      timeout: REQUEST_TIMEOUT_MS,
    },
  });

  return {
    async send(deviceToken, title, body, data) {
      const { token: accessToken } = await authClient.getAccessToken();
      const ttlMs = Date.parse(data.expiresAt) - clock.getNow().getTime();
      const message = {
        token: deviceToken,
        notification: { title, body },
        // expo-notifications parses the app's data from the JSON in `body`,
        // and identifies a foreground notification by `tag`.
        data: { body: JSON.stringify(data), tag: data.notificationId },
        android: {
          priority: 'high',
          ttl: `${Math.max(0, Math.floor(ttlMs / SECOND_MS))}s`,
          notification: {
            channel_id: ANDROID_CHANNEL_ID,
            tag: data.notificationId,
          },
        },
      };
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${accessToken}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const errorCode = await readErrorCode(response);
      if (!response.ok) {
        throw new PushError(
          `FCM request failed (status ${response.status}): ${errorCode ?? 'no errorCode'}`,
          classifyFailure(response, errorCode, clock.getNow()),
        );
      }
    },
  };
}

async function readErrorCode(response: Response): Promise<string | undefined> {
  // A proxy's error page is not JSON.
  const body: unknown = await response.json().catch(() => undefined);
  const details = errorBodySchema.safeParse(body).data?.error.details;
  return details?.find((detail) => detail.errorCode)?.errorCode;
}

function classifyFailure(
  { status, headers }: Response,
  errorCode: string | undefined,
  now: Date,
): PushFailure {
  // A wrong project id is also a 404, so the status alone is not sufficient.
  if (errorCode === 'UNREGISTERED') {
    return { kind: 'unregistered' };
  }
  const retryAfterMs = parseRetryAfterMs(headers.get('retry-after'), now);
  if (status === 429) {
    return {
      kind: 'transient',
      retryAfterMs: Math.max(retryAfterMs ?? 0, MINUTE_MS),
    };
  }
  return status >= 500
    ? { kind: 'transient', retryAfterMs }
    : { kind: 'permanent' };
}

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfterMs(
  header: string | null,
  now: Date,
): number | undefined {
  if (header === null) {
    return undefined;
  }
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - now.getTime();
  return delayMs > 0 ? delayMs : undefined;
}
