import {
  createDirectPoint,
  type ConnectionRequest,
  type RouteFinder,
  type RoutePoint,
  type SearchControl,
} from '../../route/index.ts';
import type { TrackPoint } from '../track.ts';
import type { OceanicRequest } from './request.ts';

/** Each airport is connected to the gateways, and then to the ends of the paths across. */
const USUAL_SEARCH_COUNT = 4;

export type ConnectionDirection = ConnectionRequest['direction'];

/** Routes from the departure airport to each point, or from each point to the destination. */
export type ConnectionSearch = (
  direction: ConnectionDirection,
  points: TrackPoint[],
  cruiseFt: number,
) => Promise<RoutePoint[][]>;

/** Reports the progress of consecutive searches as that of one task. */
export function createConnectionSearch(
  { dep, dest }: OceanicRequest['airports'],
  routeFinder: RouteFinder,
  { signal, onProgress }: SearchControl,
): ConnectionSearch {
  let startedCount = 0;
  return (direction, points, cruiseFt) => {
    const finishedCount = startedCount++;
    const airport = direction === 'OUTBOUND' ? dep : dest;
    const reportProgress = (fraction: number): void =>
      onProgress?.(Math.min(1, (finishedCount + fraction) / USUAL_SEARCH_COUNT));
    return routeFinder.findConnections(
      { airport, points: points.map(createDirectPoint), direction, cruiseFt },
      { signal, onProgress: reportProgress },
    );
  };
}
