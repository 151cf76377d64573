import type { WeatherTileSet } from '@thirty-west/core/weather';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import { desc, ne } from 'drizzle-orm';

import type { SubjectContext } from '../../subject.ts';
import type { RefreshJob } from '../../upstream/refresher.ts';
import { floorToHours } from '../gfs/floorToHours.ts';
import type { GfsFeed } from '../gfs/gfsFeed.ts';
import { tileForecasts } from './schema.ts';
import { decodeTileFields, fetchTileMessages, type TileFields } from './tileFields.ts';

export interface TileForecast {
  tileSet: WeatherTileSet;
  fields: TileFields;
}

export interface TileStore extends RefreshJob {
  getForecast(): TileForecast | null;
}

type ForecastRow = typeof tileForecasts.$inferSelect;

const REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;

function describeTileSet({ validAt, issuedAt }: { validAt: Date; issuedAt: Date }): WeatherTileSet {
  return {
    validAt: validAt.toISOString(),
    issuedAt: issuedAt.toISOString(),
    version: `${getUnixTime(issuedAt)}-${getUnixTime(validAt)}`,
  };
}

async function decodeForecast(row: ForecastRow): Promise<TileForecast> {
  return { tileSet: describeTileSet(row), fields: await decodeTileFields(row) };
}

/** Holds the newest run's forecast for the hour nearest the present. */
export function createTileStore(feed: GfsFeed, { db, clock }: SubjectContext): TileStore {
  let forecast: TileForecast | null = null;
  let unstoredRow: ForecastRow | null = null;

  return {
    name: 'weather-tiles',
    intervalMs: REFRESH_INTERVAL_MS,
    getForecast: () => forecast,

    async restore() {
      const [row] = await db.select().from(tileForecasts).orderBy(desc(tileForecasts.validAt));
      if (!row) return null;
      forecast = await decodeForecast(row);
      return row.fetchedAt;
    },

    async refresh() {
      const now = clock.now();
      const validAt = floorToHours(addMinutes(now, 30), 1);
      const file = await feed.openNewestFile(validAt, now);
      if (describeTileSet(file).version === forecast?.tileSet.version) return;

      const messages = await fetchTileMessages(file);
      const row = { ...messages, validAt, issuedAt: file.issuedAt, fetchedAt: now };
      forecast = await decodeForecast(row);
      unstoredRow = row;
    },

    async persist() {
      const row = unstoredRow;
      if (!row) return;
      await db
        .insert(tileForecasts)
        .values(row)
        .onConflictDoUpdate({ target: tileForecasts.validAt, set: row });
      await db.delete(tileForecasts).where(ne(tileForecasts.validAt, row.validAt));
      unstoredRow = null;
    },
  };
}
