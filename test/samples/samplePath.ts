import { join } from 'node:path';

export function resolveSamplePath(...segments: string[]): string {
  const directory = process.env.SAMPLES_DIRECTORY;
  if (!directory)
    throw new Error('SAMPLES_DIRECTORY is unset: run npm run test:samples -- DIRECTORY');
  return join(directory, ...segments);
}
