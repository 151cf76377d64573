import {
  createDirectPoint,
  type ConnectionRequest,
  type RouteFinder,
  type RoutePoint,
  type SearchControl,
} from '../../route/index.ts';
import type { TrackPoint } from '../track.ts';
import type { OceanicRequest } from './request.ts';

/** One from each airport. */
const USUAL_SEARCH_COUNT = 2;

export type ConnectionDirection = ConnectionRequest['direction'];

/** Routes from the departure airport to each point, or from each point to the destination. */
export type ConnectionSearch = (
  direction: ConnectionDirection,
  points: TrackPoint[],
  cruiseFt: number,
) => Promise<RoutePoint[][]>;

/** The end of a path across the ocean that a search in `direction` connects. */
export function getPathEnd(points: TrackPoint[], direction: ConnectionDirection): TrackPoint {
  return points.at(direction === 'OUTBOUND' ? 0 : -1)!;
}

/**
 * Extra targets cost a search little, so each one also connects the ends of `trackPaths`, and its
 * routes are cached. The progress of consecutive searches is reported as that of one task.
 */
export function createConnectionSearch(
  { dep, dest }: OceanicRequest['airports'],
  trackPaths: { points: TrackPoint[] }[],
  routeFinder: RouteFinder,
  { signal, onProgress }: SearchControl,
): ConnectionSearch {
  const routeByKey = new Map<string, RoutePoint[]>();
  let finishedCount = 0;
  const reportProgress = (fraction: number): void =>
    onProgress?.(Math.min(1, (finishedCount + fraction) / USUAL_SEARCH_COUNT));

  return async (direction, points, cruiseFt) => {
    const getKey = ({ ident, lat, lon }: TrackPoint): string =>
      `${direction} ${cruiseFt} ${ident} ${lat} ${lon}`;
    if (points.some((point) => !routeByKey.has(getKey(point)))) {
      const airport = direction === 'OUTBOUND' ? dep : dest;
      const targets = [...points, ...trackPaths.map((path) => getPathEnd(path.points, direction))];
      const routes = await routeFinder.findConnections(
        { airport, points: targets.map(createDirectPoint), direction, cruiseFt },
        { signal, onProgress: reportProgress },
      );
      targets.forEach((target, index) => routeByKey.set(getKey(target), routes[index]!));
      finishedCount++;
    }
    return points.map((point) => routeByKey.get(getKey(point))!);
  };
}
