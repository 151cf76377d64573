import { millisecondsInHour } from 'date-fns/constants';

import type { AircraftType } from '../aircraft/index.ts';
import { computePathDistanceNm, type Position } from '../geo/index.ts';
import { computeFlightBox } from './flightBox.ts';
import { WIND_LEVELS, WIND_STEP_HOURS } from './grid.ts';
import {
  countWindRequestBytes,
  MAX_WIND_GRID_BYTES,
  MAX_WIND_TIME_COUNT,
  type WindRequest,
} from './windRequest.ts';

export interface WindRequestInput {
  /** The two airports, or a whole route. */
  points: readonly Position[];
  departAt: Date;
  aircraft: Pick<AircraftType, 'cruiseKtas'>;
  cruiseFt: number;
}

type LevelRange = Pick<WindRequest, 'minLevel' | 'maxLevel'>;
type TimeRange = Pick<WindRequest, 'from' | 'stepHours' | 'timeCount'>;

/** Headwind, detours, climb and descent lengthen a flight beyond its still-air cruise time. */
const DURATION_FACTOR = 1.4;
const DURATION_MARGIN_HOURS = 1;
/** Choosing an oceanic track can move the cruise level by about this much. */
const LEVEL_MARGIN_FT = 4_000;

function selectLevels(lowFt: number, highFt: number): LevelRange {
  const countLevelsBelow = (limitFt: number): number =>
    WIND_LEVELS.filter(({ altitudeFt }) => altitudeFt < limitFt).length;
  return {
    minLevel: Math.max(countLevelsBelow(lowFt) - 1, 0),
    maxLevel: Math.min(countLevelsBelow(highFt), WIND_LEVELS.length - 1),
  };
}

function selectTimes(departAt: Date, durationHours: number, stepHours: number): TimeRange {
  const departHour = departAt.getTime() / millisecondsInHour;
  const fromHour = Math.floor(departHour / WIND_STEP_HOURS) * WIND_STEP_HOURS;
  const timeCount = Math.ceil((departHour + durationHours - fromHour) / stepHours) + 1;
  return {
    from: new Date(fromHour * millisecondsInHour).toISOString(),
    stepHours,
    timeCount: Math.min(timeCount, MAX_WIND_TIME_COUNT),
  };
}

/** The most detailed request for a flight's area, levels and hours whose response fits in 1 MB. */
export function createWindRequest(input: WindRequestInput): WindRequest {
  const { points, departAt, aircraft, cruiseFt } = input;
  const box = computeFlightBox(points);
  const stillAirHours = computePathDistanceNm(points) / aircraft.cruiseKtas;
  const durationHours = stillAirHours * DURATION_FACTOR + DURATION_MARGIN_HOURS;
  const createRequest = (levels: LevelRange, stepHours: number): WindRequest => ({
    ...box,
    ...levels,
    ...selectTimes(departAt, durationHours, stepHours),
  });

  // The longer the flight, the less its climb and descent matter, so the low levels go first.
  const allLevels = selectLevels(0, cruiseFt + LEVEL_MARGIN_FT);
  const upperLevels = selectLevels(cruiseFt - LEVEL_MARGIN_FT, cruiseFt + LEVEL_MARGIN_FT);
  const cruiseLevels = selectLevels(cruiseFt, cruiseFt);
  const request = [
    createRequest(allLevels, 3),
    createRequest(upperLevels, 3),
    createRequest(upperLevels, 6),
    createRequest(cruiseLevels, 6),
    createRequest(cruiseLevels, 9),
    createRequest(cruiseLevels, 12),
  ].find((candidate) => countWindRequestBytes(candidate) <= MAX_WIND_GRID_BYTES);
  // Two levels at three times fit even for the whole globe.
  return request ?? { ...createRequest(cruiseLevels, 18), timeCount: 3 };
}
