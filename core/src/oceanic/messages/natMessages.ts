import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';

import {
  mergeParsedTracks,
  type ParsedTracks,
  type TrackMessage,
  type TrackProblem,
} from './message.ts';
import { parseNatParts, type NatPart } from './natParts.ts';
import { applyNatRemarks } from './natRemarks.ts';

/** Groups parts by issuer and window. A part of unknown issuer continues the one before it. */
function groupPartsBySet(parts: NatPart[]): NatPart[][] {
  const partsBySet = new Map<string, NatPart[]>();
  let issuer = parts.find((part) => part.issuer)?.issuer;
  for (const part of parts) {
    issuer = part.issuer ?? issuer;
    const setKey = `${issuer} ${part.window?.validFrom}`;
    const setParts = partsBySet.get(setKey) ?? [];
    setParts.push(part);
    partsBySet.set(setKey, setParts);
  }
  return [...partsBySet.values()];
}

function compareIssueOrder(left: NatPart, right: NatPart): number {
  if (left.issuedAtMs === undefined || right.issuedAtMs === undefined) return 0;
  return (
    left.issuedAtMs - right.issuedAtMs ||
    (left.numbering?.number ?? 0) - (right.numbering?.number ?? 0)
  );
}

/**
 * A reissue (TMI 123A after 123) replaces the whole set. Only the last part of an issue carries
 * the TMI, so each part belongs to the next TMI in issue order.
 */
function selectLatestIssue(setParts: NatPart[]): NatPart[] {
  const parts = [...setParts].sort(compareIssueOrder);
  const tmis = parts.flatMap((part) => part.remarks?.tmi ?? []);
  const latestTmi = [...tmis].sort().at(-1);
  let issueIndex = 0;
  return parts.filter((part) => {
    const tmi = tmis[issueIndex] ?? tmis.at(-1);
    if (part.remarks?.tmi) issueIndex++;
    return tmi === latestTmi;
  });
}

function listMissingParts(parts: NatPart[]): TrackProblem[] {
  const { numbering, window } = parts.at(-1) ?? {};
  if (!numbering || !window) return [];
  const start = format(window.validFrom, "d MMM HH:mm'Z'", { in: utc });
  return Array.from({ length: numbering.count }, (_, index) => index + 1)
    .filter((number) => !parts.some((part) => part.numbering?.number === number))
    .map((number) => ({
      kind: 'MISSING_PART',
      description: `Part ${number} of ${numbering.count} of the NAT message for ${start} is missing.`,
    }));
}

function assembleSet(setParts: NatPart[]): ParsedTracks {
  const parts = selectLatestIssue(setParts);
  const { tracks, problems } = mergeParsedTracks(parts);
  const remarks = parts.flatMap((part) => part.remarks ?? []).at(-1);
  return {
    tracks: remarks ? tracks.map((track) => applyNatRemarks(track, remarks)) : tracks,
    problems: [...problems, ...listMissingParts(parts)],
  };
}

/** Parses the North Atlantic tracks in `messages`. One set may be spread over several of them. */
export function parseNatMessages(messages: TrackMessage[], now: Date): ParsedTracks {
  const parts = messages.flatMap((message) => parseNatParts(message, now));
  return mergeParsedTracks(groupPartsBySet(parts).map(assembleSet));
}
