import { expect, it } from 'vitest';

import { loadConfig } from './config.js';

const paths = { STATE_DIRECTORY: '/state', RELAY_VALUE_PATH: '/relay' };

it.each([
  'https://gate.example.com',
  'https://example.com/gatepost',
  'http://localhost:4000',
  'http://127.0.0.1:4000',
  'http://[::1]:4000',
])('accepts SERVER_URL %s', (serverUrl) => {
  const config = loadConfig({ ...paths, SERVER_URL: `${serverUrl}/` });

  expect(config.SERVER_URL).toBe(serverUrl);
});

it.each([
  'http://gate.example.com',
  'http://192.0.2.10:4000',
  'http://127.0.0.1.example.com',
  'http://localhost@example.com',
])('refuses the plain-HTTP SERVER_URL %s', (serverUrl) => {
  expect(() => loadConfig({ ...paths, SERVER_URL: serverUrl })).toThrow(
    'Must use https unless the host is a loopback address',
  );
});

it.each(['SERVER_URL', 'STATE_DIRECTORY', 'RELAY_VALUE_PATH'])(
  'names %s when it is missing',
  (variableName) => {
    expect(() => loadConfig({})).toThrow(variableName);
  },
);
