import type { AirportSummary, Navpoint } from '@thirty-west/core/navdata';

import type { MapPoint } from './mapPoint';

const KIND_NAMES: Record<MapPoint['kind'], string> = {
  AIRPORT: 'Airport',
  VOR: 'VOR',
  NDB: 'NDB',
  FIX: 'Fix',
  COORDINATE: 'Waypoint',
};

/** "London VOR", or only "Fix" for a point without a name. */
export function describePoint({
  kind,
  name,
}: {
  kind: MapPoint['kind'];
  name?: string | null;
}): string {
  return name ? `${name} ${KIND_NAMES[kind]}` : KIND_NAMES[kind];
}

/** "John F. Kennedy · New York · JFK". The city is left out when the name includes it. */
export function describeAirport({ name, city, iata }: AirportSummary): string {
  return [name, city && !name.includes(city) ? city : null, iata].filter(Boolean).join(' · ');
}

/** "113.60" MHz for a VOR and "316" or "399.5" kHz for an NDB. Null for a fix. */
export function formatNavaidFrequency({
  kind,
  freq,
}: Navpoint): { value: string; unit: string } | null {
  if (freq === null) return null;
  return kind === 'VOR'
    ? { value: freq.toFixed(2), unit: 'MHz' }
    : { value: String(freq), unit: 'kHz' };
}
