import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import type { Environment } from '../../environment.js';
import { createAppLinkRouter } from './association-files.js';
import { loadAppLinks } from './config.js';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const uploadFingerprint = Array(32).fill('AB').join(':');
const playFingerprint = Array(32).fill('CD').join(':');

function getFile(path: string, environment: Environment) {
  const app = express().use(createAppLinkRouter(loadAppLinks(environment)));
  return supertest(app).get(path);
}

it('associates only pass links with the iOS app', async () => {
  const { body } = await getFile(APPLE_PATH, {
    IOS_APP_ID: 'TEAMID1234.org.example.gatepost',
  });

  expect(body.applinks.details).toEqual([
    {
      appIDs: ['TEAMID1234.org.example.gatepost'],
      components: [{ '/': '/p/*' }],
    },
  ]);
});

it('lists every Android signing certificate in upper case', async () => {
  const { body } = await getFile(ANDROID_PATH, {
    ANDROID_PACKAGE_NAME: 'org.example.gatepost',
    ANDROID_CERTIFICATE_FINGERPRINTS: `${uploadFingerprint}, ${playFingerprint.toLowerCase()}`,
  });

  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'org.example.gatepost',
    sha256_cert_fingerprints: [uploadFingerprint, playFingerprint],
  });
});

it.each([APPLE_PATH, ANDROID_PATH])(
  'returns 404 for %s without its variables',
  async (path) => {
    await getFile(path, {}).expect(404);
  },
);

it.each([
  [{ IOS_APP_ID: 'org.example.gatepost' }, 'IOS_APP_ID'],
  [
    { ANDROID_PACKAGE_NAME: 'org.example.gatepost' },
    'ANDROID_CERTIFICATE_FINGERPRINTS',
  ],
])('rejects the environment %o, naming %s', (environment, variableName) => {
  expect(() => loadAppLinks(environment)).toThrow(variableName);
});
