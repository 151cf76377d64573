import { publishedChartSchema, type PublishedChart } from '@thirty-west/core/charts';
import { z } from 'zod';

export const storedChartSchema = publishedChartSchema.extend({
  airportIcao: z.string(),
  /** Relative to the documents directory. */
  fileUri: z.string(),
  sizeBytes: z.number(),
});

export type StoredChart = z.infer<typeof storedChartSchema>;

/** One edition of an airport's chart, which is what a download takes. */
export interface ChartEdition extends PublishedChart {
  airportIcao: string;
}

interface DownloadedChart extends StoredChart {
  downloaded: true;
  newerEdition: ChartEdition | null;
  /** True if the server's complete list no longer has it. */
  isWithdrawn: boolean;
}

export type Chart = DownloadedChart | (ChartEdition & { downloaded: false });

export interface PublishedChartList {
  editions: ChartEdition[];
  /** False if the list may lack charts that are still published. */
  isComplete: boolean;
}

/** In the server's order, followed by the downloads that `list` does not have. */
export function mergeCharts(list: PublishedChartList, storedCharts: StoredChart[]): Chart[] {
  const listedCharts = list.editions.map((latest): Chart => {
    const stored = storedCharts.find(({ id }) => id === latest.id);
    if (!stored) return { ...latest, downloaded: false };
    const newerEdition = stored.edition === latest.edition ? null : latest;
    return { ...stored, downloaded: true, newerEdition, isWithdrawn: false };
  });
  const unlistedCharts = storedCharts
    .filter((stored) => !list.editions.some(({ id }) => id === stored.id))
    .map((stored): Chart => ({
      ...stored,
      downloaded: true,
      newerEdition: null,
      isWithdrawn: list.isComplete,
    }));
  return [...listedCharts, ...unlistedCharts];
}

/** Null if the device has the latest edition. */
export function findMissingEdition(chart: Chart): ChartEdition | null {
  return chart.downloaded ? chart.newerEdition : chart;
}

/** "1 chart" or "12 charts" */
export function formatChartCount(count: number): string {
  return count === 1 ? '1 chart' : `${count} charts`;
}
