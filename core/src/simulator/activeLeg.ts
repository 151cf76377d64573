import {
  computeAngleBetweenDeg,
  computeDistanceNm,
  computeTrueCourseDeg,
  EARTH_RADIUS_NM,
  offsetPosition,
  RADIANS_PER_DEGREE,
  type Position,
} from '../geo/index.ts';
import type { AircraftState } from './sample.ts';

/** Added to the distance from a leg for flying against it; separates legs that overlap. */
const OPPOSITE_HEADING_PENALTY_NM = 2;
/** Within this distance the aircraft is flying a leg. */
const ON_LEG_NM = 3;
/** Circuits, holds and go-arounds stay within this distance of the active leg. */
const MANOEUVRING_RANGE_NM = 20;

export interface Leg {
  from: Position;
  to: Position;
  lengthNm: number;
  /** The initial great-circle course. */
  trueCourseDeg: number;
}

interface LegOffset {
  /** Negative before the leg's start, and above `lengthNm` past its end. */
  alongTrackNm: number;
  /** To the nearest point of the leg. */
  distanceNm: number;
  /** `distanceNm` plus the heading penalty. */
  costNm: number;
}

function computeLegOffset(leg: Leg, aircraft: AircraftState): LegOffset {
  const arc = computeDistanceNm(leg.from, aircraft) / EARTH_RADIUS_NM;
  const angle = (computeTrueCourseDeg(leg.from, aircraft) - leg.trueCourseDeg) * RADIANS_PER_DEGREE;
  const alongTrackNm = Math.atan2(Math.sin(arc) * Math.cos(angle), Math.cos(arc)) * EARTH_RADIUS_NM;

  const nearestAlongNm = Math.min(Math.max(alongTrackNm, 0), leg.lengthNm);
  const nearestPoint = offsetPosition(leg.from, leg.trueCourseDeg, nearestAlongNm);
  const distanceNm = computeDistanceNm(nearestPoint, aircraft);

  const headingErrorDeg = computeAngleBetweenDeg(aircraft.hdgDeg, leg.trueCourseDeg);
  const costNm = distanceNm + (OPPOSITE_HEADING_PENALTY_NM * headingErrorDeg) / 180;
  return { alongTrackNm, distanceNm, costNm };
}

function findNearestLegIndex(legs: readonly Leg[], aircraft: AircraftState): number {
  const costsNm = legs.map((leg) => computeLegOffset(leg, aircraft).costNm);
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
  const { alongTrackNm, costNm } = computeLegOffset(leg, aircraft);
  if (alongTrackNm >= leg.lengthNm) return true;
  return alongTrackNm > leg.lengthNm / 2 && computeLegOffset(nextLeg, aircraft).costNm < costNm;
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
  const getOffset = (index: number): LegOffset => computeLegOffset(legs[index] as Leg, aircraft);

  const activeIndex = skipCompletedLegs(legs, previousIndex, aircraft);
  const { distanceNm } = getOffset(activeIndex);
  if (distanceNm <= ON_LEG_NM) return activeIndex;

  const nearestIndex = findNearestLegIndex(legs, aircraft);
  const nearestCostNm = getOffset(nearestIndex).costNm;
  const hasJoinedNearestLeg =
    nearestIndex > activeIndex
      ? nearestCostNm < distanceNm / 2
      : nearestCostNm < OPPOSITE_HEADING_PENALTY_NM / 2 && distanceNm > MANOEUVRING_RANGE_NM;
  return hasJoinedNearestLeg ? nearestIndex : activeIndex;
}
