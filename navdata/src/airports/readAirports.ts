import { ICAO_CODE_PATTERN, type AirportSummary, type Frequency } from '@thirty-west/core/navdata';

import { groupBy } from '../groupBy.ts';
import { shortenAirportName, shortenCityName } from './displayNames.ts';
import { readSourceTables, type AirportRow, type SourceRunway } from './sourceTables.ts';

export interface SourceAirport extends AirportSummary {
  /** A former ICAO code, under which older data and simulators know the airport. */
  alias: string | null;
  fullName: string;
  fullCity: string | null;
  runways: SourceRunway[];
  frequencies: Frequency[];
}

function listIcaoCodes({ currentCode, ident }: AirportRow): string[] {
  return [currentCode ?? '', ident].filter((code) => ICAO_CODE_PATTERN.test(code));
}

/** Where two airports have the same code, the earlier and more important one gets it. */
function assignIcaoCodes(rows: AirportRow[]): Map<string, AirportRow> {
  const rowByIcao = new Map<string, AirportRow>();
  for (const row of rows) {
    const icao = listIcaoCodes(row).find((code) => !rowByIcao.has(code));
    if (icao) rowByIcao.set(icao, row);
  }
  return rowByIcao;
}

/** Every open land airport with a 4-letter code, the most important first. */
export function readAirports(): SourceAirport[] {
  const { airports, runways, frequencies } = readSourceTables();
  const runwaysById = groupBy(runways, ({ airportId }) => airportId);
  const frequenciesById = groupBy(frequencies, ({ airportId }) => airportId);
  return Array.from(assignIcaoCodes(airports), ([icao, row]) => ({
    ...row,
    icao,
    alias: listIcaoCodes(row).find((code) => code !== icao) ?? null,
    name: shortenAirportName(row.fullName),
    city: shortenCityName(row.fullCity),
    runways: runwaysById.get(row.id) ?? [],
    frequencies: frequenciesById.get(row.id) ?? [],
  }));
}
