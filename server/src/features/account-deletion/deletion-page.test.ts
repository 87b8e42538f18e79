import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  createTestCommunity,
  createTestEmail,
  createTestUser,
} from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';
import { users } from '../../db/schema/index.js';

const server = useTestServer();

function submitForm(fields: object) {
  return server.anonymous.post('/account/delete').type('form').send(fields);
}

async function confirmDeletion(email: string) {
  await submitForm({ intent: 'send', email }).expect(200);
  return submitForm({
    intent: 'verify',
    email,
    signInCode: server.mailSender.getSignInCode(email),
  });
}

function countUsers(email: string) {
  return server.db.$count(users, eq(users.email, email));
}

it('deletes the account after the emailed code', async () => {
  const { user } = await createTestUser(server);

  const response = await confirmDeletion(user.email);

  expect(response.text).toContain('Your account is deleted');
  expect(await countUsers(user.email)).toBe(0);
});

it('keeps the account after a code that was not sent', async () => {
  const { user } = await createTestUser(server);

  await submitForm({
    intent: 'verify',
    email: user.email,
    signInCode: '123456',
  }).expect(400);

  expect(await countUsers(user.email)).toBe(1);
});

it('tells the last manager to promote someone', async () => {
  const { manager } = await createTestCommunity(server);

  const response = await confirmDeletion(manager.user.email);

  expect(response.text).toContain('Choose another manager first');
  expect(await countUsers(manager.user.email)).toBe(1);
});

it('creates no user for an address without an account', async () => {
  const email = createTestEmail();

  const response = await confirmDeletion(email);

  expect(response.text).toContain('No account uses this email');
  expect(await countUsers(email)).toBe(0);
});
