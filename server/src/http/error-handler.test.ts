import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../test/test-server.js';

const server = useTestServer();

describe('an error response', () => {
  it('has the media type application/problem+json', async () => {
    const response = await server.anonymous.get('/me');

    expect(response.type).toBe('application/problem+json');
  });

  it('lists each invalid field', async () => {
    const response = await server.anonymous.post('/auth/verify', {
      email: 'dana',
    });

    expect(response.body).toMatchObject({
      status: 400,
      title: 'Bad Request',
      errorCode: 'validation_failed',
      errors: [
        { field: 'email', errorCode: 'invalid_format' },
        { field: 'signInCode', errorCode: 'invalid_type' },
      ],
    });
  });

  it('names the limit of an oversized body', async () => {
    const response = await server.anonymous.post('/auth/code', {
      email: 'a'.repeat(256 * 1024),
    });

    expect(response.body).toMatchObject({
      status: 413,
      detail: expect.stringContaining('262144 bytes'),
    });
  });

  it('has errorCode not_found for an unknown path', async () => {
    const response = await server.anonymous.get('/unknown');

    expect(response.body).toMatchObject({
      status: 404,
      errorCode: 'not_found',
    });
  });
});
