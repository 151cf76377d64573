import { formatIcaoCoordinate, parseCoordinateToken } from '../../geo/index.ts';
import type { NavDatabase, Navpoint } from '../../navdata/index.ts';
import { classifyFixToken } from '../fixTokens.ts';
import { getTrackKey, type OceanicTrack, type ResolvedTrack } from '../track.ts';
import { findAirwayPath } from './airwayPath.ts';
import { NO_TRACK_CORRECTIONS, type TrackCorrections, type TypedFix } from './corrections.ts';
import { selectCandidates, type FixCandidates } from './selectCandidates.ts';

type FixSource = Pick<NavDatabase, 'findNavpoints' | 'findAirwaySegments'>;

/** Replaces each airway by the fixes on it. An unknown airway stays, and is reported as unplaced. */
async function expandAirways(
  track: OceanicTrack,
  source: FixSource,
  directAirways: TrackCorrections['directAirways'],
): Promise<string[]> {
  const { fixes } = track;
  const expansions = fixes.map(async (token, index) => {
    if (classifyFixToken(token) !== 'AIRWAY') return [token];
    const segments = await source.findAirwaySegments(token);
    const path = findAirwayPath(segments, fixes[index - 1] ?? '', fixes[index + 1] ?? '');
    const isDirect = directAirways.some(
      ({ trackKey, airway }) => trackKey === getTrackKey(track) && airway === token,
    );
    return path ?? (isDirect ? [] : [token]);
  });
  return (await Promise.all(expansions)).flat();
}

function listCandidates(
  token: string,
  navpoints: Navpoint[],
  typedFixes: TypedFix[],
): FixCandidates {
  // Computed, never looked up: the navigation data has wrong positions under some of these names.
  const position = parseCoordinateToken(token);
  if (position) {
    const ident = formatIcaoCoordinate(position);
    return { coordinate: { ident, kind: 'COORDINATE', ...position }, navpoints: [] };
  }
  const typedFix = typedFixes.find(({ ident }) => ident === token);
  return {
    navpoints: navpoints
      .filter(({ ident }) => ident === token)
      .map(({ ident, kind, lat, lon }) => ({ ident, kind, lat, lon })),
    typed: typedFix && { ...typedFix, kind: 'FIX' },
  };
}

/** Resolves each track's fixes to positions. A fix without a plausible one is in `unplaced`. */
export async function resolveTracks(
  tracks: readonly OceanicTrack[],
  source: FixSource,
  { typedFixes, directAirways }: TrackCorrections = NO_TRACK_CORRECTIONS,
): Promise<ResolvedTrack[]> {
  const expandedTracks = await Promise.all(
    tracks.map(async (track) => ({
      track,
      tokens: await expandAirways(track, source, directAirways),
    })),
  );
  const uniqueTokens = new Set(expandedTracks.flatMap(({ tokens }) => tokens));
  const navpoints = await source.findNavpoints(
    [...uniqueTokens].filter((token) => classifyFixToken(token) === 'NAME'),
  );

  return expandedTracks.map(({ track, tokens }) => {
    const selection = selectCandidates(
      tokens.map((token) => listCandidates(token, navpoints, typedFixes)),
    );
    return {
      ...track,
      points: selection.filter((point) => point !== undefined),
      unplaced: [...new Set(tokens.filter((_, index) => !selection[index]))],
    };
  });
}
