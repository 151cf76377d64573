import type { Clock } from '@thirty-west/core/time';

import { createServer } from './createServer.ts';
import { closeDatabase, openDatabase } from './database/database.ts';
import { createFeeds } from './feeds.ts';
import { listen } from './http/listen.ts';
import { createLogger } from './logger.ts';
import type { Settings } from './settings.ts';

const SHUTDOWN_GRACE_MS = 5_000;

export interface RunningServer {
  url: string;
  /** Resolves when each feed has been tried, joining any refresh in progress. */
  refreshFeeds(): Promise<void>;
  stop(): Promise<void>;
}

/** Resolves once the server listens with its stored data. The feeds refresh in the background. */
export async function startServer(settings: Settings, clock: Clock): Promise<RunningServer> {
  const logger = createLogger(settings.LOG_LEVEL);
  const feeds = createFeeds(settings);
  const db = await openDatabase(settings.DATABASE_URL, logger);
  const rateLimit = {
    requestsPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  };
  const server = createServer(feeds, db, { clock, logger, rateLimit });

  await server.restoreFeeds();
  const listener = await listen(server.app.fetch, settings.HOST, settings.PORT).catch(
    async (error: unknown) => {
      await closeDatabase(db);
      throw error;
    },
  );
  logger.info({ url: listener.url }, 'Server started');
  void server.refreshFeeds();

  return {
    url: listener.url,
    refreshFeeds: server.refreshFeeds,
    async stop() {
      await listener.close(SHUTDOWN_GRACE_MS);
      await server.stopFeeds();
      await closeDatabase(db);
      logger.info('Server stopped');
    },
  };
}
