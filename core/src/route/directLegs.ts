import {
  computeDistanceNm,
  divideGreatCircle,
  intersectMeridian,
  listLegs,
  normalizeLongitude,
  type Position,
} from '../geo/index.ts';
import { createCoordinatePoint, type RoutePoint } from './routePoint.ts';

export const MAX_DIRECT_LEG_NM = 700;
/** Leaves room for both ends of a leg to move by up to 43 nm when rounded to whole degrees. */
const MAX_UNROUNDED_LEG_NM = 600;
const MIN_COORDINATE_SPACING_NM = 180;
/** Oceanic flights report their position at every tenth meridian. */
const MERIDIAN_STEP_DEG = 10;

function roundPosition({ lat, lon }: Position): Position {
  // Adding zero turns -0 into 0.
  return { lat: Math.round(lat) + 0, lon: normalizeLongitude(Math.round(lon)) + 0 };
}

function listMeridianCrossings(from: Position, to: Position): Position[] {
  const spanDeg = normalizeLongitude(to.lon - from.lon);
  const stepDeg = spanDeg < 0 ? -MERIDIAN_STEP_DEG : MERIDIAN_STEP_DEG;
  const firstLon = (Math.floor(from.lon / stepDeg) + 1) * stepDeg;
  const crossings: Position[] = [];
  for (let lon = firstLon; Math.abs(lon - from.lon) < Math.abs(spanDeg); lon += stepDeg) {
    const crossing = roundPosition(intersectMeridian(from, to, lon)!);
    const isWellSpaced = [crossings.at(-1) ?? from, to].every(
      (other) => computeDistanceNm(crossing, other) >= MIN_COORDINATE_SPACING_NM,
    );
    if (isWellSpaced) crossings.push(crossing);
  }
  return crossings;
}

function listEvenDivisions(from: Position, to: Position): Position[] {
  const distanceNm = computeDistanceNm(from, to);
  if (distanceNm <= MAX_DIRECT_LEG_NM) return [];
  return divideGreatCircle(from, to, Math.ceil(distanceNm / MAX_UNROUNDED_LEG_NM)).map(
    roundPosition,
  );
}

/** Meridian crossings, and even divisions where a north-south leg crosses too few meridians. */
function listIntermediatePositions(from: Position, to: Position): Position[] {
  return listLegs([from, ...listMeridianCrossings(from, to), to])
    .flatMap(([start, end]) => [start, ...listEvenDivisions(start, end)])
    .slice(1);
}

/** Adds whole-degree coordinate points so that no direct leg exceeds 700 nm. */
export function splitLongDirectLegs(route: RoutePoint[]): RoutePoint[] {
  return route.flatMap((point, index) => {
    const previous = route[index - 1];
    if (!previous || point.via || computeDistanceNm(previous, point) <= MAX_DIRECT_LEG_NM)
      return point;
    return [...listIntermediatePositions(previous, point).map(createCoordinatePoint), point];
  });
}
