import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { AIRCRAFT_TYPES, getAircraft } from '../aircraft/index.ts';
import { interpolatePosition } from '../geo/index.ts';
import { countWindRequestBytes, createWindRequest, windRequestSchema } from './index.ts';

const KJFK = { lat: 40.64, lon: -73.78 };
const EGLL = { lat: 51.47, lon: -0.46 };
const KLAX = { lat: 33.94, lon: -118.41 };
const RJAA = { lat: 35.76, lon: 140.39 };
const WSSS = { lat: 1.35, lon: 103.99 };
const DEPART_AT = new Date('2027-01-08T22:10:00Z');

function createRequest(points, overrides = {}) {
  return createWindRequest({
    points,
    departAt: DEPART_AT,
    aircraft: getAircraft('B77W'),
    cruiseFt: 35_000,
    ...overrides,
  });
}

function isInBox({ south, west, north, east }, { lat, lon }) {
  const isInLongitude = west < east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return lat >= south && lat <= north && isInLongitude;
}

const positions = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
  lon: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100),
});

describe('createWindRequest', () => {
  it('requests every level at 3-hour steps for an Atlantic crossing', () => {
    expect(createRequest([KJFK, EGLL])).toEqual({
      south: 25,
      west: -85,
      north: 70,
      east: 10,
      minLevel: 0,
      maxLevel: 7,
      from: '2027-01-08T21:00:00.000Z',
      stepHours: 3,
      timeCount: 5,
    });
  });

  it('gives nearby airports and departure times the same request', () => {
    const newark = { lat: 40.69, lon: -74.17 };
    const departAt = new Date('2027-01-08T22:40:00Z');
    expect(createRequest([newark, EGLL], { departAt })).toEqual(createRequest([KJFK, EGLL]));
  });

  it.each([
    { lat: 27, lon: 180 },
    { lat: 61, lon: -175 },
  ])('covers a Pacific track through %o', (point) => {
    expect(isInBox(createRequest([KLAX, RJAA]), point)).toBe(true);
  });

  it('covers every longitude for a route past the pole', () => {
    expect(createRequest([KJFK, WSSS])).toMatchObject({ west: -180, east: 180, north: 90 });
  });

  it('stays under 5 kB for a short low flight', () => {
    const points = [
      { lat: 39.86, lon: -104.67 },
      { lat: 38.81, lon: -104.7 },
    ];
    const request = createRequest(points, { aircraft: getAircraft('C172'), cruiseFt: 9_500 });
    expect(countWindRequestBytes(request)).toBeLessThan(5_000);
  });

  it('is a valid request of at most 1 MB for any flight', () => {
    const flights = fc.record({
      aircraft: fc.constantFrom(...AIRCRAFT_TYPES),
      cruiseFt: fc.integer({ min: 1_000, max: 60_000 }),
    });
    fc.assert(
      fc.property(
        fc.array(positions, { minLength: 2, maxLength: 5 }),
        flights,
        (points, flight) => {
          expect(windRequestSchema.safeParse(createRequest(points, flight)).error).toBeUndefined();
        },
      ),
    );
  });

  it('contains the whole great circle', () => {
    fc.assert(
      fc.property(positions, positions, fc.nat(100), (from, to, percent) => {
        const point = interpolatePosition(from, to, percent / 100);
        expect(isInBox(createRequest([from, to]), point)).toBe(true);
      }),
    );
  });
});
