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
const BATCH_DELAY_MS = 50;
const RESTART_DELAY_MS = 1_000;
const TASKS: TaskDefinition[] = [sweepTask, ...pushTasks, ...membershipTasks];

/** Runs the job queue, which exits when it cannot record a job's outcome, and restarts it. */
export class JobRunner {
  private runner?: Runner;
  private restartTimer?: NodeJS.Timeout;
  private restartPromise?: Promise<void>;
  private isStopped = false;

  constructor(
    private readonly context: Context,
    private readonly isCronEnabled: boolean,
  ) {}

  async start(): Promise<void> {
    this.runner = await runQueue(this.context, this.isCronEnabled);
    this.runner.events.once('stop', () => this.scheduleRestart());
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.restartTimer);
    await this.restartPromise;
    await this.runner?.stop();
  }

  private scheduleRestart(): void {
    this.runner = undefined;
    if (this.isStopped) {
      return;
    }
    this.restartTimer = setTimeout(() => {
      this.restartPromise = this.start().catch((error: unknown) => {
        this.context.logger.warn(
          { err: error },
          'starting the job runner failed',
        );
        this.scheduleRestart();
      });
    }, RESTART_DELAY_MS);
  }
}

function runQueue(context: Context, isCronEnabled: boolean): Promise<Runner> {
  const cronItems = TASKS.flatMap(({ name, cronPattern }) =>
    cronPattern && isCronEnabled
      ? [{ task: name, match: cronPattern, options: { maxAttempts: 1 } }]
      : [],
  );
  return run({
    pgPool: context.db.$client,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    preset: {
      // Without batching, a failure to record a job's outcome is an unhandled
      // rejection, which terminates the process.
      worker: {
        completeJobBatchDelay: BATCH_DELAY_MS,
        failJobBatchDelay: BATCH_DELAY_MS,
      },
    },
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
