import {
  computeAngleBetweenDeg,
  normalizeCourse,
  normalizeLongitude,
  RADIANS_PER_DEGREE,
} from './angles.ts';
import type { Position } from './position.ts';

export const EARTH_RADIUS_NM = 3440.065;
/** Along a great circle, to within 0.1%. */
export const NM_PER_DEGREE = 60;

export function computeDistanceNm(from: Position, to: Position): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosLats = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat ** 2 + cosLats * sinHalfLon ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The length of each leg; element `i` is the leg from `points[i]` to `points[i + 1]`. */
export function computeLegDistancesNm(points: readonly Position[]): number[] {
  return listLegs(points).map(([from, to]) => computeDistanceNm(from, to));
}

export function computePathDistanceNm(points: readonly Position[]): number {
  return computeLegDistancesNm(points).reduce((sum, legNm) => sum + legNm, 0);
}

/** Consecutive pairs of `points`. */
export function listLegs<Point>(points: readonly Point[]): [from: Point, to: Point][] {
  return points.slice(1).map((to, index) => [points[index] as Point, to]);
}

/** The initial great-circle course. */
export function computeTrueCourseDeg(from: Position, to: Position): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return normalizeCourse(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** The position `distanceNm` along the great circle that leaves `from` on `trueCourseDeg`. */
export function offsetPosition(
  from: Position,
  trueCourseDeg: number,
  distanceNm: number,
): Position {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const course = trueCourseDeg * RADIANS_PER_DEGREE;
  const arc = distanceNm / EARTH_RADIUS_NM;
  const northward = Math.sin(arc) * Math.cos(course);
  // A unit vector in a frame whose x axis lies on the meridian of `from`; stable at the poles.
  const x = Math.cos(fromLat) * Math.cos(arc) - Math.sin(fromLat) * northward;
  const y = Math.sin(arc) * Math.sin(course);
  const z = Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * northward;
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: normalizeLongitude(from.lon + Math.atan2(y, x) / RADIANS_PER_DEGREE),
  };
}

/** The position at `fraction` (0 to 1) of the great circle between `from` and `to`. */
export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  const distanceNm = computeDistanceNm(from, to) * fraction;
  return offsetPosition(from, computeTrueCourseDeg(from, to), distanceNm);
}

/** The positions that divide the great circle into `partCount` equal parts, without its ends. */
export function divideGreatCircle(from: Position, to: Position, partCount: number): Position[] {
  return Array.from({ length: partCount - 1 }, (_, index) =>
    interpolatePosition(from, to, (index + 1) / partCount),
  );
}

/** The point at which the great circle from `from` to `to` meets the meridian `lon`, if it does. */
export function intersectMeridian(from: Position, to: Position, lon: number): Position | null {
  const spanRad = normalizeLongitude(to.lon - from.lon) * RADIANS_PER_DEGREE;
  const offsetRad = normalizeLongitude(lon - from.lon) * RADIANS_PER_DEGREE;
  const fraction = offsetRad / spanRad;
  if (spanRad === 0 || fraction < 0 || fraction > 1) return null;

  const fromTerm = Math.tan(from.lat * RADIANS_PER_DEGREE) * Math.sin(spanRad - offsetRad);
  const toTerm = Math.tan(to.lat * RADIANS_PER_DEGREE) * Math.sin(offsetRad);
  return { lat: Math.atan((fromTerm + toTerm) / Math.sin(spanRad)) / RADIANS_PER_DEGREE, lon };
}

/** The change of course at `point` on the way from `previous` to `next`, 0 to 180. */
export function computeTurnDeg(previous: Position, point: Position, next: Position): number {
  const inboundCourseDeg = computeTrueCourseDeg(point, previous) + 180;
  return computeAngleBetweenDeg(inboundCourseDeg, computeTrueCourseDeg(point, next));
}
