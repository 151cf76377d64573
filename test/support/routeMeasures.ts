import {
  computeDistanceNm,
  computePathDistanceNm,
  computeTrueCourseDeg,
  listLegs,
  normalizeLongitude,
  type BoundingBox,
  type Position,
} from '@thirty-west/core/geo';
import type { AirportSummary } from '@thirty-west/core/navdata';
import type { RouteFinder, RoutePoint } from '@thirty-west/core/route';
import fc from 'fast-check';

export const WORLD: BoundingBox = { south: -90, north: 90, west: -180, east: 180 };
export const EUROPE: BoundingBox = { south: 37, north: 71, west: -10, east: 30 };
export const CONTIGUOUS_US: BoundingBox = { south: 25, north: 49, west: -125, east: -67 };

interface PairOptions {
  pairCount: number;
  seed: number;
  minDistanceNm?: number;
  maxDistanceNm?: number;
}

/** Uniformly random pairs of different airports. */
export function sampleAirportPairs(
  airports: AirportSummary[],
  { pairCount, seed, minDistanceNm = 0, maxDistanceNm = Infinity }: PairOptions,
): { dep: AirportSummary; dest: AirportSummary }[] {
  const airport = fc.noBias(fc.nat(airports.length - 1)).map((index) => airports[index]!);
  const pair = fc.record({ dep: airport, dest: airport }).filter(({ dep, dest }) => {
    const distanceNm = computeDistanceNm(dep, dest);
    return dep !== dest && distanceNm >= minDistanceNm && distanceNm <= maxDistanceNm;
  });
  return fc.sample(pair, { numRuns: pairCount, seed });
}

export async function findRoutesAtFl350(
  routeFinder: RouteFinder,
  pairs: { dep: AirportSummary; dest: AirportSummary }[],
): Promise<RoutePoint[][]> {
  const routes: RoutePoint[][] = [];
  for (const pair of pairs) {
    routes.push(
      await routeFinder.findRoute({ ...pair, rules: 'IFR', routeType: 'AIRWAY', cruiseFt: 35_000 }),
    );
  }
  return routes;
}

/** The route's length divided by the great circle between its ends. */
export function computeDetourRatio(route: Position[]): number {
  return computePathDistanceNm(route) / computeDistanceNm(route[0]!, route.at(-1)!);
}

export function listDirectLegsNm(route: RoutePoint[]): number[] {
  return listLegs(route)
    .filter(([, to]) => to.via === null)
    .map(([from, to]) => computeDistanceNm(from, to));
}

export function computeAirwayShare(routes: RoutePoint[][]): number {
  const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);
  return (
    1 - sumValues(routes.flatMap(listDirectLegsNm)) / sumValues(routes.map(computePathDistanceNm))
  );
}

/** The change of course at each waypoint, from 0° to 180°. */
export function listTurnsDeg(route: Position[]): number[] {
  return listLegs(listLegs(route)).map(([[previous, point], [, next]]) => {
    const inboundCourseDeg = computeTrueCourseDeg(point, previous) + 180;
    return Math.abs(normalizeLongitude(computeTrueCourseDeg(point, next) - inboundCourseDeg));
  });
}
