import type { Position } from '@thirty-west/core/geo';
import { METRES_PER_FT } from '@thirty-west/core/units';
import {
  isUnpaved,
  type GroundFeatures,
  type LayoutRecord,
  type RunwayEnd,
  type RunwayRecord,
} from '@thirty-west/server/charts/diagram/data/records';
import {
  computeBounds,
  measureDistance,
  projectPosition,
  type Point,
  type Segment,
} from '@thirty-west/server/charts/diagram/plane';

import { extractAptFacilities } from '../airports/facilities.ts';
import { parseAptRunways, type AptAirport, type AptRunway } from '../dat/aptDat.ts';
import type { DatRow } from '../dat/datFile.ts';
import { parseAptShapes } from './aptShapes.ts';
import { parseStands, parseTaxiwayNames } from './groundNames.ts';
import { formatPathData } from './pathData.ts';
import { createRunwayEnd, isDrawableRunway, measureLengthFt } from './runways.ts';
import { getSurfaceName } from './surfaces.ts';

/** Adding 50 to a line type gives the same line with a black border. */
const CENTERLINE_TYPES = [1, 7, 51, 57];
const HOLDING_LINE_TYPES = [4, 54];
/** Some layouts include distant roads, which would shrink the airport to a corner of the page. */
const MAX_DISTANCE_IN_RUNWAY_LENGTHS = 0.9;

function convertRunway({ widthM, surfaceCode, ends }: AptRunway): RunwayRecord {
  const convertEnd = (end: AptRunway['ends'][number]): RunwayEnd =>
    createRunwayEnd({
      ...end,
      displacedThresholdFt: end.displacedThresholdM / METRES_PER_FT,
      elevationFt: null,
    });
  return {
    lengthFt: measureLengthFt(ends),
    widthFt: Math.round(widthM / METRES_PER_FT),
    surface: getSurfaceName(surfaceCode),
    ends: [convertEnd(ends[0]), convertEnd(ends[1])],
  };
}

function selectNearRunways(points: Point[], runways: RunwayRecord[], origin: Position): Point[] {
  const runwayEnds = runways.flatMap(({ ends }) => ends.map((end) => projectPosition(origin, end)));
  const longestRunwayM = Math.max(...runways.map(({ lengthFt }) => lengthFt)) * METRES_PER_FT;
  const maxDistanceM = longestRunwayM * MAX_DISTANCE_IN_RUNWAY_LENGTHS;
  return points
    .filter((point) => runwayEnds.some((end) => measureDistance(point, end) <= maxDistanceM))
    .map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
}

function createGroundFeatures(
  rows: DatRow[],
  runways: RunwayRecord[],
  origin: Position,
): GroundFeatures | null {
  const shapes = parseAptShapes(rows, origin);
  const areas = shapes.flatMap(({ surfaceCode, chains }) =>
    surfaceCode === null ? [] : [{ surface: getSurfaceName(surfaceCode), edges: chains.flat() }],
  );
  const stands = parseStands(rows, origin);
  const vertices = areas.flatMap(({ edges }) => edges.map(({ start }) => start));
  const nearbyPoints = selectNearRunways([...vertices, ...stands], runways, origin);
  if (nearbyPoints.length === 0) return null;

  const allEdges = shapes.flatMap(({ chains }) => chains.flat());
  const centerlines = allEdges.filter(({ lineType }) => CENTERLINE_TYPES.includes(lineType));
  const holdingLines = allEdges.filter(({ lineType }) => HOLDING_LINE_TYPES.includes(lineType));
  const straightCenterlines = centerlines
    .filter(({ controls }) => !controls)
    .map(({ start, end }): Segment => [start, end]);
  const pavedAreas = areas.filter(({ surface }) => !isUnpaved(surface));
  const unpavedAreas = areas.filter(({ surface }) => isUnpaved(surface) && surface !== 'water');
  return {
    bounds: computeBounds(nearbyPoints),
    pavedAreas: pavedAreas.map(({ edges }) => formatPathData(edges)),
    unpavedAreas: unpavedAreas.map(({ edges }) => formatPathData(edges)),
    centerlines: formatPathData(centerlines),
    holdingLines: formatPathData(holdingLines),
    taxiwayNames: parseTaxiwayNames(rows, origin, straightCenterlines),
    stands,
  };
}

/** Null for an airport without a runway that can be drawn. */
export function createLayoutRecord(aptAirport: AptAirport): LayoutRecord | null {
  const runways = parseAptRunways(aptAirport).map(convertRunway).filter(isDrawableRunway);
  const firstEnd = runways[0]?.ends[0];
  if (!firstEnd) return null;
  const origin = { lat: firstEnd.lat, lon: firstEnd.lon };
  return {
    origin,
    runways,
    frequencies: extractAptFacilities(aptAirport.ident, aptAirport).frequencies,
    ground: createGroundFeatures(aptAirport.rows, runways, origin),
  };
}
