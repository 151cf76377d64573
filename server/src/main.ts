import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { systemClock } from '@thirty-west/core/time';

import { parseSettings } from './settings.ts';
import { startServer } from './startServer.ts';

if (existsSync('.env')) process.loadEnvFile();

try {
  const server = await startServer(parseSettings(process.env), systemClock);
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
