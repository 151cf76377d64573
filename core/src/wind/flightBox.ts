import {
  computeDistanceNm,
  computePathDistanceNm,
  interpolatePosition,
  listLegs,
  NM_PER_DEGREE,
  normalizeLongitude,
  RADIANS_PER_DEGREE,
  type BoundingBox,
  type Position,
} from '../geo/index.ts';

const PATH_SPACING_NM = 100;
/** Edges are rounded outward to this, so that similar flights share one cached response. */
const EDGE_STEP_DEG = 5;

/** Pacific tracks lie up to 20° of latitude from the great circle, to use or avoid the jet. */
const LAT_MARGIN = { routeFraction: 0.3, minDeg: 2, maxDeg: 20 };
const LON_MARGIN = { routeFraction: 0.1, minDeg: 2, maxDeg: 6 };

function computeMarginDeg(distanceNm: number, margin: typeof LAT_MARGIN): number {
  const marginDeg = (distanceNm * margin.routeFraction) / NM_PER_DEGREE;
  return Math.min(Math.max(marginDeg, margin.minDeg), margin.maxDeg);
}

/** Positions along the great circles, with longitudes that run on past ±180° without a jump. */
function traceUnwrappedPath(points: readonly Position[]): Position[] {
  const path = points.slice(0, 1);
  for (const [from, to] of listLegs(points)) {
    const stepCount = Math.ceil(computeDistanceNm(from, to) / PATH_SPACING_NM);
    for (let step = 1; step <= stepCount; step++) {
      const { lat, lon } = interpolatePosition(from, to, step / stepCount);
      const previousLon = (path.at(-1) ?? from).lon;
      path.push({ lat, lon: previousLon + normalizeLongitude(lon - previousLon) });
    }
  }
  return path;
}

function expandRange(valuesDeg: number[], marginDeg: number): [min: number, max: number] {
  return [
    Math.floor((Math.min(...valuesDeg) - marginDeg) / EDGE_STEP_DEG) * EDGE_STEP_DEG,
    Math.ceil((Math.max(...valuesDeg) + marginDeg) / EDGE_STEP_DEG) * EDGE_STEP_DEG,
  ];
}

/** The area in which any reasonable route through `points` lies. */
export function computeFlightBox(points: readonly Position[]): BoundingBox {
  const distanceNm = computePathDistanceNm(points);
  const path = traceUnwrappedPath(points);
  const lats = path.map(({ lat }) => lat);
  const lons = path.map(({ lon }) => lon);

  // Meridians converge, so the margin in longitude grows to the full circle near a pole.
  const lonScale = Math.cos(Math.max(...lats.map(Math.abs)) * RADIANS_PER_DEGREE);
  const [west, east] = expandRange(lons, computeMarginDeg(distanceNm, LON_MARGIN) / lonScale);
  const [south, north] = expandRange(lats, computeMarginDeg(distanceNm, LAT_MARGIN));
  // A route may pass on either side of a pole that lies within the margin.
  const isFullCircle = east - west >= 360 || south < -90 || north > 90;
  return {
    south: Math.max(south, -90),
    west: isFullCircle ? -180 : normalizeLongitude(west),
    north: Math.min(north, 90),
    east: isFullCircle ? 180 : normalizeLongitude(east),
  };
}
