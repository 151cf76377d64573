import type { Position } from '@thirty-west/core/geo';
import type { NavDatabase } from '@thirty-west/core/navdata';
import { createAirportPoint } from '@thirty-west/core/route';

import { describeAirport, describePoint, type MapPoint } from '@/entities/map';

export interface SearchResult {
  point: MapPoint;
  description: string;
}

/** Airports and navpoints that match `text`. Exact codes come first, airports before navpoints. */
export async function searchPoints(
  database: NavDatabase,
  text: string,
  origin: Position,
): Promise<SearchResult[]> {
  const code = text.trim().toUpperCase();
  const [airports, navpoints] = await Promise.all([
    database.suggestAirports(text),
    database.suggestNavpoints(text, origin),
  ]);
  const results = [
    ...airports.map((airport) => ({
      point: createAirportPoint(airport),
      description: describeAirport(airport),
      isExact: airport.icao === code || airport.iata === code,
    })),
    ...navpoints.map((navpoint) => ({
      point: navpoint,
      description: describePoint(navpoint),
      isExact: navpoint.ident === code,
    })),
  ];
  return [
    ...results.filter(({ isExact }) => isExact),
    ...results.filter(({ isExact }) => !isExact),
  ];
}
