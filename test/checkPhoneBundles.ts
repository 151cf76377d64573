/** Exports the iOS and Android bundles, and checks in their source maps what went into them. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT } from './support/expoEnvironment.ts';

const FOREIGN_SOURCE_PATTERN = /^\/(dev|test|bench|server|bridge|navdata)\/|\.test\.tsx?$/;

execSync('npx expo export --platform ios --platform android --source-maps', {
  cwd: 'mobile',
  env: OFFLINE_EXPO_ENVIRONMENT,
});

for (const platform of ['ios', 'android']) {
  const directory = `mobile/dist/_expo/static/js/${platform}`;
  const sources: string[] = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);

  // Proves that the paths have the form that the pattern expects.
  assert(sources.includes('/mobile/index.ts'), `The ${platform} source map lacks /mobile/index.ts`);
  assert.deepEqual(
    sources.filter((path) => FOREIGN_SOURCE_PATTERN.test(path)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}
