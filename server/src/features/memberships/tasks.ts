import type { TaskDefinition } from '../../jobs/jobs.js';

export const membershipTasks: TaskDefinition[] = [];
