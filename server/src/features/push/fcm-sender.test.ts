import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request } from 'express';
import { jwtVerify } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import { createFcmSender } from './fcm-sender.js';

const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const now = new Date('2027-01-12T17:12:30Z');
const data = {
  notificationId: 'event-1',
  expiresAt: '2027-01-12T17:22:00.000Z',
  communityId: 'community-1',
  eventId: 'event-1',
};

function createErrorBody(errorCode: string) {
  const type = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
  return { error: { details: [{ '@type': type, errorCode }] } };
}

/** Serves both Google hosts on a loopback port, each under its host name as the path prefix. */
async function startFcmServer(
  status: number,
  responseBody: object | string,
  responseHeaders: Record<string, string> = {},
) {
  const tokenRequests: Request[] = [];
  const sendRequests: Request[] = [];
  const server = express()
    .use(express.json(), express.urlencoded())
    .post('/oauth2.googleapis.com/token', (request, response) => {
      tokenRequests.push(request);
      response.json({ access_token: 'access-token-1', expires_in: 3600 });
    })
    .post('/fcm.googleapis.com/*path', (request, response) => {
      sendRequests.push(request);
      response.status(status).set(responseHeaders).send(responseBody);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const sender = createFcmSender({
    projectId: 'cedar-ridge',
    clientEmail: 'push@example.org',
    privateKey: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    clock: { getNow: () => now },
    fetch: (url, init) => {
      const { host, pathname } = new URL(url);
      return fetch(`${origin}/${host}${pathname}`, init);
    },
  });
  const sendPush = () => sender.send('device:1', 'Title', 'Body', data);
  return { tokenRequests, sendRequests, sendPush };
}

it('posts the notification with the app data as JSON in data.body', async () => {
  const { sendRequests, sendPush } = await startFcmServer(200, {});

  await sendPush();

  expect(sendRequests.map((request) => request.body)).toEqual([
    {
      message: {
        token: 'device:1',
        notification: { title: 'Title', body: 'Body' },
        data: { body: JSON.stringify(data), tag: 'event-1' },
        android: {
          priority: 'high',
          ttl: '570s',
          notification: { channel_id: 'gate_activity', tag: 'event-1' },
        },
      },
    },
  ]);
});

it("posts to the project's URL with the access token", async () => {
  const { sendRequests, sendPush } = await startFcmServer(200, {});

  await sendPush();

  expect(sendRequests[0]).toMatchObject({
    url: '/fcm.googleapis.com/v1/projects/cedar-ridge/messages:send',
    headers: { authorization: 'Bearer access-token-1' },
  });
});

it('requests the access token with a JWT of the service account', async () => {
  const { tokenRequests, sendPush } = await startFcmServer(200, {});

  await sendPush();

  const { grant_type: grantType, assertion } = tokenRequests[0].body;
  const { payload } = await jwtVerify(assertion, signingKeys.publicKey);
  expect(grantType).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
  expect(payload).toMatchObject({
    iss: 'push@example.org',
    aud: 'https://oauth2.googleapis.com/token',
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

it('reuses the access token', async () => {
  const { tokenRequests, sendPush } = await startFcmServer(200, {});

  await sendPush();
  await sendPush();

  expect(tokenRequests).toHaveLength(1);
});

it.each([
  [404, 'UNREGISTERED', { kind: 'unregistered' }],
  [400, 'INVALID_ARGUMENT', { kind: 'permanent' }],
  [403, 'SENDER_ID_MISMATCH', { kind: 'permanent' }],
  [401, 'THIRD_PARTY_AUTH_ERROR', { kind: 'permanent' }],
  [429, 'QUOTA_EXCEEDED', { kind: 'transient', retryAfterMs: 60_000 }],
  [503, 'UNAVAILABLE', { kind: 'transient' }],
  [500, 'INTERNAL', { kind: 'transient' }],
])('classifies %i %s as %j', async (status, errorCode, expectedFailure) => {
  const { sendPush } = await startFcmServer(status, createErrorBody(errorCode));

  const error = await sendPush().catch((error) => error);

  expect(error.failure).toEqual(expectedFailure);
});

it.each([
  [404, 'permanent'],
  [502, 'transient'],
])('classifies %i with an HTML body as %s', async (status, kind) => {
  const { sendPush } = await startFcmServer(status, '<h1>Error</h1>');

  await expect(sendPush()).rejects.toMatchObject({ failure: { kind } });
});

it.each([
  [503, '20', 20_000],
  [503, 'Tue, 12 Jan 2027 17:14:00 GMT', 90_000],
  [503, 'not a date', undefined],
  [429, '120', 120_000],
  [429, '5', 60_000],
])(
  'converts %i with Retry-After %s to retryAfterMs %s',
  async (status, retryAfter, retryAfterMs) => {
    const headers = { 'retry-after': retryAfter };
    const { sendPush } = await startFcmServer(status, {}, headers);

    const error = await sendPush().catch((error) => error);

    expect(error.failure).toEqual({ kind: 'transient', retryAfterMs });
  },
);
