import {
  computeDistanceNm,
  computeTrueCourseDeg,
  RADIANS_PER_DEGREE,
  type Position,
} from '@thirty-west/core/geo';
import { METRES_PER_NM } from '@thirty-west/core/units';

/** Metres east and south on the ground, or points right and down on the page. */
export interface Point {
  x: number;
  y: number;
}

export type Segment = [start: Point, end: Point];

export interface Rectangle extends Point {
  width: number;
  height: number;
}

/** Distances from a segment's start: towards its end, and to the right of that direction. */
export interface SegmentOffset {
  along: number;
  across: number;
}

/** Azimuthal equidistant, which also holds at the poles and across the antimeridian. */
export function projectPosition(origin: Position, position: Position): Point {
  const distanceM = computeDistanceNm(origin, position) * METRES_PER_NM;
  const course = computeTrueCourseDeg(origin, position) * RADIANS_PER_DEGREE;
  return { x: distanceM * Math.sin(course), y: -distanceM * Math.cos(course) };
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Clockwise from the x axis. */
export function measureAngleDeg([start, end]: Segment): number {
  return Math.atan2(end.y - start.y, end.x - start.x) / RADIANS_PER_DEGREE;
}

/** The angle between two undirected lines, from 0 to 90. */
export function measureSkewDeg(firstAngleDeg: number, secondAngleDeg: number): number {
  const differenceDeg = Math.abs(firstAngleDeg - secondAngleDeg) % 180;
  return Math.min(differenceDeg, 180 - differenceDeg);
}

function computeUnitVector([start, end]: Segment): Point {
  const length = measureDistance(start, end);
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

export function measureOffset(segment: Segment, point: Point): SegmentOffset {
  const unit = computeUnitVector(segment);
  const [dx, dy] = [point.x - segment[0].x, point.y - segment[0].y];
  return { along: dx * unit.x + dy * unit.y, across: dy * unit.x - dx * unit.y };
}

/** The inverse of `measureOffset`. */
export function applyOffset(segment: Segment, along: number, across = 0): Point {
  const unit = computeUnitVector(segment);
  return {
    x: segment[0].x + along * unit.x - across * unit.y,
    y: segment[0].y + along * unit.y + across * unit.x,
  };
}

export function computeBounds(points: Point[]): Rectangle {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function computeCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}
