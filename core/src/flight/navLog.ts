import { sumFuelKg } from '../fuel/index.ts';
import { computeDistanceNm, computeMagneticCourseDeg } from '../geo/index.ts';
import { sumDurationMin, type FlownSegment } from '../profile/index.ts';
import type { RoutePoint } from '../route/index.ts';
import type { Flight } from './flight.ts';

export interface NavLogLeg {
  magneticCourseDeg: number;
  distanceNm: number;
  durationMin: number;
}

export interface NavLogEntry {
  point: RoutePoint;
  /** The leg that ends at `point`; null at the departure airport. */
  leg: NavLogLeg | null;
  elapsedMin: number;
  fuelRemainingKg: number;
}

/** One entry for each waypoint, the airports included. */
export function computeNavLog({ waypoints, profile, trip, fuel }: Flight): NavLogEntry[] {
  const segmentsByLeg = waypoints.map((): FlownSegment[] => []);
  for (const segment of profile.segments) segmentsByLeg[segment.legIndex]?.push(segment);

  let elapsedMin = 0;
  let fuelRemainingKg = fuel.totalKg - fuel.taxiKg;
  return waypoints.map((point, index) => {
    const previous = waypoints[index - 1];
    if (!previous) return { point, leg: null, elapsedMin, fuelRemainingKg };
    const segments = segmentsByLeg[index - 1] ?? [];
    const leg = {
      magneticCourseDeg: computeMagneticCourseDeg(previous, point),
      distanceNm: computeDistanceNm(previous, point),
      durationMin: sumDurationMin(segments),
    };
    elapsedMin += leg.durationMin;
    fuelRemainingKg -= sumFuelKg(segments, trip.burnsKgh);
    return { point, leg, elapsedMin, fuelRemainingKg };
  });
}
