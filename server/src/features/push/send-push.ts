import type { Context } from '../../dependencies.js';
import { deleteUnregisteredDevice } from './devices.js';
import { PushError, type PushFailure, type PushSender } from './push-sender.js';
import type { Push } from './push.js';

/** Makes one attempt. Returns its failure, which it has logged, or undefined on success. */
export async function sendPush(
  { db, logger }: Context,
  sender: PushSender,
  { device, title, body, data }: Omit<Push, 'source'>,
): Promise<PushFailure | undefined> {
  try {
    await sender.send(device.token, title, body, data);
    return undefined;
  } catch (error) {
    const failure: PushFailure =
      error instanceof PushError ? error.failure : { kind: 'transient' };
    logger.warn(
      {
        err: error,
        kind: failure.kind,
        platform: device.platform,
        notificationId: data.notificationId,
      },
      'push failed',
    );
    if (failure.kind === 'unregistered') {
      await deleteUnregisteredDevice(db, device.token, failure.unregisteredAt);
    }
    return failure;
  }
}
