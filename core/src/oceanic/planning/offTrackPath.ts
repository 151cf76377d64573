import { millisecondsInHour } from 'date-fns/constants';

import { getAircraft } from '../../aircraft/index.ts';
import {
  computeDistanceNm,
  computePathDistanceNm,
  computeTrueCourseDeg,
  offsetPosition,
  type Position,
} from '../../geo/index.ts';
import { computeGroundSpeedKt } from '../../profile/index.ts';
import { MAX_DIRECT_LEG_NM } from '../../route/index.ts';
import { resolveWind } from '../../wind/index.ts';
import type { TrackPoint } from '../track.ts';
import type { ConnectionDirection, ConnectionSearch } from './connectionSearch.ts';
import type { OceanCrossing } from './crossing.ts';
import { createOceanGrid, narrowOceanGrid, type GridGateway, type OceanGrid } from './oceanGrid.ts';
import type { OceanicRequest } from './request.ts';

const WIND_SAMPLE_SPACING_NM = 600;
/** The largest change of latitude over 10° of longitude, as on the steepest published tracks. */
const MAX_LAT_STEP_DEG = 7;
/** Relative to the great circle. A slower path means that the gateways serve other flights. */
const MAX_TIME_RATIO = 1.08;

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

function isAllowedLeg(from: Position, to: Position): boolean {
  return (
    Math.abs(to.lat - from.lat) <= MAX_LAT_STEP_DEG &&
    computeDistanceNm(from, to) <= MAX_DIRECT_LEG_NM
  );
}

/** The fastest arrival at `point` from any of `origins`; empty when none is within reach. */
function extendFastest(origins: Arrival[], point: TrackPoint, timeLeg: LegTimer): Arrival[] {
  return selectFastest(
    origins
      .filter((origin) => isAllowedLeg(origin.point, point))
      .map((origin) => ({
        point,
        elapsedHours: origin.elapsedHours + timeLeg(origin.point, point, origin.elapsedHours),
        previous: origin,
      })),
  );
}

function listPathPoints(arrival: Arrival | null): TrackPoint[] {
  return arrival ? [...listPathPoints(arrival.previous), arrival.point] : [];
}

/** The least-time path through `grid`, by dynamic programming from one meridian to the next. */
function findFastestPath(
  { entries, columns, exits }: OceanGrid,
  request: OceanicRequest,
): TrackPoint[] | null {
  const { dep, dest } = request.airports;
  const timeLeg = createLegTimer(request);

  const arrivalsByColumn: Arrival[][] = [];
  columns.forEach((column, columnIndex) => {
    const entryArrivals = entries
      .filter((entry) => entry.columnIndex === columnIndex)
      .map(({ point, airportLegFactor }) => ({
        point,
        elapsedHours: timeLeg(dep, point, 0) * airportLegFactor,
        previous: null,
      }));
    const origins = [...entryArrivals, ...(arrivalsByColumn.at(-1) ?? [])];
    arrivalsByColumn.push(column.flatMap((point) => extendFastest(origins, point, timeLeg)));
  });

  const completePaths = exits.flatMap(({ point, columnIndex, airportLegFactor }) =>
    extendFastest(arrivalsByColumn[columnIndex] ?? [], point, timeLeg).map((arrival) => {
      const remainingHours = timeLeg(point, dest, arrival.elapsedHours) * airportLegFactor;
      return { ...arrival, elapsedHours: arrival.elapsedHours + remainingHours };
    }),
  );
  const [fastest] = selectFastest(completePaths);
  const maxHours = timeLeg(dep, dest, 0) * MAX_TIME_RATIO;
  return fastest && fastest.elapsedHours <= maxHours ? listPathPoints(fastest) : null;
}

/** How much longer `route` is than the great circle between its ends. */
function computeDetourRatio(route: readonly Position[]): number {
  const directNm = computeDistanceNm(route[0]!, route.at(-1)!);
  return directNm > 0 ? computePathDistanceNm(route) / directNm : 1;
}

/**
 * The fastest path from an entry gateway over the 10° meridians to an exit gateway. Null when no
 * gateway lies on the way, as for an airport in mid-ocean.
 */
export async function findOffTrackPath(
  request: OceanicRequest,
  crossing: OceanCrossing,
  searchConnections: ConnectionSearch,
): Promise<TrackPoint[] | null> {
  async function addAirwayDetours(
    gateways: GridGateway[],
    direction: ConnectionDirection,
  ): Promise<GridGateway[]> {
    const points = gateways.map(({ point }) => point);
    const routes = await searchConnections(direction, points, request.cruiseFt);
    return gateways.map((gateway, index) => ({
      ...gateway,
      airportLegFactor: gateway.airportLegFactor * computeDetourRatio(routes[index]!),
    }));
  }

  // A search to every gateway is slow, so a first pass without airways finds the ones that matter.
  const fullGrid = createOceanGrid(request.airports.dep, request.airports.dest, crossing);
  const approximatePath = findFastestPath(fullGrid, request);
  if (!approximatePath) return null;

  const grid = narrowOceanGrid(fullGrid, approximatePath);
  const entries = await addAirwayDetours(grid.entries, 'OUTBOUND');
  const exits = await addAirwayDetours(grid.exits, 'INBOUND');
  return findFastestPath({ ...grid, entries, exits }, request);
}
