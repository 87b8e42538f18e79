import type { Handlers } from './handlers';

export type ActivityState = object;

export function createActivityState(): ActivityState {
  return {};
}

export const activityHandlers: Handlers = {};
