import { and, eq, gt, isNotNull, isNull, lte } from 'drizzle-orm';
import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import type { Database } from '../../db/database.js';
import {
  communities,
  controllers,
  gates,
  memberships,
  pushDevices,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { enqueueJobs } from '../../jobs/jobs.js';
import { formatControllerAlertPush } from './messages.js';
import {
  deviceColumns,
  getPushExpiry,
  type ControllerAlert,
  type Push,
} from './push.js';

export const CONTROLLER_ALERT_TASK = 'push_controller_alert';
const OFFLINE_ALERT_DELAY_MS = 2 * MINUTE_MS;

/** Enqueues one alert for each paired controller that has disconnected or reconnected. */
export async function raiseControllerAlerts({
  db,
  clock,
}: Context): Promise<void> {
  const now = clock.getNow();
  const offlineCutoff = addMilliseconds(now, -OFFLINE_ALERT_DELAY_MS);

  await db.transaction(async (transaction) => {
    const offlineControllers = await transaction
      .update(controllers)
      .set({ offlineAlertedAt: now })
      .where(
        and(
          isNotNull(controllers.gateId),
          isNull(controllers.offlineAlertedAt),
          lte(controllers.lastSeenAt, offlineCutoff),
        ),
      )
      .returning({ gateId: controllers.gateId });
    const reconnectedControllers = await transaction
      .update(controllers)
      .set({ offlineAlertedAt: null })
      .where(
        and(
          isNotNull(controllers.gateId),
          isNotNull(controllers.offlineAlertedAt),
          isNotNull(controllers.connectionId),
          gt(controllers.lastSeenAt, offlineCutoff),
        ),
      )
      .returning({ gateId: controllers.gateId });

    const raisedAt = now.toISOString();
    await enqueueJobs(transaction, CONTROLLER_ALERT_TASK, [
      ...offlineControllers.map(({ gateId }) => ({
        gateId,
        status: 'offline',
        raisedAt,
      })),
      ...reconnectedControllers.map(({ gateId }) => ({
        gateId,
        status: 'online',
        raisedAt,
      })),
    ]);
  });
}

/** Returns no push once the alert is stale, so a late retry cannot contradict a newer one. */
export async function listControllerAlertPushes(
  db: Database,
  alert: ControllerAlert,
): Promise<Push[]> {
  const { gateId, status } = alert;
  const raisedAt = new Date(alert.raisedAt);
  const rows = await db
    .select({
      communityId: communities.id,
      communityName: communities.name,
      timezone: communities.timezone,
      gateName: gates.name,
      lastSeenAt: controllers.lastSeenAt,
      device: deviceColumns,
    })
    .from(controllers)
    .innerJoin(gates, eq(gates.id, controllers.gateId))
    .innerJoin(communities, eq(communities.id, gates.communityId))
    .innerJoin(memberships, eq(memberships.communityId, communities.id))
    .innerJoin(pushDevices, eq(pushDevices.userId, memberships.userId))
    .where(
      and(
        eq(controllers.gateId, gateId),
        status === 'offline'
          ? isNotNull(controllers.offlineAlertedAt)
          : isNull(controllers.offlineAlertedAt),
        eq(memberships.role, 'manager'),
        eq(memberships.status, 'active'),
      ),
    );

  return rows.map(({ communityId, device, lastSeenAt, ...names }) => ({
    ...formatControllerAlertPush({
      ...names,
      status,
      lastSeenAt: lastSeenAt ?? raisedAt,
    }),
    source: alert,
    device,
    data: {
      notificationId: `${gateId}-${raisedAt.getTime()}`,
      expiresAt: getPushExpiry(raisedAt),
      communityId,
      gateId,
    },
  }));
}
