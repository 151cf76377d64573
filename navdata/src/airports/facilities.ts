import {
  computeDistanceNm,
  computeTrueCourseDeg,
  normalizeCourse,
  type Position,
} from '@thirty-west/core/geo';
import type { Airport, Frequency, Runway } from '@thirty-west/core/navdata';
import { METRES_PER_FT, METRES_PER_NM } from '@thirty-west/core/units';

import { parseAptFrequencies, parseAptRunways, type AptAirport } from '../dat/aptDat.ts';
import type { SourceAirport } from './readAirports.ts';
import type { SourceRunway } from './sourceTables.ts';

export type AirportFacilities = Pick<Airport, 'icao' | 'runways' | 'frequencies'>;

/** The VHF navigation and communication bands; an ATIS may be broadcast on a VOR. */
const AIRBAND_MHZ = { min: 108, max: 137 };

function cleanFrequencies(frequencies: Frequency[]): Frequency[] {
  const entries = frequencies
    .filter(({ mhz }) => mhz >= AIRBAND_MHZ.min && mhz <= AIRBAND_MHZ.max)
    .map(({ type, mhz }) => [`${type} ${mhz}`, { type, mhz }] as const);
  return [...new Map(entries).values()];
}

/** "9L" becomes "09L". */
export function padRunwayIdent(ident: string): string {
  return ident.replace(/^\d(?!\d)/, '0$&');
}

export function isHelipadIdent(ident: string | null): boolean {
  return ident?.startsWith('H') ?? false;
}

/** Drops helipads and runways of unknown length. */
function cleanRunways(runways: Runway[]): Runway[] {
  return runways
    .filter(({ ident, lengthFt }) => lengthFt > 0 && !isHelipadIdent(ident))
    .map(({ ident, lengthFt, headingDeg }) => ({
      ident: ident && padRunwayIdent(ident),
      lengthFt: Math.round(lengthFt),
      headingDeg: headingDeg === null ? null : normalizeCourse(Math.round(headingDeg)),
    }))
    .sort((left, right) => right.lengthFt - left.lengthFt);
}

function listDirections({ lengthFt, ends }: SourceRunway): Runway[] {
  if (ends.length === 0) return [{ ident: null, lengthFt, headingDeg: null }];
  return ends.map(({ ident, headingDeg }) => ({ ident, lengthFt, headingDeg }));
}

function measureRunway(threshold: Position & { ident: string }, farEnd: Position): Runway {
  return {
    ident: threshold.ident,
    lengthFt: (computeDistanceNm(threshold, farEnd) * METRES_PER_NM) / METRES_PER_FT,
    headingDeg: computeTrueCourseDeg(threshold, farEnd),
  };
}

export function extractCurrentFacilities(airport: SourceAirport): AirportFacilities {
  return {
    icao: airport.icao,
    runways: cleanRunways(airport.runways.flatMap(listDirections)),
    frequencies: cleanFrequencies(airport.frequencies),
  };
}

export function extractAptFacilities(icao: string, aptAirport: AptAirport): AirportFacilities {
  const runways = parseAptRunways(aptAirport).flatMap(({ ends: [first, second] }) => [
    measureRunway(first, second),
    measureRunway(second, first),
  ]);
  return {
    icao,
    runways: cleanRunways(runways),
    frequencies: cleanFrequencies(parseAptFrequencies(aptAirport)),
  };
}
