import {
  computeAngleBetweenDeg,
  computeDistanceNm,
  computeLegOffset,
  type Leg,
  type LegOffset,
} from '../geo/index.ts';
import type { AircraftState } from './sample.ts';

/** Added to the distance from a leg for flying against it; separates legs that overlap. */
const OPPOSITE_HEADING_PENALTY_NM = 2;
/** Within this distance the aircraft is flying a leg. */
const ON_LEG_NM = 3;
/** Circuits, holds and go-arounds stay within this distance of the active leg. */
const MANOEUVRING_RANGE_NM = 20;

interface LegFit extends LegOffset {
  /** `distanceNm` plus the heading penalty. */
  costNm: number;
}

function computeLegFit(leg: Leg, aircraft: AircraftState): LegFit {
  const { alongTrackNm, distanceNm } = computeLegOffset(leg, aircraft);
  const headingErrorDeg = computeAngleBetweenDeg(aircraft.hdgDeg, leg.trueCourseDeg);
  const costNm = distanceNm + (OPPOSITE_HEADING_PENALTY_NM * headingErrorDeg) / 180;
  return { alongTrackNm, distanceNm, costNm };
}

function findNearestLegIndex(legs: readonly Leg[], aircraft: AircraftState): number {
  const costsNm = legs.map((leg) => computeLegFit(leg, aircraft).costNm);
  return costsNm.indexOf(Math.min(...costsNm));
}

/** For the first sample, or the first after a teleport. */
export function selectInitialLegIndex(legs: readonly Leg[], aircraft: AircraftState): number {
  // The heading at a gate or on a runway says nothing about the leg.
  const isAtDeparture = legs[0] && computeDistanceNm(legs[0].from, aircraft) <= ON_LEG_NM;
  return isAtDeparture ? 0 : findNearestLegIndex(legs, aircraft);
}

/** A waypoint is passed abeam, or earlier when the aircraft cuts the corner onto the next leg. */
function hasCompletedLeg(leg: Leg, nextLeg: Leg, aircraft: AircraftState): boolean {
  const { alongTrackNm, costNm } = computeLegFit(leg, aircraft);
  if (alongTrackNm >= leg.lengthNm) return true;
  return alongTrackNm > leg.lengthNm / 2 && computeLegFit(nextLeg, aircraft).costNm < costNm;
}

function skipCompletedLegs(
  legs: readonly Leg[],
  legIndex: number,
  aircraft: AircraftState,
): number {
  const [leg, nextLeg] = [legs[legIndex], legs[legIndex + 1]];
  const isCompleted = leg && nextLeg && hasCompletedLeg(leg, nextLeg, aircraft);
  return isCompleted ? skipCompletedLegs(legs, legIndex + 1, aircraft) : legIndex;
}

/**
 * Legs are flown in order. An aircraft that has left the active leg takes a later one that is
 * clearly nearer (a shortcut), and an earlier one only when flying it beyond manoeuvring range.
 */
export function selectActiveLegIndex(
  legs: readonly Leg[],
  previousIndex: number,
  aircraft: AircraftState,
): number {
  const getFit = (index: number): LegFit => computeLegFit(legs[index] as Leg, aircraft);

  const activeIndex = skipCompletedLegs(legs, previousIndex, aircraft);
  const { distanceNm } = getFit(activeIndex);
  if (distanceNm <= ON_LEG_NM) return activeIndex;

  const nearestIndex = findNearestLegIndex(legs, aircraft);
  const nearestCostNm = getFit(nearestIndex).costNm;
  const hasJoinedNearestLeg =
    nearestIndex > activeIndex
      ? nearestCostNm < distanceNm / 2
      : nearestCostNm < OPPOSITE_HEADING_PENALTY_NM / 2 && distanceNm > MANOEUVRING_RANGE_NM;
  return hasJoinedNearestLeg ? nearestIndex : activeIndex;
}
