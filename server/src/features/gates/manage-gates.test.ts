import { describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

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
    await Promise.all(
      Array.from({ length: 49 }, () =>
        manager.post('/gates', { name: 'Side gate' }),
      ),
    );

    const response = await manager.post('/gates', { name: 'Side gate' });

    expect(response.body.errorCode).toBe('gate_limit_reached');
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
