import { rejectTrack, type ParsedTracks, type TrackMessage } from './message.ts';
import { buildPacificTrack } from './pacificTrack.ts';
import { joinLines, sliceBefore, splitSections, splitTokens, type Section } from './text.ts';
import { resolveDatedWindow } from './times.ts';

const TRACK_HEADING =
  /\bTDM\sTRK\s(?<id>\w{1,5})(?:\s\d{10}(?<serial>\d\d)\b)?(?:\s(?<from>\d{10})\s(?<to>\d{10})\b)?/g;
const FIELD_LABEL = /\b(?<label>RTS|RMK)\//g;
const TRACK_ID = /^(?:[A-Z]|\d\d?)$/;

export interface OaklandTrack extends ParsedTracks {
  /** An amendment has a higher serial than the message that it replaces. */
  serial: number;
}

/** Line breaks may be absent, but each route ends at the track's entry or starts at its exit. */
function splitFeederRoutes(text: string, fixes: string[]): string[] {
  const routes: string[][] = [];
  splitTokens(text).forEach((token, index, tokens) => {
    const startsRoute = index === 0 || tokens[index - 1] === fixes[0] || token === fixes.at(-1);
    if (startsRoute) routes.push([]);
    routes.at(-1)?.push(token);
  });
  return routes.map((route) => route.join(' '));
}

/** The text before the parenthesis that closes the message. A remark may hold a pair of its own. */
function sliceMessageBody(text: string): string {
  let depth = 1;
  for (let index = 0; index < text.length; index++) {
    if (text[index] === '(') depth++;
    if (text[index] === ')') depth--;
    if (depth === 0) return text.slice(0, index);
  }
  return sliceBefore(text, /\($/);
}

function parseDefinition({ groups, body }: Section, notam: TrackMessage): ParsedTracks {
  const { id = '', from, to } = groups;
  const identity = { system: 'PACOTS', id } as const;
  if (!TRACK_ID.test(id)) return rejectTrack(identity, 'is not a Pacific track’s letter or number');
  const window = notam.window ?? (from && to && resolveDatedWindow(from, to));
  if (!window) return rejectTrack(identity, 'has no valid start and end times');

  const content = sliceMessageBody(body);
  const { preamble, sections } = splitSections(content, FIELD_LABEL);
  const readField = (label: string): string =>
    joinLines(sections.find((section) => section.groups.label === label)?.body ?? '');
  const fixes = splitTokens(preamble);
  const remark = readField('RMK');
  return buildPacificTrack({
    id,
    window,
    fixes,
    isTruncated: sections.length === 0 && body[content.length] !== ')',
    feederRoutes: splitFeederRoutes(readField('RTS'), fixes),
    remarks: remark === '' || remark === '0' ? [] : [remark],
  });
}

/** Parses each of Oakland's track definition messages (TDM) in `notam`. */
export function parseOaklandTracks(notam: TrackMessage): OaklandTrack[] {
  return splitSections(notam.text, TRACK_HEADING).sections.map((section) => ({
    ...parseDefinition(section, notam),
    serial: Number(section.groups.serial ?? 0),
  }));
}
