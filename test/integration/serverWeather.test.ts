import { getAircraft } from '@thirty-west/core/aircraft';
import {
  airportWeatherSchema,
  createWeatherTileTemplate,
  WEATHER_LAYERS,
} from '@thirty-west/core/weather';
import { createWindRequest, decodeWindForecast, WINDS_PATH } from '@thirty-west/core/wind';
import { millisecondsInHour } from 'date-fns/constants';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { startBackend } from '../../dev/backend/startBackend.ts';
import { setUpServerSuite, WITHOUT_GFS } from '../support/serverSuite.ts';

const NOW = new Date('2027-01-08T21:10:00Z');
const JET_POSITION = { lat: 50, lon: -38 };
const TILE_PATH = '/weather/tiles/wind/3/3/2';
const ATLANTIC_REQUEST = createWindRequest({
  points: [
    { lat: 40.64, lon: -73.78 },
    { lat: 51.47, lon: -0.46 },
  ],
  departAt: NOW,
  aircraft: getAircraft('B77W'),
  cruiseFt: 35_000,
});

const suite = setUpServerSuite(NOW.toISOString());
const emptySuite = setUpServerSuite(NOW.toISOString());
let backend;

beforeAll(async () => {
  backend = await startBackend({ databaseUrl: suite.getDatabaseUrl(), clock: { now: () => NOW } });
  return backend.stop;
});

const createWindsPath = (overrides = {}) =>
  `${WINDS_PATH}?${new URLSearchParams({ ...ATLANTIC_REQUEST, ...overrides })}`;
const fetchPath = (path, server = backend) => fetch(server.url + path);
const fetchBody = async (path, server = backend) => (await fetchPath(path, server)).arrayBuffer();

describe('GET /weather/winds', () => {
  it('serves the jet stream of the newest run', async () => {
    const forecast = decodeWindForecast(await fetchBody(createWindsPath()));
    expect(forecast.issuedAt).toBe('2027-01-08T12:00:00.000Z');
    expect(forecast.sampleWind(JET_POSITION, 35_000, NOW.getTime()).eastKt).toBeGreaterThan(90);
  });

  it('cuts a request that runs past the forecast, which reaches 36 hours ahead', async () => {
    const forecast = decodeWindForecast(await fetchBody(createWindsPath({ stepHours: 24 })));
    expect(
      forecast.sampleWind(JET_POSITION, 35_000, NOW.getTime() + 36 * millisecondsInHour),
    ).not.toBeNull();
    expect(
      forecast.sampleWind(JET_POSITION, 35_000, NOW.getTime() + 40 * millisecondsInHour),
    ).toBeNull();
  });

  it('responds with 404 for hours beyond the forecast', async () => {
    expect((await fetchPath(createWindsPath({ from: '2027-01-12T00:00:00Z' }))).status).toBe(404);
  });
});

describe('GET /weather/tiles', () => {
  it('gives the forecast hour nearest the present', async () => {
    expect(await (await fetchPath('/weather/tiles')).json()).toMatchObject({
      validAt: '2027-01-08T21:00:00.000Z',
    });
  });

  it.each(WEATHER_LAYERS)('serves a cacheable, partly transparent %s tile', async (layer) => {
    const tileSet = await (await fetchPath('/weather/tiles')).json();
    const response = await fetchPath(
      createWeatherTileTemplate(layer, tileSet).replace('{z}/{x}/{y}', '1/0/0'),
    );
    const alpha = (await sharp(await response.arrayBuffer()).stats()).channels[3];
    expect(response.headers.get('Cache-Control')).toBe('public, max-age=3600, immutable');
    expect(alpha.min).toBe(0);
    expect(alpha.max).toBeGreaterThan(200);
  });

  it('caches a tile of another version only briefly', async () => {
    expect((await fetchPath(`${TILE_PATH}?v=old`)).headers.get('Cache-Control')).toBe(
      'public, max-age=60',
    );
  });
});

describe('GET /weather/airport', () => {
  it('serves the decoded METAR and the TAF for a code in either case', async () => {
    const server = await emptySuite.startServer({ faults: WITHOUT_GFS });
    const { metar, taf } = airportWeatherSchema.parse(
      await server.getJson('/weather/airport/kjfk'),
    );
    expect(metar).toMatchObject({ flightCategory: 'VFR', wind: { directionDeg: 310, gustKt: 27 } });
    expect(taf.raw).toMatch(/^TAF KJFK 082100Z/);
  });

  it('responds with null reports for an airport that has none', async () => {
    expect(await (await fetchPath('/weather/airport/EGLM')).json()).toEqual({
      icao: 'EGLM',
      metar: null,
      taf: null,
    });
  });

  it.each(['refuse', 'html', 'changed-shape', 'hang'])(
    'responds with 502 on the fault "%s"',
    async (fault) => {
      const server = await emptySuite.startServer({
        faults: { ...WITHOUT_GFS, metar: fault },
        settings: { FEED_TIMEOUT_MS: '200' },
      });
      expect((await server.get('/weather/airport/EGLL')).status).toBe(502);
    },
  );
});

describe('invalid weather requests', () => {
  it.each([
    ['/weather/tiles/snow/1/0/0', 'layer: Invalid option'],
    ['/weather/tiles/wind/11/0/0', 'z: Too big'],
    ['/weather/tiles/wind/2/4/0', 'x and y must be less than 2^z'],
    ['/weather/tiles/wind/2/0/-1', 'y: Too small'],
    ['/weather/airport/EGL', 'icao: Expected a 4-letter ICAO code'],
    [createWindsPath({ south: 80 }), 'south must be less than north'],
    [createWindsPath({ from: '2027-01-08T22:00:00Z' }), 'from: Expected a multiple of 3 hours'],
    [createWindsPath({ west: -180, east: 180 }), 'would exceed 1 MB'],
  ])('%s is a 400 that names the cause', async (path, expectedError) => {
    const response = await fetchPath(path);
    expect(response.status).toBe(400);
    expect((await response.json()).error).toContain(expectedError);
  });
});

describe('the stored forecast', () => {
  it.each(['refuse', 'html', 'hang'])(
    'is served after a restart with the GFS fault "%s"',
    async (fault) => {
      const server = await suite.startServer({
        faults: { gfs: fault },
        settings: { FEED_TIMEOUT_MS: '200' },
      });
      for (const path of [createWindsPath(), TILE_PATH]) {
        const expected = Buffer.from(await fetchBody(path));
        expect(expected.equals(Buffer.from(await fetchBody(path, server)))).toBe(true);
      }
    },
  );

  it('is not downloaded again after a restart', async () => {
    const server = await suite.startServer();
    // Winds and tiles each try both templates of the unpublished run, then read one index.
    expect(server.feeds.getRequestCount('gfs')).toBe(6);
  });
});

describe('200 concurrent clients', () => {
  it('all succeed, and cause one METAR batch and no other feed request', async () => {
    const server = await suite.startServer();
    const countRequests = () => ['nat', 'pacific', 'gfs'].map(server.feeds.getRequestCount);
    const expectedCounts = countRequests();
    const paths = [
      '/tracks',
      TILE_PATH,
      '/weather/airport/EGLL',
      createWindsPath({ minLevel: 7, timeCount: 1 }),
    ];

    const statuses = new Set();
    async function runClient() {
      for (const path of paths) {
        const response = await server.get(path);
        await response.arrayBuffer();
        statuses.add(response.status);
      }
    }
    await Promise.all(Array.from({ length: 200 }, runClient));

    expect(statuses).toEqual(new Set([200]));
    expect(countRequests()).toEqual(expectedCounts);
    expect(server.feeds.getRequestCount('metar')).toBe(2);
  });
});

describe('a server with an empty database', () => {
  it('responds with 503 until it has read a forecast', async () => {
    await emptySuite.clearDatabase();
    const server = await emptySuite.startServer({ faults: WITHOUT_GFS });
    for (const path of [createWindsPath(), '/weather/tiles', TILE_PATH]) {
      expect((await server.get(path)).status).toBe(503);
    }
  });

  it('moves to a newer run once that is published', async () => {
    const server = await emptySuite.startServer();
    await server.refreshAt('2027-01-08T22:40:00Z');
    const issuedAt = '2027-01-08T18:00:00.000Z';
    expect(decodeWindForecast(await fetchBody(createWindsPath(), server)).issuedAt).toBe(issuedAt);
    expect(await server.getJson('/weather/tiles')).toMatchObject({
      issuedAt,
      validAt: '2027-01-08T23:00:00.000Z',
    });
  });
});
