import type { AirportSummary } from '@thirty-west/core/navdata';
import type { ReactElement } from 'react';

import { Badge, ListRow } from '@/shared/ui';

interface AirportRowProps {
  airport: AirportSummary;
  /** Replaces the airport's city, country and IATA code. */
  hint?: string;
  onSelect: (icao: string) => void;
}

export function AirportRow({ airport, hint, onSelect }: AirportRowProps): ReactElement {
  const { icao, iata, name, city, countryCode } = airport;
  return (
    <ListRow
      title={name}
      hint={hint ?? [city, countryCode, iata].filter(Boolean).join(' · ')}
      trailing={<Badge label={icao} />}
      onPress={() => onSelect(icao)}
      testID="plan-editor-airport-suggestion"
    />
  );
}
