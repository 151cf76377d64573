import { systemClock } from '@thirty-west/core/time';
import { millisecondsInMinute } from 'date-fns/constants';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createAirportWeatherCache } from './airportWeatherCache.ts';

function createCache() {
  const fetchReports = vi.fn(async (icaos) =>
    icaos.map((icao) => ({ icao, metar: null, taf: null })),
  );
  return { fetchReports, cache: createAirportWeatherCache({ fetchReports }, systemClock) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('createAirportWeatherCache', () => {
  it('fetches an airport once for 200 simultaneous requests', async () => {
    const { cache, fetchReports } = createCache();
    await Promise.all(Array.from({ length: 200 }, () => cache.getWeather('EGLL')));
    expect(fetchReports.mock.calls).toEqual([[['EGLL']]]);
  });

  it('fetches an airport again only after three minutes', async () => {
    const { cache, fetchReports } = createCache();
    for (let minute = 0; minute <= 3; minute++) {
      await cache.getWeather('EGLL');
      await vi.advanceTimersByTimeAsync(millisecondsInMinute);
    }
    expect(fetchReports).toHaveBeenCalledTimes(2);
  });

  it('answers 3,000 different airports in a minute with under 100 feed requests', async () => {
    const { cache, fetchReports } = createCache();
    const results = [];
    for (let index = 0; index < 3_000; index++) {
      results.push(cache.getWeather(`A${index}`));
      await vi.advanceTimersByTimeAsync(20);
    }
    expect(fetchReports.mock.calls.length * 2).toBeLessThan(100);
    await vi.advanceTimersByTimeAsync(6_000);
    expect(await Promise.all(results)).toHaveLength(3_000);
  });

  it('refuses at once when 600 airports are pending', async () => {
    const { cache } = createCache();
    for (let index = 0; index < 600; index++) void cache.getWeather(`A${index}`);
    await expect(cache.getWeather('EGLL')).rejects.toMatchObject({ status: 503 });
  });

  it('serves the last report for an hour while the feed fails', async () => {
    const { cache, fetchReports } = createCache();
    await cache.getWeather('EGLL');
    fetchReports.mockRejectedValue(new Error('refused'));

    await vi.advanceTimersByTimeAsync(59 * millisecondsInMinute);
    await expect(cache.getWeather('EGLL')).resolves.toMatchObject({ icao: 'EGLL' });
    await vi.advanceTimersByTimeAsync(2 * millisecondsInMinute);
    await expect(cache.getWeather('EGLL')).rejects.toThrow('refused');
  });

  it('serves the last report after four seconds when the feed hangs', async () => {
    const { cache, fetchReports } = createCache();
    await cache.getWeather('EGLL');
    fetchReports.mockReturnValue(new Promise(() => {}));
    await vi.advanceTimersByTimeAsync(10 * millisecondsInMinute);

    const result = cache.getWeather('EGLL');
    await vi.advanceTimersByTimeAsync(4_000);
    await expect(result).resolves.toMatchObject({ icao: 'EGLL' });
  });
});
