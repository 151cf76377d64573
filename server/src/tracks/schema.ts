import { json, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** The last good tracks of each system. */
export const trackSets = pgTable('track_sets', {
  system: text('system').primaryKey(),
  tracks: json('tracks').notNull(),
  fetchedAt: timestamp('fetched_at', { withTimezone: true }).notNull(),
});
