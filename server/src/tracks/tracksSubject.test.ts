import { TRACK_UPDATED_AT_HEADERS } from '@thirty-west/core/oceanic';
import { expect, it } from 'vitest';

import { createTracksSubject } from './tracksSubject.ts';

it('reports a day without tracks as an empty list with the time of the read', async () => {
  const now = new Date('2027-01-08T21:00:00Z');
  const feed = { system: 'NAT', fetchTracks: async () => ({ tracks: [], problems: [] }) };
  const { router, jobs } = createTracksSubject([feed], { clock: { now: () => now } });
  await jobs[0].refresh();

  const response = await router.request('/tracks');
  expect(await response.json()).toEqual([]);
  expect(response.headers.get(TRACK_UPDATED_AT_HEADERS.NAT)).toBe(now.toISOString());
});
