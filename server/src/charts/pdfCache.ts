import { HTTPException } from 'hono/http-exception';
import { LRUCache } from 'lru-cache';

type Pdf = Buffer<ArrayBuffer>;
type PdfLoader = () => Promise<Pdf>;

export interface PdfCache {
  /** Concurrent requests for one `key` share one call of `loadPdf`. A failure is not cached. */
  getPdf(key: string, loadPdf: PdfLoader): Promise<Pdf>;
}

const MAX_CACHE_BYTES = 64_000_000;
export const MAX_PENDING_PDF_COUNT = 256;

export function createPdfCache(): PdfCache {
  const pdfs = new LRUCache<string, Pdf>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (pdf) => pdf.length,
  });
  const pendingPdfs = new Map<string, Promise<Pdf>>();

  async function loadAndCachePdf(key: string, loadPdf: PdfLoader): Promise<Pdf> {
    if (pendingPdfs.size >= MAX_PENDING_PDF_COUNT) {
      throw new HTTPException(503, { message: 'Too many charts are pending: retry shortly' });
    }
    const pendingPdf = loadPdf().finally(() => pendingPdfs.delete(key));
    pendingPdfs.set(key, pendingPdf);
    pdfs.set(key, await pendingPdf);
    return pendingPdf;
  }

  return {
    getPdf: async (key, loadPdf) =>
      pdfs.get(key) ?? pendingPdfs.get(key) ?? loadAndCachePdf(key, loadPdf),
  };
}
