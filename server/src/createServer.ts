import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Clock } from '@thirty-west/core/time';

import { createChartsSubject } from './charts/chartsSubject.ts';
import type { Database } from './database/database.ts';
import type { Feeds } from './feeds.ts';
import { createHealthRouter } from './health/healthRouter.ts';
import { allowAnyOrigin } from './http/cors.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { limitRate, type RateLimitOptions } from './http/rateLimit.ts';
import { logRequests } from './http/requestLog.ts';
import { createRouter } from './http/router.ts';
import type { Logger } from './logger.ts';
import type { Subject } from './subject.ts';
import { createTracksSubject } from './tracks/tracksSubject.ts';
import { createRefresher } from './upstream/refresher.ts';
import { createAirportWeatherSubject } from './weather/airport/airportWeatherSubject.ts';
import { createTilesSubject } from './weather/tiles/tilesSubject.ts';
import { createWindsSubject } from './weather/winds/windsSubject.ts';

export interface ServerOptions {
  clock: Clock;
  logger: Logger;
  rateLimit: RateLimitOptions;
}

export interface Server {
  app: OpenAPIHono;
  /** Loads the last good data from the database. */
  restoreFeeds(): Promise<void>;
  /** Reads every feed now and from then on by its schedule. Resolves when each has been tried. */
  refreshFeeds(): Promise<void>;
  stopFeeds(): Promise<void>;
}

export function createServer(feeds: Feeds, db: Database, options: ServerOptions): Server {
  const { clock, logger, rateLimit } = options;
  const context = { db, clock, logger };
  const subjects: Subject[] = [
    createTracksSubject(feeds.tracks, context),
    createWindsSubject(feeds.gfs, context),
    createTilesSubject(feeds.gfs, context),
    createAirportWeatherSubject(feeds.airportWeather, context),
    createChartsSubject(feeds.faaCharts, context),
  ];
  const refreshers = subjects
    .flatMap(({ jobs }) => jobs)
    .map((job) => createRefresher(job, clock, logger));

  const app = createRouter();
  app.use(logRequests(logger), allowAnyOrigin, limitRate(rateLimit));
  app.onError(createErrorHandler(logger));
  app.notFound(({ json }) => json({ error: 'Unknown path: see /openapi.json' }, 404));
  for (const { router } of subjects) app.route('/', router);
  app.route('/', createHealthRouter(refreshers, context));
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Thirty West', version: '1' } });

  return {
    app,
    async restoreFeeds() {
      await Promise.all(refreshers.map((refresher) => refresher.restore()));
    },
    async refreshFeeds() {
      await Promise.all(refreshers.map((refresher) => refresher.refresh()));
    },
    async stopFeeds() {
      await Promise.all([...refreshers.map((refresher) => refresher.stop()), feeds.close()]);
    },
  };
}
