import {
  computeDistanceNm,
  computeLegOffset,
  createBoxAround,
  createLeg,
  divideGreatCircle,
  type Position,
} from '../geo/index.ts';
import type { NavDatabase } from '../navdata/index.ts';

/** A higher airway minimum is the floor of the upper airspace, whatever the terrain. */
export const MAX_TERRAIN_MINIMUM_FT = 18_000;
export const MIN_HEIGHT_ABOVE_AIRPORT_FT = 2000;

const SAMPLE_SPACING_NM = 20;
const MAX_SAMPLE_COUNT = 40;
const AIRWAY_RADIUS_NM = 15;
const AIRPORT_RADIUS_NM = 60;
const MIN_UPLAND_ELEVATION_FT = 2000;

/** Terrain lifts every airway in an area and airspace only some, so the lowest minimum counts. */
async function findLocalMinimumFt(navDatabase: NavDatabase, position: Position): Promise<number> {
  const [segments, airports] = await Promise.all([
    navDatabase.listAirwaySegments(createBoxAround(position, AIRWAY_RADIUS_NM), 'LOW'),
    navDatabase.listAirports(createBoxAround(position, AIRPORT_RADIUS_NM), [
      'LARGE',
      'MEDIUM',
      'SMALL',
    ]),
  ]);
  const minimumFt = Math.min(
    ...segments
      .filter(
        ({ from, to }) =>
          computeLegOffset(createLeg(from, to), position).distanceNm <= AIRWAY_RADIUS_NM,
      )
      .map(({ minAltFt }) => minAltFt),
  );
  const elevationFt = Math.max(...airports.map((airport) => airport.elevationFt));
  // Where every airport around is low, a high minimum is due to airspace.
  if (elevationFt < MIN_UPLAND_ELEVATION_FT) return 0;
  return minimumFt < MAX_TERRAIN_MINIMUM_FT ? minimumFt : elevationFt + MIN_HEIGHT_ABOVE_AIRPORT_FT;
}

/** The altitude that clears the high ground that airway minima show along the great circle, or 0. */
export async function estimateTerrainMinimumFt(
  navDatabase: NavDatabase,
  dep: Position,
  dest: Position,
): Promise<number> {
  const partCount = Math.ceil(computeDistanceNm(dep, dest) / SAMPLE_SPACING_NM);
  const samples = divideGreatCircle(dep, dest, Math.min(partCount, MAX_SAMPLE_COUNT));
  const minimaFt = await Promise.all(
    samples.map((sample) => findLocalMinimumFt(navDatabase, sample)),
  );
  return Math.max(0, ...minimaFt);
}
