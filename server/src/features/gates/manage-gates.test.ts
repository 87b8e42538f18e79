import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import type { TestClient } from '../../../test/test-client.js';
import { useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

function createGates(manager: TestClient, requestCount: number, fields = {}) {
  return Promise.all(
    Array.from({ length: requestCount }, () =>
      manager.post('/gates', { name: 'Side gate', ...fields }),
    ),
  );
}

describe('POST /gates', () => {
  it('creates a gate with openSeconds 5 and no controller', async () => {
    const { manager } = await createTestCommunity(server);

    const response = await manager.post('/gates', { name: 'North gate' });

    expect(response.body).toMatchObject({
      name: 'North gate',
      openSeconds: 5,
      controller: null,
    });
  });

  it.each([2, 61])('refuses openSeconds %i', async (openSeconds) => {
    const { manager } = await createTestCommunity(server);

    const response = await manager.post('/gates', {
      name: 'North gate',
      openSeconds,
    });

    expect(response.body).toMatchObject({
      status: 400,
      errors: [{ field: 'openSeconds' }],
    });
  });

  it("refuses a community's 51st gate", async () => {
    const { manager } = await createTestCommunity(server);
    await createGates(manager, 49);

    const response = await manager.post('/gates', { name: 'Side gate' });

    expect(response.body.errorCode).toBe('gate_limit_reached');
  });

  it('keeps the limit of 50 gates under concurrent requests', async () => {
    const { manager } = await createTestCommunity(server);

    await createGates(manager, 60);

    expect((await manager.get('/gates')).body.items).toHaveLength(50);
  });

  it('returns the existing gate for a repeated id', async () => {
    const { manager } = await createTestCommunity(server);
    const fields = { name: 'North gate', id: randomUUID() };
    const first = await manager.post('/gates', fields).expect(201);

    const second = await manager.post('/gates', fields).expect(201);

    expect(second.body).toEqual(first.body);
  });

  it('returns one gate for concurrent requests with the same id', async () => {
    const { manager } = await createTestCommunity(server);
    const id = randomUUID();

    const responses = await createGates(manager, 2, { id });

    expect(responses.map(({ body }) => body.id)).toEqual([id, id]);
  });

  it('accepts a repeated id after the gate limit is reached', async () => {
    const { manager, gate } = await createTestCommunity(server);
    await createGates(manager, 49);

    const response = await manager.post('/gates', {
      id: gate.id,
      name: gate.name,
    });

    expect(response.status).toBe(201);
  });

  it("refuses the id of another community's gate", async () => {
    const { gate } = await createTestCommunity(server);
    const { manager } = await createTestCommunity(server);

    const response = await manager.post('/gates', {
      id: gate.id,
      name: 'North gate',
    });

    expect(response.body).toMatchObject({
      status: 409,
      errorCode: 'gate_id_conflict',
    });
  });
});

describe('PATCH /gates/{gateId}', () => {
  it('changes only the given fields', async () => {
    const { manager, gate } = await createTestCommunity(server);

    const response = await manager.patch(`/gates/${gate.id}`, {
      openSeconds: 60,
    });

    expect(response.body).toMatchObject({ name: 'Main gate', openSeconds: 60 });
  });

  it('ignores an id in the body', async () => {
    const { manager, gate } = await createTestCommunity(server);

    const response = await manager.patch(`/gates/${gate.id}`, {
      id: randomUUID(),
    });

    expect(response.body.id).toBe(gate.id);
  });
});

describe('DELETE /gates/{gateId}', () => {
  it('hides the gate from the list', async () => {
    const { manager, gate } = await createTestCommunity(server);

    await manager.delete(`/gates/${gate.id}`).expect(204);

    expect((await manager.get('/gates')).body.items).toEqual([]);
  });

  it("keeps the gate's events", async () => {
    const { manager, gate, controller } = await createTestCommunity(server);
    await controller.validateScan('hello');

    await manager.delete(`/gates/${gate.id}`).expect(204);

    expect(await manager.listEvents()).toMatchObject([
      { gateName: 'Main gate' },
    ]);
  });

  it('unpairs its controller', async () => {
    const { manager, gate, controller } = await createTestCommunity(server);

    await manager.delete(`/gates/${gate.id}`).expect(204);

    expect(
      (await controller.post('/controller/validate', { qrPayload: 'hello' }))
        .status,
    ).toBe(403);
  });
});

it.each(['patch', 'delete'])(
  "%s /gates/{gateId} answers 404 for another community's gate",
  async (method) => {
    const { gate } = await createTestCommunity(server);
    const { manager } = await createTestCommunity(server);

    const response = await manager
      .request(method, `/gates/${gate.id}`)
      .send({ name: 'Renamed' });

    expect(response.status).toBe(404);
  },
);
