import {
  convertToMicrodegrees,
  IGNORED_SEARCH_WORD,
  splitSearchWords,
} from '@thirty-west/core/navdata';

import type { AirportFacilities } from '../airports/facilities.ts';
import type { SourceAirport } from '../airports/readAirports.ts';
import type { Table } from './writeDatabase.ts';

function listSearchWords({ fullName, fullCity }: SourceAirport): string[] {
  const text = `${fullName} ${fullCity ?? ''}`;
  // "O'Hare" is typed both as "o hare" and as "ohare".
  return [...new Set(splitSearchWords(`${text} ${text.replace(/['’]/g, '')}`))].filter(
    (word) => word !== IGNORED_SEARCH_WORD,
  );
}

export function createAirportWordTable(airports: SourceAirport[]): Table {
  return {
    name: 'airport_words',
    schema:
      'CREATE TABLE airport_words (word TEXT, rank INTEGER, PRIMARY KEY (word, rank)) WITHOUT ROWID',
    rows: airports.flatMap((airport, rank) => listSearchWords(airport).map((word) => [word, rank])),
  };
}

export function createAirportTable(airports: SourceAirport[]): Table {
  return {
    name: 'airports',
    schema: `
      CREATE TABLE airports (
        rank INTEGER PRIMARY KEY, icao TEXT NOT NULL UNIQUE, alias TEXT,
        iata TEXT, name TEXT NOT NULL, city TEXT, country_code TEXT NOT NULL, size TEXT NOT NULL,
        lat_e6 INTEGER NOT NULL, lon_e6 INTEGER NOT NULL, elevation_ft INTEGER NOT NULL);
      CREATE INDEX airports_by_alias ON airports (alias) WHERE alias IS NOT NULL;
      CREATE INDEX airports_by_iata ON airports (iata) WHERE iata IS NOT NULL;
      CREATE INDEX airports_by_position ON airports (size, lat_e6, lon_e6)`,
    rows: airports.map((airport, rank) => [
      rank,
      airport.icao,
      airport.alias,
      airport.iata,
      airport.name,
      airport.city,
      airport.countryCode,
      airport.size,
      convertToMicrodegrees(airport.lat),
      convertToMicrodegrees(airport.lon),
      airport.elevationFt,
    ]),
  };
}

/** Both databases have these tables, each filled from its own source. */
export function createFacilityTables(airports: AirportFacilities[]): Table[] {
  return [
    {
      name: 'runways',
      schema: `
        CREATE TABLE runways (
          icao TEXT, seq INTEGER, ident TEXT, length_ft INTEGER NOT NULL, heading_deg INTEGER,
          PRIMARY KEY (icao, seq)) WITHOUT ROWID`,
      rows: airports.flatMap(({ icao, runways }) =>
        runways.map((runway, seq) => [icao, seq, runway.ident, runway.lengthFt, runway.headingDeg]),
      ),
    },
    {
      name: 'frequencies',
      schema: `
        CREATE TABLE frequencies (
          icao TEXT, seq INTEGER, type TEXT NOT NULL, khz INTEGER NOT NULL,
          PRIMARY KEY (icao, seq)) WITHOUT ROWID`,
      rows: airports.flatMap(({ icao, frequencies }) =>
        frequencies.map(({ type, mhz }, seq) => [icao, seq, type, Math.round(mhz * 1000)]),
      ),
    },
  ];
}
