import { TRACK_UPDATED_AT_HEADERS } from '@thirty-west/core/oceanic';
import { addMinutes } from 'date-fns/addMinutes';

import { selectOceanTracks } from './trackCatalog';
import { refreshTrackFeed } from './trackFeed';

jest.mock('expo-sqlite', () => ({}));

const NOW = new Date('2027-01-01T00:00:00.000Z');
const NAT_HEADERS = { [TRACK_UPDATED_AT_HEADERS.NAT]: NOW.toISOString() };
const NAT_TRACK = {
  id: 'V',
  system: 'NAT',
  direction: 'EAST',
  fixes: ['50/50', '52/40'],
  validFrom: '2027-01-01T01:00:00.000Z',
  validTo: '2027-01-01T08:00:00.000Z',
  levels: [350],
  tmi: '001',
  pbcs: null,
  narRoutes: [],
  feederRoutes: [],
  remarks: [],
};
const PACIFIC_TRACK = { ...NAT_TRACK, id: '2', system: 'PACOTS' };

/** Holds a single document. */
function createDatabase() {
  let rows = [];
  return {
    query: async () => rows,
    execute: jest.fn(async (_, [, json]) => void (rows = [{ json }])),
    readCache: () => JSON.parse(rows[0].json),
  };
}

function refreshWithResponse(userDatabase, body, headers = {}) {
  const backend = { get: async ({ parse }) => parse(body, headers) };
  return refreshTrackFeed({ backend, userDatabase, clock: { now: () => NOW } });
}

describe('refreshTrackFeed', () => {
  it('stamps and caches the tracks', async () => {
    const database = createDatabase();
    await refreshWithResponse(database, [NAT_TRACK], NAT_HEADERS);
    expect(database.readCache().NAT.tracks).toEqual([
      { ...NAT_TRACK, source: 'FEED', fetchedAt: NOW.toISOString() },
    ]);
  });

  it('keeps the cached tracks of a system that is unavailable', async () => {
    const database = createDatabase();
    await refreshWithResponse(database, [NAT_TRACK, PACIFIC_TRACK]);
    await refreshWithResponse(database, [], NAT_HEADERS);
    expect(database.readCache()).toMatchObject({
      NAT: { tracks: [] },
      PACOTS: { tracks: [{ id: '2' }] },
    });
  });

  it('leaves the cache alone when the response is malformed', async () => {
    const database = createDatabase();
    await expect(refreshWithResponse(database, '<html>', NAT_HEADERS)).rejects.toThrow();
    expect(database.execute).not.toHaveBeenCalled();
  });

  it('returns the tracks when they cannot be cached', async () => {
    const database = createDatabase();
    database.execute.mockRejectedValue(new Error('database or disk is full'));
    expect((await refreshWithResponse(database, [NAT_TRACK])).NAT.tracks).toHaveLength(1);
  });
});

describe('selectOceanTracks', () => {
  async function selectStateKind({
    body = [NAT_TRACK],
    pastedTracks = [],
    system = 'NAT',
    ageMin = 0,
    isLoading = false,
  }) {
    const feed = await refreshWithResponse(createDatabase(), body, NAT_HEADERS);
    const catalog = { feed, tracks: [...feed.NAT.tracks, ...pastedTracks] };
    return selectOceanTracks({ catalog, isLoading }, system, addMinutes(NOW, ageMin)).kind;
  }

  it.each([
    ['a cache just under 12 hours old', { ageMin: 719 }, 'ready'],
    ['a cache 12 hours old', { ageMin: 720 }, 'unavailable'],
    ['an old cache during a refresh', { ageMin: 720, isLoading: true }, 'loading'],
    [
      'an old pasted track',
      { ageMin: 720, pastedTracks: [{ ...NAT_TRACK, source: 'PASTED' }] },
      'ready',
    ],
    ['a day without tracks', { body: [] }, 'ready'],
    ['a system that the server lacks', { system: 'PACOTS' }, 'unavailable'],
  ])('selects the state for %s', async (_, scenario, expectedKind) => {
    expect(await selectStateKind(scenario)).toBe(expectedKind);
  });
});
