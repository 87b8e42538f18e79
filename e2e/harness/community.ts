import { expect } from '@playwright/test';

import type { SimulatedController } from '../../controller/dev/simulated-controller.js';
import type { paths } from '../../src/api/schema.js';
import { getData } from './api.js';
import type { TestServer } from './server.js';
import {
  createUser,
  type TestSession,
  type TestUser,
  type UserDetails,
} from './users.js';

const DEFAULT_PASS_DURATION_MS = 24 * 60 * 60 * 1000;
const SHORTEST_OPEN_SECONDS = 3;

type CreatePassOperation = paths['/passes']['post'];
type GuestPassInput =
  CreatePassOperation['requestBody']['content']['application/json'];
type GuestPass =
  CreatePassOperation['responses'][201]['content']['application/json'];

export interface TestMember extends TestUser {
  membershipId: string;
}

interface TestGate {
  id: string;
  name: string;
}

export async function createManager(server: TestServer): Promise<TestMember> {
  const user = await createUser(server, {
    email: 'priya@example.com',
    name: 'Priya Nair',
  });
  await getData(
    user.api.POST('/communities', {
      body: { name: 'Cedar Ridge', timezone: 'America/Los_Angeles' },
    }),
  );
  const [membership] = (await getData(user.api.GET('/me'))).memberships;
  if (!membership) throw new Error(`${user.email} has no membership`);
  return { ...user, membershipId: membership.id };
}

/** Invites a resident, who joins by signing in. */
export async function addResident(
  server: TestServer,
  manager: TestUser,
  { email, name, unit }: UserDetails & { unit: string },
): Promise<TestMember> {
  const membership = await getData(
    manager.api.POST('/invites', { body: { email, unit, role: 'resident' } }),
  );
  const user = await createUser(server, { email, name });
  return { ...user, membershipId: membership.id };
}

export function createGate(manager: TestUser, name: string): Promise<TestGate> {
  return getData(
    manager.api.POST('/gates', {
      body: { name, openSeconds: SHORTEST_OPEN_SECONDS },
    }),
  );
}

export function getPairingCode({ status }: SimulatedController): string {
  if (status.state !== 'unpaired') {
    throw new Error(`Controller state is ${status.state}, expected unpaired`);
  }
  return status.pairingCode;
}

export async function pairController(
  manager: TestUser,
  gateId: string,
  controller: SimulatedController,
): Promise<void> {
  await getData(
    manager.api.POST('/controllers/pair', {
      body: { gateId, pairingCode: getPairingCode(controller) },
    }),
  );
  await expect.poll(() => controller.status.state).toBe('online');
}

export function createGuestPass(
  host: TestSession,
  overrides: Partial<GuestPassInput> = {},
): Promise<GuestPass> {
  const expiresAt = new Date(
    Date.now() + DEFAULT_PASS_DURATION_MS,
  ).toISOString();
  return getData(
    host.api.POST('/passes', {
      body: { guestName: 'Maria Lopez', maxUses: 2, expiresAt, ...overrides },
    }),
  );
}
