import {
  computeDistanceNm,
  createLeg,
  listLegs,
  type Leg,
  type NamedPosition,
} from '../geo/index.ts';
import { MINUTES_PER_HOUR } from '../units/index.ts';
import { selectActiveLegIndex, selectInitialLegIndex } from './activeLeg.ts';
import { isFlying, type SimSample } from './sample.ts';
import { isTeleport } from './teleport.ts';

export interface TrackedLeg extends Leg {
  to: NamedPosition;
  /** Along the route from `to` to the destination. */
  distanceAfterNm: number;
}

export interface RouteProgress {
  sample: SimSample;
  legIndex: number;
  nextWaypoint: NamedPosition;
  nextWaypointDistanceNm: number;
  /** Direct to the next waypoint, then along the route. */
  remainingDistanceNm: number;
  /** At the present ground speed; null while parked or taxiing. */
  remainingMin: number | null;
}

/** Computed once per route, so that the cost of a sample does not depend on the route's length. */
export function createTrackedLegs(waypoints: readonly NamedPosition[]): TrackedLeg[] {
  const legs: TrackedLeg[] = [];
  let distanceAfterNm = 0;
  for (const [from, to] of listLegs(waypoints).reverse()) {
    const leg = createLeg(from, to);
    // A leg between two waypoints at one position has no course to fly.
    if (leg.lengthNm === 0) continue;
    legs.push({ ...leg, to, distanceAfterNm });
    distanceAfterNm += leg.lengthNm;
  }
  return legs.reverse();
}

/** `previous` is the last result for the same `legs`, or null. Returns null when `legs` is empty. */
export function computeRouteProgress(
  legs: readonly TrackedLeg[],
  previous: RouteProgress | null,
  sample: SimSample,
): RouteProgress | null {
  const legIndex =
    previous && !isTeleport(previous.sample, sample)
      ? selectActiveLegIndex(legs, previous.legIndex, sample)
      : selectInitialLegIndex(legs, sample);
  const leg = legs[legIndex];
  if (!leg) return null;

  const nextWaypointDistanceNm = computeDistanceNm(sample, leg.to);
  const remainingDistanceNm = nextWaypointDistanceNm + leg.distanceAfterNm;
  return {
    sample,
    legIndex,
    nextWaypoint: leg.to,
    nextWaypointDistanceNm,
    remainingDistanceNm,
    remainingMin: isFlying(sample) ? (remainingDistanceNm / sample.gsKt) * MINUTES_PER_HOUR : null,
  };
}
