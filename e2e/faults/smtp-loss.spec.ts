import { createUser } from '../harness/users.js';
import {
  createApi,
  expect,
  getData,
  inviteResident,
  openGate,
  test,
} from './harness/index.js';

/** Covers the job queue's first three retries, after 3, 7 and 20 s. */
const RETRY_TIMEOUT_MS = 90_000;
const SIGN_IN_CODES_PER_HOUR = 5;

test.describe('while the SMTP server is stopped', () => {
  test('a sign-in code request gets mail_unavailable', async ({
    server,
    smtp,
  }) => {
    await smtp.stop();

    const { error } = await createApi(server.url).POST('/auth/code', {
      body: { email: 'dana@example.com' },
    });

    expect(error).toMatchObject({ status: 503, errorCode: 'mail_unavailable' });
  });

  test('a signed-in member opens the gate', async ({
    smtp,
    manager,
    gate,
    controller,
  }) => {
    await smtp.stop();

    expect(await openGate(manager.api, gate.id)).toBe('acked');
    await expect.poll(() => controller.relayClosureCount).toBe(1);
  });
});

test.describe('after the SMTP server restarts', () => {
  test('an invite that was created during the outage is delivered', async ({
    server,
    smtp,
    manager,
  }) => {
    await smtp.stop();
    await inviteResident(manager.api, 'dana@example.com');
    await expect.poll(() => server.getOutput()).toContain('ECONNREFUSED');

    await smtp.start();

    await expect
      .poll(() => smtp.inbox.listMails('dana@example.com'), {
        timeout: RETRY_TIMEOUT_MS,
      })
      .toHaveLength(1);
  });

  test('a user whose code requests all failed can sign in', async ({
    server,
    smtp,
  }) => {
    const email = 'dana@example.com';
    await smtp.stop();
    await Promise.all(
      Array.from({ length: SIGN_IN_CODES_PER_HOUR }, () =>
        createApi(server.url).POST('/auth/code', { body: { email } }),
      ),
    );

    await smtp.start();
    const user = await createUser(server, { email, name: 'Dana Kim' });

    expect(await getData(user.api.GET('/me'))).toMatchObject({
      user: { email },
    });
  });
});
