import { parseCoordinateToken } from '../../geo/index.ts';
import type { TrackDirection, ValidityWindow } from '../track.ts';
import { findFixListError } from './fixList.ts';
import {
  acceptTrack,
  mergeParsedTracks,
  rejectTrack,
  reportProblem,
  type ParsedTracks,
} from './message.ts';
import { joinLines, sliceBefore, splitSections, splitTokens } from './text.ts';

const TRACK_LETTER = /(?:^|\s)(?<id>[A-Z])(?=\s)/g;
const LEVELS_LABEL = /\b(?<direction>EAST|WEST)\sLVLS\b:?/g;
const FIRST_LEVELS_LABEL = /\b(?:EAST|WEST)\sLVLS\b/;
const FLIGHT_LEVEL = /^[0-6]\d0$/;

function containsCoordinate(text: string): boolean {
  return splitTokens(text).some((token) => /\d/.test(token) && parseCoordinateToken(token));
}

/** The tokens of each filled level list. */
function readLevelLists(block: string): { direction: TrackDirection; tokens: string[] }[] {
  return splitSections(block, LEVELS_LABEL)
    .sections.slice(0, 2)
    .map(({ groups, body }) => ({
      direction: groups.direction === 'EAST' ? ('EAST' as const) : ('WEST' as const),
      tokens: splitTokens(sliceBefore(body.replace(/,/g, ' '), /\s[A-Z]+\b|[-)](?!\d)/)),
    }))
    .filter(({ tokens }) => tokens.length > 0);
}

function readEuropeanRoutes(block: string): string[] {
  const line = /\bEUR\sRTS\s(?:EAST|WEST)\s(.*)/.exec(block)?.[1] ?? '';
  const route = joinLines(sliceBefore(line, /\bNAR\b|\bEND OF\b|-/));
  return route === '' || route === 'NIL' ? [] : [route];
}

function readNarRoutes(block: string): string[] {
  return splitTokens(/\bNAR((?:\sN\d{1,3}[A-Z]?\b){1,20})/.exec(block)?.[1] ?? '');
}

function parseTrackBlock(id: string, block: string, window?: ValidityWindow): ParsedTracks {
  const identity = { system: 'NAT', id } as const;
  const [levelList, oppositeList] = readLevelLists(block);
  if (!levelList) return rejectTrack(identity, 'lists no flight levels');
  if (oppositeList) return rejectTrack(identity, 'lists flight levels in both directions');
  if (!levelList.tokens.every((token) => FLIGHT_LEVEL.test(token))) {
    return rejectTrack(identity, 'has a flight level that can’t be read');
  }

  const fixes = splitTokens(sliceBefore(block, FIRST_LEVELS_LABEL));
  const fixListError = findFixListError(fixes, levelList.direction);
  if (fixListError) return rejectTrack(identity, fixListError);
  if (!window) {
    return rejectTrack(identity, 'needs valid times above it, like “MAR 07/1130Z TO MAR 07/1900Z”');
  }

  return acceptTrack({
    ...identity,
    ...window,
    direction: levelList.direction,
    fixes,
    levels: [...new Set(levelList.tokens)].sort().map(Number),
    tmi: null,
    pbcs: null,
    narRoutes: readNarRoutes(block),
    feederRoutes: readEuropeanRoutes(block),
    remarks: [],
  });
}

/** Parses the text of one NAT message part between its heading and its remarks. */
export function parseNatTracks(text: string, window?: ValidityWindow): ParsedTracks {
  const { preamble, sections } = splitSections(text, TRACK_LETTER);
  const results = sections
    // The word "A" in a title starts no track.
    .filter(({ body }) => FIRST_LEVELS_LABEL.test(body) || (window && containsCoordinate(body)))
    .map(({ groups, body }) => parseTrackBlock(groups.id ?? '', body, window));

  const hasUnletteredTrack =
    FIRST_LEVELS_LABEL.test(preamble) ||
    (window && containsCoordinate(preamble)) ||
    sections.some(({ body }) => splitSections(body, LEVELS_LABEL).sections.length > 2);
  if (hasUnletteredTrack) {
    results.push(reportProblem('REJECTED_TRACK', 'A NAT track has no letter before its points.'));
  }
  return mergeParsedTracks(results);
}
