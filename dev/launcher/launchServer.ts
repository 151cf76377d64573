import { systemClock } from '@thirty-west/core/time';
import { parseSettings } from '@thirty-west/server/settings';
import { startServer, type RunningServer } from '@thirty-west/server/startServer';

import { createDatabaseIfMissing, getDevDatabaseUrl } from '../backend/databases.ts';
import { startBackend } from '../backend/startBackend.ts';
import type { LauncherOptions } from './options.ts';

const DATABASE_HELP = `Start PostgreSQL on this machine, or set its address in .env:
  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/thirty_west_dev
The app still plans and exports, without tracks, weather and charts.`;

function startOnFeeds(databaseUrl: string, options: LauncherOptions): Promise<RunningServer> {
  const serverPort = options['server-port'];
  const settings = { LOG_LEVEL: 'warn', ...process.env };
  if (options.live) {
    const address = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: String(serverPort) };
    return startServer(parseSettings({ ...settings, ...address }), systemClock);
  }
  return startBackend({
    databaseUrl,
    clock: systemClock,
    serverPort,
    settings,
    faults: Object.fromEntries(options.fault),
    trackSchedule: options.tracks,
  });
}

/** Returns null, after saying what to set, when PostgreSQL cannot be reached. */
export async function launchServer(options: LauncherOptions): Promise<RunningServer | null> {
  const databaseUrl = getDevDatabaseUrl();
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    console.warn(`\nThe server cannot use PostgreSQL (${String(error)}).\n${DATABASE_HELP}\n`);
    return null;
  }
  const server = await startOnFeeds(databaseUrl, options);
  console.log(`Server: ${server.url}, on ${options.live ? 'live' : 'stand-in'} feeds`);
  return server;
}
