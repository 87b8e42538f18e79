import { onlineManager } from '@tanstack/react-query';

import { FakeApi } from '../../dev/fake-api';
import { createApiClient } from './client';

const apiUrl = 'https://api.gatepost.test';

function createClient(fetch: (request: Request) => Promise<Response>) {
  return createApiClient({ apiUrl, fetch });
}

describe('createApiClient', () => {
  it('sends the session token and the community id', async () => {
    const api = new FakeApi();
    const client = createApiClient({
      apiUrl,
      fetch: api.fetch,
      communityId: 'community-1',
      getSessionToken: async () => 'token-1',
    });

    await client.get('/gates');

    expect(
      Object.fromEntries(api.getRequests('GET /gates')[0].headers),
    ).toEqual({
      authorization: 'Bearer token-1',
      'x-community-id': 'community-1',
    });
  });

  it('rejects with the status, error code and field errors of a problem response', async () => {
    const api = new FakeApi();
    const errors = [{ field: 'name', errorCode: 'too_small' }];
    api.failOperation('PATCH /me', {
      status: 400,
      errorCode: 'validation_failed',
      errors,
    });

    const request = createClient(api.fetch).patch('/me', {
      body: { name: '' },
    });

    await expect(request).rejects.toMatchObject({
      status: 400,
      errorCode: 'validation_failed',
      fieldErrors: errors,
    });
  });

  it('reads Retry-After from a 429', async () => {
    const api = new FakeApi();
    api.failOperation('GET /me', {
      status: 429,
      errorCode: 'rate_limited',
      retryAfterSeconds: 4,
    });

    await expect(createClient(api.fetch).get('/me')).rejects.toMatchObject({
      retryAfterSeconds: 4,
    });
  });

  it('resolves with a response that arrives within 15 s', async () => {
    jest.useFakeTimers();
    const api = new FakeApi();
    api.delayOperation('GET /me', 14_999);

    const request = createClient(api.fetch).get('/me');
    await jest.advanceTimersByTimeAsync(14_999);

    await expect(request).resolves.toMatchObject({ user: api.state.user });
  });

  it('rejects with error code timeout after 15 s', async () => {
    jest.useFakeTimers();
    const api = new FakeApi();
    api.delayOperation('GET /me', 15_001);

    const error = createClient(api.fetch)
      .get('/me')
      .catch((reason: unknown) => reason);
    await jest.advanceTimersByTimeAsync(15_001);

    expect(await error).toMatchObject({ errorCode: 'timeout' });
  });

  it('does not time out a stream after its headers arrive', async () => {
    jest.useFakeTimers();
    const api = new FakeApi();
    await createClient(api.fetch).get('/events/stream', { parseAs: 'stream' });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(api.getRequests('GET /events/stream')[0].signal.aborted).toBe(false);
  });

  it.each([
    ['a network error', () => Promise.reject(new TypeError('fetch failed'))],
    [
      "a proxy's 502 page",
      async () => new Response('Bad Gateway', { status: 502 }),
    ],
    [
      "a captive portal's 200 page",
      async () => new Response('<html>Log in</html>'),
    ],
  ])('goes offline after %s', async (_failure, fetch) => {
    await expect(createClient(fetch).get('/me')).rejects.toMatchObject({
      errorCode: 'unreachable',
    });

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('stays online after a 503 from the server itself', async () => {
    const api = new FakeApi();
    api.failOperation('GET /gates', {
      status: 503,
      errorCode: 'controller_offline',
    });

    await expect(createClient(api.fetch).get('/gates')).rejects.toMatchObject({
      errorCode: 'controller_offline',
    });

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('stays online when only a stream fails to connect', async () => {
    const client = createClient(() =>
      Promise.reject(new TypeError('fetch failed')),
    );

    await expect(
      client.get('/events/stream', { parseAs: 'stream' }),
    ).rejects.toThrow();

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('stays online when the caller aborts a request', async () => {
    const client = createClient(() =>
      Promise.reject(new Error('fetch failed: aborted')),
    );
    const abortController = new AbortController();
    abortController.abort();

    await expect(
      client.get('/me', { signal: abortController.signal }),
    ).rejects.toThrow('aborted');

    expect(onlineManager.isOnline()).toBe(true);
  });
});
