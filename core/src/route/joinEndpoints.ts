import { computeDistanceNm } from '../geo/index.ts';
import { createDirectPoint, type RoutePoint } from './routePoint.ts';

const MIN_DIRECT_LEG_NM = 1;

/**
 * Joins `start` and `end` to `waypoints` by direct legs. A waypoint is omitted where a direct leg
 * to or from it would be under a mile long, as with a VOR on the airfield.
 */
export function joinEndpoints(
  start: RoutePoint,
  waypoints: RoutePoint[],
  end: RoutePoint,
): RoutePoint[] {
  const route = [createDirectPoint(start)];
  waypoints.forEach((waypoint, index) => {
    const previous = route.at(-1)!;
    // A leg is on its airway only if it still begins at the same fix.
    const point =
      previous.ident === waypoints[index - 1]?.ident ? waypoint : createDirectPoint(waypoint);
    if (point.via || computeDistanceNm(previous, point) >= MIN_DIRECT_LEG_NM) route.push(point);
  });

  const last = route.at(-1)!;
  if (route.length === 1 || computeDistanceNm(last, end) >= MIN_DIRECT_LEG_NM) {
    return [...route, createDirectPoint(end)];
  }
  const { via, band } = last.ident === end.ident ? last : createDirectPoint(end);
  return [...route.slice(0, -1), { ...end, via, band }];
}
