import {
  createDirectPoint,
  type ConnectionRequest,
  type RouteFinder,
  type RoutePoint,
  type SearchControl,
} from '../../route/index.ts';
import { formatTrackDesignator, type ResolvedTrack, type TrackPoint } from '../track.ts';
import type { OceanicRequest } from './request.ts';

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

type ConnectionSearch = (points: RoutePoint[], cruiseFt: number) => Promise<RoutePoint[][]>;

interface Endpoint {
  point: RoutePoint;
  cruiseFt: number;
}

function isOpenAt(route: RoutePoint[], cruiseFt: number): boolean {
  return route.every(
    ({ band }) => !band || (band.minAltFt <= cruiseFt && cruiseFt <= band.maxAltFt),
  );
}

/**
 * Tracks can differ in level, and airways in the levels at which they are open. One search nearly
 * always serves every endpoint; only those whose airways are closed at their level get another.
 */
async function connectEndpoints(
  endpoints: Endpoint[],
  search: ConnectionSearch,
): Promise<RoutePoint[][]> {
  const routeByEndpoint = new Map<Endpoint, RoutePoint[]>();
  for (const { cruiseFt } of endpoints) {
    const pending = endpoints.filter((endpoint) => !routeByEndpoint.has(endpoint));
    if (!pending.some((endpoint) => endpoint.cruiseFt === cruiseFt)) continue;
    const routes = await search(
      pending.map(({ point }) => point),
      cruiseFt,
    );
    pending.forEach((endpoint, index) => {
      const route = routes[index]!;
      const isUsable = endpoint.cruiseFt === cruiseFt || isOpenAt(route, endpoint.cruiseFt);
      if (isUsable) routeByEndpoint.set(endpoint, route);
    });
  }
  return endpoints.map((endpoint) => routeByEndpoint.get(endpoint)!);
}

/** Routes from the departure airport to each path's entry, and from its exit to the destination. */
export async function connectPaths(
  paths: OceanPath[],
  { airports }: Pick<OceanicRequest, 'airports'>,
  routeFinder: RouteFinder,
  { signal, onProgress }: SearchControl,
): Promise<OceanRoute[]> {
  const connect = (direction: ConnectionRequest['direction']): Promise<RoutePoint[][]> => {
    const isOutbound = direction === 'OUTBOUND';
    const airport = isOutbound ? airports.dep : airports.dest;
    const endpoints = paths.map(({ points, cruiseFt }) => ({
      point: createDirectPoint(points.at(isOutbound ? 0 : -1)!),
      cruiseFt,
    }));
    const control: SearchControl = {
      signal,
      onProgress: (fraction) => onProgress?.((isOutbound ? fraction : 1 + fraction) / 2),
    };
    return connectEndpoints(endpoints, (points, cruiseFt) =>
      routeFinder.findConnections({ airport, points, direction, cruiseFt }, control),
    );
  };
  const outboundRoutes = await connect('OUTBOUND');
  const inboundRoutes = await connect('INBOUND');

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
