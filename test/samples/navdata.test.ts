import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { ASSET_DIRECTORY, compileDatabases } from '../../navdata/src/compileDatabases.ts';
import { resolveSamplePath } from './samplePath.ts';

function hashDatabases(directory) {
  return ['airports.db', 'airways.db'].map((fileName) =>
    createHash('sha256')
      .update(readFileSync(join(directory, fileName)))
      .digest('hex'),
  );
}

test('the compiler reproduces the bundled databases byte for byte', { timeout: 300_000 }, () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'thirty-west-navdata-'));
  onTestFinished(() => rmSync(outputDirectory, { recursive: true }));

  compileDatabases(resolveSamplePath('navdata-2013'), outputDirectory);

  expect(hashDatabases(outputDirectory)).toEqual(hashDatabases(ASSET_DIRECTORY));
});
