import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  DIAGRAM_DATA_DIRECTORY,
  writeRecordFile,
  type RecordFileName,
} from '@thirty-west/server/charts/diagram/data/recordFile';
import type { LayoutRecord } from '@thirty-west/server/charts/diagram/data/records';

import { matchAptAirports } from '../airports/matchAptAirports.ts';
import { readAirports } from '../airports/readAirports.ts';
import { parseCycle, readDatFile } from '../dat/datFile.ts';
import { createAirportRecord } from './airportRecord.ts';
import { createLayoutRecord } from './layoutRecord.ts';

/** The airport database does not record its own date. */
const AIRPORT_DATABASE_DATE = 'February 2026';

function readNotice(name: RecordFileName): string {
  return readFileSync(join(DIAGRAM_DATA_DIRECTORY, `${name}.NOTICE.txt`), 'utf8');
}

/** Writes one file for each source, because the two share-alike licences cannot cover one file. */
export async function compileDiagramData(sourceDirectory: string): Promise<void> {
  const airports = readAirports();
  const aptText = readDatFile(sourceDirectory, 'apt');
  const layouts: [icao: string, layout: LayoutRecord][] = [];
  for (const [{ icao }, aptAirport] of matchAptAirports(airports, aptText)) {
    const layout = createLayoutRecord(aptAirport);
    if (layout) layouts.push([icao, layout]);
  }

  await Promise.all([
    writeRecordFile(
      'airports',
      { notice: readNotice('airports'), date: AIRPORT_DATABASE_DATE },
      airports.map((airport) => [airport.icao, createAirportRecord(airport)]),
    ),
    writeRecordFile(
      'layouts',
      { notice: readNotice('layouts'), date: `cycle ${parseCycle(aptText)}` },
      layouts,
    ),
  ]);
}
