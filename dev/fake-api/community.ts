import type { Schemas } from '../../src/api';
import { createNotFoundResponse, type Handlers } from './handlers';
import { createCommunity, createGate, createMembership } from './records';

type Gate = Schemas['Gate'];

function updateGate(
  gates: Gate[],
  gateId: string | undefined,
  changes: Partial<Gate>,
): Gate | Response {
  const gate = gates.find(({ id }) => id === gateId);
  return gate ? Object.assign(gate, changes) : createNotFoundResponse();
}

export const communityHandlers: Handlers = {
  'POST /communities': (state, { body: { unit = '', ...settings } }) => {
    const existing = state.memberships.find(
      ({ communityId }) => communityId === settings.id,
    );
    if (existing) {
      return existing.community;
    }
    const community = createCommunity(settings);
    state.memberships.push(
      createMembership({ community, unit, role: 'manager' }),
    );
    return community;
  },
  'PATCH /community': ({ memberships }, { headers, body }) => {
    const membership = memberships.find(
      ({ communityId }) => communityId === headers.get('X-Community-Id'),
    );
    return membership
      ? Object.assign(membership.community, body)
      : createNotFoundResponse();
  },
  'DELETE /community': (state) => {
    state.memberships = state.memberships.filter(
      ({ id }) => id !== state.membership.id,
    );
  },
  'GET /gates': ({ gates }) => ({ items: gates, nextCursor: null }),
  'POST /gates': ({ gates }, { body }) => {
    const existing = gates.find(({ id }) => id === body.id);
    if (existing) {
      return existing;
    }
    const gate = createGate({ ...body, controller: null });
    gates.push(gate);
    return gate;
  },
  'PATCH /gates/{gateId}': ({ gates }, { params, body }) =>
    updateGate(gates, params.gateId, body),
  'DELETE /gates/{gateId}': (state, { params }) => {
    state.gates = state.gates.filter(({ id }) => id !== params.gateId);
  },
  'POST /controllers/pair': ({ gates }, { body }) => {
    const { controllerId, controller } = createGate();
    return updateGate(gates, body.gateId, { controllerId, controller });
  },
  'DELETE /controllers/{controllerId}': ({ gates }, { params }) => {
    const gate = gates.find(
      ({ controllerId }) => controllerId === params.controllerId,
    );
    updateGate(gates, gate?.id, { controllerId: null, controller: null });
  },
};
