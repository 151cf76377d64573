import type { Clock } from '@thirty-west/core/time';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Logger } from '../logger.ts';

/** Keeps one feed's data in memory, where requests read it, and a copy in the database. */
export interface RefreshJob {
  /** The feed's name in logs and in `/health`. */
  name: string;
  intervalMs: number;
  /** Loads the stored data, and returns when it was fetched, or null if there is none. */
  restore(): Promise<Date | null>;
  /** Reads the feed into memory. It throws on failure and leaves the last good data in place. */
  refresh(): Promise<void>;
  /** Stores the data in memory. It follows every refresh, so a failed write is retried. */
  persist(): Promise<void>;
}

export interface RefreshStatus {
  name: string;
  /** When the feed was last read successfully. */
  updatedAt: Date | null;
  /** Consecutive failed refreshes. */
  failureCount: number;
}

export interface Refresher {
  restore(): Promise<void>;
  /** Refreshes now, or joins the refresh in progress, then schedules the next. Never rejects. */
  refresh(): Promise<void>;
  getStatus(): RefreshStatus;
  /** Resolves when the refresh in progress, if any, has ended. */
  stop(): Promise<void>;
}

const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 30 * millisecondsInMinute;

function computeRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export function createRefresher(job: RefreshJob, clock: Clock, parentLogger: Logger): Refresher {
  const logger = parentLogger.child({ feed: job.name });
  let updatedAt: Date | null = null;
  let failureCount = 0;
  let pendingRun: Promise<void> | null = null;
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function runJob(): Promise<void> {
    const startMs = performance.now();
    try {
      await job.refresh();
      updatedAt = clock.now();
      failureCount = 0;
      logger.info({ durationMs: Math.round(performance.now() - startMs) }, 'Feed refreshed');
    } catch (err) {
      failureCount++;
      if (!isStopped) logger.warn({ err, failureCount }, 'Feed refresh failed');
    }
    await job.persist().catch((err: unknown) => logger.error({ err }, 'Feed data was not stored'));
  }

  function refresh(): Promise<void> {
    clearTimeout(timer);
    pendingRun ??= runJob().finally(() => {
      pendingRun = null;
      const delayMs = failureCount === 0 ? job.intervalMs : computeRetryDelayMs(failureCount);
      if (!isStopped) timer = setTimeout(refresh, delayMs);
    });
    return pendingRun;
  }

  return {
    async restore() {
      try {
        updatedAt = await job.restore();
      } catch (err) {
        logger.error({ err }, 'Stored feed data was not restored');
      }
    },
    refresh,
    getStatus: () => ({ name: job.name, updatedAt, failureCount }),
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await pendingRun;
    },
  };
}
