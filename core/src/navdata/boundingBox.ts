import {
  normalizeCourse,
  normalizeLongitude,
  RADIANS_PER_DEGREE,
  type BoundingBox,
  type Position,
} from '../geo/index.ts';

const NM_PER_DEGREE = 60;

function computeWidthDeg({ west, east }: BoundingBox): number {
  return west <= east ? east - west : east - west + 360;
}

export function expandBox(
  box: BoundingBox,
  latMarginDeg: number,
  lonMarginDeg: number,
): BoundingBox {
  const spansAllLongitudes = computeWidthDeg(box) + 2 * lonMarginDeg >= 360;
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

/** A box that contains every position within `radiusNm` of `centre`. */
export function createBoxAround(centre: Position, radiusNm: number): BoundingBox {
  const radiusDeg = radiusNm / NM_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(centre.lat) + radiusDeg);
  const lonRadiusDeg = radiusDeg / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return expandBox(createBoxBetween(centre, centre), radiusDeg, lonRadiusDeg);
}

export function areBoxesOverlapping(first: BoundingBox, second: BoundingBox): boolean {
  if (first.south > second.north || second.south > first.north) return false;
  return (
    normalizeCourse(second.west - first.west) <= computeWidthDeg(first) ||
    normalizeCourse(first.west - second.west) <= computeWidthDeg(second)
  );
}
