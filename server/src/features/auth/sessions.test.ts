import { describe, expect, it } from 'vitest';
import {
  createTestCommunity,
  createTestMember,
  createTestUser,
} from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';
import { DAY_MS } from '../../clock.js';

const server = useTestServer();

describe('a session', () => {
  it('ends 180 days after its last use', async () => {
    const user = await createTestUser(server);
    server.clock.advanceBy(180 * DAY_MS);

    expect((await user.get('/me')).status).toBe(401);
  });

  it('is extended by each use', async () => {
    const user = await createTestUser(server);
    server.clock.advanceBy(179 * DAY_MS);
    await user.get('/me');
    server.clock.advanceBy(179 * DAY_MS);

    expect((await user.get('/me')).status).toBe(200);
  });

  it('ends at sign-out', async () => {
    const user = await createTestUser(server);

    await user.post('/auth/sign-out').expect(204);

    expect((await user.get('/me')).status).toBe(401);
  });
});

describe('community selection', () => {
  async function createUserInTwoCommunities() {
    const user = await createTestUser(server);
    const earlier = await createTestCommunity(server, { name: 'Earlier' });
    const later = await createTestCommunity(server, { name: 'Later' });
    const earlierMember = await createTestMember(server, earlier.community.id, {
      testUser: user,
    });
    server.clock.advanceBy(DAY_MS);
    const laterMember = await createTestMember(server, later.community.id, {
      testUser: user,
    });
    return { user, earlierMember, laterMember };
  }

  it('follows X-Community-Id', async () => {
    const { laterMember } = await createUserInTwoCommunities();

    expect((await laterMember.get('/community')).body.name).toBe('Later');
  });

  it('defaults to the earliest membership', async () => {
    const { user } = await createUserInTwoCommunities();

    expect((await user.get('/community')).body.name).toBe('Earlier');
  });

  it('skips a suspended membership by default', async () => {
    const { user, earlierMember } = await createUserInTwoCommunities();
    await earlierMember.setStatus('suspended');

    expect((await user.get('/community')).body.name).toBe('Later');
  });

  it.each([
    ['suspended', 'membership_suspended'],
    ['removed', 'not_a_member'],
  ])(
    'refuses a selected membership that is %s with %s',
    async (status, errorCode) => {
      const { earlierMember } = await createUserInTwoCommunities();
      await earlierMember.setStatus(status);

      expect((await earlierMember.get('/community')).body).toMatchObject({
        status: 403,
        errorCode,
      });
    },
  );
});
