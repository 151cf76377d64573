import { z } from 'zod';

import { positionSchema } from '../../geo/index.ts';

/** What the pilot has supplied where the navigation data falls short. It applies to every track. */
export const trackCorrectionsSchema = z.object({
  typedFixes: z.array(positionSchema.extend({ ident: z.string() })),
  /** Unknown airways that the pilot has chosen to fly as a direct leg. */
  directAirways: z.array(z.string()),
});
export type TrackCorrections = z.infer<typeof trackCorrectionsSchema>;
export type TypedFix = TrackCorrections['typedFixes'][number];

export const NO_TRACK_CORRECTIONS: TrackCorrections = { typedFixes: [], directAirways: [] };

/** Replaces any position typed earlier for the same ident. */
export function addTypedFix(corrections: TrackCorrections, fix: TypedFix): TrackCorrections {
  const otherFixes = corrections.typedFixes.filter(({ ident }) => ident !== fix.ident);
  return { ...corrections, typedFixes: [...otherFixes, fix] };
}
