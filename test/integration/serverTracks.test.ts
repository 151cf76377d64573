import { publishedTrackSchema, TRACK_UPDATED_AT_HEADERS } from '@thirty-west/core/oceanic';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { setUpServerSuite, WITHOUT_GFS } from '../support/serverSuite.ts';
import { startTcpProxy } from '../support/tcpProxy.ts';

const START_TIME = '2027-01-08T21:00:00.000Z';
const LATER_TIME = '2027-01-09T03:00:00.000Z';
const BOTH_REFUSING = { nat: 'refuse', pacific: 'refuse' };

const suite = setUpServerSuite(START_TIME);
beforeEach(suite.clearDatabase);

function startServer(faults = {}, options = {}) {
  return suite.startServer({ faults: { ...WITHOUT_GFS, ...faults }, ...options });
}

async function fetchTracks(server) {
  const response = await server.get('/tracks');
  return {
    tracks: publishedTrackSchema.array().parse(await response.json()),
    natUpdatedAt: response.headers.get(TRACK_UPDATED_AT_HEADERS.NAT),
    pacotsUpdatedAt: response.headers.get(TRACK_UPDATED_AT_HEADERS.PACOTS),
  };
}

describe('GET /tracks', () => {
  it('serves the tracks of both systems with their details', async () => {
    const { tracks } = await fetchTracks(await startServer());
    expect(tracks.find(({ system, id }) => system === 'NAT' && id === 'C')).toMatchObject({
      direction: 'WEST',
      fixes: ['SUNOT', '58/20', '59/30', '59/40', '58/50', 'CUDDY'],
      validFrom: '2027-01-08T19:00:00.000Z',
      tmi: '008',
      pbcs: { minLevel: 350, maxLevel: 390 },
      narRoutes: ['N812A'],
    });
    expect(tracks.find(({ id }) => id === '2')).toMatchObject({
      system: 'PACOTS',
      direction: 'EAST',
    });
  });

  it('lets a browser on another origin read its headers', async () => {
    const { headers } = await (await startServer()).get('/tracks');
    expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
    expect(headers.get('Access-Control-Expose-Headers')).toBe('*');
  });

  it('marks only the failing system as unavailable', async () => {
    const result = await fetchTracks(await startServer({ pacific: 'refuse' }));
    expect(result).toMatchObject({ natUpdatedAt: START_TIME, pacotsUpdatedAt: null });
    expect(new Set(result.tracks.map(({ system }) => system))).toEqual(new Set(['NAT']));
  });

  it('responds with 503, not an empty list, when neither feed has been read', async () => {
    expect((await (await startServer(BOTH_REFUSING)).get('/tracks')).status).toBe(503);
  });

  it.each(['refuse', 'error', 'html', 'changed-shape'])(
    'keeps the last good tracks on the fault "%s"',
    async (fault) => {
      const server = await startServer();
      const expected = await fetchTracks(server);
      server.feeds.setFault('nat', fault);
      server.feeds.setFault('pacific', fault);
      await server.refreshAt(LATER_TIME);
      expect(await fetchTracks(server)).toEqual(expected);
    },
  );

  it('serves and refreshes one system while the other hangs', async () => {
    const server = await startServer();
    server.feeds.setFault('nat', 'hang');
    void server.refreshAt(LATER_TIME);
    await expect
      .poll(() => fetchTracks(server), { timeout: 20_000 })
      .toMatchObject({ natUpdatedAt: START_TIME, pacotsUpdatedAt: LATER_TIME });
  });

  it('serves the stored tracks after a restart with both feeds down', async () => {
    const firstServer = await startServer();
    const expected = await fetchTracks(firstServer);
    await firstServer.stop();
    expect(await fetchTracks(await startServer(BOTH_REFUSING))).toEqual(expected);
  });
});

describe('a PostgreSQL outage', () => {
  async function startServerInOutage() {
    const proxy = await startTcpProxy(suite.getDatabaseUrl(), 5432);
    onTestFinished(proxy.stop);
    const server = await startServer({}, { databaseUrl: proxy.url });
    proxy.setReachable(false);
    await server.refreshAt(LATER_TIME);
    return { proxy, server };
  }

  it('does not keep new tracks from being served', async () => {
    const { server } = await startServerInOutage();
    expect((await fetchTracks(server)).natUpdatedAt).toBe(LATER_TIME);
  });

  it('shows in /health until it ends', async () => {
    const { proxy, server } = await startServerInOutage();
    expect((await server.getJson('/health')).isDatabaseUp).toBe(false);
    proxy.setReachable(true);
    expect((await server.getJson('/health')).isDatabaseUp).toBe(true);
  });

  it('does not lose the tracks that were read during it', async () => {
    const { proxy, server } = await startServerInOutage();
    proxy.setReachable(true);
    server.feeds.setFault('nat', 'refuse');
    await server.refreshFeeds();
    await server.stop();
    expect((await fetchTracks(await startServer(BOTH_REFUSING))).natUpdatedAt).toBe(LATER_TIME);
  });
});

describe('the server', () => {
  it("reports each feed's age and failures in /health", async () => {
    const server = await startServer();
    server.feeds.setFault('nat', 'refuse');
    await server.refreshAt(LATER_TIME);
    const { status, feeds } = await server.getJson('/health');
    expect(status).toBe('degraded');
    expect(feeds).toEqual(
      expect.arrayContaining([
        { name: 'nat-tracks', updatedAt: START_TIME, ageSeconds: 21_600, failureCount: 1 },
        { name: 'pacots-tracks', updatedAt: LATER_TIME, ageSeconds: 0, failureCount: 0 },
      ]),
    );
  });

  it('publishes the track contract in its OpenAPI document', async () => {
    const { paths } = await (await startServer()).getJson('/openapi.json');
    const { schema } = paths['/tracks'].get.responses[200].content['application/json'];
    expect(Object.keys(schema.items.properties)).toEqual(Object.keys(publishedTrackSchema.shape));
  });

  it('stops without waiting for a feed that hangs', async () => {
    const server = await startServer({}, { settings: { FEED_TIMEOUT_MS: '600000' } });
    server.feeds.setFault('nat', 'hang');
    void server.refreshFeeds();
    await vi.waitUntil(() => server.feeds.getRequestCount('nat') === 2, { timeout: 20_000 });
    await server.stop();
    await expect(server.get('/health')).rejects.toThrow('fetch failed');
  });
});
