import { randomUUID } from 'node:crypto';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { addMilliseconds } from '../../clock.js';
import {
  gateEvents,
  memberships,
  openCommands,
  type Controller,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { createUnpairedControllerError } from '../controllers/authenticate-controller.js';
import type { acknowledgeCommandSchema } from '../controllers/schemas.js';

export const ACK_TIMEOUT_MS = 8_000;

const EVENT_BY_STATE = {
  acked: { type: 'app_open', result: 'opened' },
  failed: {
    type: 'command_failed',
    result: 'failed',
    reason: 'controller_error',
  },
  timed_out: { type: 'command_failed', result: 'failed', reason: 'timed_out' },
} as const;

export async function acknowledgeCommand(
  context: Context,
  { gateId }: Controller,
  {
    commandId,
    state,
    acknowledgementId = randomUUID(),
  }: z.output<typeof acknowledgeCommandSchema>,
): Promise<void> {
  if (gateId === null) {
    throw createUnpairedControllerError();
  }
  const isCurrentCommand = and(
    eq(openCommands.id, commandId),
    eq(openCommands.gateId, gateId),
    gt(openCommands.createdAt, getAckCutoff(context)),
  );
  const settledCount = await settleCommands(
    context,
    state,
    isCurrentCommand,
    acknowledgementId,
  );
  if (settledCount > 0) {
    return;
  }
  // The relay closes only on a 204, so a retry after a lost response must get one too.
  const retriedCount = await context.db.$count(
    openCommands,
    and(
      isCurrentCommand,
      eq(openCommands.acknowledgementId, acknowledgementId),
    ),
  );
  if (retriedCount === 0) {
    throw new ApiError(
      'command_not_pending',
      `command ${commandId} is not pending at this controller's gate`,
    );
  }
}

export async function timeOutCommand(
  context: Context,
  commandId: string,
): Promise<void> {
  await settleCommands(context, 'timed_out', eq(openCommands.id, commandId));
}

/** Settles the overdue commands whose server instance stopped before it could. */
export async function timeOutAbandonedCommands(
  context: Context,
): Promise<void> {
  await settleCommands(
    context,
    'timed_out',
    lte(openCommands.createdAt, getAckCutoff(context)),
  );
}

function getAckCutoff({ clock }: Context): Date {
  return addMilliseconds(clock.getNow(), -ACK_TIMEOUT_MS);
}

/**
 * The update matches pending commands only, so of an acknowledgement and a
 * timeout exactly one succeeds and writes the event. Returns the row count.
 */
function settleCommands(
  { db, clock }: Context,
  state: keyof typeof EVENT_BY_STATE,
  condition: SQL | undefined,
  acknowledgementId?: string,
): Promise<number> {
  const now = clock.getNow();
  return db.transaction(async (transaction) => {
    const settled = await transaction
      .update(openCommands)
      .set({
        state,
        acknowledgementId,
        ackAt: state === 'timed_out' ? null : now,
      })
      .from(memberships)
      .where(
        and(
          eq(memberships.id, openCommands.membershipId),
          eq(openCommands.state, 'pending'),
          condition,
        ),
      )
      .returning({
        communityId: memberships.communityId,
        gateId: openCommands.gateId,
        actorUserId: openCommands.userId,
        membershipId: openCommands.membershipId,
        unit: memberships.unit,
      });
    if (settled.length > 0) {
      await transaction.insert(gateEvents).values(
        settled.map((command) => ({
          ...command,
          ...EVENT_BY_STATE[state],
          at: now,
        })),
      );
    }
    return settled.length;
  });
}
