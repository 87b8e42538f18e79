import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestCommunity, createTestGate } from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../clock.js';
import { openCommands } from '../../db/schema/index.js';

const server = useTestServer();

async function createOpenFixture() {
  const fixture = await createTestCommunity(server);
  const { gate, resident } = fixture;
  return {
    ...fixture,
    openPath: `/gates/${gate.id}/open`,
    listCommands: () =>
      server.db
        .select()
        .from(openCommands)
        .where(eq(openCommands.gateId, gate.id)),
    insertCommands: (commandCount: number, ageMs: number) =>
      server.db.insert(openCommands).values(
        Array.from({ length: commandCount }, () => ({
          gateId: gate.id,
          userId: resident.user.id,
          membershipId: resident.membership.id,
          state: 'acked' as const,
          createdAt: addMilliseconds(server.clock.getNow(), -ageMs),
        })),
      ),
  };
}

describe('POST /gates/{gateId}/open', () => {
  it('sends the command to the controller and returns it acked', async () => {
    const { resident, controller, openPath } = await createOpenFixture();
    const { commands } = await controller.connect();

    const { body } = await resident.post(openPath).expect(200);

    expect(body.state).toBe('acked');
    expect(commands).toEqual([{ commandId: body.id, openSeconds: 5 }]);
  });

  it('logs one app_open event', async () => {
    const { resident, manager, controller, openPath } =
      await createOpenFixture();
    await controller.connect();

    await resident.post(openPath).expect(200);

    expect(await manager.listEvents()).toMatchObject([
      { type: 'app_open', result: 'opened', actorName: 'Dana Kim', unit: '14' },
    ]);
  });

  it('reaches a controller that is connected to another instance', async () => {
    const { resident, controller, openPath } = await createOpenFixture();
    const { url } = await server.addInstance();
    await controller.withUrl(url).connect();

    const response = await resident.post(openPath);

    expect(response.body.state).toBe('acked');
  });

  it('refuses an offline controller without a command or an event', async () => {
    const { resident, manager, openPath, listCommands } =
      await createOpenFixture();

    const response = await resident.post(openPath);

    expect(response.body.errorCode).toBe('controller_offline');
    expect(await listCommands()).toEqual([]);
    expect(await manager.listEvents()).toEqual([]);
  });

  it.each([
    [10, 200, 1],
    [11, 409, 0],
  ])(
    'answers a request that arrives %d s after the tap with %d',
    async (delaySeconds, expectedStatus, expectedCommandCount) => {
      const { resident, controller, openPath, listCommands } =
        await createOpenFixture();
      await controller.connect();
      const arrivedAt = new Date();
      server.clock.setNow(arrivedAt);

      const response = await resident.post(openPath, {
        requestedAt: addMilliseconds(arrivedAt, -delaySeconds * SECOND_MS),
      });

      expect(response.status).toBe(expectedStatus);
      expect(await listCommands()).toHaveLength(expectedCommandCount);
    },
  );

  it.each([
    [
      'a gate of another community',
      async () => (await createOpenFixture()).gate.id,
    ],
    ['an unknown gate', async () => randomUUID()],
  ])('answers 404 for %s', async (_description, getGateId) => {
    const { resident } = await createOpenFixture();

    const response = await resident.post(`/gates/${await getGateId()}/open`);

    expect(response.status).toBe(404);
  });
});

describe('open rate limits', () => {
  it('sends one command for 20 concurrent opens on two instances', async () => {
    const { resident, controller, openPath } = await createOpenFixture();
    const secondInstance = await server.addInstance();
    const { commands } = await controller.connect();
    const urls = [server.url, secondInstance.url];
    server.clock.setNow(new Date());

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        resident.withUrl(urls[index % 2]).post(openPath),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(19).fill(429),
    ]);
    expect(commands).toHaveLength(1);
  });

  it.each([
    { commandCount: 1, ageMs: 4_999, expectedStatus: 429 },
    { commandCount: 1, ageMs: 5_000, expectedStatus: 200 },
    { commandCount: 19, ageMs: 59 * MINUTE_MS, expectedStatus: 200 },
    { commandCount: 20, ageMs: 59 * MINUTE_MS, expectedStatus: 429 },
    { commandCount: 20, ageMs: 60 * MINUTE_MS, expectedStatus: 200 },
  ])(
    'answers $expectedStatus after $commandCount opens that are $ageMs ms old',
    async ({ commandCount, ageMs, expectedStatus }) => {
      const { resident, controller, openPath, insertCommands } =
        await createOpenFixture();
      await controller.connect();
      server.clock.setNow(new Date());
      await insertCommands(commandCount, ageMs);

      const response = await resident.post(openPath);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('sets Retry-After to the end of the hourly window', async () => {
    const { resident, controller, openPath, insertCommands } =
      await createOpenFixture();
    await controller.connect();
    server.clock.setNow(new Date());
    await insertCommands(20, 50 * MINUTE_MS);

    const response = await resident.post(openPath);

    expect(response.headers['retry-after']).toBe('600');
  });

  it("counts a user's opens across gates", async () => {
    const { community, resident, insertCommands } = await createOpenFixture();
    const { gate, controller } = await createTestGate(server, community.id);
    await controller.connect();
    await insertCommands(20, MINUTE_MS);

    const response = await resident.post(`/gates/${gate.id}/open`);

    expect(response.status).toBe(429);
  });

  it("does not count another user's opens", async () => {
    const { manager, controller, openPath, insertCommands } =
      await createOpenFixture();
    await controller.connect();
    await insertCommands(20, MINUTE_MS);

    expect((await manager.post(openPath)).status).toBe(200);
  });

  it('reports an offline controller before the rate limit', async () => {
    const { resident, openPath, insertCommands } = await createOpenFixture();
    await insertCommands(20, MINUTE_MS);

    const response = await resident.post(openPath);

    expect(response.body.errorCode).toBe('controller_offline');
  });
});
