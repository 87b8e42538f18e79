import { createNotFoundResponse, type Handlers } from './handlers';

export const FAKE_SESSION_TOKEN = 'fake-session-token';

export const accountHandlers: Handlers = {
  'GET /health': () => new Response(),
  'POST /usage-events': () => undefined,
  'POST /auth/code': () => undefined,
  'POST /auth/verify': ({ user }) => ({
    sessionToken: FAKE_SESSION_TOKEN,
    user,
  }),
  'POST /auth/token': ({ user }) => ({
    sessionToken: FAKE_SESSION_TOKEN,
    user,
  }),
  'POST /auth/sign-out': () => undefined,
  'GET /me': ({
    user,
    memberships,
    pushPlatforms,
    walletPlatforms,
    clockOffsetMs,
  }) => ({
    user,
    memberships,
    pushPlatforms,
    walletPlatforms,
    serverTime: new Date(Date.now() + clockOffsetMs).toISOString(),
  }),
  'PATCH /me': ({ user }, { body }) => Object.assign(user, body),
  'DELETE /me': () => undefined,
  'POST /invites/{membershipId}/accept': ({ memberships }, { params }) => {
    const invite = memberships.find(({ id }) => id === params.membershipId);
    if (!invite) {
      return createNotFoundResponse();
    }
    invite.status = 'active';
    return undefined;
  },
  'POST /invites/{membershipId}/decline': (state, { params }) => {
    state.memberships = state.memberships.filter(
      ({ id }) => id !== params.membershipId,
    );
  },
};
