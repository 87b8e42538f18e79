import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type Task,
} from 'graphile-worker';
import type { Context } from '../dependencies.js';
import { membershipTasks } from '../features/memberships/tasks.js';
import { pushTasks } from '../features/push/tasks.js';
import { serializeError } from '../logger.js';
import type { TaskDefinition } from './jobs.js';
import { sweepTask } from './sweep.js';

const CONCURRENCY = 10;
const TASKS: TaskDefinition[] = [sweepTask, ...pushTasks, ...membershipTasks];

export function startJobRunner(
  context: Context,
  isCronEnabled: boolean,
): Promise<Runner> {
  const cronItems = TASKS.flatMap(({ name, cronPattern }) =>
    cronPattern && isCronEnabled
      ? [{ task: name, match: cronPattern, options: { maxAttempts: 1 } }]
      : [],
  );
  return run({
    pgPool: context.db.$client,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      if (['error', 'warning'].includes(level)) {
        context.logger.warn(message);
      }
    }),
    taskList: Object.fromEntries(
      TASKS.map((task) => [task.name, bindTask(task, context)]),
    ),
    parsedCronItems: parseCronItems(cronItems),
  });
}

function bindTask(task: TaskDefinition, context: Context): Task {
  return async (payload, helpers) => {
    try {
      await task.run(context, payload, helpers);
    } catch (error) {
      // The queue logs the message and stores it in the job's row.
      throw new Error(serializeError(error).message);
    }
  };
}
