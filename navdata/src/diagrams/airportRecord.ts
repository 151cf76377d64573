import { computeDistanceNm } from '@thirty-west/core/geo';
import { airportSummarySchema } from '@thirty-west/core/navdata';
import type { AirportRecord, RunwayRecord } from '@thirty-west/server/charts/diagram/data/records';

import { extractCurrentFacilities } from '../airports/facilities.ts';
import type { SourceAirport } from '../airports/readAirports.ts';
import type { SourceRunway } from '../airports/sourceTables.ts';
import {
  createRunwayEnd,
  isDrawableRunway,
  measureLengthFt,
  MIN_RUNWAY_LENGTH_FT,
} from './runways.ts';

const MAX_END_DISTANCE_NM = 5;
const MAX_LENGTH_ERROR_FRACTION = 0.4;

/** Null where an end is missing, or is so far off that its position must be mistyped. */
function locateRunway(source: SourceRunway, airport: SourceAirport): RunwayRecord | null {
  const { lengthFt, widthFt, surface } = source;
  const [first, second] = source.ends.map(createRunwayEnd);
  if (!first || !second) return null;
  const runway: RunwayRecord = { lengthFt, widthFt, surface, ends: [first, second] };
  const isPlausible =
    isDrawableRunway(runway) &&
    runway.ends.every((end) => computeDistanceNm(airport, end) <= MAX_END_DISTANCE_NM) &&
    Math.abs(measureLengthFt(runway.ends) / lengthFt - 1) <= MAX_LENGTH_ERROR_FRACTION;
  return isPlausible ? runway : null;
}

export function createAirportRecord(airport: SourceAirport): AirportRecord {
  const candidates = airport.runways
    .filter(({ lengthFt, surface }) => lengthFt >= MIN_RUNWAY_LENGTH_FT && surface !== 'water')
    .map((source) => ({ lengthFt: source.lengthFt, runway: locateRunway(source, airport) }));
  return {
    ...airportSummarySchema.parse({ ...airport, name: airport.fullName }),
    runways: candidates.flatMap(({ runway }) => runway ?? []),
    unplacedRunwayLengthsFt: candidates.flatMap(({ lengthFt, runway }) => (runway ? [] : lengthFt)),
    frequencies: extractCurrentFacilities(airport).frequencies,
  };
}
