import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { create } from 'zustand';

import { BackendError, type BackendErrorKind } from '@/shared/api';
import { useServices, type AppServices } from '@/shared/services';

import type { ChartEdition } from './chart';
import { invalidateStoredCharts } from './chartQueries';
import { storeChart } from './chartRepository';
import { fetchChartPdf } from './chartRequests';

interface ActiveDownload {
  kind: 'active';
  fraction: number;
  isQueued: boolean;
  controller: AbortController;
}

export type ChartDownload = ActiveDownload | { kind: 'failed'; message: string };

const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;

const FAILURE_MESSAGES: Record<BackendErrorKind | 'storage', string> = {
  unreachable: 'Download failed. Check your connection.',
  refused: 'This chart isn’t available right now.',
  malformed: 'The download wasn’t a complete chart.',
  storage: 'Couldn’t save it. Free some space on this device.',
};

/** Outside React, so that downloads go on when the pilot leaves the screen. */
const useDownloadStore = create<Record<string, ChartDownload | undefined>>(() => ({}));
const limitConcurrency = pLimit(MAX_CONCURRENT_DOWNLOAD_COUNT);

function getDownloadKey({ airportIcao, id }: ChartEdition): string {
  return `${airportIcao}/${id}`;
}

function findActiveDownload(edition: ChartEdition): ActiveDownload | null {
  const download = useDownloadStore.getState()[getDownloadKey(edition)];
  return download?.kind === 'active' ? download : null;
}

function setDownload(edition: ChartEdition, download: ChartDownload | undefined): void {
  useDownloadStore.setState({ [getDownloadKey(edition)]: download });
}

/** Marks `edition` as active at once, and returns the function that transfers it. */
function prepareDownload(
  services: AppServices,
  queryClient: QueryClient,
  edition: ChartEdition,
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  // After a cancellation, the entry may belong to a newer download of the same chart.
  function reportState(download: ChartDownload | undefined): void {
    if (!signal.aborted) setDownload(edition, download);
  }
  const onProgress = (fraction: number): void =>
    reportState({ kind: 'active', fraction, isQueued: false, controller });

  reportState({ kind: 'active', fraction: 0, isQueued: true, controller });
  return async () => {
    onProgress(0);
    try {
      const pdf = await fetchChartPdf(services.backend, { path: edition.url, signal, onProgress });
      await storeChart(services, edition, pdf);
      await invalidateStoredCharts(queryClient);
      reportState(undefined);
    } catch (error) {
      const cause = error instanceof BackendError ? error.kind : 'storage';
      reportState({ kind: 'failed', message: FAILURE_MESSAGES[cause] });
    }
  };
}

export interface ChartDownloader {
  /** Starts at once, ahead of the queue. */
  downloadChart: (edition: ChartEdition) => void;
  queueCharts: (editions: ChartEdition[]) => void;
}

/** Both functions skip a chart that is already being downloaded. */
export function useChartDownloader(): ChartDownloader {
  const services = useServices();
  const queryClient = useQueryClient();

  return {
    downloadChart(edition) {
      if (findActiveDownload(edition)?.isQueued) cancelChartDownload(edition);
      if (findActiveDownload(edition)) return;
      const transferChart = prepareDownload(services, queryClient, edition);
      void transferChart();
    },
    queueCharts(editions) {
      for (const edition of editions) {
        if (findActiveDownload(edition)) continue;
        void limitConcurrency(prepareDownload(services, queryClient, edition));
      }
    },
  };
}

export function cancelChartDownload(edition: ChartEdition): void {
  findActiveDownload(edition)?.controller.abort();
  setDownload(edition, undefined);
}

/** Undefined unless the chart is being downloaded or its last download failed. */
export function useChartDownload(edition: ChartEdition): ChartDownload | undefined {
  return useDownloadStore((downloads) => downloads[getDownloadKey(edition)]);
}

export function useDownloadCount(editions: ChartEdition[], kind: ChartDownload['kind']): number {
  return useDownloadStore(
    (downloads) =>
      editions.filter((edition) => downloads[getDownloadKey(edition)]?.kind === kind).length,
  );
}
