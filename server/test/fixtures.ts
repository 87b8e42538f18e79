import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../src/clock.js';
import { getOnlyRow } from '../src/db/rows.js';
import {
  communities,
  controllers,
  gates,
  memberships,
  notificationPreferences,
  users,
  type Community,
  type Membership,
  type User,
} from '../src/db/schema/index.js';
import { createSession } from '../src/features/auth/sessions.js';
import { generateSecret, hashSecret } from '../src/secrets.js';
import { TestClient } from './test-client.js';
import { TestController } from './test-controller.js';
import type { TestServer } from './test-server.js';

class TestUser extends TestClient {
  constructor(
    url: string,
    headers: Record<string, string>,
    readonly user: User,
  ) {
    super(url, headers);
  }
}

export class TestMember extends TestUser {
  constructor(
    private readonly server: TestServer,
    { headers, user }: TestUser,
    readonly membership: Membership,
  ) {
    super(
      server.url,
      { ...headers, 'X-Community-Id': membership.communityId },
      user,
    );
  }

  /** Defaults to Maria Lopez, 2 uses, from now for one day. */
  async createGuestPass(fields: object = {}) {
    const expiresAt = addMilliseconds(this.server.clock.getNow(), DAY_MS);
    const response = await this.post('/passes', {
      guestName: 'Maria Lopez',
      expiresAt,
      maxUses: 2,
      ...fields,
    }).expect(201);
    return response.body;
  }

  async getGuestPass(passId: string) {
    return (await this.get(`/passes/${passId}`).expect(200)).body;
  }

  async revokeGuestPass(passId: string) {
    return (await this.post(`/passes/${passId}/revoke`).expect(200)).body;
  }

  async listEvents(query: object = {}) {
    return (await this.get('/events', query).expect(200)).body.items;
  }

  /** Writes the status directly, without the side effects of the API. */
  async setStatus(status: Membership['status']) {
    await this.server.db
      .update(memberships)
      .set({ status })
      .where(eq(memberships.id, this.membership.id));
  }
}

export function createTestEmail() {
  return `${randomUUID()}@example.org`;
}

/** Starts a further session of `user`. */
export async function createTestSession(server: TestServer, user: User) {
  const { sessionToken } = await createSession(server.context, user);
  return new TestUser(
    server.url,
    { Authorization: `Bearer ${sessionToken}` },
    user,
  );
}

export async function createTestUser(
  server: TestServer,
  fields: Partial<User> = {},
) {
  const user = getOnlyRow(
    await server.db
      .insert(users)
      .values({
        email: createTestEmail(),
        name: 'Sam Patel',
        createdAt: server.clock.getNow(),
        ...fields,
      })
      .returning(),
  );
  await server.db.insert(notificationPreferences).values({ userId: user.id });
  return createTestSession(server, user);
}

/** Adds an active resident: a new user named `name`, or the existing `testUser`. */
export async function createTestMember(
  server: TestServer,
  communityId: string,
  {
    name = 'Sam Patel',
    testUser,
    ...fields
  }: Partial<Membership> & { name?: string; testUser?: TestUser } = {},
) {
  const client = testUser ?? (await createTestUser(server, { name }));
  const now = server.clock.getNow();
  const membership = getOnlyRow(
    await server.db
      .insert(memberships)
      .values({
        communityId,
        userId: client.user.id,
        email: client.user.email,
        unit: '22',
        role: 'resident',
        status: 'active',
        invitedAt: now,
        joinedAt: now,
        ...fields,
      })
      .returning(),
  );
  return new TestMember(server, client, membership);
}

/** Adds a gate with a paired controller, which is offline until controller.connect(). */
export async function createTestGate(
  server: TestServer,
  communityId: string,
  name = 'North gate',
) {
  const createdAt = server.clock.getNow();
  const secret = generateSecret();
  const gate = getOnlyRow(
    await server.db
      .insert(gates)
      .values({ communityId, name, createdAt })
      .returning(),
  );
  const { id } = getOnlyRow(
    await server.db
      .insert(controllers)
      .values({ gateId: gate.id, secretHash: hashSecret(secret), createdAt })
      .returning(),
  );
  return { gate, controller: new TestController(server, id, secret) };
}

/** Cedar Ridge, with the manager Priya Nair (unit 2), the resident Dana Kim (unit 14) and Main gate. */
export async function createTestCommunity(
  server: TestServer,
  settings: Partial<Community> = {},
) {
  const community = getOnlyRow(
    await server.db
      .insert(communities)
      .values({
        name: 'Cedar Ridge',
        timezone: 'America/Los_Angeles',
        createdAt: server.clock.getNow(),
        ...settings,
      })
      .returning(),
  );
  return {
    community,
    manager: await createTestMember(server, community.id, {
      name: 'Priya Nair',
      unit: '2',
      role: 'manager',
    }),
    resident: await createTestMember(server, community.id, {
      name: 'Dana Kim',
      unit: '14',
    }),
    ...(await createTestGate(server, community.id, 'Main gate')),
  };
}
