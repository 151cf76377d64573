import type { AircraftCategory, AircraftType } from '../aircraft/index.ts';
import { createBoxAround, sortByDistance } from '../geo/index.ts';
import type { AirportSummary, NavDatabase } from '../navdata/index.ts';

const MAX_SUGGESTION_COUNT = 8;

const SEARCHES: Record<AircraftCategory, { radiusNm: number; sizes: AirportSummary['size'][] }> = {
  piston: { radiusNm: 100, sizes: ['LARGE', 'MEDIUM', 'SMALL'] },
  turboprop: { radiusNm: 200, sizes: ['LARGE', 'MEDIUM'] },
  jet: { radiusNm: 300, sizes: ['LARGE', 'MEDIUM'] },
  airliner: { radiusNm: 400, sizes: ['LARGE'] },
};

/** The airports nearest to `dest` whose size suits the aircraft's category. */
export async function suggestAlternates(
  navDatabase: NavDatabase,
  dest: AirportSummary,
  aircraft: AircraftType | null,
): Promise<AirportSummary[]> {
  const { radiusNm, sizes } = SEARCHES[aircraft?.category ?? 'airliner'];
  const airports = await navDatabase.listAirports(createBoxAround(dest, radiusNm), sizes);
  return sortByDistance(airports, dest)
    .filter(({ icao }) => icao !== dest.icao)
    .slice(0, MAX_SUGGESTION_COUNT);
}
