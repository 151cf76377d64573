import { pgTable, timestamp } from 'drizzle-orm/pg-core';

import { bytea } from '../../database/columns.ts';

/** The global wind at every level, one row for each forecast time. */
export const windFrames = pgTable('wind_frames', {
  validAt: timestamp('valid_at', { withTimezone: true }).primaryKey(),
  issuedAt: timestamp('issued_at', { withTimezone: true }).notNull(),
  fetchedAt: timestamp('fetched_at', { withTimezone: true }).notNull(),
  components: bytea('components').notNull(),
});
