import { computeDistanceNm, computeTurnDeg, type Position } from '../geo/index.ts';
import type { SimSample } from './sample.ts';
import { isTeleport } from './teleport.ts';

/** Several times what the longest airline flight needs; only hours of circling reach it. */
export const MAX_SEGMENT_COUNT = 128;
/** A full segment never changes again, so the map need not project it again. */
export const MAX_SEGMENT_POINT_COUNT = 16;

/** A shorter movement is jitter of a parked aircraft, and has no usable course. */
const MIN_POINT_SPACING_NM = 0.01;
const MAX_POINT_SPACING_NM = 25;
const MIN_TURN_DEG = 3;

export interface Trail {
  /** The path flown, oldest first. Each segment starts where the last ended, except after a teleport. */
  segments: Position[][];
  lastSample: SimSample;
}

/** True when a straight line from `previous` to `next` also represents `point`. */
function isRedundantPoint(previous: Position, point: Position, next: Position): boolean {
  const turnDeg = computeTurnDeg(previous, point, next);
  return turnDeg < MIN_TURN_DEG && computeDistanceNm(previous, next) < MAX_POINT_SPACING_NM;
}

/** The segments that replace `segment`: itself extended, or itself and the start of the next. */
function extendSegment(segment: Position[], position: Position): Position[][] {
  const lastPoint = segment.at(-1) as Position;
  const previousPoint = segment.at(-2);
  if (computeDistanceNm(lastPoint, position) < MIN_POINT_SPACING_NM) return [segment];
  if (previousPoint && isRedundantPoint(previousPoint, lastPoint, position)) {
    return [[...segment.slice(0, -1), position]];
  }
  return segment.length < MAX_SEGMENT_POINT_COUNT
    ? [[...segment, position]]
    : [segment, [lastPoint, position]];
}

/** Keeps the points at which the aircraft turned, and drops the oldest segment past the limit. */
export function extendTrail(trail: Trail | null, sample: SimSample): Trail {
  const position = { lat: sample.lat, lon: sample.lon };
  if (!trail) return { segments: [[position]], lastSample: sample };

  const segments = isTeleport(trail.lastSample, sample)
    ? trail.segments.filter((segment) => segment.length > 1).concat([[position]])
    : trail.segments
        .slice(0, -1)
        .concat(extendSegment(trail.segments.at(-1) as Position[], position));
  return { segments: segments.slice(-MAX_SEGMENT_COUNT), lastSample: sample };
}
