import { afterAll, beforeAll, onTestFinished } from 'vitest';

import {
  createTemporaryDatabase,
  executeStatement,
  type TemporaryDatabase,
} from '../../dev/backend/databases.ts';
import { startBackend, type BackendOptions } from '../../dev/backend/startBackend.ts';

/** Reading the forecast takes most of a server's start-up, so tests without weather skip it. */
export const WITHOUT_GFS = { gfs: 'error' } as const;

/** Gives a test file one database, and a way to start servers on it that stop with their test. */
export function setUpServerSuite(startTime: string) {
  let database: TemporaryDatabase;
  beforeAll(async () => void (database = await createTemporaryDatabase()));
  afterAll(() => database.drop());

  return {
    getDatabaseUrl: () => database.url,
    clearDatabase: () =>
      executeStatement(
        database.url,
        'drop schema if exists public, drizzle cascade; create schema public',
      ),
    async startServer(options: Partial<BackendOptions> = {}) {
      let now = new Date(startTime);
      const backend = await startBackend({
        databaseUrl: database.url,
        clock: { now: () => now },
        ...options,
      });
      let stopResult: Promise<void> | undefined;
      const stop = () => (stopResult ??= backend.stop());
      onTestFinished(stop);
      return {
        ...backend,
        stop,
        get: (path: string) => fetch(backend.url + path),
        getJson: async (path: string) => (await fetch(backend.url + path)).json(),
        /** Moves the clock and reads every feed again. */
        refreshAt(time: string) {
          now = new Date(time);
          return backend.refreshFeeds();
        },
      };
    },
  };
}
