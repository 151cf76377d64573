/** World coordinates are Web Mercator: 0 to 1 eastward from 180°W and southward from 85.05°N. */
import { normalizeLongitude, RADIANS_PER_DEGREE, type Position } from '@thirty-west/core/geo';

import { clamp, type Point } from './geometry';

const MAX_LATITUDE = 85.051129;
/** Mapbox's convention, so that a zoom means the same to both painters. */
const WORLD_SIZE_AT_ZOOM_0_PX = 512;

export function computeWorldSizePx(zoom: number): number {
  'worklet';
  return WORLD_SIZE_AT_ZOOM_0_PX * 2 ** zoom;
}

export function computeZoom(worldSizePx: number): number {
  'worklet';
  return Math.log2(worldSizePx / WORLD_SIZE_AT_ZOOM_0_PX);
}

/** The shorter way round for a difference of two world x coordinates: -0.5 to 0.5. */
export function wrapWorldDelta(deltaX: number): number {
  'worklet';
  return deltaX - Math.round(deltaX);
}

export function projectToWorld({ lat, lon }: Position): Point {
  // This runs for every vertex, and the comparison is much cheaper than the call.
  const isOnMap = lat >= -MAX_LATITUDE && lat <= MAX_LATITUDE;
  const sinLat = Math.sin(
    (isOnMap ? lat : clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)) * RADIANS_PER_DEGREE,
  );
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sinLat) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Point): Position {
  return {
    lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: normalizeLongitude((x - 0.5) * 360),
  };
}
