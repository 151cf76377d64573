import {
  computeDistanceNm,
  computeTurnDeg,
  createBoxAround,
  interpolatePosition,
  type Position,
} from '../geo/index.ts';
import {
  NAVPOINT_KINDS,
  type NavDatabase,
  type Navpoint,
  type NavpointKind,
} from '../navdata/index.ts';
import type { RouteRequest, SearchControl } from './routeFinder.ts';
import { throwIfAborted } from './searchThread.ts';

const MIN_LEG_NM = 25;
const IDEAL_LEG_NM = 42;
const MAX_LEG_NM = 60;
const SEARCH_RADIUS_NM = 20;
/** At a waypoint, to head for the destination again. */
const MAX_TURN_DEG = 30;
/** The route may be 5% longer than the great circle; the rest is left for coordinate points. */
const MAX_DETOUR_SHARE = 0.04;
/** In miles of detour: a station that the pilot can tune is worth a slightly longer route. */
const KIND_PENALTIES_NM: Record<NavpointKind, number> = { VOR: 0, NDB: 1, FIX: 2 };
const PENALTY_PER_NM_OFF_IDEAL = 0.03;
const LONG_LEG_PENALTY_NM = 10;

interface Candidate {
  navpoint: Navpoint;
  legNm: number;
  remainingNm: number;
  /** How much longer than the great circle the whole route is with this point. */
  detourNm: number;
}

/** Fixes with a digit or a short name ("CF27L", "LON14") belong to instrument procedures. */
function isUsableForVfr({ kind, ident }: Navpoint): boolean {
  return kind !== 'FIX' || /^[A-Z]{5}$/.test(ident);
}

async function listNavpointsAround(
  navDatabase: NavDatabase,
  center: Position,
): Promise<Navpoint[]> {
  const box = createBoxAround(center, SEARCH_RADIUS_NM);
  const groups = await Promise.all([
    navDatabase.listNavpoints(box, [...NAVPOINT_KINDS]),
    navDatabase.listOffAirwayFixes(box),
  ]);
  return groups.flat().filter(isUsableForVfr);
}

function computeScore({ navpoint, legNm, detourNm }: Candidate): number {
  const spacingPenaltyNm =
    legNm > MAX_LEG_NM
      ? LONG_LEG_PENALTY_NM
      : PENALTY_PER_NM_OFF_IDEAL * Math.abs(legNm - IDEAL_LEG_NM);
  return detourNm + KIND_PENALTIES_NM[navpoint.kind] + spacingPenaltyNm;
}

/** Navaids and fixes near the great circle, 25 to 60 nm apart where there are any. */
export async function findVfrWaypoints(
  navDatabase: NavDatabase,
  { dep, dest }: RouteRequest,
  { signal, onProgress }: SearchControl,
): Promise<Navpoint[]> {
  const totalNm = computeDistanceNm(dep, dest);
  const waypoints: Navpoint[] = [];
  let legStart: Position = dep;
  let flownNm = 0;
  let searchAtNm = IDEAL_LEG_NM;

  function createCandidate(navpoint: Navpoint): Candidate {
    const legNm = computeDistanceNm(legStart, navpoint);
    const remainingNm = computeDistanceNm(navpoint, dest);
    return { navpoint, legNm, remainingNm, detourNm: flownNm + legNm + remainingNm - totalNm };
  }

  function isAcceptable({ navpoint, legNm, remainingNm, detourNm }: Candidate): boolean {
    if (computeTurnDeg(legStart, navpoint, dest) > MAX_TURN_DEG) return false;
    // The allowance grows with the distance covered, so that early legs cannot use it all.
    const allowedDetourNm =
      MAX_DETOUR_SHARE * Math.min(totalNm, totalNm - remainingNm + MAX_LEG_NM);
    return Math.min(legNm, remainingNm) >= MIN_LEG_NM && detourNm <= allowedDetourNm;
  }

  while (searchAtNm < totalNm && computeDistanceNm(legStart, dest) > MAX_LEG_NM) {
    const fraction = searchAtNm / totalNm;
    const navpoints = await listNavpointsAround(
      navDatabase,
      interpolatePosition(dep, dest, fraction),
    );
    throwIfAborted(signal);
    onProgress?.(fraction);
    const [best] = navpoints
      .map(createCandidate)
      .filter(isAcceptable)
      .sort((left, right) => computeScore(left) - computeScore(right));
    if (best) {
      waypoints.push(best.navpoint);
      legStart = best.navpoint;
      flownNm += best.legNm;
    }
    searchAtNm = best ? totalNm - best.remainingNm + IDEAL_LEG_NM : searchAtNm + MIN_LEG_NM;
  }
  return waypoints;
}
