import { createHash } from 'node:crypto';

import { createAirfield, type Airfield } from './airfield.ts';
import { readRecordFile } from './data/recordFile.ts';
import type { AirportRecord, LayoutRecord } from './data/records.ts';
import { drawDiagram, DRAWING_VERSION } from './drawing/drawDiagram.ts';

export interface Diagram {
  airfield: Airfield;
  /** Changes only when this airport's data or the drawing does. */
  edition: string;
  drawPdf(): Promise<Buffer<ArrayBuffer>>;
}

export interface DiagramLibrary {
  /** Of every known airport, with a diagram or not. */
  listIcaoCodes(): string[];
  findAirport(icao: string): AirportRecord | null;
  findDiagram(icao: string): Diagram | null;
}

function computeEdition(airfield: Airfield): string {
  const content = JSON.stringify([DRAWING_VERSION, airfield]);
  return createHash('sha256').update(content).digest('hex').slice(0, 12);
}

async function loadDiagramLibrary(): Promise<DiagramLibrary> {
  const [airports, layouts] = await Promise.all([
    readRecordFile<AirportRecord>('airports'),
    readRecordFile<LayoutRecord>('layouts'),
  ]);
  const dataDates = { airports: airports.metadata.date, layouts: layouts.metadata.date };

  return {
    listIcaoCodes: airports.listKeys,
    findAirport: airports.findRecord,
    findDiagram(icao) {
      const airport = airports.findRecord(icao);
      const airfield = airport && createAirfield(airport, layouts.findRecord(icao));
      if (!airfield) return null;
      return {
        airfield,
        edition: computeEdition(airfield),
        drawPdf: () => drawDiagram(airfield, dataDates),
      };
    },
  };
}

let pendingLibrary: Promise<DiagramLibrary> | undefined;

/** Unpacks the data on the first call. */
export function getDiagramLibrary(): Promise<DiagramLibrary> {
  return (pendingLibrary ??= loadDiagramLibrary());
}
