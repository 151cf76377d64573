import { computeDistanceNm } from '@thirty-west/core/geo';
import type { RoutePoint } from '@thirty-west/core/route';

/** An airport, navaid or waypoint that can be shown on the map and in the information panel. */
export type MapPoint = Pick<RoutePoint, 'ident' | 'kind' | 'lat' | 'lon'>;

/** A saved plan's copy of a point may lie this far from the navigation database's. */
const POSITION_TOLERANCE_NM = 2;

/** Idents repeat around the world, so the position is part of a point's identity. */
export function isSamePoint(first: MapPoint, second: MapPoint): boolean {
  return (
    first.ident === second.ident &&
    first.kind === second.kind &&
    computeDistanceNm(first, second) < POSITION_TOLERANCE_NM
  );
}
