import type { Clock } from '@thirty-west/core/time';
import { listen } from '@thirty-west/server/http/listen';
import type { Environment } from '@thirty-west/server/settings';
import { Hono } from 'hono';

import { createChartsFeed } from './charts/chartsFeed.ts';
import { FAULTS, type Fault } from './faults.ts';
import { createGfsFeed } from './gfs/gfsFeed.ts';
import { createMetarFeed } from './metar/metarFeed.ts';
import type { StandInFeed } from './standInFeed.ts';
import { createNatFeed } from './tracks/natFeed.ts';
import { createPacificFeed } from './tracks/pacificFeed.ts';
import type { TrackSchedule } from './tracks/schedule.ts';

export interface StandInFeeds {
  url: string;
  /** The server settings that point at these feeds. */
  settings: Environment;
  /** Null makes the feed work again. */
  setFault(feedName: string, fault: Fault | null): void;
  setTrackSchedule(schedule: TrackSchedule): void;
  getRequestCount(feedName: string): number;
  stop(): Promise<void>;
}

interface FeedState {
  fault: Fault | null;
  requestCount: number;
}

/** Serves every stand-in feed on one loopback port. */
export async function startStandInFeeds(clock: Clock, port = 0): Promise<StandInFeeds> {
  let trackSchedule: TrackSchedule = 'continuous';
  const feeds: StandInFeed[] = [
    createNatFeed(clock, () => trackSchedule),
    createPacificFeed(clock, () => trackSchedule),
    createGfsFeed(clock),
    createMetarFeed(clock),
    createChartsFeed(),
  ];
  const states = new Map<string, FeedState>();
  const app = new Hono();

  for (const { name, router } of feeds) {
    const state: FeedState = { fault: null, requestCount: 0 };
    states.set(name, state);
    app.use(`/${name}/*`, async (context, next) => {
      state.requestCount++;
      return state.fault ? FAULTS[state.fault](context) : next();
    });
    app.route(`/${name}`, router);
  }

  function getState(feedName: string): FeedState {
    const state = states.get(feedName);
    if (state) return state;
    throw new Error(`Expected feedName to be one of ${[...states.keys()]}, got "${feedName}"`);
  }

  const { url, close } = await listen(app.fetch, '127.0.0.1', port);
  return {
    url,
    settings: Object.assign({}, ...feeds.map((feed) => feed.createSettings(`${url}/${feed.name}`))),
    setFault(feedName, fault) {
      getState(feedName).fault = fault;
    },
    setTrackSchedule(schedule) {
      trackSchedule = schedule;
    },
    getRequestCount: (feedName) => getState(feedName).requestCount,
    stop: () => close(0),
  };
}
