import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import { createApnsSender } from './apns-sender.js';

const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const tlsKeyAndCertificate = execFileSync(
  'openssl',
  'req -x509 -newkey rsa:2048 -nodes -days 1 -keyout - -subj /CN=localhost -addext subjectAltName=DNS:localhost'.split(
    ' ',
  ),
  { encoding: 'utf8', stdio: 'pipe' },
);
const data = {
  notificationId: 'event-1',
  expiresAt: '2027-01-12T17:22:00.000Z',
  communityId: 'community-1',
  eventId: 'event-1',
};

async function startApnsServer(status: number, responseBody?: object) {
  const requests: { headers: IncomingHttpHeaders; body: unknown }[] = [];
  const server = createSecureServer(
    { key: tlsKeyAndCertificate, cert: tlsKeyAndCertificate },
    async (request, response) => {
      requests.push({ headers: request.headers, body: await json(request) });
      response.writeHead(status).end(JSON.stringify(responseBody));
    },
  );
  server.on('session', (session) => onTestFinished(() => session.close()));
  await once(server.listen(0, 'localhost'), 'listening');
  const stopServer = () => void server.close();
  onTestFinished(stopServer);

  const sender = createApnsSender({
    address: 'localhost',
    port: (server.address() as AddressInfo).port,
    ca: [tlsKeyAndCertificate],
    production: false,
    bundleId: 'org.example.gatepost',
    token: {
      key: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      keyId: 'KEY1234567',
      teamId: 'TEAM123456',
    },
  });
  const sendPush = () => sender.send('a1b2c3', 'Title', 'Body', data);
  return { requests, sendPush, stopServer };
}

it('posts the alert with the app data under the key body', async () => {
  const { requests, sendPush } = await startApnsServer(200);

  await sendPush();

  expect(requests.map((request) => request.body)).toEqual([
    {
      aps: {
        alert: { title: 'Title', body: 'Body' },
        sound: 'default',
        'thread-id': 'community-1',
      },
      body: data,
    },
  ]);
});

it('sets the path and the APNs headers', async () => {
  const { requests, sendPush } = await startApnsServer(200);

  await sendPush();

  expect(Object.fromEntries(Object.entries(requests[0].headers))).toEqual({
    ':scheme': 'https',
    ':authority': 'localhost',
    ':method': 'POST',
    ':path': '/3/device/a1b2c3',
    'apns-topic': 'org.example.gatepost',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-collapse-id': 'event-1',
    'apns-expiration': String(Date.parse(data.expiresAt) / 1000),
    authorization: expect.stringMatching(/^bearer /),
  });
});

it("authorizes with an ES256 JWT of the team's key", async () => {
  const { requests, sendPush } = await startApnsServer(200);

  await sendPush();

  const jwt = requests[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(jwt, signingKeys.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', iat: expect.any(Number) },
  });
});

it.each([
  [410, 'Unregistered', { kind: 'unregistered' }],
  [410, 'ExpiredToken', { kind: 'unregistered' }],
  [400, 'BadDeviceToken', { kind: 'permanent' }],
  [400, 'DeviceTokenNotForTopic', { kind: 'permanent' }],
  [403, 'InvalidProviderToken', { kind: 'permanent' }],
  [403, 'ExpiredProviderToken', { kind: 'transient' }],
  [413, 'PayloadTooLarge', { kind: 'permanent' }],
  [429, 'TooManyRequests', { kind: 'transient', retryAfterMs: 60_000 }],
  [500, 'InternalServerError', { kind: 'transient' }],
  [503, 'ServiceUnavailable', { kind: 'transient' }],
])('classifies %i %s as %j', async (status, reason, expectedFailure) => {
  const { sendPush } = await startApnsServer(status, { reason });

  const error = await sendPush().catch((error) => error);

  expect(error.failure).toEqual(expectedFailure);
});

it('reports the time at which a token was unregistered', async () => {
  const unregisteredAt = new Date('2027-01-11T08:00:00Z');
  const { sendPush } = await startApnsServer(410, {
    reason: 'Unregistered',
    timestamp: unregisteredAt.getTime(),
  });

  await expect(sendPush()).rejects.toMatchObject({
    failure: { unregisteredAt },
  });
});

it('signs a new JWT after ExpiredProviderToken', async () => {
  const { requests, sendPush } = await startApnsServer(403, {
    reason: 'ExpiredProviderToken',
  });

  await expect(sendPush()).rejects.toThrow('ExpiredProviderToken');
  await expect(sendPush()).rejects.toThrow('ExpiredProviderToken');

  const [firstRequest, secondRequest] = requests;
  expect(secondRequest.headers.authorization).not.toBe(
    firstRequest.headers.authorization,
  );
});

it('makes one request for a transient failure', async () => {
  const { requests, sendPush } = await startApnsServer(503, {
    reason: 'ServiceUnavailable',
  });

  await expect(sendPush()).rejects.toThrow('ServiceUnavailable');

  expect(requests).toHaveLength(1);
});

it('classifies a refused connection as transient', async () => {
  const { sendPush, stopServer } = await startApnsServer(200);
  stopServer();

  await expect(sendPush()).rejects.toMatchObject({
    failure: { kind: 'transient' },
  });
});
