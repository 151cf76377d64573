/** Runs the parsers against a directory of recorded third-party files: see docs/development.md. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const [directory, ...filters] = process.argv.slice(2);
if (!directory || !existsSync(directory)) {
  console.error('Usage: npm run test:samples -- DIRECTORY [FILTER]. DIRECTORY must exist.');
  process.exit(2);
}

const { status } = spawnSync('npx', ['vitest', 'run', '--project', 'samples', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, SAMPLES_DIRECTORY: resolve(directory) },
});
process.exit(status ?? 1);
