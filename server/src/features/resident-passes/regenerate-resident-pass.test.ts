import { describe, expect, it } from 'vitest';
import { createEphemeralWalletSigners } from '../../../dev/ephemeral-wallet-signers.js';
import {
  createTestCommunity,
  createTestMember,
  createTestSession,
  type TestMember,
} from '../../../test/fixtures.js';
import {
  createResidentPayload,
  fetchDownloadPath,
  fetchResidentPass,
  fetchWalletPayload,
} from '../../../test/resident-codes.js';
import { useTestServer } from '../../../test/test-server.js';
import type { ResidentPass } from './schemas.js';

const server = useTestServer({ walletSigners: createEphemeralWalletSigners() });

async function regeneratePass(member: TestMember): Promise<ResidentPass> {
  return (await member.post('/me/resident-pass/regenerate').expect(200)).body;
}

function createCurrentPayload(pass: ResidentPass): string {
  return createResidentPayload(pass, server.clock.getNow());
}

describe('POST /me/resident-pass/regenerate', () => {
  it('invalidates the old TOTP secret', async () => {
    const { resident, controller } = await createTestCommunity(server);
    const oldPass = await fetchResidentPass(resident);

    await regeneratePass(resident);

    const scan = await controller.validateScan(createCurrentPayload(oldPass));
    expect(scan).toMatchObject({ result: 'denied', reason: 'expired' });
  });

  it('returns a secret that opens the gate', async () => {
    const { resident, controller } = await createTestCommunity(server);
    await fetchResidentPass(resident);

    const newPass = await regeneratePass(resident);

    const scan = await controller.validateScan(createCurrentPayload(newPass));
    expect(scan.result).toBe('opened');
  });

  it('invalidates the old Wallet code, also after a new one is added', async () => {
    const { resident, controller } = await createTestCommunity(server);
    const oldPayload = await fetchWalletPayload(resident);

    await regeneratePass(resident);
    await fetchWalletPayload(resident);

    const scan = await controller.validateScan(oldPayload);
    expect(scan).toMatchObject({ result: 'denied', reason: 'unknown' });
  });

  it('invalidates an unexpired download link', async () => {
    const { resident } = await createTestCommunity(server);
    const downloadPath = await fetchDownloadPath(resident);

    await regeneratePass(resident);
    await fetchWalletPayload(resident);

    expect((await server.anonymous.get(downloadPath)).status).toBe(404);
  });

  it("ends the user's other sessions", async () => {
    const { resident } = await createTestCommunity(server);
    const otherSession = await createTestSession(server, resident.user);

    await regeneratePass(resident);

    expect((await otherSession.get('/me')).status).toBe(401);
  });

  it("keeps the caller's session", async () => {
    const { resident } = await createTestCommunity(server);

    await regeneratePass(resident);

    expect((await resident.get('/me')).status).toBe(200);
  });

  it("invalidates the user's secret in another community", async () => {
    const { resident } = await createTestCommunity(server);
    const { community, controller } = await createTestCommunity(server);
    const oldPass = await fetchResidentPass(
      await createTestMember(server, community.id, { testUser: resident }),
    );

    await regeneratePass(resident);

    const scan = await controller.validateScan(createCurrentPayload(oldPass));
    expect(scan.result).toBe('denied');
  });

  it("keeps another user's secret", async () => {
    const { resident, manager } = await createTestCommunity(server);
    const managerPass = await fetchResidentPass(manager);

    await regeneratePass(resident);

    expect(await fetchResidentPass(manager)).toEqual(managerPass);
  });
});
