import { formatIcaoCoordinate, normalizeCourse, type Position } from '../../geo/index.ts';
import { OCEANIC_GATEWAYS } from '../../navdata/index.ts';
import type { TrackPoint, TrackSystem } from '../track.ts';
import { intersectMeridian, MID_OCEAN_MERIDIANS, type OceanCrossing } from './crossing.ts';

/** The stretch of a 10° meridian that lies in oceanic airspace. */
type Meridian = [lon: number, minLat: number, maxLat: number];

interface Ocean {
  /** From west to east. */
  meridians: Meridian[];
  /** How far from the great circle the wind can make it worth flying. */
  latMarginDeg: number;
  coastalAreas: string[];
  /** Gateway areas in mid-ocean, which serve flights to or over their own islands. */
  islandAreas: string[];
}

const OCEANS: Record<TrackSystem, Ocean> = {
  NAT: {
    meridians: [
      [-60, 19, 42],
      [-50, 19, 78],
      [-40, 22, 78],
      [-30, 25, 78],
      [-20, 32, 76],
      [-10, 62, 74],
    ],
    latMarginDeg: 10,
    coastalAreas: ['gander', 'new-york', 'shanwick', 'santa-maria'],
    islandAreas: ['reykjavik'],
  },
  PACOTS: {
    meridians: [
      [140, 20, 30],
      [150, 20, 37],
      [160, 18, 46],
      [170, 18, 51],
      [180, 18, 58],
      [-170, 18, 58],
      [-160, 26, 58],
      [-150, 24, 57],
      [-140, 26, 56],
      [-130, 28, 46],
    ],
    latMarginDeg: 18,
    coastalAreas: ['japan', 'us-west', 'canada-west'],
    islandAreas: ['alaska', 'hawaii'],
  },
};

/** A gateway joins the first meridian that lies between these distances from it. */
const MIN_GATEWAY_GAP_DEG = 1;
const MAX_GATEWAY_GAP_DEG = 12.5;
/** A gateway further than this from a meridian's oceanic stretch passes beside it. */
const GATEWAY_LAT_TOLERANCE_DEG = 2;

export interface GridGateway {
  point: TrackPoint;
  /** The index of the column that it joins. */
  columnIndex: number;
  isIsland: boolean;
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
  for (const { ident, lat, lon, area } of OCEANIC_GATEWAYS) {
    const isIsland = ocean.islandAreas.includes(area);
    const progressDeg = computeProgressDeg(lon);
    if (!(isIsland || ocean.coastalAreas.includes(area)) || progressDeg > destinationDeg) continue;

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
      isIsland,
    });
  }
  return grid;
}
