import { normalizeCourse, normalizeLongitude, RADIANS_PER_DEGREE } from './angles.ts';
import { NM_PER_DEGREE } from './greatCircle.ts';
import type { Position } from './position.ts';

/** A box that spans the antimeridian has `west` greater than `east`. */
export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function computeBoxWidthDeg({ west, east }: BoundingBox): number {
  return west <= east ? east - west : east - west + 360;
}

export function expandBox(
  box: BoundingBox,
  latMarginDeg: number,
  lonMarginDeg: number,
): BoundingBox {
  const spansAllLongitudes = computeBoxWidthDeg(box) + 2 * lonMarginDeg >= 360;
  return {
    south: Math.max(-90, box.south - latMarginDeg),
    north: Math.min(90, box.north + latMarginDeg),
    west: spansAllLongitudes ? -180 : normalizeLongitude(box.west - lonMarginDeg),
    east: spansAllLongitudes ? 180 : normalizeLongitude(box.east + lonMarginDeg),
  };
}

/** The box with `from` and `to` at its corners, the shorter way round the globe. */
export function createBoxBetween(from: Position, to: Position): BoundingBox {
  const isEastward = normalizeLongitude(to.lon - from.lon) >= 0;
  return {
    south: Math.min(from.lat, to.lat),
    north: Math.max(from.lat, to.lat),
    west: normalizeLongitude(isEastward ? from.lon : to.lon),
    east: normalizeLongitude(isEastward ? to.lon : from.lon),
  };
}

/** A box that contains every position within `radiusNm` of `center`. */
export function createBoxAround(center: Position, radiusNm: number): BoundingBox {
  const radiusDeg = radiusNm / NM_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(center.lat) + radiusDeg);
  const lonRadiusDeg = radiusDeg / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return expandBox(createBoxBetween(center, center), radiusDeg, lonRadiusDeg);
}

export function areBoxesOverlapping(first: BoundingBox, second: BoundingBox): boolean {
  if (first.south > second.north || second.south > first.north) return false;
  return (
    normalizeCourse(second.west - first.west) <= computeBoxWidthDeg(first) ||
    normalizeCourse(first.west - second.west) <= computeBoxWidthDeg(second)
  );
}
