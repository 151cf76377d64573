import {
  computeAngleBetweenDeg,
  computeDistanceNm,
  computeTrueCourseDeg,
  type Position,
} from '../geo/index.ts';
import type { SimSample } from './sample.ts';
import { isTeleport } from './teleport.ts';

/** Several times what the longest airline flight needs; only hours of circling reach it. */
export const MAX_TRAIL_POINT_COUNT = 2000;

/** A shorter movement is jitter of a parked aircraft, and has no usable course. */
const MIN_POINT_SPACING_NM = 0.01;
const MAX_POINT_SPACING_NM = 25;
const MIN_TURN_DEG = 3;

export interface Trail {
  /** The path flown, oldest first. A teleport starts a new segment. */
  segments: Position[][];
  lastSample: SimSample;
}

/** True when a straight line from `previous` to `next` also represents `point`. */
function isRedundantPoint(previous: Position, point: Position, next: Position): boolean {
  const inboundCourseDeg = computeTrueCourseDeg(point, previous) + 180;
  const turnDeg = computeAngleBetweenDeg(inboundCourseDeg, computeTrueCourseDeg(point, next));
  return turnDeg < MIN_TURN_DEG && computeDistanceNm(previous, next) < MAX_POINT_SPACING_NM;
}

function extendSegment(segment: Position[], position: Position): Position[] {
  const lastPoint = segment.at(-1);
  if (!lastPoint) return [position];
  if (computeDistanceNm(lastPoint, position) < MIN_POINT_SPACING_NM) return segment;

  const previousPoint = segment.at(-2);
  const replacesLastPoint = previousPoint && isRedundantPoint(previousPoint, lastPoint, position);
  return (replacesLastPoint ? segment.slice(0, -1) : segment).concat(position);
}

function limitPointCount(segments: Position[][]): Position[][] {
  const pointCount = segments.reduce((sum, segment) => sum + segment.length, 0);
  if (pointCount <= MAX_TRAIL_POINT_COUNT) return segments;
  const [oldestSegment = [], ...newerSegments] = segments;
  return oldestSegment.length > 2 ? [oldestSegment.slice(1), ...newerSegments] : newerSegments;
}

/** Keeps the points at which the aircraft turned, up to `MAX_TRAIL_POINT_COUNT`. */
export function extendTrail(trail: Trail | null, sample: SimSample): Trail {
  const position = { lat: sample.lat, lon: sample.lon };
  if (!trail) return { segments: [[position]], lastSample: sample };

  const segments = isTeleport(trail.lastSample, sample)
    ? [...trail.segments.filter((segment) => segment.length > 1), [position]]
    : [...trail.segments.slice(0, -1), extendSegment(trail.segments.at(-1) ?? [], position)];
  return { segments: limitPointCount(segments), lastSample: sample };
}
