import type { Handlers } from './handlers';

export type PassesState = object;

export function createPassesState(): PassesState {
  return {};
}

export const passesHandlers: Handlers = {};
