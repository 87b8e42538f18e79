import type { TaskDefinition } from '../../jobs/jobs.js';
import { inviteMailTask } from './invite-mail.js';

export const membershipTasks: TaskDefinition[] = [inviteMailTask];
