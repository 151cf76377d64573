import type { NamedPosition } from '@thirty-west/core/geo';
import type { AirwaySegment, Navpoint, NavpointKind } from '@thirty-west/core/navdata';
import { FT_PER_FLIGHT_LEVEL } from '@thirty-west/core/units';

import { iterateDatRows, readNumber, readPosition, readText, type DatRow } from './datFile.ts';

export type SourceNavpoint = Omit<Navpoint, 'id'>;

export interface SourceSegment extends AirwaySegment {
  isHigh: boolean;
}

const FIX_VERSION = 600;
const NAV_VERSION = 810;
const AWY_VERSION = 640;
const NAV_ROW_CODES = { ndb: '2', vor: '3', standaloneDme: '13' };
const HIGH_LAYER_CODE = '2';

export function createFix({ ident, lat, lon }: NamedPosition): SourceNavpoint {
  return { ident, kind: 'FIX', lat, lon, name: null, freq: null };
}

export function parseFixes(text: string): SourceNavpoint[] {
  return Array.from(iterateDatRows(text, FIX_VERSION), (row) =>
    createFix({ ident: readText(row, 2), ...readPosition(row, 0) }),
  );
}

function convertToTitleCase(text: string): string {
  return text.toLowerCase().replace(/(?<![\w'])\w/g, (letter) => letter.toUpperCase());
}

function parseNavaid(row: DatRow, kind: NavpointKind): SourceNavpoint {
  return {
    ident: readText(row, 7),
    kind,
    ...readPosition(row, 1),
    // The last word is the station's type, as in "LONDON VOR-DME".
    name: convertToTitleCase(row.slice(8, -1).join(' ')) || null,
    freq: kind === 'NDB' ? readNumber(row, 4) : readNumber(row, 4) / 100,
  };
}

export function parseNavaids(text: string): { navaids: SourceNavpoint[]; dmes: SourceNavpoint[] } {
  const rows = [...iterateDatRows(text, NAV_VERSION)].filter(
    (row) => !row.join(' ').includes('ZZZ TEST'),
  );
  const parseRows = (rowCode: string, kind: NavpointKind): SourceNavpoint[] =>
    rows.filter(([code]) => code === rowCode).map((row) => parseNavaid(row, kind));
  return {
    navaids: [...parseRows(NAV_ROW_CODES.vor, 'VOR'), ...parseRows(NAV_ROW_CODES.ndb, 'NDB')],
    // Simulator flight plans have one waypoint type for all VHF stations.
    dmes: parseRows(NAV_ROW_CODES.standaloneDme, 'VOR'),
  };
}

export function parseAirwaySegments(text: string): SourceSegment[] {
  return Array.from(iterateDatRows(text, AWY_VERSION), (row) => ({
    from: { ident: readText(row, 0), ...readPosition(row, 1) },
    to: { ident: readText(row, 3), ...readPosition(row, 4) },
    isHigh: row[6] === HIGH_LAYER_CODE,
    minAltFt: readNumber(row, 7) * FT_PER_FLIGHT_LEVEL,
    maxAltFt: readNumber(row, 8) * FT_PER_FLIGHT_LEVEL,
    // A name with a space ("MT E") is a remark, and route text could not hold it.
    names: row
      .slice(9)
      .join(' ')
      .split('-')
      .filter((name) => /^\w+$/.test(name)),
  })).filter(({ names }) => names.length > 0);
}
