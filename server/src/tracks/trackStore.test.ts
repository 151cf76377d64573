import { expect, it } from 'vitest';

import { createTrack, TRACK_FIXTURE_TIME } from '../../../test/support/trackFixtures.ts';
import { createLogger } from '../logger.ts';
import { createTrackStore } from './trackStore.ts';

const TRACK_V = createTrack('50/50 52/40', { id: 'V' });
const TRACK_W = createTrack('49/50 51/40', { id: 'W' });
const PROBLEM = { kind: 'REJECTED_TRACK', description: 'NAT V lists no flight levels.' };

async function refreshTracks(storedTracks, response) {
  const responses = [{ tracks: storedTracks, problems: [] }, response];
  const feed = { system: 'NAT', fetchTracks: async () => responses.shift() };
  const context = { clock: { now: () => TRACK_FIXTURE_TIME }, logger: createLogger('silent') };
  const store = createTrackStore(feed, context, () => {});
  await store.refresh();
  await store.refresh();
  return store.getTrackSet().tracks;
}

it('keeps a stored track that a partly unreadable response lacks', async () => {
  const tracks = await refreshTracks([TRACK_V], { tracks: [TRACK_W], problems: [PROBLEM] });
  expect(tracks).toEqual([TRACK_V, TRACK_W]);
});

it('drops an expired track that a partly unreadable response lacks', async () => {
  const expiredTrack = {
    ...TRACK_V,
    validFrom: '2026-12-31T01:00:00Z',
    validTo: '2026-12-31T08:00:00Z',
  };
  const tracks = await refreshTracks([expiredTrack], { tracks: [TRACK_W], problems: [PROBLEM] });
  expect(tracks).toEqual([TRACK_W]);
});

it('drops a stored track that a complete response lacks', async () => {
  const tracks = await refreshTracks([TRACK_V], { tracks: [TRACK_W], problems: [] });
  expect(tracks).toEqual([TRACK_W]);
});
