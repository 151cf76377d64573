import { getAirport, listAirports } from './airportQueries.ts';
import { suggestAirports } from './airportSuggestions.ts';
import { findAirwaySegments, listAirwaySegments } from './airwayQueries.ts';
import type { NavDatabase, NavDatabaseFiles, SqlQuery } from './navDatabase.ts';
import {
  findNavpoints,
  getNavpoint,
  listNavpoints,
  listOffAirwayFixes,
  suggestNavpoints,
} from './navpointQueries.ts';

async function selectValue<Value>(query: SqlQuery, sql: string): Promise<Value> {
  const [row] = await query<{ value: Value }>(sql, []);
  if (!row) throw new Error(`The navigation database has no row for "${sql}"`);
  return row.value;
}

async function loadRouteGraph(query: SqlQuery): Promise<ArrayBuffer> {
  const bytes = await selectValue<Uint8Array>(query, 'SELECT bytes AS value FROM route_graph');
  // A driver may return a view into a larger buffer; the graph needs an aligned one of its own.
  return new Uint8Array(bytes).buffer;
}

export function createNavDatabase(files: NavDatabaseFiles): NavDatabase {
  const { airports, airways } = files;
  return {
    getCycle: () => selectValue(airways, "SELECT value FROM metadata WHERE key = 'cycle'"),
    getAirport: (icao) => getAirport(files, icao),
    suggestAirports: (text) => suggestAirports(airports, text),
    listAirports: (box, sizes) => listAirports(airports, box, sizes),
    getNavpoint: (id) => getNavpoint(airways, id),
    suggestNavpoints: (text, origin) => suggestNavpoints(airways, text, origin),
    findNavpoints: (idents) => findNavpoints(airways, idents),
    listNavpoints: (box, kinds) => listNavpoints(airways, box, kinds),
    listOffAirwayFixes: (box) => listOffAirwayFixes(airways, box),
    findAirwaySegments: (name) => findAirwaySegments(airways, name),
    listAirwaySegments: (box, layer) => listAirwaySegments(airways, box, layer),
    loadRouteGraph: () => loadRouteGraph(airways),
  };
}
