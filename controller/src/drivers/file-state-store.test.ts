import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../test/temporary-files.js';
import { createFileStateStore } from './file-state-store.js';

const credentials = { controllerId: 'controller-id', secret: 'secret' };

it('returns the credentials that an earlier process stored', () => {
  const directory = createTemporaryDirectory();

  createFileStateStore(directory).writeCredentials(credentials);

  expect(createFileStateStore(directory).readCredentials()).toEqual(
    credentials,
  );
});

it('stores the secret in a file that only its owner can read', () => {
  const directory = createTemporaryDirectory();

  createFileStateStore(directory).writeCredentials(credentials);

  const { mode } = statSync(join(directory, 'credentials.json'));
  expect(mode & 0o777).toBe(0o600);
});

it('reports a corrupt file by its path', () => {
  const directory = createTemporaryDirectory();
  const filePath = join(directory, 'credentials.json');
  writeFileSync(filePath, '{"secret":');

  expect(() => createFileStateStore(directory).readCredentials()).toThrow(
    `State file ${filePath} is invalid`,
  );
});
