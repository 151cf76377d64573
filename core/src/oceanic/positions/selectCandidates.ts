import {
  computeDistanceNm,
  computePathDistanceNm,
  sortByDistance,
  type Position,
} from '../../geo/index.ts';
import type { TrackPoint } from '../track.ts';

/** No leg of a published track is longer. */
const MAX_LEG_NM = 700;
/** A typed position may bridge a neighbour that is unknown too. */
const MAX_TYPED_LEG_NM = 2 * MAX_LEG_NM;
/** These allow a turn of about 75° between two long legs, and any turn onto a very short one. */
const MAX_DETOUR_RATIO = 1.15;
const DETOUR_ALLOWANCE_NM = 60;

/** The possible positions of one fix of a track. */
export interface FixCandidates {
  /** Set when the fix is spelled as a coordinate. */
  coordinate?: TrackPoint;
  navpoints: TrackPoint[];
  typed?: TrackPoint;
}

type Selection = (TrackPoint | undefined)[];

function containsDetour(path: Position[]): boolean {
  return path.some((from, index) => {
    const to = path[index + 2];
    if (!to) return false;
    const limitNm = computeDistanceNm(from, to) * MAX_DETOUR_RATIO + DETOUR_ALLOWANCE_NM;
    return computePathDistanceNm(path.slice(index, index + 3)) > limitNm;
  });
}

/** The candidate for the fix at `index` that fits the points already in `selection`. */
function selectCandidate(
  { navpoints, typed }: FixCandidates,
  selection: Selection,
  index: number,
): TrackPoint | undefined {
  const before = selection.slice(0, index).filter((point) => point !== undefined);
  const after = selection.slice(index + 1).filter((point) => point !== undefined);
  const neighbors = [...before.slice(-1), ...after.slice(0, 1)];
  const isPlausible = (candidate: TrackPoint, maxLegNm: number): boolean =>
    neighbors.some((neighbor) => computeDistanceNm(neighbor, candidate) <= maxLegNm) &&
    !containsDetour([...before.slice(-2), candidate, ...after.slice(0, 2)]);

  const nearestFirst = neighbors[0] ? sortByDistance(navpoints, neighbors[0]) : [];
  const plausible = nearestFirst.filter((candidate) => isPlausible(candidate, MAX_LEG_NM));
  // Where a VOR and an NDB share a site and an ident, upper routes mean the VOR.
  const navpoint = plausible.find(({ kind }) => kind !== 'NDB') ?? plausible[0];
  return navpoint ?? (typed && isPlausible(typed, MAX_TYPED_LEG_NM) ? typed : undefined);
}

/** The coordinates or, in a track without any, the first name that the next name confirms. */
function selectAnchors(fixes: FixCandidates[]): Selection {
  const selection = fixes.map(({ coordinate }) => coordinate);
  if (selection.some((point) => point !== undefined)) return selection;

  const candidatesByFix = fixes.map(({ navpoints, typed }) => navpoints.concat(typed ?? []));
  for (const [index, candidates] of candidatesByFix.entries()) {
    selection[index] = candidates.find((candidate) =>
      candidatesByFix[index + 1]?.some((next) => computeDistanceNm(candidate, next) <= MAX_LEG_NM),
    );
    if (selection[index]) break;
  }
  return selection;
}

/**
 * Selects a position for each fix, working outward from the first certain point. An element is
 * undefined where every candidate is a distant namesake.
 */
export function selectCandidates(fixes: FixCandidates[]): Selection {
  const selection = selectAnchors(fixes);
  const anchorIndex = Math.max(
    0,
    selection.findIndex((point) => point !== undefined),
  );
  const entries = [...fixes.entries()];
  const outwardEntries = [
    ...entries.slice(anchorIndex),
    ...entries.slice(0, anchorIndex).reverse(),
  ];
  for (const [index, candidates] of outwardEntries) {
    selection[index] ??= selectCandidate(candidates, selection, index);
  }
  return selection;
}
