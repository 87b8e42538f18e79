import type { Handlers } from './handlers';

export type ResidentsState = object;

export function createResidentsState(): ResidentsState {
  return {};
}

export const residentsHandlers: Handlers = {};
