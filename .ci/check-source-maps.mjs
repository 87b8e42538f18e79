// Fails when a production bundle contains a file from dev/ or test/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const outputDirectory = process.argv[2];
const sourceMapPaths = readdirSync(outputDirectory, { recursive: true }).filter(
  (path) => path.endsWith('.map'),
);
assert.equal(sourceMapPaths.length, 2, 'expected one source map per platform');

for (const path of sourceMapPaths) {
  const { sources } = JSON.parse(
    readFileSync(join(outputDirectory, path), 'utf8'),
  );
  assert.ok(
    sources.includes('/src/root.tsx'),
    `${path} must list /src/root.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
    `${path} must list no file from dev/ or test/`,
  );
}
