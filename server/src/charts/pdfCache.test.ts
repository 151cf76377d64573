import { expect, it } from 'vitest';

import { createPdfCache, MAX_PENDING_PDF_COUNT } from './pdfCache.ts';

it('refuses a new PDF while too many are pending, and still serves a cached one', async () => {
  const cache = createPdfCache();
  const pdf = await cache.getPdf('cached', async () => Buffer.from('pdf'));
  const neverResolve = () => new Promise(() => {});
  for (let index = 0; index < MAX_PENDING_PDF_COUNT; index++)
    void cache.getPdf(`${index}`, neverResolve);

  await expect(cache.getPdf('new', neverResolve)).rejects.toMatchObject({ status: 503 });
  expect(await cache.getPdf('cached', neverResolve)).toBe(pdf);
});
