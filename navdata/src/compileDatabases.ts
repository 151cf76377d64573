import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { OCEANIC_GATEWAYS } from '@thirty-west/core/navdata';

import { extractAptFacilities, extractCurrentFacilities } from './airports/facilities.ts';
import { matchAptAirports } from './airports/matchAptAirports.ts';
import { readAirports } from './airports/readAirports.ts';
import { parseCycle, readDatFile } from './dat/datFile.ts';
import { parseAirwaySegments, parseFixes, parseNavaids } from './dat/enrouteDat.ts';
import { buildNetwork } from './enroute/buildNetwork.ts';
import { buildRouteGraph, listTwoWaySegments } from './graph/buildRouteGraph.ts';
import {
  createAirportTable,
  createAirportWordTable,
  createFacilityTables,
} from './output/airportTables.ts';
import { createEnrouteTables } from './output/enrouteTables.ts';
import { createMetadataTable, writeDatabase } from './output/writeDatabase.ts';

export const ASSET_DIRECTORY = fileURLToPath(
  new URL('../../mobile/assets/navdata', import.meta.url),
);

function readNotice(name: string): string {
  return readFileSync(join(ASSET_DIRECTORY, `${name}.NOTICE.txt`), 'utf8');
}

/** Writes one file for each source, because the two share-alike licences cannot cover one file. */
export function compileDatabases(sourceDirectory: string, outputDirectory: string): void {
  const airports = readAirports();
  const airwayText = readDatFile(sourceDirectory, 'awy');
  const network = buildNetwork({
    ...parseNavaids(readDatFile(sourceDirectory, 'nav')),
    fixes: parseFixes(readDatFile(sourceDirectory, 'fix')),
    segments: parseAirwaySegments(airwayText),
    gateways: OCEANIC_GATEWAYS,
  });
  const routeGraph = buildRouteGraph(listTwoWaySegments(network.segments));
  const aptFacilities = Array.from(
    matchAptAirports(airports, readDatFile(sourceDirectory, 'apt')),
    ([{ icao }, aptAirport]) => extractAptFacilities(icao, aptAirport),
  );

  writeDatabase(join(outputDirectory, 'airports.db'), [
    createMetadataTable({ notice: readNotice('airports') }),
    createAirportTable(airports),
    createAirportWordTable(airports),
    ...createFacilityTables(airports.map(extractCurrentFacilities)),
  ]);
  writeDatabase(join(outputDirectory, 'airways.db'), [
    createMetadataTable({ notice: readNotice('airways'), cycle: parseCycle(airwayText) }),
    ...createEnrouteTables(network, routeGraph),
    ...createFacilityTables(aptFacilities),
  ]);
}
