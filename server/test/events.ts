import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import Papa from 'papaparse';
import { getOnlyRow } from '../src/db/rows.js';
import { gateEvents, type GateEvent } from '../src/db/schema/index.js';
import type { TestMember } from './fixtures.js';
import type { TestClient } from './test-client.js';
import type { TestServer } from './test-server.js';
import { waitUntil } from './wait-until.js';

/** Inserts an app_open event by `actor`, or a manual event without one. */
export async function insertEvent(
  server: TestServer,
  gate: { id: string; communityId: string },
  { actor, ...fields }: Partial<GateEvent> & { actor?: TestMember } = {},
) {
  return getOnlyRow(
    await server.db
      .insert(gateEvents)
      .values({
        communityId: gate.communityId,
        gateId: gate.id,
        type: actor ? 'app_open' : 'manual',
        result: 'opened',
        actorUserId: actor?.user.id,
        membershipId: actor?.membership.id,
        unit: actor?.membership.unit,
        at: server.clock.getNow(),
        ...fields,
      })
      .returning(),
  );
}

/** Opens GET /events/stream and waits for stream_ready. */
export async function openEventStream(server: TestServer, client: TestClient) {
  const request = get(`${client.url}/events/stream`, {
    headers: client.headers,
  });
  server.cleanupCallbacks.push(() => request.destroy());
  const [response] = await once(request, 'response');
  const stream = {
    headers: response.headers,
    lines: [] as string[],
    /** The data of each gate_event so far. */
    events: [] as Record<string, unknown>[],
    isEnded: false,
    disconnect: () => request.destroy(),
    waitForEvent: (eventId: string) =>
      waitUntil(() => stream.events.find(({ id }) => id === eventId)),
  };

  let eventName = '';
  createInterface(response)
    .on('line', (line) => {
      stream.lines.push(line);
      if (line.startsWith('event:')) {
        eventName = line.slice('event:'.length);
      } else if (line.startsWith('data:') && eventName === 'gate_event') {
        stream.events.push(JSON.parse(line.slice('data:'.length)));
      }
    })
    .on('close', () => (stream.isEnded = true))
    // Destroying the request fails the response with ECONNRESET.
    .on('error', () => undefined);
  await waitUntil(() => eventName === 'stream_ready');
  return stream;
}

/** Returns the export's rows, each keyed by column title. */
export async function exportEvents(client: TestClient, query: object = {}) {
  const { text } = await client.get('/events/export', query).expect(200);
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
}
