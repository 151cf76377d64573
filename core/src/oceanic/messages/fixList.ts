import { listLegs, normalizeLongitude, parseCoordinateToken } from '../../geo/index.ts';
import { classifyFixToken } from '../fixTokens.ts';
import type { TrackDirection } from '../track.ts';

/** Three times the longest real track. */
const MAX_FIX_COUNT = 60;
const MAX_QUOTED_TOKEN_LENGTH = 20;

function computeEastwardSpanDeg(fixes: string[]): number {
  const coordinates = fixes.flatMap((fix) => parseCoordinateToken(fix) ?? []);
  return listLegs(coordinates).reduce(
    (sum, [from, to]) => sum + normalizeLongitude(to.lon - from.lon),
    0,
  );
}

/** The reason why `fixes` cannot be a track flown in `direction`, or null when they can. */
export function findFixListError(fixes: string[], direction: TrackDirection): string | null {
  if (fixes.length < 2) return 'has fewer than two points';
  if (fixes.length > MAX_FIX_COUNT) return `has more than ${MAX_FIX_COUNT} points`;

  const kinds = fixes.map(classifyFixToken);
  const invalidToken = fixes.find((_, index) =>
    kinds[index] === 'AIRWAY'
      ? kinds[index - 1] !== 'NAME' || kinds[index + 1] !== 'NAME'
      : kinds[index] === 'INVALID',
  );
  if (invalidToken) {
    return `has a point that can’t be read: “${invalidToken.slice(0, MAX_QUOTED_TOKEN_LENGTH)}”`;
  }

  const eastwardSpanDeg = computeEastwardSpanDeg(fixes);
  if (direction === 'EAST' && eastwardSpanDeg < 0) return 'is eastbound, but its points run west';
  if (direction === 'WEST' && eastwardSpanDeg > 0) return 'is westbound, but its points run east';
  return null;
}
