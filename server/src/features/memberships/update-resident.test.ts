import { describe, expect, it } from 'vitest';
import { createTestCommunity } from '../../../test/fixtures.js';
import { useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

describe('PATCH /residents/{membershipId}', () => {
  it('changes the unit and keeps the role', async () => {
    const { manager } = await createTestCommunity(server);

    const response = await manager.patch(
      `/residents/${manager.membership.id}`,
      { unit: ' 007 ' },
    );

    expect(response.body).toMatchObject({ unit: '007', role: 'manager' });
  });

  it('gives a promoted resident manager access at once', async () => {
    const { manager, resident } = await createTestCommunity(server);

    await manager
      .patch(`/residents/${resident.membership.id}`, { role: 'manager' })
      .expect(200);

    expect((await resident.get('/residents')).status).toBe(200);
  });
});
