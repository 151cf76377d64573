import type { ValidityWindow } from '../track.ts';
import { rejectTrack, type ParsedTracks, type TrackMessage } from './message.ts';
import { splitByWindow } from './notams.ts';
import { buildPacificTrack } from './pacificTrack.ts';
import { joinLines, splitSections, splitTokens, type Section } from './text.ts';
import { resolveYearlessWindow } from './times.ts';

/** In mixed text, an Oakland message separates its own window from Fukuoka's tracks. */
const OAKLAND_HEADING = /\(?\bTDM\sTRK\b/;
const GROUP_HEADING = /\bEASTBOUND\sPACOTS\sTRACKS?\b/;
/** A remark can end in "TRACK 12." too, so a heading is alone on its line or precedes its route. */
const TRACK_HEADING =
  /\bTRACK\s(?<id>\d\d?)\.?(?=\s?FLEX\sROUTE)|^TRACK (?<bareId>\d\d?)\.(?=\n\S+ ROUTE)/gm;
const FIELD_LABEL = /(?:^|\s)(?<label>[A-Z/]{3,20}(?=\sROUTE)|RMK)(?:\sROUTE)?\s?:/g;
const CROSSING_CONDITION = /REQUIRED FOR .{0,80}?BETWEEN (\d{8})UTC AND (\d{8})UTC/;

interface TrackGroup {
  window?: ValidityWindow;
  remarks: string[];
}

/** Splits a field into its entries: one for each "ACFT LDG <airport>--", and the telephone line. */
function splitEntries(text: string): string[] {
  return joinLines(text)
    .split(/ (?=ACFT LDG |ATM CENTER )/)
    .filter((entry) => entry !== '');
}

/** An eastbound track ends with one five-letter fix after its last coordinate. */
function endsAtGateway(fixes: string[]): boolean {
  return /\dW [A-Z]{5}$/.test(fixes.join(' '));
}

function parseTrack({ groups, body }: Section, { window, remarks }: TrackGroup): ParsedTracks {
  const identity = { system: 'PACOTS', id: groups.id ?? groups.bareId ?? '' } as const;
  const { sections } = splitSections(body, FIELD_LABEL);
  const flexRoute = sections.find((section) => section.groups.label === 'FLEX');
  if (!flexRoute) return rejectTrack(identity, 'has no FLEX ROUTE');
  if (!window) return rejectTrack(identity, 'needs its NOTAM’s valid times, the B) and C) lines');

  const fixes = splitTokens(flexRoute.body);
  const otherFields = sections.filter((section) => section !== flexRoute);
  const isRemark = (field: Section): boolean => field.groups.label === 'RMK';
  const listEntries = (fields: Section[]): string[] =>
    fields.flatMap((field) => splitEntries(field.body));
  return buildPacificTrack({
    id: identity.id,
    window,
    fixes,
    isTruncated: flexRoute === sections.at(-1) && !endsAtGateway(fixes),
    feederRoutes: listEntries(otherFields.filter((field) => !isRemark(field))),
    remarks: [...remarks, ...listEntries(otherFields.filter(isRemark))],
  });
}

function parseGroup(text: string, now: Date, notamWindow?: ValidityWindow): ParsedTracks[] {
  const { preamble, sections } = splitSections(text, TRACK_HEADING);
  if (sections.length === 0) return [];
  const [condition, from, to] = CROSSING_CONDITION.exec(joinLines(preamble)) ?? [];
  // The text has no window of its own. Older issues give one at 160E, which is the last resort.
  const window = notamWindow ?? (from && to ? resolveYearlessWindow(from, to, now) : undefined);
  const group = { window, remarks: condition ? [condition] : [] };
  return sections.map((section) => parseTrack(section, group));
}

/** Parses each of Fukuoka's eastbound tracks in `notam`. */
export function parseFukuokaTracks(notam: TrackMessage, now: Date): ParsedTracks[] {
  return notam.text
    .split(OAKLAND_HEADING)
    .flatMap(splitByWindow)
    .flatMap(({ text, window }) =>
      text.split(GROUP_HEADING).flatMap((group) => parseGroup(group, now, notam.window ?? window)),
    );
}
