import { interpolatePosition, normalizeLongitude, type Position } from '@thirty-west/core/geo';

/** Ends the bisection of a leg that crosses a pole, where longitude jumps by 180°. */
const MAX_BISECTION_DEPTH = 12;

function listIntermediatePositions(
  from: Position,
  to: Position,
  maxStepDeg: number,
  depth: number,
): Position[] {
  const isShort =
    Math.abs(to.lat - from.lat) <= maxStepDeg &&
    Math.abs(normalizeLongitude(to.lon - from.lon)) <= maxStepDeg;
  if (isShort || depth === MAX_BISECTION_DEPTH) return [];
  const middle = interpolatePosition(from, to, 0.5);
  return [
    ...listIntermediatePositions(from, middle, maxStepDeg, depth + 1),
    middle,
    ...listIntermediatePositions(middle, to, maxStepDeg, depth + 1),
  ];
}

/**
 * Adds positions along the great circle of each leg, until neighbours differ by at most
 * `maxStepDeg` in latitude and in longitude.
 */
export function sampleGreatCircles(points: readonly Position[], maxStepDeg = 1): Position[] {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    return previous ? [...listIntermediatePositions(previous, point, maxStepDeg, 0), point] : point;
  });
}
