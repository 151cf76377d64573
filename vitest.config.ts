import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

// Far from UTC, so that a local time in place of a UTC time fails a test.
process.env.TZ = 'Pacific/Auckland';

const TEST_TIMEOUT_MS = 60_000;
const sharedOptions = {
  // No test mocks a module, so files can share a worker's imports and its open navigation data.
  isolate: false,
  setupFiles: ['test/support/seedProperties.ts'],
  testTimeout: TEST_TIMEOUT_MS,
  hookTimeout: TEST_TIMEOUT_MS,
};

export default defineConfig({
  test: {
    // The default leaves one core idle, which is half of a two-core machine.
    maxWorkers: '100%',
    projects: [
      {
        resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
        test: {
          ...sharedOptions,
          name: 'unit',
          include: [
            '{core,server,bridge,navdata,dev}/**/*.test.ts',
            'test/integration/**/*.test.ts',
          ],
        },
      },
      { test: { ...sharedOptions, name: 'samples', include: ['test/samples/*.test.ts'] } },
    ],
  },
});
