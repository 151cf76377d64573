import { expect, it } from 'vitest';

import { createPdfCache, MAX_PENDING_PDF_COUNT } from './pdfCache.ts';

const CACHED_PDF = Buffer.from('pdf');
const createPendingPromise = () => new Promise(() => {});

async function createCacheAtPendingLimit() {
  const cache = createPdfCache();
  await cache.getPdf('cached', async () => CACHED_PDF);
  for (let index = 0; index < MAX_PENDING_PDF_COUNT; index++) {
    void cache.getPdf(`${index}`, createPendingPromise);
  }
  return cache;
}

it('refuses a new PDF while too many are pending', async () => {
  const cache = await createCacheAtPendingLimit();
  await expect(cache.getPdf('new', createPendingPromise)).rejects.toMatchObject({ status: 503 });
});

it('serves a cached PDF while too many are pending', async () => {
  const cache = await createCacheAtPendingLimit();
  expect(await cache.getPdf('cached', createPendingPromise)).toBe(CACHED_PDF);
});
