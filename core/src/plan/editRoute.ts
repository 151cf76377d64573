import { computeDistanceNm, listLegs } from '../geo/index.ts';
import { detachTrack, findTrackSpan } from '../oceanic/index.ts';
import { createDirectPoint, type RoutePoint } from '../route/index.ts';
import type { DraftRoute } from './planDraft.ts';

/** The airports included. The longest generated routes have under 200 points. */
export const MAX_WAYPOINT_COUNT = 1000;

/**
 * Gives `route` a new list of points, in which the points that stay are the same objects.
 * A point that is now reached from a different point no longer claims its airway, and a
 * route that no longer holds its whole track becomes a plain route.
 */
export function replaceRoutePoints(route: DraftRoute, points: readonly RoutePoint[]): DraftRoute {
  const previousByPoint = new Map(listLegs(route.points).map(([from, to]) => [to, from]));
  const newPoints = points.map((point, index) =>
    previousByPoint.get(point) === points[index - 1] ? point : createDirectPoint(point),
  );
  const { track } = route;
  return track && !findTrackSpan(newPoints, track)
    ? { ...route, points: detachTrack(newPoints, track), track: null }
    : { ...route, points: newPoints };
}

export interface Insertion {
  /** The index that the new point gets. */
  index: number;
  addedNm: number;
}

/** The insertion of `point` that lengthens the route least. */
export function findBestInsertion(points: readonly RoutePoint[], point: RoutePoint): Insertion {
  return listLegs(points)
    .map(([from, to], legIndex) => ({
      index: legIndex + 1,
      addedNm:
        computeDistanceNm(from, point) + computeDistanceNm(point, to) - computeDistanceNm(from, to),
    }))
    .reduce((best, insertion) => (insertion.addedNm < best.addedNm ? insertion : best));
}

export function insertWaypoint(route: DraftRoute, point: RoutePoint): DraftRoute {
  const { index } = findBestInsertion(route.points, point);
  return replaceRoutePoints(route, [
    ...route.points.slice(0, index),
    point,
    ...route.points.slice(index),
  ]);
}

export function removeWaypoint(route: DraftRoute, index: number): DraftRoute {
  return replaceRoutePoints(
    route,
    route.points.filter((_, pointIndex) => pointIndex !== index),
  );
}

export function moveWaypoint(route: DraftRoute, fromIndex: number, toIndex: number): DraftRoute {
  const points = [...route.points];
  points.splice(toIndex, 0, ...points.splice(fromIndex, 1));
  return replaceRoutePoints(route, points);
}
