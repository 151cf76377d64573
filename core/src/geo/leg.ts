import { RADIANS_PER_DEGREE } from './angles.ts';
import {
  computeDistanceNm,
  computeTrueCourseDeg,
  EARTH_RADIUS_NM,
  offsetPosition,
} from './greatCircle.ts';
import type { Position } from './position.ts';

export interface Leg {
  from: Position;
  to: Position;
  lengthNm: number;
  /** The initial great-circle course. */
  trueCourseDeg: number;
}

export interface LegOffset {
  /** Negative before the leg's start, and above `lengthNm` past its end. */
  alongTrackNm: number;
  /** To the nearest point of the leg. */
  distanceNm: number;
}

export function createLeg(from: Position, to: Position): Leg {
  return {
    from,
    to,
    lengthNm: computeDistanceNm(from, to),
    trueCourseDeg: computeTrueCourseDeg(from, to),
  };
}

export function computeLegOffset(
  { from, lengthNm, trueCourseDeg }: Leg,
  position: Position,
): LegOffset {
  const arc = computeDistanceNm(from, position) / EARTH_RADIUS_NM;
  const angle = (computeTrueCourseDeg(from, position) - trueCourseDeg) * RADIANS_PER_DEGREE;
  const alongTrackNm = Math.atan2(Math.sin(arc) * Math.cos(angle), Math.cos(arc)) * EARTH_RADIUS_NM;
  const nearestAlongNm = Math.min(Math.max(alongTrackNm, 0), lengthNm);
  const nearestPoint = offsetPosition(from, trueCourseDeg, nearestAlongNm);
  return { alongTrackNm, distanceNm: computeDistanceNm(nearestPoint, position) };
}
