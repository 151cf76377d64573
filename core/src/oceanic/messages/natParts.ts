import type { ValidityWindow } from '../track.ts';
import type { ParsedTracks, TrackMessage } from './message.ts';
import { parseNatRemarks, type NatRemarks } from './natRemarks.ts';
import { parseNatTracks } from './natTracks.ts';
import { sliceBefore, splitSections, type Section } from './text.ts';
import { convertMonthName, resolveIssueTimeMs, resolveYearlessWindow } from './times.ts';

const TIME = String.raw`[A-Z]{3}\s\d\d?/\d{4}Z?`;
const WINDOW = String.raw`${TIME}\s(?:TO|-)\s${TIME}`;
const ORIGIN = String.raw`\b(?<issueTime>\d{6})\s(?<issuer>EGGX|CZQX)Z[A-Z]ZX\s\(?`;
const HEADING = String.raw`\bNAT ?- ?(?<number>\d\d?)/(?<count>\d\d?)\sTRACKS(?:\sFLS\s?\S{1,9}\sINCLUSIVE)?`;

/** A part starts at its heading or, where a briefing has dropped that, at a line with its window. */
const PART_START = new RegExp(
  String.raw`(?:${ORIGIN})?${HEADING}(?:\s(?<window>${WINDOW}))?|\b(?<bareWindow>${WINDOW})(?=\s(?:PART|[A-Z])\s)|^(?<windowLine>${WINDOW})$`,
  'gm',
);
/** Also ends a part at a Pacific message pasted below it. */
const PART_END = /\bEND\sOF\sPART\b|\bTDM\sTRK\b|\bEASTBOUND\sPACOTS\b/;
const REMARKS_LABEL = /\bREMARKS\b[.:]?/;

const ISSUER_BY_DIRECTION = { WEST: 'EGGX', EAST: 'CZQX' };

export interface NatPart extends ParsedTracks {
  window?: ValidityWindow;
  issuer?: string;
  issuedAtMs?: number;
  /** Part `number` of `count`. */
  numbering?: { number: number; count: number };
  remarks?: NatRemarks;
}

function parseWindow(text: string, now: Date): ValidityWindow | undefined {
  const [from = '', to = ''] = text.split(/\s(?:TO|-)\s/).map((time) => {
    const [monthName = '', day = '', hourAndMinute = ''] = time.split(/[\s/]|Z$/);
    return convertMonthName(monthName) + day.padStart(2, '0') + hourAndMinute;
  });
  return resolveYearlessWindow(from, to, now);
}

function parsePart({ groups, body }: Section, message: TrackMessage, now: Date): NatPart {
  const windowText = groups.window ?? groups.bareWindow ?? groups.windowLine;
  const window = message.window ?? (windowText ? parseWindow(windowText, now) : undefined);
  const content = sliceBefore(body, PART_END);
  const trackText = sliceBefore(content, REMARKS_LABEL);
  const remarksText = content.slice(trackText.length).replace(REMARKS_LABEL, '');
  const parsed = parseNatTracks(trackText, window);
  const direction = parsed.tracks[0]?.direction;
  return {
    ...parsed,
    window,
    issuer: message.issuer ?? groups.issuer ?? (direction && ISSUER_BY_DIRECTION[direction]),
    issuedAtMs: groups.issueTime ? resolveIssueTimeMs(groups.issueTime, now) : message.issuedAtMs,
    numbering: groups.count
      ? { number: Number(groups.number), count: Number(groups.count) }
      : undefined,
    remarks: remarksText ? parseNatRemarks(remarksText) : undefined,
  };
}

export function parseNatParts(message: TrackMessage, now: Date): NatPart[] {
  const { preamble, sections } = splitSections(message.text, PART_START);
  // Tracks pasted without their heading are parsed too, so that each is reported.
  const unheadedSections = preamble.includes('LVLS') ? [{ groups: {}, body: preamble }] : [];
  return [...unheadedSections, ...sections].map((section) => parsePart(section, message, now));
}
