import type { Context } from '../../dependencies.js';
import type { TaskDefinition } from '../../jobs/jobs.js';
import {
  CONTROLLER_ALERT_TASK,
  listControllerAlertPushes,
  raiseControllerAlerts,
} from './controller-alerts.js';
import {
  deliverPushes,
  RETRY_TASK,
  retryPayloadSchema,
} from './deliver-pushes.js';
import { listEventPushes } from './event-pushes.js';
import { controllerAlertSchema, eventSourceSchema, type Push } from './push.js';
import { deleteOldThrottles, dropThrottledPushes } from './throttle.js';

export const pushTasks: TaskDefinition[] = [
  // The trigger on gate_events enqueues this task by name.
  { name: 'push_gate_event', run: pushGateEvent },
  { name: CONTROLLER_ALERT_TASK, run: pushControllerAlert },
  { name: RETRY_TASK, run: retryPush },
  {
    name: 'raise_controller_alerts',
    cronPattern: '* * * * *',
    run: raiseControllerAlerts,
  },
  {
    name: 'delete_old_throttles',
    cronPattern: '0 * * * *',
    run: deleteOldThrottles,
  },
];

async function pushGateEvent(
  context: Context,
  payload: unknown,
): Promise<void> {
  const { eventId } = eventSourceSchema.parse(payload);
  const pushes = await listEventPushes(context.db, eventId);
  await deliverPushes(context, await dropThrottledPushes(context.db, pushes));
}

async function pushControllerAlert(
  context: Context,
  payload: unknown,
): Promise<void> {
  const alert = controllerAlertSchema.parse(payload);
  await deliverPushes(
    context,
    await listControllerAlertPushes(context.db, alert),
  );
}

/** Reads the recipients again, since the member may have been suspended or signed out. */
async function retryPush(context: Context, payload: unknown): Promise<void> {
  const { source, sessionId, attemptNumber } =
    retryPayloadSchema.parse(payload);
  const pushes: Push[] =
    'eventId' in source
      ? await listEventPushes(context.db, source.eventId)
      : await listControllerAlertPushes(context.db, source);
  await deliverPushes(
    context,
    pushes.filter((push) => push.device.sessionId === sessionId),
    attemptNumber,
  );
}
