import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createApp } from '../src/app.js';
import { useTestServer } from '../test/test-server.js';
import { createDevApp, isLoopbackAddress } from './dev-app.js';
import { createInbox, createRecordingPushSender } from './inbox/inbox.js';

const PREVIEW_ORIGIN = 'http://localhost:8081';

const server = useTestServer();

function getFromDevApp(path: string, inbox = createInbox()) {
  const devApp = createDevApp(createApp(server.context), server.db, inbox);
  return supertest(devApp).get(path).set('Origin', PREVIEW_ORIGIN);
}

it('allows cross-origin reads of API responses and Retry-After', async () => {
  const { headers } = await getFromDevApp('/health').expect(200);

  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': expect.stringContaining('Retry-After'),
  });
});

it('does not allow cross-origin reads of the controller secrets', async () => {
  const { headers } = await getFromDevApp('/dev/controllers').expect(200);

  expect(headers['access-control-allow-origin']).toBeUndefined();
});

it('lists the pushes of the requested device only', async () => {
  const inbox = createInbox();
  const pushSender = createRecordingPushSender(inbox);
  const data = { notificationId: '1', expiresAt: '2027-01-12T17:00:00Z' };
  await pushSender.send('first-device', 'First title', 'First body', data);
  await pushSender.send('second-device', 'Second title', 'Second body', data);

  const { body } = await getFromDevApp(
    '/dev/pushes?deviceToken=first-device',
    inbox,
  );

  expect(body).toEqual([
    { id: expect.any(String), title: 'First title', body: 'First body', data },
  ]);
});

it.each([
  ['127.0.0.1', true],
  ['::1', true],
  ['::ffff:127.0.0.1', true],
  ['192.168.1.20', false],
  ['::ffff:192.168.1.20', false],
  ['', false],
])('isLoopbackAddress(%j) returns %s', (address, expected) => {
  expect(isLoopbackAddress(address)).toBe(expected);
});
