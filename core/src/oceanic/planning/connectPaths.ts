import { createDirectPoint, isLegOpenAt, type RoutePoint } from '../../route/index.ts';
import { formatTrackDesignator, type ResolvedTrack, type TrackPoint } from '../track.ts';
import { getPathEnd, type ConnectionDirection, type ConnectionSearch } from './connectionSearch.ts';

/** A way across the ocean, from its entry point to its exit point. */
export interface OceanPath {
  /** Null off the tracks. */
  track: ResolvedTrack | null;
  points: TrackPoint[];
  cruiseFt: number;
}

/** An `OceanPath` extended to both airports. */
export interface OceanRoute extends Omit<OceanPath, 'points'> {
  waypoints: RoutePoint[];
}

/**
 * Tracks can differ in level, and airways in the levels at which they are open. One search nearly
 * always serves every path; only those whose airways are closed at their level get another.
 */
async function connectToAirport(
  paths: OceanPath[],
  direction: ConnectionDirection,
  searchConnections: ConnectionSearch,
): Promise<RoutePoint[][]> {
  const routeByPath = new Map<OceanPath, RoutePoint[]>();
  for (const searchedPath of paths) {
    if (routeByPath.has(searchedPath)) continue;
    const pendingPaths = paths.filter((path) => !routeByPath.has(path));
    const endpoints = pendingPaths.map(({ points }) => getPathEnd(points, direction));
    const routes = await searchConnections(direction, endpoints, searchedPath.cruiseFt);
    pendingPaths.forEach((path, index) => {
      const route = routes[index]!;
      const isOpen = route.every((point) => isLegOpenAt(point, path.cruiseFt));
      if (path.cruiseFt === searchedPath.cruiseFt || isOpen) routeByPath.set(path, route);
    });
  }
  return paths.map((path) => routeByPath.get(path)!);
}

/** Routes from the departure airport to each path's entry, and from its exit to the destination. */
export async function connectPaths(
  paths: OceanPath[],
  searchConnections: ConnectionSearch,
): Promise<OceanRoute[]> {
  const outboundRoutes = await connectToAirport(paths, 'OUTBOUND', searchConnections);
  const inboundRoutes = await connectToAirport(paths, 'INBOUND', searchConnections);

  return paths.map(({ track, points, cruiseFt }, index) => {
    const via = track && formatTrackDesignator(track);
    const oceanPoints = points.slice(1).map((point) => ({ ...createDirectPoint(point), via }));
    const waypoints = [
      ...outboundRoutes[index]!,
      ...oceanPoints,
      ...inboundRoutes[index]!.slice(1),
    ];
    return { track, cruiseFt, waypoints };
  });
}
