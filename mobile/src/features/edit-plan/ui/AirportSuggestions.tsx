import type { ReactElement } from 'react';

import { useAirportSuggestions } from '@/entities/navigation';
import { Notice, RowGroup } from '@/shared/ui';

import { AirportRow } from './AirportRow';

interface AirportSuggestionsProps {
  text: string;
  onSelect: (icao: string) => void;
}

export function AirportSuggestions({
  text,
  onSelect,
}: AirportSuggestionsProps): ReactElement | null {
  const { data: airports, isError } = useAirportSuggestions(text);
  if (isError)
    return <Notice tone="danger" message="Couldn’t search the airports. Type again to retry." />;
  if (!airports) return null;
  if (airports.length === 0) {
    return (
      <Notice
        icon="search"
        message={`No airport matches “${text.trim()}”. Try its code, city or name.`}
      />
    );
  }
  return (
    <RowGroup>
      {airports.map((airport) => (
        <AirportRow key={airport.icao} airport={airport} onSelect={onSelect} />
      ))}
    </RowGroup>
  );
}
