import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import {
  sendNotification,
  type NotificationListener,
} from '../../db/notifications.js';
import { openCommands } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { ResponseOf } from '../../http/add-route.js';
import { ApiError } from '../../http/api-error.js';
import {
  lockActiveMembership,
  type ActiveMembership,
} from '../auth/active-membership.js';
import { lockUser } from '../users/lock-user.js';
import { getGate } from './list-gates.js';
import { checkOpenRateLimits } from './open-rate-limit.js';
import type { openCommandSchema } from './schemas.js';
import { ACK_TIMEOUT_MS, timeOutCommand } from './settle-command.js';

const MAX_REQUEST_AGE_MS = 10_000;

/** Sends an open command and waits until the controller acknowledges it or it times out. */
export async function openGate(
  context: Context,
  membership: ActiveMembership,
  gateId: string,
  requestedAt: Date | undefined,
): Promise<ResponseOf<typeof openCommandSchema>> {
  const { db, clock, listener } = context;
  const now = clock.getNow();
  if (
    requestedAt &&
    now.getTime() - requestedAt.getTime() > MAX_REQUEST_AGE_MS
  ) {
    throw new ApiError(
      'request_expired',
      `requestedAt (${requestedAt.toISOString()}) is more than ${MAX_REQUEST_AGE_MS} ms before the server time (${now.toISOString()})`,
    );
  }
  const { controller, openSeconds } = await getGate(
    context,
    membership.communityId,
    gateId,
  );
  if (controller?.status !== 'online') {
    throw new ApiError(
      'controller_offline',
      `gate ${gateId} has no online controller`,
    );
  }

  const commandId = randomUUID();
  // Subscribed before the insert, since the acknowledgement can arrive before the commit returns.
  const settlement = subscribeToSettlement(listener, commandId);
  try {
    await db.transaction(async (transaction) => {
      await lockUser(transaction, membership.userId);
      await lockActiveMembership(transaction, membership.id);
      await checkOpenRateLimits(transaction, membership.userId, now);
      await transaction.insert(openCommands).values({
        id: commandId,
        gateId,
        userId: membership.userId,
        membershipId: membership.id,
        createdAt: now,
      });
      await sendNotification(transaction, 'command_created', {
        commandId,
        controllerId: controller.id,
        openSeconds,
      });
    });
    if ((await settlement.outcome) === 'timeout') {
      await timeOutCommand(context, commandId);
    }
  } finally {
    settlement.unsubscribe();
  }
  return getAcknowledgedCommand(context, commandId);
}

function subscribeToSettlement(
  listener: NotificationListener,
  commandId: string,
): { outcome: Promise<'settled' | 'timeout'>; unsubscribe: () => void } {
  let resolveOutcome: (outcome: 'settled' | 'timeout') => void;
  const outcome = new Promise<'settled' | 'timeout'>(
    (resolve) => (resolveOutcome = resolve),
  );
  const timer = setTimeout(() => resolveOutcome('timeout'), ACK_TIMEOUT_MS);
  const handleSettled = ({ id }: { id: string }): void => {
    if (id === commandId) {
      resolveOutcome('settled');
    }
  };
  listener.on('command_settled', handleSettled);
  return {
    outcome,
    unsubscribe: () => {
      clearTimeout(timer);
      listener.off('command_settled', handleSettled);
    },
  };
}

async function getAcknowledgedCommand(
  { db }: Context,
  commandId: string,
): Promise<ResponseOf<typeof openCommandSchema>> {
  const { id, gateId, userId, membershipId, state, createdAt, ackAt } =
    openCommands;
  const [command] = await db
    .select({ id, gateId, userId, membershipId, state, createdAt, ackAt })
    .from(openCommands)
    .where(eq(openCommands.id, commandId));
  if (!command) {
    throw new ApiError(
      'not_a_member',
      `the membership that sent command ${commandId} was deleted`,
    );
  }
  if (command.state === 'failed') {
    throw new ApiError(
      'command_failed',
      `the controller reported command ${commandId} as failed`,
    );
  }
  if (command.state !== 'acked') {
    throw new ApiError(
      'command_timed_out',
      `the controller did not acknowledge command ${commandId} within ${ACK_TIMEOUT_MS} ms`,
    );
  }
  return command;
}
