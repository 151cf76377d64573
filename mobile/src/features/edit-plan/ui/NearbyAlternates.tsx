import { useQuery } from '@tanstack/react-query';
import type { AircraftType } from '@thirty-west/core/aircraft';
import { computeDistanceNm } from '@thirty-west/core/geo';
import type { AirportSummary } from '@thirty-west/core/navdata';
import { suggestAlternates } from '@thirty-west/core/plan';
import { formatDistance, type Units } from '@thirty-west/core/units';
import type { ReactElement } from 'react';

import { useServices } from '@/shared/services';
import { RowGroup } from '@/shared/ui';

import { AirportRow } from './AirportRow';

interface NearbyAlternatesProps {
  dest: AirportSummary;
  aircraft: AircraftType | null;
  units: Units;
  onSelect: (icao: string) => void;
}

export function NearbyAlternates({
  dest,
  aircraft,
  units,
  onSelect,
}: NearbyAlternatesProps): ReactElement | null {
  const { navDatabase } = useServices();
  const { data: airports = [] } = useQuery({
    queryKey: ['alternates', dest.icao, aircraft?.id],
    queryFn: () => suggestAlternates(navDatabase, dest, aircraft),
  });

  if (airports.length === 0) return null;
  return (
    <RowGroup>
      {airports.map((airport) => (
        <AirportRow
          key={airport.icao}
          airport={airport}
          hint={`${formatDistance(computeDistanceNm(dest, airport), units)} from ${dest.icao}`}
          onSelect={onSelect}
        />
      ))}
    </RowGroup>
  );
}
