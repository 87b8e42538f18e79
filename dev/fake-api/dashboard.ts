import type { Handlers } from './handlers';

export type DashboardState = object;

export function createDashboardState(): DashboardState {
  return {};
}

export const dashboardHandlers: Handlers = {};
