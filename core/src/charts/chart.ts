import { z } from 'zod';

/** In the order in which the app lists them. */
export const CHART_TYPES = ['DIAGRAM', 'APPROACH', 'DEPARTURE', 'ARRIVAL'] as const;

export type ChartType = (typeof CHART_TYPES)[number];

export const publishedChartSchema = z.object({
  /** Unique within an airport, and the same in every edition. */
  id: z.string().min(1),
  type: z.enum(CHART_TYPES),
  title: z.string(),
  /** The PDF, relative to the server's address. */
  url: z.string().startsWith('/charts/'),
  /** Changes whenever the PDF does. Editions have no order. */
  edition: z.string().min(1),
  /** Who published it, for display: "FAA cycle 2613". */
  source: z.string(),
});

/** One element of `GET /charts/{icao}`. */
export type PublishedChart = z.infer<typeof publishedChartSchema>;

/**
 * Present on a chart list that may lack the airport's procedures because the server has no FAA
 * index yet. Without it, a list with no procedures means that there are none.
 */
export const CHARTS_INCOMPLETE_HEADER = 'charts-incomplete';

export function createChartListPath(icao: string): string {
  return `/charts/${icao}`;
}
