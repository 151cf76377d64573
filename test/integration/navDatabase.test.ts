import { statSync } from 'node:fs';

import { computeDistanceNm, createBoxAround, interpolatePosition } from '@thirty-west/core/geo';
import { airportSummarySchema, NAVPOINT_KINDS, OCEANIC_GATEWAYS } from '@thirty-west/core/navdata';
import { describe, expect, test } from 'vitest';

import { openNavDatabase } from '../../dev/node/openNavDatabase.ts';
import { WORLD } from '../support/routeMeasures.ts';

const navDatabase = openNavDatabase();
const LONDON = { lat: 51.5, lon: 0 };
const FIJI_TO_TONGA = { south: -23, north: -15, west: 176, east: -174 };

async function suggestCodes(text) {
  return (await navDatabase.suggestAirports(text)).map(({ icao }) => icao);
}

describe('bundled files', () => {
  test('take at most 20 MB together', () => {
    const [airports, airways] = ['airports', 'airways'].map((name) =>
      statSync(`mobile/assets/navdata/${name}.db`),
    );
    expect(airports.size + airways.size).toBeLessThanOrEqual(20e6);
  });

  test('state their cycle', async () => {
    expect(await navDatabase.getCycle()).toBe('2013.10');
  });

  test('hold over 16,000 valid airports', async () => {
    const airports = await navDatabase.listAirports(WORLD, ['LARGE', 'MEDIUM', 'SMALL']);
    expect(airportSummarySchema.array().parse(airports).length).toBeGreaterThan(16_000);
  });
});

describe('getAirport', () => {
  test.each([
    ['KJFK', { name: 'John F. Kennedy', city: 'New York' }],
    ['LFPG', { name: 'Charles de Gaulle', city: 'Paris' }],
    [' egll ', { name: 'London Heathrow', city: 'London' }],
    ['SPJC', { name: 'Jorge Chávez', city: 'Lima' }],
  ])('gives %j a short name and city', async (icao, expected) => {
    expect(await navDatabase.getAirport(icao)).toMatchObject(expected);
  });

  test('has no airport that has closed since 2013', async () => {
    expect(await navDatabase.getAirport('EDDT')).toBeNull();
  });

  test('prefers the current runways', async () => {
    const { runways } = await navDatabase.getAirport('EDDB');
    expect(runways.map(({ ident }) => ident).sort()).toEqual(['06L', '06R', '24L', '24R']);
  });

  test('adds the frequencies of the airway file', async () => {
    const { frequencies } = await navDatabase.getAirport('EGLL');
    expect(frequencies).toContainEqual({ type: 'Clearance', mhz: 121.975 });
  });
});

describe('suggestAirports', () => {
  test.each([
    ['jfk', 'KJFK'],
    ['John F. Kennedy', 'KJFK'],
    ['  kjfk\n', 'KJFK'],
    ['new york jfk', 'KJFK'],
    ['EGL', 'EGLL'],
    ['heathrow airp', 'EGLL'],
    ['London Heathrow Airport', 'EGLL'],
    ['zurich', 'LSZH'],
    ['ZÜRICH', 'LSZH'],
    ['Zu\u0308rich', 'LSZH'],
    ['tromso', 'ENTC'],
    ['o’hare', 'KORD'],
    ['ohare', 'KORD'],
    ['bern', 'LSZB'],
    ['SPIM', 'SPJC'],
  ])('%j offers %s first', async (text, expected) => {
    expect((await suggestCodes(text))[0]).toBe(expected);
  });

  test('takes one letter as the start of an ICAO code', async () => {
    expect((await suggestCodes('k')).join(' ')).toMatch(/^(K[A-Z]{3} ?){8}$/);
  });

  test('offers the large airports of a city first', async () => {
    expect((await suggestCodes('london')).slice(0, 4)).toEqual(['EGLL', 'EGKK', 'EGSS', 'EGGW']);
  });

  test.each(['', '  ', '%', "'; DROP TABLE airports; --"])('%j matches nothing', async (text) => {
    expect(await suggestCodes(text)).toEqual([]);
  });

  test('accepts a pasted page of text', async () => {
    expect(await suggestCodes('qzx '.repeat(10_000))).toEqual([]);
  });
});

describe('navpoints', () => {
  test.each([
    [LONDON, 'London'],
    [{ lat: 78, lon: 15 }, 'Longyear'],
  ])('the namesake nearest to %o is suggested first', async (origin, name) => {
    expect((await navDatabase.suggestNavpoints(' lon ', origin))[0]).toMatchObject({
      ident: 'LON',
      name,
    });
  });

  test('exact idents are suggested before longer ones', async () => {
    const idents = (await navDatabase.suggestNavpoints('LON', LONDON)).map(({ ident }) => ident);
    expect(idents.join(' ')).toMatch(/^(LON )+(LON\w+ ?)+$/);
  });

  test('an id tells namesakes apart', async () => {
    const namesakes = await navDatabase.findNavpoints(['LON']);
    expect(namesakes.length).toBeGreaterThan(1);
    expect(await Promise.all(namesakes.map(({ id }) => navDatabase.getNavpoint(id)))).toEqual(
      namesakes,
    );
  });

  test('every oceanic gateway is listed at its current position', async () => {
    const formatKey = ({ ident, lat, lon }) => `${ident} ${lat} ${lon}`;
    const keys = new Set(
      (await navDatabase.listNavpoints(WORLD, [...NAVPOINT_KINDS])).map(formatKey),
    );
    expect(OCEANIC_GATEWAYS.map(formatKey).filter((key) => !keys.has(key))).toEqual([]);
  });

  test('a gateway that has moved replaces its 2013 position', async () => {
    expect(await navDatabase.findNavpoints(['AAMYY'])).toMatchObject([
      { lat: 51.39993, lon: 171.55373 },
    ]);
  });

  test('a distant namesake of a gateway remains', async () => {
    expect(await navDatabase.findNavpoints(['ELSIR'])).toHaveLength(2);
  });
});

describe('box queries', () => {
  test('list airports on both sides of 180°', async () => {
    const codes = (await navDatabase.listAirports(FIJI_TO_TONGA, ['LARGE', 'MEDIUM'])).map(
      ({ icao }) => icao,
    );
    expect(codes).toEqual(expect.arrayContaining(['NFFN', 'NFTF']));
    expect(codes.filter((icao) => !icao.startsWith('NF'))).toEqual([]);
  });

  test('reach over a pole', async () => {
    const box = createBoxAround({ lat: -89.5, lon: 100 }, 60);
    expect(await navDatabase.listAirports(box, ['LARGE', 'MEDIUM', 'SMALL'])).toMatchObject([
      { icao: 'NZSP' },
    ]);
  });

  // R220 crosses 180°, and B581 has segments of several hundred miles.
  test.each(['R220', 'B581', 'J80'])(
    'find each segment of %s from a small box at its middle',
    async (name) => {
      const segments = await navDatabase.findAirwaySegments(name);
      expect(segments.length).toBeGreaterThan(10);
      for (const segment of segments) {
        const box = createBoxAround(interpolatePosition(segment.from, segment.to, 0.5), 5);
        const layers = await Promise.all(
          ['HIGH', 'LOW'].map((layer) => navDatabase.listAirwaySegments(box, layer)),
        );
        expect(layers.flat()).toContainEqual(segment);
      }
    },
  );

  test('leave out segments that cross 180° at the same latitude', async () => {
    const segments = await navDatabase.listAirwaySegments(createBoxAround(LONDON, 200), 'HIGH');
    expect(segments.length).toBeGreaterThan(100);
    expect(Math.max(...segments.map(({ from }) => computeDistanceNm(LONDON, from)))).toBeLessThan(
      700,
    );
  });
});

test('findAirwaySegments matches whole names only', async () => {
  const segments = await navDatabase.findAirwaySegments('J8');
  expect(segments.length).toBeGreaterThan(0);
  expect(segments.filter(({ names }) => !names.includes('J8'))).toEqual([]);
});
