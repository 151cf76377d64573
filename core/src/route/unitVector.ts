import { RADIANS_PER_DEGREE, type Position } from '../geo/index.ts';
import type { RouteGraph, UnitVector } from './kernel/types.ts';

export function getNodeVector(graph: RouteGraph, node: number): UnitVector {
  return { x: graph.nodeX[node]!, y: graph.nodeY[node]!, z: graph.nodeZ[node]! };
}

export function convertToUnitVector({ lat, lon }: Position): UnitVector {
  const latRad = lat * RADIANS_PER_DEGREE;
  const lonRad = lon * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(latRad) * Math.cos(lonRad),
    y: Math.cos(latRad) * Math.sin(lonRad),
    z: Math.sin(latRad),
  };
}

/** Rounds to the navigation database's millionths of a degree, which restores a stored position. */
export function convertToPosition({ x, y, z }: UnitVector): Position {
  const toDegrees = (radians: number): number =>
    Math.round((radians / RADIANS_PER_DEGREE) * 1e6) / 1e6;
  return { lat: toDegrees(Math.atan2(z, Math.hypot(x, y))), lon: toDegrees(Math.atan2(y, x)) };
}
