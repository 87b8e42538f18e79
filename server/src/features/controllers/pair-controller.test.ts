import { describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import { TestController } from '../../../test/test-controller.js';
import { useTestServer } from '../../../test/test-server.js';
import { MINUTE_MS } from '../../clock.js';

const server = useTestServer();

async function registerController() {
  const { body } = await server.anonymous
    .post('/controller/register', { firmwareVersion: '1.0.0' })
    .expect(201);
  return {
    controller: new TestController(server, body.controllerId, body.secret),
    pairingCode: body.pairingCode,
  };
}

describe('the pairing code', () => {
  it('has 8 characters without 0, O, 1, I or L', async () => {
    const { pairingCode } = await registerController();

    expect(pairingCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('is replaced on a connected controller after 15 minutes', async () => {
    const { controller, pairingCode } = await registerController();
    const { statuses } = await controller.connect();

    server.clock.advanceBy(15 * MINUTE_MS);

    await expect.poll(() => statuses.at(-1).pairingCode).not.toBe(pairingCode);
  });
});

describe('POST /controllers/pair', () => {
  it('ignores letter case, spaces and hyphens', async () => {
    const { manager, gate } = await createTestCommunity(server);
    const { controller, pairingCode } = await registerController();
    const typedCode =
      ` ${pairingCode.slice(0, 4)}-${pairingCode.slice(4)}`.toLowerCase();

    const response = await manager.post('/controllers/pair', {
      gateId: gate.id,
      pairingCode: typedCode,
    });

    expect(response.body.controller).toMatchObject({
      id: controller.id,
      firmwareVersion: '1.0.0',
    });
  });

  it('sends the gate name to a controller on another instance', async () => {
    const { manager, gate } = await createTestCommunity(server);
    const { controller, pairingCode } = await registerController();
    const { statuses } = await controller
      .withUrl((await server.addInstance()).url)
      .connect();

    await manager
      .post('/controllers/pair', { gateId: gate.id, pairingCode })
      .expect(200);

    await expect
      .poll(() => statuses.at(-1))
      .toEqual({ pairingCode: null, gateName: 'Main gate' });
  });

  it("returns the gate's previous controller to unpaired", async () => {
    const { manager, gate, controller } = await createTestCommunity(server);
    const { statuses } = await controller.connect();
    const { pairingCode } = await registerController();

    await manager
      .post('/controllers/pair', { gateId: gate.id, pairingCode })
      .expect(200);

    await expect
      .poll(() => statuses.at(-1))
      .toEqual({ pairingCode: expect.any(String), gateName: null });
  });

  it("keeps the gate's controller when the code is wrong", async () => {
    const { manager, gate, controller } = await createTestCommunity(server);

    await manager
      .post('/controllers/pair', { gateId: gate.id, pairingCode: '00000000' })
      .expect(400);

    expect((await manager.get('/gates')).body.items).toMatchObject([
      { controllerId: controller.id },
    ]);
  });

  it('refuses a code that was already used', async () => {
    const first = await createTestCommunity(server);
    const second = await createTestCommunity(server);
    const { pairingCode } = await registerController();
    await first.manager
      .post('/controllers/pair', { gateId: first.gate.id, pairingCode })
      .expect(200);

    const response = await second.manager.post('/controllers/pair', {
      gateId: second.gate.id,
      pairingCode,
    });

    expect(response.body.errorCode).toBe('invalid_pairing_code');
  });

  it('refuses a code after 15 minutes', async () => {
    const { manager, gate } = await createTestCommunity(server);
    const { pairingCode } = await registerController();
    server.clock.advanceBy(15 * MINUTE_MS);

    const response = await manager.post('/controllers/pair', {
      gateId: gate.id,
      pairingCode,
    });

    expect(response.body.errorCode).toBe('invalid_pairing_code');
  });

  it("answers 404 for another community's gate", async () => {
    const { gate } = await createTestCommunity(server);
    const { manager } = await createTestCommunity(server);
    const { pairingCode } = await registerController();

    const response = await manager.post('/controllers/pair', {
      gateId: gate.id,
      pairingCode,
    });

    expect(response.status).toBe(404);
  });

  it("refuses a user's 11th attempt in an hour", async () => {
    const { manager, gate } = await createTestCommunity(server);
    const sendWrongCode = () =>
      manager.post('/controllers/pair', {
        gateId: gate.id,
        pairingCode: '00000000',
      });
    await Promise.all(Array.from({ length: 10 }, sendWrongCode));

    expect((await sendWrongCode()).status).toBe(429);
  });
});

describe('DELETE /controllers/{controllerId}', () => {
  it("answers 404 for another community's controller", async () => {
    const { controller } = await createTestCommunity(server);
    const { manager } = await createTestCommunity(server);

    expect((await manager.delete(`/controllers/${controller.id}`)).status).toBe(
      404,
    );
  });
});
