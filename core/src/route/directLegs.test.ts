import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeDistanceNm, computeLegDistancesNm, computePathDistanceNm } from '../geo/index.ts';
import { splitLongDirectLegs } from './directLegs.ts';
import { createCoordinatePoint } from './routePoint.ts';

const createAngle = (limitDeg) =>
  fc.integer({ min: -limitDeg * 100, max: limitDeg * 100 }).map((value) => value / 100);
const point = fc.record({ lat: createAngle(90), lon: createAngle(180) }).map(createCoordinatePoint);
const newfoundland = createCoordinatePoint({ lat: 49, lon: -50 });
const ireland = createCoordinatePoint({ lat: 53, lon: -10 });

test('crosses the Atlantic by a whole degree of latitude at every tenth meridian', () => {
  const idents = splitLongDirectLegs([newfoundland, ireland]).map(({ ident }) => ident);
  expect(idents).toEqual(['49N050W', '51N040W', '53N030W', '53N020W', '53N010W']);
});

test('leaves a long airway leg whole', () => {
  const route = [newfoundland, { ...ireland, via: 'N1' }];
  expect(splitLongDirectLegs(route)).toEqual(route);
});

test('leaves no leg over 700 nm anywhere on the globe', () => {
  fc.assert(
    fc.property(point, point, (from, to) => {
      expect(
        Math.max(...computeLegDistancesNm(splitLongDirectLegs([from, to]))),
      ).toBeLessThanOrEqual(700);
    }),
    { numRuns: 2000 },
  );
});

test('adds at most 2% to the distance', () => {
  fc.assert(
    fc.property(point, point, (from, to) => {
      expect(computePathDistanceNm(splitLongDirectLegs([from, to]))).toBeLessThanOrEqual(
        1.02 * computeDistanceNm(from, to),
      );
    }),
    { numRuns: 2000 },
  );
});
