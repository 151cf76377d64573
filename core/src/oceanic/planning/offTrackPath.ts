import { millisecondsInHour } from 'date-fns/constants';

import { getAircraft } from '../../aircraft/index.ts';
import {
  computeDistanceNm,
  computeTrueCourseDeg,
  offsetPosition,
  type Position,
} from '../../geo/index.ts';
import { computeGroundSpeedKt } from '../../profile/index.ts';
import { resolveWind } from '../../wind/index.ts';
import type { TrackPoint } from '../track.ts';
import type { OceanCrossing } from './crossing.ts';
import { createOceanGrid, type GridGateway } from './oceanGrid.ts';
import type { OceanicRequest } from './request.ts';

const WIND_SAMPLE_SPACING_NM = 600;
/** The largest change of latitude over 10° of longitude, as on the steepest published tracks. */
const MAX_LAT_STEP_DEG = 7;
/** Weights of the leg between an airport and a gateway. Of gateways in line, the outermost wins. */
const COASTAL_LEG_WEIGHT = 0.995;
const ISLAND_LEG_WEIGHT = 1.03;

/** The fastest known way from the departure airport to `point`. */
interface Arrival {
  point: TrackPoint;
  elapsedHours: number;
  previous: Arrival | null;
}

type LegTimer = (from: Position, to: Position, startHours: number) => number;

/** A coarse estimate at cruise level, enough to compare paths. The winner is then flown in full. */
function createLegTimer({ aircraftId, cruiseFt, departAt, forecast }: OceanicRequest): LegTimer {
  const { cruiseKtas } = getAircraft(aircraftId);
  return (from, to, startHours) => {
    const distanceNm = computeDistanceNm(from, to);
    if (!forecast) return distanceNm / cruiseKtas;

    const courseDeg = computeTrueCourseDeg(from, to);
    const stepNm = distanceNm / Math.ceil(distanceNm / WIND_SAMPLE_SPACING_NM);
    let hours = 0;
    for (let alongNm = stepNm / 2; alongNm < distanceNm; alongNm += stepNm) {
      const position = offsetPosition(from, courseDeg, alongNm);
      const timeMs = departAt.getTime() + (startHours + hours) * millisecondsInHour;
      const vector = forecast.sampleWind(position, cruiseFt, timeMs);
      const wind = vector ? resolveWind(vector, computeTrueCourseDeg(position, to)) : undefined;
      hours += stepNm / computeGroundSpeedKt(cruiseKtas, wind);
    }
    return hours;
  };
}

function selectFastest(arrivals: Arrival[]): Arrival[] {
  return arrivals.sort((left, right) => left.elapsedHours - right.elapsedHours).slice(0, 1);
}

/** The fastest arrival at `point` from any of `origins`; empty when none is within reach. */
function extendFastest(origins: Arrival[], point: TrackPoint, timeLeg: LegTimer): Arrival[] {
  return selectFastest(
    origins
      .filter((origin) => Math.abs(origin.point.lat - point.lat) <= MAX_LAT_STEP_DEG)
      .map((origin) => ({
        point,
        elapsedHours: origin.elapsedHours + timeLeg(origin.point, point, origin.elapsedHours),
        previous: origin,
      })),
  );
}

function getLegWeight({ isIsland }: GridGateway): number {
  return isIsland ? ISLAND_LEG_WEIGHT : COASTAL_LEG_WEIGHT;
}

function listPathPoints(arrival: Arrival | null): TrackPoint[] {
  return arrival ? [...listPathPoints(arrival.previous), arrival.point] : [];
}

/**
 * The least-time path from an entry gateway over the 10° meridians to an exit gateway, by dynamic
 * programming. Null when no gateway lies on the way, as for an airport in mid-ocean.
 */
export function findOffTrackPath(
  request: OceanicRequest,
  crossing: OceanCrossing,
): TrackPoint[] | null {
  const { dep, dest } = request.airports;
  const { entries, columns, exits } = createOceanGrid(dep, dest, crossing);
  const timeLeg = createLegTimer(request);

  const arrivalsByColumn: Arrival[][] = [];
  columns.forEach((column, columnIndex) => {
    const entryArrivals = entries
      .filter((entry) => entry.columnIndex === columnIndex)
      .map((entry) => ({
        point: entry.point,
        elapsedHours: timeLeg(dep, entry.point, 0) * getLegWeight(entry),
        previous: null,
      }));
    const origins = [...entryArrivals, ...(arrivalsByColumn.at(-1) ?? [])];
    arrivalsByColumn.push(column.flatMap((point) => extendFastest(origins, point, timeLeg)));
  });

  const completePaths = exits.flatMap((exit) =>
    extendFastest(arrivalsByColumn[exit.columnIndex] ?? [], exit.point, timeLeg).map((arrival) => {
      const remainingHours = timeLeg(exit.point, dest, arrival.elapsedHours) * getLegWeight(exit);
      return { ...arrival, elapsedHours: arrival.elapsedHours + remainingHours };
    }),
  );
  const [fastest] = selectFastest(completePaths);
  return fastest ? listPathPoints(fastest) : null;
}
