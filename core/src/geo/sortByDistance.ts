import { computeDistanceNm } from './greatCircle.ts';
import type { Position } from './position.ts';

/** A copy of `points`, the nearest to `origin` first. */
export function sortByDistance<Point extends Position>(
  points: readonly Point[],
  origin: Position,
): Point[] {
  return points
    .map((point) => ({ point, distanceNm: computeDistanceNm(origin, point) }))
    .sort((left, right) => left.distanceNm - right.distanceNm)
    .map(({ point }) => point);
}
