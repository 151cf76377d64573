import { computeLegDistancesNm } from '@thirty-west/core/geo';
import type { RoutePoint } from '@thirty-west/core/route';
import { formatDistance, type Units } from '@thirty-west/core/units';

import { formatVia } from '@/entities/plan';

export interface WaypointRowModel {
  /** Follows the point through a reorder, and differs between repeats of one point. */
  key: string;
  index: number;
  ident: string;
  kind: RoutePoint['kind'];
  via: string;
  distance: string;
}

export function createWaypointRows(
  points: readonly RoutePoint[],
  units: Units,
): WaypointRowModel[] {
  const legDistancesNm = computeLegDistancesNm(points);
  const occurrenceCounts = new Map<string, number>();
  return points.map((point, index) => {
    const { ident, kind, lat, lon } = point;
    const identity = `${ident} ${lat} ${lon}`;
    const occurrence = (occurrenceCounts.get(identity) ?? 0) + 1;
    occurrenceCounts.set(identity, occurrence);
    const legNm = legDistancesNm[index - 1];
    return {
      key: `${identity} ${occurrence}`,
      index,
      ident,
      kind,
      via: legNm === undefined ? 'Departure' : formatVia(point),
      distance: legNm === undefined ? '' : formatDistance(legNm, units),
    };
  });
}
