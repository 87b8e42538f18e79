import type { IncomingMessage } from 'node:http';
import { z } from 'zod';
import type { Controller } from '../db/schema/index.js';
import type { Context } from '../dependencies.js';
import {
  getActiveMembership,
  type ActiveMembership,
} from '../features/auth/active-membership.js';
import {
  authenticateSession,
  type SessionCaller,
} from '../features/auth/sessions.js';
import { authenticateController } from '../features/controllers/authenticate-controller.js';
import { hashSecret } from '../secrets.js';
import { ApiError, parseInput } from './api-error.js';

type MemberCaller = SessionCaller & { membership: ActiveMembership };

/** What a handler receives about its caller, for each access level. */
export interface CallerByAccessLevel {
  public: object;
  user: SessionCaller;
  member: MemberCaller;
  manager: MemberCaller;
  controller: { controller: Controller };
  /** The handler must verify the hash. This saves the scan route a query. */
  controllerSecret: { secretHash: string };
}
export type AccessLevel = keyof CallerByAccessLevel;

export const communityHeaderSchema = z.object({
  'x-community-id': z.uuid().optional(),
});

export async function authorizeRequest(
  context: Context,
  access: AccessLevel,
  request: IncomingMessage,
): Promise<CallerByAccessLevel[AccessLevel]> {
  switch (access) {
    case 'public':
      return {};
    case 'user':
      return authenticateSession(context, getCredentialHash(request));
    case 'member':
    case 'manager':
      return authorizeMember(context, access, request);
    case 'controller':
      return {
        controller: await authenticateController(
          context,
          getCredentialHash(request),
        ),
      };
    case 'controllerSecret':
      return { secretHash: getCredentialHash(request) };
  }
}

export function getCredentialHash(request: IncomingMessage): string {
  const credential = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!credential) {
    throw new ApiError(
      'unauthenticated',
      'the Authorization header must hold a Bearer credential',
    );
  }
  return hashSecret(credential);
}

async function authorizeMember(
  context: Context,
  access: 'member' | 'manager',
  request: IncomingMessage,
): Promise<MemberCaller> {
  const caller = await authenticateSession(context, getCredentialHash(request));
  const headers = parseInput(communityHeaderSchema, request.headers);
  const membership = await getActiveMembership(
    context,
    caller.user.id,
    headers['x-community-id'],
  );
  if (access === 'manager' && membership.role !== 'manager') {
    throw new ApiError('forbidden', 'the operation requires the manager role');
  }
  return { ...caller, membership };
}
