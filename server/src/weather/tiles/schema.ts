import { pgTable, timestamp } from 'drizzle-orm/pg-core';

import { bytea } from '../../database/columns.ts';

/** One row: the GRIB2 messages from which tiles are rendered. */
export const tileForecasts = pgTable('tile_forecasts', {
  validAt: timestamp('valid_at', { withTimezone: true }).primaryKey(),
  issuedAt: timestamp('issued_at', { withTimezone: true }).notNull(),
  fetchedAt: timestamp('fetched_at', { withTimezone: true }).notNull(),
  precipitationRate: bytea('precipitation_rate').notNull(),
  cloudCover: bytea('cloud_cover').notNull(),
  windEast: bytea('wind_east').notNull(),
  windNorth: bytea('wind_north').notNull(),
});
