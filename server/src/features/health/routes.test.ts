import { describe, expect, it, vi } from 'vitest';
import { TestClient } from '../../../test/test-client.js';
import { useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

describe('GET /health', () => {
  it('answers 200 while the database answers', async () => {
    const response = await server.anonymous.get('/health').expect(200);

    expect(response.body).toEqual({ status: 'ok' });
  });

  it('answers service_unavailable when the query fails', async () => {
    const { url, context } = await server.addInstance();
    vi.spyOn(context.db, 'execute').mockRejectedValue(
      new Error('Connection terminated'),
    );

    const response = await new TestClient(url).get('/health');

    expect(response.body).toMatchObject({
      status: 503,
      errorCode: 'service_unavailable',
    });
  });
});
