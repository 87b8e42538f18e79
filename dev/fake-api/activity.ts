import type { Schemas } from '../../src/api';
import { createNotFoundResponse, type Handlers } from './handlers';
import { createId } from './records';

type GateEvent = Schemas['GateEvent'];

const PAGE_SIZE = 50;
const FILTER_FIELDS = ['gateId', 'type', 'passId', 'membershipId'] as const;

export interface ActivityState {
  /** Newest first. */
  events: GateEvent[];
  eventStreams: Set<ReadableStreamDefaultController<Uint8Array>>;
}

export function createActivityState(): ActivityState {
  return { events: [], eventStreams: new Set() };
}

/** By default, the caller opened Main gate with the app just now. */
export function createEvent(overrides: Partial<GateEvent> = {}): GateEvent {
  return {
    id: createId(),
    gateId: createId(),
    gateName: 'Main gate',
    type: 'app_open',
    result: 'opened',
    reason: null,
    at: new Date().toISOString(),
    isOwn: true,
    actorUserId: createId(),
    actorName: 'Dana Kim',
    membershipId: createId(),
    unit: '14',
    passId: null,
    guestName: null,
    remainingUses: null,
    ...overrides,
  };
}

function encodeMessage(eventName: string, data: object): Uint8Array {
  return new TextEncoder().encode(
    `event: ${eventName}\ndata: ${JSON.stringify(data)}\n\n`,
  );
}

/** Stores `event` and sends it on every open stream. */
export function publishEvent(state: ActivityState, event: GateEvent): void {
  state.events.unshift(event);
  for (const stream of state.eventStreams) {
    stream.enqueue(encodeMessage('gate_event', event));
  }
}

export function closeEventStreams({ eventStreams }: ActivityState): void {
  eventStreams.forEach((stream) => stream.close());
  eventStreams.clear();
}

export const activityHandlers: Handlers = {
  'GET /events': ({ events }, { query }) => {
    const matchingEvents = events.filter((event) =>
      FILTER_FIELDS.every(
        (field) => !query.has(field) || query.get(field) === event[field],
      ),
    );
    const startIndex = Number(query.get('cursor'));
    const endIndex = startIndex + PAGE_SIZE;
    return {
      items: matchingEvents.slice(startIndex, endIndex),
      nextCursor: endIndex < matchingEvents.length ? String(endIndex) : null,
    };
  },
  'GET /events/{eventId}': ({ events }, { params }) =>
    events.find(({ id }) => id === params.eventId) ?? createNotFoundResponse(),
  'GET /events/stream': ({ eventStreams }, { signal }) =>
    new Response(
      new ReadableStream<Uint8Array>({
        start(stream) {
          eventStreams.add(stream);
          stream.enqueue(encodeMessage('stream_ready', {}));
          signal.addEventListener('abort', () => {
            eventStreams.delete(stream);
            stream.error(new Error('fetch failed: aborted'));
          });
        },
      }),
    ),
  'GET /events/export': ({ events }) =>
    new Response(events.map(({ at }) => at).join('\r\n')),
};
