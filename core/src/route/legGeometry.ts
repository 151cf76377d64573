import {
  computeDistanceNm,
  computeTrueCourseDeg,
  interpolatePosition,
  RADIANS_PER_DEGREE,
  type Position,
} from '../geo/index.ts';

/** The positions that divide the great circle into `partCount` equal parts, without its ends. */
export function divideGreatCircle(from: Position, to: Position, partCount: number): Position[] {
  return Array.from({ length: partCount - 1 }, (_, index) =>
    interpolatePosition(from, to, (index + 1) / partCount),
  );
}

/** The distance to the nearest point of a leg; accurate for a `point` near it. */
export function computeDistanceToLegNm(point: Position, from: Position, to: Position): number {
  const angleDeg = computeTrueCourseDeg(from, point) - computeTrueCourseDeg(from, to);
  const alongNm = computeDistanceNm(from, point) * Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const fraction = alongNm > 0 ? Math.min(1, alongNm / computeDistanceNm(from, to)) : 0;
  return computeDistanceNm(point, interpolatePosition(from, to, fraction));
}
