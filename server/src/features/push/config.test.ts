import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { createPushSenders } from './config.js';

const keyDirectory = mkdtempSync(join(tmpdir(), 'gatepost-push-'));
afterAll(() => rmSync(keyDirectory, { recursive: true }));

function writeKeyFile(name: string, content: string): string {
  const path = join(keyDirectory, name);
  writeFileSync(path, content);
  return path;
}

const pemEncoding = { type: 'pkcs8', format: 'pem' } as const;
const ecKey = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
}).privateKey.export(pemEncoding);
const rsaKey = generateKeyPairSync('rsa', {
  modulusLength: 2048,
}).privateKey.export(pemEncoding);

const apnsGroup = {
  APNS_KEY_PATH: writeKeyFile('apns.p8', ecKey),
  APNS_KEY_ID: 'KEY1234567',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_BUNDLE_ID: 'org.example.gatepost',
  APNS_ENVIRONMENT: 'sandbox',
};
const fcmGroup = {
  FCM_SERVICE_ACCOUNT_PATH: writeKeyFile(
    'fcm.json',
    JSON.stringify({
      project_id: 'cedar-ridge',
      client_email: 'push@example.org',
      private_key: rsaKey,
    }),
  ),
};

it.each([
  [[], {}],
  [['ios'], apnsGroup],
  [['android'], fcmGroup],
  [['ios', 'android'], { ...apnsGroup, ...fcmGroup }],
])('creates the senders %j from their variables', (platforms, environment) => {
  expect(Object.keys(createPushSenders(environment))).toEqual(platforms);
});

it.each([
  ['APNS_TEAM_ID', 'is empty', ''],
  ['APNS_ENVIRONMENT', 'is not an APNs environment', 'development'],
  ['APNS_KEY_PATH', 'does not exist', join(keyDirectory, 'missing.p8')],
  ['APNS_KEY_PATH', 'holds an RSA key', writeKeyFile('rsa.p8', rsaKey)],
  ['FCM_SERVICE_ACCOUNT_PATH', 'has no key', writeKeyFile('empty.json', '{}')],
])('names %s in the error when it %s', (variable, _condition, value) => {
  const environment = { ...apnsGroup, [variable]: value };

  expect(() => createPushSenders(environment)).toThrow(variable);
});
