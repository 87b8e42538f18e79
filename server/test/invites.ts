import {
  createTestCommunity,
  createTestEmail,
  type TestMember,
} from './fixtures.js';
import type { TestServer } from './test-server.js';

/** Defaults to a resident of unit 31 with a new address. */
export async function createTestInvite(
  manager: TestMember,
  fields: object = {},
) {
  const response = await manager
    .post('/invites', {
      email: createTestEmail(),
      unit: '31',
      role: 'resident',
      ...fields,
    })
    .expect(201);
  return response.body;
}

/** Sent on 2027-03-01 to a member of another community, who must therefore accept explicitly. */
export async function createPendingInvite(server: TestServer) {
  server.clock.setNow('2027-03-01T10:00:00Z');
  const { manager, resident } = await createTestCommunity(server);
  const { resident: invitee } = await createTestCommunity(server);
  const invite = await createTestInvite(manager, { email: invitee.user.email });
  return { manager, resident, invitee, invite };
}

export async function listResidents(manager: TestMember, query: object = {}) {
  return (await manager.get('/residents', query).expect(200)).body.items;
}

export function listMailsTo(server: TestServer, email: string) {
  return server.mailSender.mails.filter((mail) => mail.to === email);
}
