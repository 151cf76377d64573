import type { PublishedTrack } from '../track.ts';
import { joinLines, sliceBefore, splitTokens } from './text.ts';

const MAX_REMARK_COUNT = 50;

/** The remarks of a NAT message, which apply to its whole set of tracks. */
export interface NatRemarks {
  items: string[];
  /** The track message identifier: the day of the year, plus a letter on a reissue. */
  tmi: string | null;
  pbcsLevels: PublishedTrack['pbcs'];
  pbcsTrackIds: string[];
}

/** Only the next number in sequence starts an item, because items cite paragraphs like "2.2". */
function splitNumberedItems(text: string): string[] {
  const separator = text.includes('\n') ? '\n' : ' ';
  const items: string[] = [];
  let remainingText = separator + text;
  for (let itemNumber = 1; itemNumber <= MAX_REMARK_COUNT; itemNumber++) {
    const marker = `${separator}${itemNumber}.`;
    const markerIndex = remainingText.indexOf(marker);
    if (markerIndex === -1) break;
    items.push(remainingText.slice(0, markerIndex));
    remainingText = remainingText.slice(markerIndex + marker.length);
  }
  // A hyphen closes the message; what follows it is the title of the next one.
  items.push(sliceBefore(remainingText, /-(?:\n|$)|(?<=\.)-/));
  return items.map(joinLines).filter((item) => item !== '');
}

export function parseNatRemarks(text: string): NatRemarks {
  const items = splitNumberedItems(text.trim());
  const pbcsItem = items.find((item) => item.includes('PBCS OTS LEVELS')) ?? '';
  const [, minLevel, maxLevel, trackList = ''] =
    /PBCS OTS LEVELS (\d{3}) ?(?:-|TO) ?(\d{3})(.*)/.exec(pbcsItem) ?? [];
  return {
    items,
    tmi: /\bTMI\s(?:IS\s)?(\d{1,3}[A-Z]?)\b/.exec(text)?.[1] ?? null,
    pbcsLevels: minLevel ? { minLevel: Number(minLevel), maxLevel: Number(maxLevel) } : null,
    pbcsTrackIds: splitTokens(sliceBefore(trackList, /END OF PBCS/).replace(/[,.]/g, ' ')).filter(
      (token) => token.length === 1,
    ),
  };
}

export function applyNatRemarks(track: PublishedTrack, remarks: NatRemarks): PublishedTrack {
  return {
    ...track,
    tmi: remarks.tmi,
    pbcs: remarks.pbcsTrackIds.includes(track.id) ? remarks.pbcsLevels : null,
    remarks: remarks.items,
  };
}
