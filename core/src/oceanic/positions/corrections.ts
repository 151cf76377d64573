import { z } from 'zod';

import { positionSchema } from '../../geo/index.ts';
import { getTrackKey, type PublishedTrack } from '../track.ts';

/** What the pilot has supplied where the navigation data falls short. */
export const trackCorrectionsSchema = z.object({
  /** These apply to every track. */
  typedFixes: z.array(positionSchema.extend({ ident: z.string() })),
  /** Unknown airways that the pilot has chosen to fly as a direct leg, each on one track. */
  directAirways: z.array(z.object({ trackKey: z.string(), airway: z.string() })),
});
export type TrackCorrections = z.infer<typeof trackCorrectionsSchema>;
export type TypedFix = TrackCorrections['typedFixes'][number];

export const NO_TRACK_CORRECTIONS: TrackCorrections = { typedFixes: [], directAirways: [] };

/** Replaces any position typed earlier for the same ident. */
export function addTypedFix(corrections: TrackCorrections, fix: TypedFix): TrackCorrections {
  const otherFixes = corrections.typedFixes.filter(({ ident }) => ident !== fix.ident);
  return { ...corrections, typedFixes: [...otherFixes, fix] };
}

export function addDirectAirway(
  corrections: TrackCorrections,
  track: PublishedTrack,
  airway: string,
): TrackCorrections {
  const directAirway = { trackKey: getTrackKey(track), airway };
  return { ...corrections, directAirways: [...corrections.directAirways, directAirway] };
}
