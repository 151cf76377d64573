import { formatPosition, parseCoordinate } from '@thirty-west/core/geo';
import type { NavDatabase } from '@thirty-west/core/navdata';
import {
  addTypedFix,
  resolveTracks,
  type ResolvedTrack,
  type TrackCorrections,
  type TypedFix,
} from '@thirty-west/core/oceanic';
import { z } from 'zod';

interface TypedFixContext {
  track: ResolvedTrack;
  corrections: TrackCorrections;
  navDatabase: NavDatabase;
}

/** Parses a typed position for the fix `ident`, and refuses one that does not fit `track`. */
export function createTypedFixSchema(
  ident: string,
  { track, corrections, navDatabase }: TypedFixContext,
): z.ZodType<TypedFix, string> {
  return z.string().transform(async (text, context) => {
    const position = parseCoordinate(text);
    if (!position) {
      context.addIssue('Enter a position such as 5430N02000W or 54.5, -20');
      return z.NEVER;
    }
    const fix = { ident, ...position };
    const [resolvedTrack] = await resolveTracks(
      [track],
      navDatabase,
      addTypedFix(corrections, fix),
    );
    if (resolvedTrack?.unplaced.includes(ident)) {
      context.addIssue(
        `${formatPosition(position)} is far off this track. Check the digits, and east or west.`,
      );
    }
    return fix;
  });
}
