import { describe, expect, it, vi } from 'vitest';

import { UpstreamError } from '../../upstream/httpClient.ts';
import { createGfsFeed } from './gfsFeed.ts';

const NOW = new Date('2027-01-01T02:00:00Z');
const VALID_AT = new Date('2027-01-01T03:00:00Z');
const TEMPLATES = ['old/{YYYYMMDD}/{HH}/f{FFF}', 'new/{YYYYMMDD}/{HH}/f{FFF}'];
const INDEX = `1:0:d=2026123118:PRATE:surface:9 hour fcst:
2:500:d=2026123118:PRATE:surface:6-9 hour ave fcst:
3:900:d=2026123118:UGRD:250 mb:9 hour fcst:
`;

/** A feed whose bucket holds one file. */
function createFeed(path = 'old/20261231/18/f009', rangeStatus = 206) {
  const request = vi.fn(async ({ url, headers }) => {
    if (url === `base/${path}.idx`) return { status: 200, body: Buffer.from(INDEX) };
    if (url === `base/${path}`) return { status: rangeStatus, body: Buffer.from(headers.Range) };
    throw new UpstreamError('missing', { status: 404 });
  });
  return { request, feed: createGfsFeed({ request }, 'base', TEMPLATES) };
}

describe('createGfsFeed', () => {
  it('steps back to the newest run that is published', async () => {
    const file = await createFeed().feed.openNewestFile(VALID_AT, NOW);
    expect(file.issuedAt).toEqual(new Date('2026-12-31T18:00:00Z'));
  });

  it('tries the template that last answered first', async () => {
    const { feed, request } = createFeed('new/20270101/00/f003');
    await feed.openNewestFile(VALID_AT, NOW);
    request.mockClear();
    await feed.openNewestFile(VALID_AT, NOW);
    expect(request).toHaveBeenCalledTimes(1);
  });

  it('rejects when no run of the last day is published', async () => {
    await expect(createFeed('none').feed.openNewestFile(VALID_AT, NOW)).rejects.toThrow(
      'last 24 hours',
    );
  });

  it.each([
    ['PRATE:surface', 'bytes=0-499'],
    ['UGRD:250 mb', 'bytes=900-'],
  ])('fetches the instantaneous %s as %s', async (field, expectedRange) => {
    const file = await createFeed().feed.openNewestFile(VALID_AT, NOW);
    expect((await file.fetchMessage(field)).toString()).toBe(expectedRange);
  });

  it('names a field that the index lacks', async () => {
    const file = await createFeed().feed.openNewestFile(VALID_AT, NOW);
    await expect(file.fetchMessage('VGRD:250 mb')).rejects.toThrow('no field "VGRD:250 mb"');
  });

  it('rejects a response that ignores the range', async () => {
    const file = await createFeed(undefined, 200).feed.openNewestFile(VALID_AT, NOW);
    await expect(file.fetchMessage('PRATE:surface')).rejects.toThrow('status 200');
  });
});
