import type { Schemas } from '../../src/api';
import { type ActivityState, createActivityState } from './activity';
import { createDashboardState, type DashboardState } from './dashboard';
import {
  createNotificationsState,
  type NotificationsState,
} from './notifications';
import { createPassesState, type PassesState } from './passes';
import { createGate, createMembership, createUser } from './records';
import { createResidentsState, type ResidentsState } from './residents';

interface CoreState {
  user: Schemas['User'];
  /** The membership that the state starts with, also the first of `memberships`. */
  membership: Schemas['OwnMembership'];
  memberships: Schemas['OwnMembership'][];
  gates: Schemas['Gate'][];
  pushPlatforms: Schemas['Account']['pushPlatforms'];
  walletPlatforms: Schemas['Account']['walletPlatforms'];
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs: number;
}

export type FakeState = CoreState &
  ActivityState &
  DashboardState &
  NotificationsState &
  PassesState &
  ResidentsState;

export interface FakeStateOptions {
  role?: Schemas['OwnMembership']['role'];
}

/** Dana Kim, of unit 14 in Cedar Ridge, whose one gate is online. */
export function createFakeState({
  role = 'resident',
}: FakeStateOptions): FakeState {
  const membership = createMembership({ role });
  return {
    user: createUser(),
    membership,
    memberships: [membership],
    gates: [createGate({ communityId: membership.communityId })],
    pushPlatforms: ['ios', 'android'],
    walletPlatforms: ['apple', 'google'],
    clockOffsetMs: 0,
    ...createActivityState(),
    ...createDashboardState(),
    ...createNotificationsState(),
    ...createPassesState(),
    ...createResidentsState(),
  };
}
