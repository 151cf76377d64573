import type { PublishedChart } from '@thirty-west/core/charts';

import type { FaaMetafile } from './parseMetafile.ts';

/** One cycle's charts, arranged for requests. */
export interface FaaIndex {
  cycle: string;
  listCharts(icao: string): PublishedChart[];
  hasPdf(pdfName: string): boolean;
}

export function createFaaIndex({ cycle, charts }: FaaMetafile): FaaIndex {
  const pdfNames = new Set(charts.map(({ pdfName }) => pdfName));
  const chartsByIcao = new Map<string, PublishedChart[]>();
  const listCharts = (icao: string): PublishedChart[] => chartsByIcao.get(icao) ?? [];

  for (const { icao, type, title, pdfName } of charts) {
    // A plate keeps its file name, and is reprinted each cycle with the new dates of validity.
    const url = `/charts/faa/${cycle}/${pdfName}`;
    const chart = { id: pdfName, type, title, url, edition: cycle, source: `FAA cycle ${cycle}` };
    chartsByIcao.set(icao, [...listCharts(icao), chart]);
  }
  return { cycle, listCharts, hasPdf: (pdfName) => pdfNames.has(pdfName) };
}
