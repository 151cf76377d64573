import type { BoundingBox } from '../geo/index.ts';
import type { Airport, AirportSummary, Frequency, Runway } from './airport.ts';
import type { NavDatabaseFiles, SqlQuery } from './navDatabase.ts';
import { createBoxCondition, POSITION_COLUMNS } from './positionSql.ts';

export const AIRPORT_COLUMNS = `icao, iata, name, city, country_code AS countryCode, size,
  elevation_ft AS elevationFt, ${POSITION_COLUMNS}`;

async function getFacilities(
  query: SqlQuery,
  icao: string,
): Promise<Pick<Airport, 'runways' | 'frequencies'>> {
  const [runways, frequencies] = await Promise.all([
    query<Runway>(
      `SELECT ident, length_ft AS lengthFt, heading_deg AS headingDeg
       FROM runways WHERE icao = ? ORDER BY seq`,
      [icao],
    ),
    query<Frequency>('SELECT type, khz / 1e3 AS mhz FROM frequencies WHERE icao = ? ORDER BY seq', [
      icao,
    ]),
  ]);
  return { runways, frequencies };
}

function hasDesignators(runways: Runway[]): boolean {
  return runways.some(({ ident }) => ident !== null);
}

export async function getAirport(files: NavDatabaseFiles, code: string): Promise<Airport | null> {
  const icao = code.trim().toUpperCase();
  const [[summary], current, older] = await Promise.all([
    files.airports<AirportSummary>(`SELECT ${AIRPORT_COLUMNS} FROM airports WHERE icao = ?`, [
      icao,
    ]),
    getFacilities(files.airports, icao),
    getFacilities(files.airways, icao),
  ]);
  if (!summary) return null;
  // The airport file has the newer runways, and the airway file far more frequencies.
  return {
    ...summary,
    runways: [current.runways, older.runways].find(hasDesignators) ?? current.runways,
    frequencies: older.frequencies.length > 0 ? older.frequencies : current.frequencies,
  };
}

export function listAirports(
  query: SqlQuery,
  box: BoundingBox,
  sizes: AirportSummary['size'][],
): Promise<AirportSummary[]> {
  const inBox = createBoxCondition(box);
  return query(
    `SELECT ${AIRPORT_COLUMNS} FROM airports
     WHERE size IN (SELECT value FROM json_each(?)) AND ${inBox.sql} ORDER BY rank`,
    [JSON.stringify(sizes), ...inBox.params],
  );
}
