import type { TaskDefinition } from '../../jobs/jobs.js';

export const pushTasks: TaskDefinition[] = [];
