import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  computeDistanceNm,
  computeMagneticVariationDeg,
  computeTrueCourseDeg,
  interpolatePosition,
} from './index.ts';

const KJFK = { lat: 40.6398, lon: -73.7789 };
const EGLL = { lat: 51.4706, lon: -0.4619 };
const positionArbitrary = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
  lon: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100),
});

describe('computeDistanceNm', () => {
  it('measures KJFK to EGLL', () => {
    expect(computeDistanceNm(KJFK, EGLL)).toBeCloseTo(2991, 0);
  });

  it('takes the short way across the antimeridian', () => {
    expect(computeDistanceNm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(60, 0);
  });
});

describe('computeTrueCourseDeg', () => {
  it('returns the initial course from KJFK to EGLL', () => {
    expect(computeTrueCourseDeg(KJFK, EGLL)).toBeCloseTo(51.4, 1);
  });
});

describe('interpolatePosition', () => {
  it('divides the distance in the given proportion', () => {
    fc.assert(
      fc.property(positionArbitrary, positionArbitrary, (from, to) => {
        const position = interpolatePosition(from, to, 0.25);
        const distanceNm = computeDistanceNm(from, to);
        expect(computeDistanceNm(from, position)).toBeCloseTo(distanceNm * 0.25, 2);
        expect(computeDistanceNm(position, to)).toBeCloseTo(distanceNm * 0.75, 2);
      }),
    );
  });
});

describe('computeMagneticVariationDeg', () => {
  it('is about 12.5° west at KJFK', () => {
    expect(computeMagneticVariationDeg(KJFK)).toBeCloseTo(-12.5, 0);
  });
});
