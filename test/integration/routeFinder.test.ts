import { setImmediate } from 'node:timers/promises';

import { AIRCRAFT_TYPES, getAircraft } from '@thirty-west/core/aircraft';
import { listLegs, sortByDistance } from '@thirty-west/core/geo';
import { OCEANIC_GATEWAYS } from '@thirty-west/core/navdata';
import {
  createDirectPoint,
  createRouteFinder,
  listCruiseAltitudesFt,
} from '@thirty-west/core/route';
import { describe, expect, test, vi } from 'vitest';

import { createNodeRouteFinder } from '../../dev/node/createNodeRouteFinder.ts';
import { openNavDatabase } from '../../dev/node/openNavDatabase.ts';
import { createLocalSearchThread } from '../../dev/search/createLocalSearchThread.ts';
import { computeDetourRatio, listDirectLegsNm } from '../support/routeMeasures.ts';

const navDatabase = openNavDatabase();
const routeFinder = createNodeRouteFinder(navDatabase);

async function createRequest(depIcao, destIcao, overrides = {}) {
  const [dep, dest] = await Promise.all([depIcao, destIcao].map(navDatabase.getAirport));
  return { dep, dest, rules: 'IFR', routeType: 'AIRWAY', cruiseFt: 35_000, ...overrides };
}

async function expectPublishedSegments(route) {
  const airwayLegs = listLegs(route).filter(([, to]) => to.via);
  expect(airwayLegs.length).toBeGreaterThan(0);
  for (const [from, to] of airwayLegs) {
    const segments = await navDatabase.findAirwaySegments(to.via);
    const identPairs = segments.map((segment) => [segment.from.ident, segment.to.ident].sort());
    expect(identPairs).toContainEqual([from.ident, to.ident].sort());
  }
}

describe('findRoute', () => {
  test('follows published segments from EGLL to LFPG', async () => {
    await expectPublishedSegments(
      await routeFinder.findRoute(await createRequest('EGLL', 'LFPG', { cruiseFt: 23_000 })),
    );
  });

  describe.each([
    ['IFR', 'AIRWAY'],
    ['IFR', 'DIRECT'],
    ['VFR', 'DIRECT'],
  ])('%s %s', (rules, routeType) => {
    test.each([
      ['across 180°', 'NZAA', 'NCRG'],
      ['past the north pole', 'ENSB', 'PABR'],
      ['from the south pole', 'NZSP', 'NZCH'],
    ])('stays near the great circle %s', async (_description, dep, dest) => {
      const route = await routeFinder.findRoute(
        await createRequest(dep, dest, { rules, routeType }),
      );
      expect(computeDetourRatio(route)).toBeLessThan(1.05);
      expect(Math.max(...listDirectLegsNm(route))).toBeLessThanOrEqual(700);
    });
  });

  test('an IFR direct route has only coordinate points between its airports', async () => {
    const route = await routeFinder.findRoute(
      await createRequest('KJFK', 'EGLL', { routeType: 'DIRECT' }),
    );
    expect(route.map(({ ident }) => ident).join(' ')).toMatch(/^KJFK( \d\dN0\d0W)+ EGLL$/);
  });

  describe.each(['IFR', 'VFR'])('a long %s search', (rules) => {
    test('reports progress that never decreases', async () => {
      const fractions = [];
      await routeFinder.findRoute(await createRequest('OMDB', 'KSFO', { rules }), {
        onProgress: (fraction) => fractions.push(fraction),
      });
      expect(fractions.length).toBeGreaterThan(1);
      expect([0, ...fractions, 1]).toEqual(
        [0, ...fractions, 1].sort((left, right) => left - right),
      );
    });

    test('stops when aborted', async () => {
      const controller = new AbortController();
      const onProgress = vi.fn(() => controller.abort());
      const search = routeFinder.findRoute(await createRequest('OMDB', 'KSFO', { rules }), {
        signal: controller.signal,
        onProgress,
      });
      await expect(search).rejects.toMatchObject({ name: 'AbortError' });
      expect(onProgress).toHaveBeenCalledTimes(1);
    });
  });

  test('sends the graph to the thread once for concurrent searches', async () => {
    const searchThread = createLocalSearchThread(setImmediate);
    const loadGraph = vi.spyOn(searchThread, 'loadGraph');
    const { findRoute } = createRouteFinder({ navDatabase, searchThread });
    const request = await createRequest('EGLL', 'LFPG');
    await Promise.all([findRoute(request), findRoute(request)]);
    expect(loadGraph).toHaveBeenCalledTimes(1);
  });

  test('loads the graph again after a failed load', async () => {
    const loadRouteGraph = vi
      .fn(navDatabase.loadRouteGraph)
      .mockRejectedValueOnce(new Error('disk I/O error'));
    const { findRoute } = createNodeRouteFinder({ ...navDatabase, loadRouteGraph });
    const request = await createRequest('EGLL', 'LFPG');
    await expect(findRoute(request)).rejects.toThrow('disk I/O error');
    expect(await findRoute(request)).toEqual(await routeFinder.findRoute(request));
  });
});

describe.each(['OUTBOUND', 'INBOUND'])('findConnections %s', async (direction) => {
  const airport = await navDatabase.getAirport('EGLL');
  const points = sortByDistance(OCEANIC_GATEWAYS, airport)
    .slice(0, 100)
    .map((gateway) => createDirectPoint({ ...gateway, kind: 'FIX' }));
  const request = { airport, points, direction, cruiseFt: 35_000 };

  test('returns one route for each point, in flying order', async () => {
    const routes = await routeFinder.findConnections(request);
    const expectedEnds = points.map(({ ident }) =>
      direction === 'OUTBOUND' ? ['EGLL', ident] : [ident, 'EGLL'],
    );
    expect(routes.map((route) => [route[0].ident, route.at(-1).ident])).toEqual(expectedEnds);
  });

  test('follows published segments all the way to a gateway on an airway', async () => {
    const [route] = await routeFinder.findConnections({
      ...request,
      points: points.filter(({ ident }) => ident === 'MALOT'),
    });
    expect(listDirectLegsNm(route)).toHaveLength(1);
    await expectPublishedSegments(route);
  });

  test('returns no routes for no points', async () => {
    expect(await routeFinder.findConnections({ ...request, points: [] })).toEqual([]);
  });
});

describe('computeDefaultCruiseFt', () => {
  const airliner = { ...getAircraft('A320'), typicalCruiseFt: 35_000 };
  const lightAircraft = { ...getAircraft('C172'), typicalCruiseFt: 6500, ceilingFt: 14_000 };

  test.each([
    ['the usual level eastbound', 'KLAX', 'KJFK', airliner, 'IFR', 35_000],
    ['the next lower level westbound', 'KJFK', 'KLAX', airliner, 'IFR', 34_000],
    ['a lower level on a short route', 'EGLL', 'EGKK', airliner, 'IFR', 3000],
    ['500 ft more under VFR', 'EHAM', 'EDDH', lightAircraft, 'VFR', 5500],
    ['2,000 ft above both airports', 'KDEN', 'KCFO', lightAircraft, 'IFR', 9000],
    ['the airway minima over the Alps', 'LSZH', 'LIMC', lightAircraft, 'VFR', 13_500],
    ['no more than the ceiling over the Rockies', 'KDEN', 'KGJT', lightAircraft, 'VFR', 12_500],
    ['no account of airspace floors over lowlands', 'UUEE', 'ULLI', lightAircraft, 'VFR', 6500],
  ])('takes %s', async (_description, dep, dest, aircraft, rules, expectedFt) => {
    expect(
      await routeFinder.computeDefaultCruiseFt(await createRequest(dep, dest, { aircraft, rules })),
    ).toBe(expectedFt);
  });

  test('takes the ceiling when the last semicircular level is below the airport', async () => {
    const request = await createRequest('SLLP', 'SPJL', { aircraft: lightAircraft, rules: 'VFR' });
    expect(await routeFinder.computeDefaultCruiseFt(request)).toBe(14_000);
  });

  test.each(['IFR', 'VFR'])('is a legal %s altitude for every aircraft', async (rules) => {
    for (const aircraft of AIRCRAFT_TYPES) {
      const request = await createRequest('KAPA', 'KBJC', { aircraft, rules });
      expect(listCruiseAltitudesFt(request)).toContain(
        await routeFinder.computeDefaultCruiseFt(request),
      );
    }
  });
});
