import { parseCoordinate } from '../geo/index.ts';
import type { NavDatabase } from '../navdata/index.ts';
import {
  createAirportPoint,
  createCoordinatePoint,
  createNavpointPoint,
  type RoutePoint,
} from '../route/index.ts';
import { findBestInsertion, type Insertion } from './editRoute.ts';

const MAX_SUGGESTION_COUNT = 12;

interface Candidate {
  point: RoutePoint;
  name: string | null;
}

export interface WaypointSuggestion extends Candidate {
  insertion: Insertion;
}

async function listCandidates(
  navDatabase: NavDatabase,
  text: string,
  origin: RoutePoint,
): Promise<Candidate[]> {
  const position = parseCoordinate(text);
  if (position) return [{ point: createCoordinatePoint(position), name: null }];

  const [airport, namesakes, prefixMatches] = await Promise.all([
    navDatabase.getAirport(text),
    navDatabase.findNavpoints([text]),
    navDatabase.suggestNavpoints(text, origin),
  ]);
  const navpoints = [...namesakes, ...prefixMatches.filter(({ ident }) => ident !== text)];
  const candidates = navpoints.map((navpoint) => ({
    point: createNavpointPoint(navpoint),
    name: navpoint.name,
  }));
  if (airport) candidates.push({ point: createAirportPoint(airport), name: airport.name });
  return candidates;
}

/** What `text` could add to a route: exact matches first, and among equals the least detour. */
export async function suggestWaypoints(
  navDatabase: NavDatabase,
  text: string,
  points: readonly RoutePoint[],
): Promise<WaypointSuggestion[]> {
  const normalizedText = text.trim().toUpperCase();
  const middlePoint = points[Math.floor((points.length - 1) / 2)];
  if (normalizedText === '' || !middlePoint) return [];

  const rankMatch = ({ point }: Candidate): number => (point.ident === normalizedText ? 0 : 1);
  return (await listCandidates(navDatabase, normalizedText, middlePoint))
    .map((candidate) => ({ ...candidate, insertion: findBestInsertion(points, candidate.point) }))
    .sort(
      (left, right) =>
        rankMatch(left) - rankMatch(right) || left.insertion.addedNm - right.insertion.addedNm,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
