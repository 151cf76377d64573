import { computeLegDistancesNm } from '@thirty-west/core/geo';
import { routePointSchema } from '@thirty-west/core/route';
import { beforeAll, describe, expect, test } from 'vitest';

import { computePercentile } from '../../bench/support/measure.ts';
import { createNodeRouteFinder } from '../../dev/node/createNodeRouteFinder.ts';
import { openNavDatabase } from '../../dev/node/openNavDatabase.ts';
import {
  computeAirwayShare,
  computeDetourRatio,
  CONTIGUOUS_US,
  EUROPE,
  findRoutesAtFl350,
  listDirectLegsNm,
  listTurnsDeg,
  sampleAirportPairs,
  WORLD,
} from '../support/routeMeasures.ts';

const navDatabase = openNavDatabase();
const routeFinder = createNodeRouteFinder(navDatabase);
const allAirports = await navDatabase.listAirports(WORLD, ['LARGE', 'MEDIUM', 'SMALL']);

async function sampleLargeAirportPairs(box, options) {
  return sampleAirportPairs(await navDatabase.listAirports(box, ['LARGE']), {
    seed: 1,
    ...options,
  });
}

describe('IFR routes between 1,000 random pairs of airports', () => {
  const CRUISE_ALTITUDES_FT = [3000, 9000, 16_000, 24_000, 35_000, 41_000, 51_000];
  const flights = [];

  function listFailingFlights(isValid) {
    return flights
      .filter((flight) => !isValid(flight))
      .map(({ dep, dest, cruiseFt }) => `${dep.icao} ${dest.icao} ${cruiseFt}`);
  }

  beforeAll(async () => {
    for (const [index, pair] of sampleAirportPairs(allAirports, {
      pairCount: 1000,
      seed: 1,
    }).entries()) {
      const cruiseFt = CRUISE_ALTITUDES_FT[index % CRUISE_ALTITUDES_FT.length];
      const route = await routeFinder.findRoute({
        ...pair,
        rules: 'IFR',
        routeType: 'AIRWAY',
        cruiseFt,
      });
      flights.push({ ...pair, cruiseFt, route });
    }
  });

  test('all lead from the departure to the destination', () => {
    expect(flights).toHaveLength(1000);
    expect(
      listFailingFlights(
        ({ dep, dest, route }) => route[0].ident === dep.icao && route.at(-1).ident === dest.icao,
      ),
    ).toEqual([]);
  });

  test('hold only valid points', () => {
    const routeSchema = routePointSchema.array();
    expect(listFailingFlights(({ route }) => routeSchema.safeParse(route).success)).toEqual([]);
  });

  test('use only airways that are open at the cruise altitude', () => {
    const isOpen = ({ route, cruiseFt }) =>
      route.every(
        ({ via, band }) => !via || (band.minAltFt <= cruiseFt && cruiseFt <= band.maxAltFt),
      );
    expect(listFailingFlights(isOpen)).toEqual([]);
  });

  test('have direct legs of 1 to 700 nm', () => {
    expect(
      listFailingFlights(({ route }) =>
        listDirectLegsNm(route).every((legNm) => legNm >= 1 && legNm <= 700),
      ),
    ).toEqual([]);
  });

  test('never double back', () => {
    expect(
      listFailingFlights(({ route }) => listTurnsDeg(route).every((turnDeg) => turnDeg < 100)),
    ).toEqual([]);
  });

  test('pass no point twice', () => {
    const countPositions = (route) => new Set(route.map(({ lat, lon }) => `${lat} ${lon}`)).size;
    expect(listFailingFlights(({ route }) => countPositions(route) === route.length)).toEqual([]);
  });
});

describe('IFR routes between large airports at FL350', () => {
  test('stay close to the great circle', async () => {
    const pairs = await sampleLargeAirportPairs(WORLD, {
      pairCount: 200,
      minDistanceNm: 700,
      maxDistanceNm: 7500,
    });
    const ratios = (await findRoutesAtFl350(routeFinder, pairs)).map(computeDetourRatio);
    expect(computePercentile(ratios, 0.5)).toBeLessThanOrEqual(1.04);
    expect(computePercentile(ratios, 0.95)).toBeLessThanOrEqual(1.1);
  });

  test.each([
    ['Europe', EUROPE],
    ['the contiguous US', CONTIGUOUS_US],
  ])('are at least three quarters on airways within %s', async (_region, box) => {
    const routes = await findRoutesAtFl350(
      routeFinder,
      await sampleLargeAirportPairs(box, { pairCount: 100 }),
    );
    expect(computeAirwayShare(routes)).toBeGreaterThanOrEqual(0.75);
  });
});

describe('VFR routes', () => {
  function findVfrRoutes(pairs) {
    return Promise.all(
      pairs.map((pair) =>
        routeFinder.findRoute({ ...pair, rules: 'VFR', routeType: 'DIRECT', cruiseFt: 5500 }),
      ),
    );
  }

  test('are at most 5% longer than the great circle', async () => {
    const routes = await findVfrRoutes(
      sampleAirportPairs(allAirports, { pairCount: 100, seed: 1, maxDistanceNm: 600 }),
    );
    expect(Math.max(...routes.map(computeDetourRatio))).toBeLessThanOrEqual(1.05);
  });

  test('have a waypoint every 25 to 60 nm where navpoints are dense', async () => {
    const pairs = await sampleLargeAirportPairs(CONTIGUOUS_US, {
      pairCount: 30,
      minDistanceNm: 100,
      maxDistanceNm: 600,
    });
    const legsNm = (await findVfrRoutes(pairs)).flatMap(computeLegDistancesNm);
    expect(Math.min(...legsNm)).toBeGreaterThanOrEqual(25);
    expect(computePercentile(legsNm, 0.95)).toBeLessThanOrEqual(60);
  });
});
