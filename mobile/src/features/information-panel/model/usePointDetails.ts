import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Airport, NavDatabase, Navpoint } from '@thirty-west/core/navdata';

import { isSamePoint, type MapPoint } from '@/entities/map';
import { useServices } from '@/shared/services';

/** Both are null for a coordinate, and for a point that the navigation database does not hold. */
export interface PointDetails {
  airport: Airport | null;
  navpoint: Navpoint | null;
}

async function loadPointDetails(database: NavDatabase, point: MapPoint): Promise<PointDetails> {
  if (point.kind === 'AIRPORT') {
    return { airport: await database.getAirport(point.ident), navpoint: null };
  }
  const navpoints = await database.findNavpoints([point.ident]);
  return {
    airport: null,
    navpoint: navpoints.find((navpoint) => isSamePoint(navpoint, point)) ?? null,
  };
}

export function usePointDetails(point: MapPoint): UseQueryResult<PointDetails> {
  const { navDatabase } = useServices();
  return useQuery({
    queryKey: ['pointDetails', point],
    queryFn: () => loadPointDetails(navDatabase, point),
  });
}
