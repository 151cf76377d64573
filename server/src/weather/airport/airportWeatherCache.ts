import type { Clock } from '@thirty-west/core/time';
import type { AirportWeather } from '@thirty-west/core/weather';
import DataLoader from 'dataloader';
import { millisecondsInMinute } from 'date-fns/constants';
import { HTTPException } from 'hono/http-exception';
import { LRUCache } from 'lru-cache';
import { RateLimiterMemory, RateLimiterQueue } from 'rate-limiter-flexible';

import type { AirportWeatherFeed } from './airportWeatherFeed.ts';

/**
 * The feed blocks a caller above 100 requests a minute. A batch makes two, and any minute overlaps
 * at most 21 of these windows, which gives 84.
 */
const BATCH_RATE = { points: 2, duration: 3 };
/** The feed returns at most 400 entries, and an airport can have several. */
const MAX_BATCH_SIZE = 100;
const MAX_PENDING_AIRPORT_COUNT = 600;

const MAX_CACHED_AIRPORT_COUNT = 20_000;
const FRESH_MS = 3 * millisecondsInMinute;
/** While the feed fails, a report is served for this long. The app shows its age. */
const STALE_IF_ERROR_MS = 60 * millisecondsInMinute;
/** Longer than a wait for the next batch, and shorter than the app's request timeout. */
const FALLBACK_TIMEOUT_MS = 4_000;

export interface AirportWeatherCache {
  getWeather(icao: string): Promise<AirportWeather>;
}

interface CacheEntry {
  weather: AirportWeather;
  fetchedAtMs: number;
}

/** Airports that are requested while the rate limit holds are fetched together in one batch. */
export function createAirportWeatherCache(
  feed: AirportWeatherFeed,
  clock: Clock,
): AirportWeatherCache {
  const entries = new LRUCache<string, CacheEntry>({ max: MAX_CACHED_AIRPORT_COUNT });
  const pendingFetches = new Map<string, Promise<AirportWeather>>();
  const batchQueue = new RateLimiterQueue(new RateLimiterMemory(BATCH_RATE));
  const loader = new DataLoader(feed.fetchReports, {
    cacheMap: pendingFetches,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => void batchQueue.removeTokens(1).then(dispatch),
  });

  async function fetchWeather(icao: string): Promise<AirportWeather> {
    if (pendingFetches.size >= MAX_PENDING_AIRPORT_COUNT && !pendingFetches.has(icao)) {
      throw new HTTPException(503, { message: 'Too many airports are pending: retry shortly' });
    }
    const weather = await loader.load(icao).finally(() => loader.clear(icao));
    entries.set(icao, { weather, fetchedAtMs: clock.now().getTime() });
    return weather;
  }

  /** After a timeout the fetch carries on, and fills the cache for the next request. */
  function fetchWeatherWithFallback(fallback: AirportWeather): Promise<AirportWeather> {
    return new Promise((resolve) => {
      setTimeout(resolve, FALLBACK_TIMEOUT_MS, fallback).unref();
      fetchWeather(fallback.icao).then(resolve, () => resolve(fallback));
    });
  }

  function findCachedWeather(icao: string, maxAgeMs: number): AirportWeather | null {
    const entry = entries.get(icao);
    const isUsable = entry && Math.abs(clock.now().getTime() - entry.fetchedAtMs) < maxAgeMs;
    return isUsable ? entry.weather : null;
  }

  return {
    async getWeather(icao) {
      const freshWeather = findCachedWeather(icao, FRESH_MS);
      if (freshWeather) return freshWeather;
      const staleWeather = findCachedWeather(icao, STALE_IF_ERROR_MS);
      return staleWeather ? fetchWeatherWithFallback(staleWeather) : fetchWeather(icao);
    },
  };
}
