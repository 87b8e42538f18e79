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

const BATCH_DELAY_MS = 50;
const RESTART_DELAY_MS = 1_000;

interface JobQueue {
  tasks: TaskDefinition[];
  workerOptions: GraphileConfig.WorkerOptions;
}

export const JOB_QUEUES: JobQueue[] = [
  {
    tasks: [sweepTask, ...pushTasks],
    workerOptions: { concurrentJobs: 10, localQueue: { size: 100 } },
  },
  // Mail has workers of its own, so that a slow SMTP server cannot delay pushes.
  {
    tasks: membershipTasks,
    workerOptions: {
      concurrentJobs: 3,
      pollInterval: 500,
      // Without refetchDelay, every push job would wake this queue for an empty query.
      localQueue: {
        size: 3,
        refetchDelay: { durationMs: 500, maxAbortThreshold: Infinity },
      },
    },
  },
];

/** Runs one job queue, which exits when it cannot record a job's outcome, and restarts it. */
export class JobRunner {
  private runner?: Runner;
  private restartTimer?: NodeJS.Timeout;
  private restartPromise?: Promise<void>;
  private isStopped = false;

  constructor(
    private readonly context: Context,
    private readonly queue: JobQueue,
    private readonly isCronEnabled: boolean,
  ) {}

  async start(): Promise<void> {
    this.runner = await runQueue(this.context, this.queue, this.isCronEnabled);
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

function runQueue(
  context: Context,
  { tasks, workerOptions }: JobQueue,
  isCronEnabled: boolean,
): Promise<Runner> {
  const cronItems = tasks.flatMap(({ name, cronPattern }) =>
    cronPattern && isCronEnabled
      ? [{ task: name, match: cronPattern, options: { maxAttempts: 1 } }]
      : [],
  );
  return run({
    pgPool: context.db.$client,
    noHandleSignals: true,
    preset: {
      worker: {
        ...workerOptions,
        // Without batching, a failure to record a job's outcome is an unhandled
        // rejection, which terminates the process.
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
      tasks.map((task) => [task.name, bindTask(task, context)]),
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
