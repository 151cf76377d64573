import {
  computeDistanceNm,
  formatIcaoCoordinate,
  intersectMeridian,
  normalizeCourse,
  type Position,
} from '../../geo/index.ts';
import type { TrackPoint } from '../track.ts';
import { MID_OCEAN_MERIDIANS, type OceanCrossing } from './crossing.ts';
import { listBoundaryGateways, OCEANS, type Meridian } from './oceans.ts';

/** A gateway joins the first meridian that lies between these distances from it. */
const MIN_GATEWAY_GAP_DEG = 1;
const MAX_GATEWAY_GAP_DEG = 12.5;
/** A gateway further than this from a meridian's oceanic stretch passes beside it. */
const GATEWAY_LAT_TOLERANCE_DEG = 2;
/** Keeps a flight that only passes an island on the meridians, instead of leaving them early. */
const ISLAND_LEG_FACTOR = 1.03;
const NARROWED_RADIUS_NM = 150;

export interface GridGateway {
  point: TrackPoint;
  /** The index of the column that it joins. */
  columnIndex: number;
  /** Scales the great-circle time between the gateway and its airport. */
  airportLegFactor: number;
}

/** The points from which a route off the tracks is built. */
export interface OceanGrid {
  entries: GridGateway[];
  /** Whole degrees of latitude on each 10° meridian, in flying order. */
  columns: TrackPoint[][];
  exits: GridGateway[];
}

function listColumnPoints([lon, minLat, maxLat]: Meridian): TrackPoint[] {
  return Array.from({ length: maxLat - minLat + 1 }, (_, offset) => {
    const position = { lat: minLat + offset, lon };
    return { ident: formatIcaoCoordinate(position), kind: 'COORDINATE', ...position };
  });
}

export function createOceanGrid(dep: Position, dest: Position, crossing: OceanCrossing): OceanGrid {
  const ocean = OCEANS[crossing.system];
  const eastwardSign = crossing.direction === 'EAST' ? 1 : -1;
  const computeProgressDeg = (lon: number): number =>
    normalizeCourse((lon - dep.lon) * eastwardSign);
  const midOceanDeg = computeProgressDeg(MID_OCEAN_MERIDIANS[crossing.system].lon);
  const destinationDeg = computeProgressDeg(dest.lon);

  const meridians = ocean.meridians
    .filter(([lon]) => computeProgressDeg(lon) < destinationDeg)
    .sort(([leftLon], [rightLon]) => computeProgressDeg(leftLon) - computeProgressDeg(rightLon));
  const columns = meridians.map(([lon, minLat, maxLat]) => {
    const centerLat = Math.round(intersectMeridian(dep, dest, lon)?.lat ?? dep.lat);
    const southLat = Math.max(minLat, centerLat - ocean.latMarginDeg);
    return listColumnPoints([lon, southLat, Math.min(maxLat, centerLat + ocean.latMarginDeg)]);
  });

  const grid: OceanGrid = { entries: [], columns, exits: [] };
  for (const { ident, lat, lon, area } of listBoundaryGateways(ocean)) {
    const progressDeg = computeProgressDeg(lon);
    if (progressDeg > destinationDeg) continue;

    const isEntry = progressDeg < midOceanDeg;
    const joinableMeridians = meridians.filter(([meridianLon, minLat, maxLat]) => {
      const gapDeg = (computeProgressDeg(meridianLon) - progressDeg) * (isEntry ? 1 : -1);
      const isAbeam = Math.max(minLat - lat, lat - maxLat) <= GATEWAY_LAT_TOLERANCE_DEG;
      return isAbeam && gapDeg >= MIN_GATEWAY_GAP_DEG && gapDeg <= MAX_GATEWAY_GAP_DEG;
    });
    const meridian = joinableMeridians.at(isEntry ? 0 : -1);
    if (!meridian) continue;
    grid[isEntry ? 'entries' : 'exits'].push({
      point: { ident, kind: 'FIX', lat, lon },
      columnIndex: meridians.indexOf(meridian),
      airportLegFactor: ocean.islandAreas.includes(area) ? ISLAND_LEG_FACTOR : 1,
    });
  }
  return grid;
}

/** The part of `grid` that lies near the points of `path`. */
export function narrowOceanGrid(
  { entries, columns, exits }: OceanGrid,
  path: Position[],
): OceanGrid {
  const isNearPath = (point: Position): boolean =>
    path.some((pathPoint) => computeDistanceNm(pathPoint, point) <= NARROWED_RADIUS_NM);
  return {
    entries: entries.filter(({ point }) => isNearPath(point)),
    columns: columns.map((column) => column.filter(isNearPath)),
    exits: exits.filter(({ point }) => isNearPath(point)),
  };
}
