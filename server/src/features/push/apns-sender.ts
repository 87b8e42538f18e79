import apn from '@parse/node-apn';
import { MINUTE_MS, SECOND_MS } from '../../clock.js';
import { PushError, type PushFailure, type PushSender } from './push-sender.js';

export type ApnsOptions = Pick<
  apn.ProviderOptions,
  'address' | 'port' | 'ca'
> & {
  token: apn.ProviderToken;
  production: boolean;
  bundleId: string;
};

export function createApnsSender({
  bundleId,
  ...providerOptions
}: ApnsOptions): PushSender {
  // The library's own retries have no delay; the job queue retries instead.
  const provider = new apn.Provider({
    ...providerOptions,
    connectionRetryLimit: 0,
  });

  return {
    async send(deviceToken, title, body, data) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId: data.notificationId,
        expiry: Math.floor(Date.parse(data.expiresAt) / SECOND_MS),
        rawPayload: {
          aps: {
            alert: { title, body },
            sound: 'default',
            'thread-id': data.communityId,
          },
          // expo-notifications reads the app's data from the key `body` only.
          body: data,
        },
      });
      const { failed } = await provider.send(notification, deviceToken);
      const [failure] = failed;
      if (failure) {
        const reason = failure.response?.reason ?? failure.error?.message;
        throw new PushError(
          `APNs request failed (status ${failure.status ?? 'none'}): ${reason}`,
          classifyFailure(failure),
        );
      }
    },
  };
}

function classifyFailure({
  status,
  response,
}: apn.ResponseFailure): PushFailure {
  // The library reports no `response` for a connection error, a timeout, 500
  // InternalServerError, and 403 ExpiredProviderToken (it has renewed the JWT).
  if (!response || !status || status >= 500) {
    return { kind: 'transient' };
  }
  if (status === 429) {
    return { kind: 'transient', retryAfterMs: MINUTE_MS };
  }
  if (status === 410) {
    const { timestamp } = response;
    return {
      kind: 'unregistered',
      unregisteredAt: timestamp ? new Date(Number(timestamp)) : undefined,
    };
  }
  // 400 BadDeviceToken also results from a wrong APNS_ENVIRONMENT, so it is
  // not evidence that the token is invalid.
  return { kind: 'permanent' };
}
