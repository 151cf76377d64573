import {
  interpolatePosition,
  listLegs,
  normalizeLongitude,
  RADIANS_PER_DEGREE,
  type Position,
} from '@thirty-west/core/geo';

import { computeWorldSizePx } from './mercator';

/** Ends the bisection of a leg that crosses a pole, where longitude jumps by 180°. */
const MAX_BISECTION_DEPTH = 12;
const MAX_CHORD_ERROR_PX = 0.5;
const MAX_STEP_DEG = 3;

/** The longest step whose straight line still looks like the great circle at `zoom`. */
export function computeGreatCircleStepDeg(zoom: number): number {
  // A chord over an angle a lies at most radius × a² / 8 from its arc.
  const radiusPx = computeWorldSizePx(zoom) / (2 * Math.PI);
  return Math.min(
    MAX_STEP_DEG,
    Math.sqrt((8 * MAX_CHORD_ERROR_PX) / radiusPx) / RADIANS_PER_DEGREE,
  );
}

/** Positions from `from` to `to` that differ by at most `maxStepDeg` in latitude and longitude. */
export function sampleGreatCircle(
  from: Position,
  to: Position,
  maxStepDeg: number,
  depth = 0,
): Position[] {
  const isShort =
    Math.abs(to.lat - from.lat) <= maxStepDeg &&
    Math.abs(normalizeLongitude(to.lon - from.lon)) <= maxStepDeg;
  if (isShort || depth === MAX_BISECTION_DEPTH) return [from, to];
  const middle = interpolatePosition(from, to, 0.5);
  return sampleGreatCircle(from, middle, maxStepDeg, depth + 1).concat(
    sampleGreatCircle(middle, to, maxStepDeg, depth + 1).slice(1),
  );
}

/** One path along the great circles that join `points`. */
export function sampleGreatCircles(points: readonly Position[], maxStepDeg = 1): Position[] {
  return [
    ...points.slice(0, 1),
    ...listLegs(points).flatMap(([from, to]) => sampleGreatCircle(from, to, maxStepDeg).slice(1)),
  ];
}
