import type { Clock } from '@thirty-west/core/time';
import { parseSettings, type Environment, type Settings } from '@thirty-west/server/settings';
import { startServer, type RunningServer } from '@thirty-west/server/startServer';

import type { Fault } from '../feeds/faults.ts';
import { startStandInFeeds, type StandInFeeds } from '../feeds/startStandInFeeds.ts';
import type { TrackSchedule } from '../feeds/tracks/schedule.ts';
import { createDatabaseIfMissing } from './databases.ts';

export interface BackendOptions {
  /** The database is created and migrated if it is missing. */
  databaseUrl: string;
  clock: Clock;
  /** Both ports default to any free one. */
  serverPort?: number;
  feedPort?: number;
  /** Faults that hold from the start, by feed name. */
  faults?: Record<string, Fault>;
  trackSchedule?: TrackSchedule;
  /** Further server settings, such as `LOG_LEVEL`. The feeds' addresses cannot be overridden. */
  settings?: Environment;
}

export interface Backend extends RunningServer {
  feeds: StandInFeeds;
}

/** A feed's address defaults to the live service, which development and tests must never call. */
export function assertNoLiveFeed(settings: Settings, feeds: StandInFeeds): void {
  const name = Object.keys(settings).find(
    (key) => key.endsWith('_URL') && key !== 'DATABASE_URL' && !(key in feeds.settings),
  );
  if (name) throw new Error(`No stand-in feed sets ${name}`);
}

/** Starts the real server on stand-in feeds, on loopback. Resolves once it has read each feed. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, clock, serverPort = 0, feedPort, faults = {} } = options;
  await createDatabaseIfMissing(databaseUrl);
  const feeds = await startStandInFeeds(clock, feedPort);
  try {
    for (const [feedName, fault] of Object.entries(faults)) feeds.setFault(feedName, fault);
    if (options.trackSchedule) feeds.setTrackSchedule(options.trackSchedule);
    const settings = parseSettings({
      LOG_LEVEL: 'silent',
      ...options.settings,
      ...feeds.settings,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(serverPort),
    });
    assertNoLiveFeed(settings, feeds);
    const server = await startServer(settings, clock);
    await server.refreshFeeds();
    return { ...server, feeds, stop: () => server.stop().finally(feeds.stop) };
  } catch (error) {
    await feeds.stop();
    throw error;
  }
}
