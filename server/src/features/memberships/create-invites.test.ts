import { describe, expect, it } from 'vitest';
import {
  createTestCommunity,
  createTestEmail,
} from '../../../test/fixtures.js';
import {
  createTestInvite,
  listMailsTo,
  listResidents,
} from '../../../test/invites.js';
import { TestClient } from '../../../test/test-client.js';
import { useTestServer } from '../../../test/test-server.js';
import { consumeRateLimit } from '../../http/rate-limit.js';
import { INVITE_LIMIT } from './send-invites.js';

const server = useTestServer();

async function signInAsInvitee(email: string) {
  await expect.poll(() => listMailsTo(server, email)).toHaveLength(1);
  await server.anonymous.post('/auth/code', { email }).expect(204);
  const signInCode = server.mailSender.getSignInCode(email);
  const { body } = await server.anonymous
    .post('/auth/verify', { email, signInCode })
    .expect(200);
  const client = new TestClient(server.url, {
    Authorization: `Bearer ${body.sessionToken}`,
  });
  await client.get('/me').expect(200);
}

function createInvitees(inviteeCount: number) {
  return Array.from({ length: inviteeCount }, () => ({
    email: createTestEmail(),
    unit: '1',
  }));
}

describe('POST /invites', () => {
  it('lists the invitee as active with their unit after they sign in', async () => {
    const { manager } = await createTestCommunity(server);
    const { email } = await createTestInvite(manager, { unit: 'B-7' });

    await signInAsInvitee(email);

    expect(await listResidents(manager, { search: email })).toMatchObject([
      { status: 'active', unit: 'B-7' },
    ]);
  });

  it.each(['Cedar Ridge', 'Priya Nair', 'https://example.org/download'])(
    'sends a mail that contains %s',
    async (expectedText) => {
      const { manager } = await createTestCommunity(server);

      const { email } = await createTestInvite(manager);

      await expect
        .poll(() => listMailsTo(server, email)[0]?.text)
        .toContain(expectedText);
    },
  );

  it('sends the mail after the mail server recovers', async () => {
    const { manager } = await createTestCommunity(server);
    server.mailSender.error = new Error('SMTP connection refused');
    const { email } = await createTestInvite(manager);
    await expect
      .poll(() => server.logLines.join())
      .toContain('SMTP connection refused');

    server.mailSender.error = undefined;

    await expect.poll(() => listMailsTo(server, email)).toHaveLength(1);
  });

  it('rejects the address of a member in another letter case', async () => {
    const { manager, resident } = await createTestCommunity(server);
    const email = ` ${resident.user.email.toUpperCase()} `;

    const response = await manager.post('/invites', {
      email,
      unit: '1',
      role: 'resident',
    });

    expect(response.body).toMatchObject({
      status: 409,
      errorCode: 'duplicate_membership',
    });
  });

  it('creates one membership for concurrent invites that differ in letter case', async () => {
    const { manager } = await createTestCommunity(server);

    await Promise.all(
      ['lee@example.org', 'Lee@example.org', 'LEE@EXAMPLE.ORG'].map((email) =>
        manager.post('/invites', { email, unit: '1', role: 'resident' }),
      ),
    );

    expect(await listResidents(manager, { status: 'invited' })).toHaveLength(1);
  });

  it('creates a new membership for a removed address', async () => {
    const { manager, resident } = await createTestCommunity(server);
    await manager.delete(`/residents/${resident.membership.id}`).expect(204);

    const invite = await createTestInvite(manager, {
      email: resident.user.email,
    });

    expect(invite.id).not.toBe(resident.membership.id);
  });

  it('does not reveal the name of an invited user', async () => {
    const { manager } = await createTestCommunity(server);
    const { resident } = await createTestCommunity(server);

    const invite = await createTestInvite(manager, {
      email: resident.user.email,
    });

    expect(invite).toMatchObject({ userId: null, name: null, phone: null });
  });

  it('names the field of an invalid address', async () => {
    const { manager } = await createTestCommunity(server);

    const response = await manager.post('/invites', {
      email: 'lee at example.org',
      unit: '1',
      role: 'resident',
    });

    expect(response.body).toMatchObject({
      status: 400,
      errors: [{ field: 'email' }],
    });
  });
});

describe('POST /invites/batch', () => {
  it('skips members and repeated addresses', async () => {
    const { manager, resident } = await createTestCommunity(server);
    const invites = [
      'lee@example.org',
      'LEE@example.org',
      resident.user.email,
    ].map((email) => ({ email, unit: '1' }));

    const response = await manager.post('/invites/batch', { invites });

    expect(response.body).toEqual({ createdCount: 1, skippedCount: 2 });
  });

  it('rejects 501 invites', async () => {
    const { manager } = await createTestCommunity(server);

    const response = await manager.post('/invites/batch', {
      invites: createInvitees(501),
    });

    expect(response.body).toMatchObject({
      status: 400,
      errors: [{ field: 'invites' }],
    });
  });

  it('saves nothing when the batch exceeds the daily limit', async () => {
    const { manager } = await createTestCommunity(server);
    await consumeRateLimit(server.db, INVITE_LIMIT, manager.user.id, 9_999);

    await manager
      .post('/invites/batch', { invites: createInvitees(2) })
      .expect(429);

    expect(await listResidents(manager, { status: 'invited' })).toEqual([]);
  });

  it('does not count a refused batch toward the daily limit', async () => {
    const { manager } = await createTestCommunity(server);
    await consumeRateLimit(server.db, INVITE_LIMIT, manager.user.id, 9_999);
    await manager
      .post('/invites/batch', { invites: createInvitees(2) })
      .expect(429);

    const response = await manager.post('/invites/batch', {
      invites: createInvitees(1),
    });

    expect(response.body.createdCount).toBe(1);
  });
});
