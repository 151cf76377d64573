import { isCompletePdf, MAX_CHART_BYTES } from '@thirty-west/core/charts';

import { UpstreamError, type HttpClient } from '../../upstream/httpClient.ts';
import { parseMetafile, type FaaMetafile } from './parseMetafile.ts';

export interface FaaFeed {
  fetchMetafile(cycle: string): Promise<FaaMetafile>;
  fetchPdf(cycle: string, pdfName: string): Promise<Buffer<ArrayBuffer>>;
}

/** About four times a real metafile. */
const MAX_METAFILE_BYTES = 64_000_000;

/** Reads the FAA's digital Terminal Procedures Publication. */
export function createFaaFeed(http: HttpClient, baseUrl: string): FaaFeed {
  return {
    async fetchMetafile(cycle) {
      const url = `${baseUrl}/${cycle}/xml_data/d-tpp_Metafile.xml`;
      const { body } = await http.request({ url, maxBytes: MAX_METAFILE_BYTES });
      const metafile = parseMetafile(new TextDecoder().decode(body));
      if (metafile.cycle === cycle) return metafile;
      throw new UpstreamError(`${url} describes cycle ${metafile.cycle}, expected ${cycle}`);
    },

    async fetchPdf(cycle, pdfName) {
      const url = `${baseUrl}/${cycle}/${pdfName}`;
      const { body } = await http.request({ url, maxBytes: MAX_CHART_BYTES });
      if (isCompletePdf(body)) return body;
      throw new UpstreamError(`${url} did not respond with a complete PDF`);
    },
  };
}
