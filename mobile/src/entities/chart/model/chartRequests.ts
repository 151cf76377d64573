import {
  CHARTS_INCOMPLETE_HEADER,
  createChartListPath,
  isCompletePdf,
  publishedChartSchema,
} from '@thirty-west/core/charts';

import type { BackendClient, BackendRequest } from '@/shared/api';

import type { PublishedChartList } from './chart';

const DOWNLOAD_TIMEOUT_MS = 90_000;

export function fetchChartList(
  backend: BackendClient,
  airportIcao: string,
  signal: AbortSignal,
): Promise<PublishedChartList> {
  return backend.get({
    path: createChartListPath(airportIcao),
    signal,
    parse: (body, headers) => ({
      editions: publishedChartSchema
        .array()
        .parse(body)
        .map((chart) => ({ ...chart, airportIcao })),
      isComplete: headers[CHARTS_INCOMPLETE_HEADER] === undefined,
    }),
  });
}

export function fetchChartPdf(
  backend: BackendClient,
  request: Pick<BackendRequest<unknown>, 'path' | 'signal' | 'onProgress'>,
): Promise<Uint8Array<ArrayBuffer>> {
  return backend.get({
    ...request,
    responseType: 'arraybuffer',
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    parse(body) {
      const pdf = new Uint8Array(body as ArrayBuffer);
      if (!isCompletePdf(pdf)) throw new Error('The response body is not a complete PDF');
      return pdf;
    },
  });
}
