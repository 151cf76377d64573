import { readFileSync } from 'node:fs';

import { getAircraft } from '@thirty-west/core/aircraft';
import { computeFlight } from '@thirty-west/core/flight';
import { offsetPosition } from '@thirty-west/core/geo';
import { DEFAULT_SETTINGS } from '@thirty-west/core/settings';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';

import { computePercentile } from '../../bench/support/measure.ts';
import { createNodeRouteFinder } from '../../dev/node/createNodeRouteFinder.ts';
import { openNavDatabase } from '../../dev/node/openNavDatabase.ts';
import { createAirport, createFlightPlan } from '../support/planFixtures.ts';
import { resolveSamplePath } from './samplePath.ts';

const routeFinder = createNodeRouteFinder(openNavDatabase());
const references = parse(readFileSync(resolveSamplePath('fuel-reference.csv')), {
  columns: true,
  cast: true,
})
  .map((row) => ({ ...row, aircraft: getAircraft(row.icao) }))
  .filter(({ aircraft, distanceNm }) => distanceNm <= aircraft.maxRangeNm);

/** Flies the reference distance at the app's default altitude, between airports at sea level. */
async function computeErrorPct({ aircraft, distanceNm, tripFuelKg }) {
  const dep = createAirport('AAAA', { lon: 150 });
  const dest = createAirport('BBBB', offsetPosition(dep, 90, distanceNm));
  const cruiseFt = await routeFinder.computeDefaultCruiseFt({ dep, dest, aircraft, rules: 'IFR' });
  const { fuel } = computeFlight(
    createFlightPlan({ dep, dest, aircraft, cruiseFt }),
    DEFAULT_SETTINGS,
  );
  return Math.abs(fuel.tripKg / tripFuelKg - 1) * 100;
}

describe('trip fuel against the EMEP/EEA guidebook', () => {
  it.each([
    {
      name: 'airliners from 500 nm',
      category: 'airliner',
      minNm: 500,
      maxNm: Infinity,
      maxMedianPct: 12,
      maxP90Pct: 20,
    },
    {
      name: 'airliners under 500 nm',
      category: 'airliner',
      minNm: 0,
      maxNm: 500,
      maxMedianPct: 20,
      maxP90Pct: 35,
    },
    {
      name: 'turboprops',
      category: 'turboprop',
      minNm: 0,
      maxNm: Infinity,
      maxMedianPct: 25,
      maxP90Pct: Infinity,
    },
  ])(
    'is within the targets for $name',
    async ({ name, category, minNm, maxNm, maxMedianPct, maxP90Pct }) => {
      const rows = references.filter(
        ({ aircraft, distanceNm }) =>
          aircraft.category === category && distanceNm >= minNm && distanceNm < maxNm,
      );
      const errorsPct = await Promise.all(rows.map(computeErrorPct));
      const [medianPct, p90Pct] = [0.5, 0.9].map((fraction) =>
        computePercentile(errorsPct, fraction),
      );
      console.log(
        `${name}: ${rows.length} points, median ${medianPct.toFixed(1)}%, 90th percentile ${p90Pct.toFixed(1)}%`,
      );
      expect(medianPct).toBeLessThanOrEqual(maxMedianPct);
      expect(p90Pct).toBeLessThanOrEqual(maxP90Pct);
    },
  );
});
