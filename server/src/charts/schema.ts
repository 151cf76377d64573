import { CHART_TYPES } from '@thirty-west/core/charts';
import { integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

/** The last FAA cycle that was indexed. It has at most one row. */
export const faaCycles = pgTable('faa_cycles', {
  cycle: text('cycle').primaryKey(),
  fetchedAt: timestamp('fetched_at', { withTimezone: true }).notNull(),
});

export const faaCharts = pgTable(
  'faa_charts',
  {
    cycle: text('cycle')
      .notNull()
      .references(() => faaCycles.cycle, { onDelete: 'cascade' }),
    /** The chart's position in the FAA's own order. */
    seq: integer('seq').notNull(),
    icao: text('icao').notNull(),
    type: text('type', { enum: CHART_TYPES }).notNull(),
    title: text('title').notNull(),
    pdfName: text('pdf_name').notNull(),
  },
  ({ cycle, seq }) => [primaryKey({ columns: [cycle, seq] })],
);
