import { describe, expect, it } from 'vitest';
import { createTestEmail, createTestUser } from '../../../test/fixtures.js';
import { TestClient } from '../../../test/test-client.js';
import { useTestServer } from '../../../test/test-server.js';
import { MINUTE_MS } from '../../clock.js';

const server = useTestServer();

async function requestCode(email) {
  await server.anonymous.post('/auth/code', { email }).expect(204);
  return server.mailSender.getSignInCode(email);
}

function verifyCode(email, signInCode) {
  return server.anonymous.post('/auth/verify', { email, signInCode });
}

function sendWrongCodes(email, correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)),
  );
}

describe('POST /auth/verify', () => {
  it('returns a session token that authenticates the new user', async () => {
    const email = createTestEmail();
    const { body } = await verifyCode(email, await requestCode(email));
    const client = new TestClient(server.url, {
      Authorization: `Bearer ${body.sessionToken}`,
    });

    const response = await client.get('/me');

    expect(response.body.user).toMatchObject({ email, name: null });
  });

  it('signs an existing user in whatever the case and padding of the address', async () => {
    const { user } = await createTestUser(server);
    const signInCode = await requestCode(user.email);

    const response = await verifyCode(
      ` ${user.email.toUpperCase()} `,
      signInCode,
    );

    expect(response.body.user.id).toBe(user.id);
  });

  it('accepts a code that contains spaces', async () => {
    const email = createTestEmail();
    const signInCode = await requestCode(email);

    const response = await verifyCode(
      email,
      `${signInCode.slice(0, 3)} ${signInCode.slice(3)}`,
    );

    expect(response.status).toBe(200);
  });

  it('refuses a code after 10 minutes', async () => {
    const email = createTestEmail();
    const signInCode = await requestCode(email);
    server.clock.advanceBy(10 * MINUTE_MS);

    const response = await verifyCode(email, signInCode);

    expect(response.body).toMatchObject({
      status: 400,
      errorCode: 'invalid_code',
    });
  });

  it('accepts a code once when it is sent twice concurrently', async () => {
    const email = createTestEmail();
    const signInCode = await requestCode(email);

    const responses = await Promise.all([
      verifyCode(email, signInCode),
      verifyCode(email, signInCode),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i concurrent wrong attempts answers %i to the correct code',
    async (attemptCount, expectedStatus) => {
      const email = createTestEmail();
      const signInCode = await requestCode(email);
      await sendWrongCodes(email, signInCode, attemptCount);

      const response = await verifyCode(email, signInCode);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('refuses a code that a newer one replaced', async () => {
    const email = createTestEmail();
    const oldCode = await requestCode(email);
    await requestCode(email);

    const response = await verifyCode(email, oldCode);

    expect(response.body.errorCode).toBe('invalid_code');
  });

  it('answers 429 after 10 wrong codes in a day', async () => {
    const email = createTestEmail();
    await sendWrongCodes(email, await requestCode(email), 5);
    await sendWrongCodes(email, await requestCode(email), 5);

    const response = await verifyCode(email, await requestCode(email));

    expect(response.status).toBe(429);
  });
});

describe('POST /auth/code', () => {
  it('answers 429 with Retry-After to the sixth request in an hour', async () => {
    const email = createTestEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

    const response = await server.anonymous.post('/auth/code', { email });

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it('answers mail_unavailable when the mail sender fails', async () => {
    server.mailSender.error = new Error('connection refused');

    const response = await server.anonymous.post('/auth/code', {
      email: createTestEmail(),
    });

    expect(response.body).toMatchObject({
      status: 503,
      errorCode: 'mail_unavailable',
    });
  });

  it('keeps the earlier code valid when the mail of a resend fails', async () => {
    const email = createTestEmail();
    await server.anonymous.post('/auth/code', { email });
    server.mailSender.error = new Error('connection refused');
    await server.anonymous.post('/auth/code', { email }).expect(503);

    const response = await server.anonymous.post('/auth/verify', {
      email,
      signInCode: server.mailSender.getSignInCode(email),
    });

    expect(response.status).toBe(200);
  });

  it('does not count requests whose mail failed', async () => {
    const email = createTestEmail();
    server.mailSender.error = new Error('connection refused');
    await Promise.all(
      Array.from({ length: 5 }, () =>
        server.anonymous.post('/auth/code', { email }),
      ),
    );
    server.mailSender.error = undefined;

    const response = await server.anonymous.post('/auth/code', { email });

    expect(response.status).toBe(204);
  });
});
