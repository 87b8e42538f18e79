import { describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import { fetchResidentPass } from '../../../test/resident-codes.js';
import { useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

describe('GET /me/resident-pass', () => {
  it('returns a 20-byte base64 secret and no Wallet platform at first', async () => {
    const { resident } = await createTestCommunity(server);

    expect(await fetchResidentPass(resident)).toEqual({
      membershipId: resident.membership.id,
      secret: expect.stringMatching(/^[A-Za-z\d+/]{27}=$/),
      walletPlatform: 'none',
    });
  });

  it('returns one secret to concurrent first requests', async () => {
    const { resident } = await createTestCommunity(server);

    const passes = await Promise.all(
      Array.from({ length: 10 }, () => fetchResidentPass(resident)),
    );

    expect(new Set(passes.map(({ secret }) => secret)).size).toBe(1);
  });

  it('returns a different secret to each member', async () => {
    const { resident, manager } = await createTestCommunity(server);

    const residentPass = await fetchResidentPass(resident);
    const managerPass = await fetchResidentPass(manager);

    expect(residentPass.secret).not.toBe(managerPass.secret);
  });
});
