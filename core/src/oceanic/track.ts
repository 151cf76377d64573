import { z } from 'zod';

import { positionSchema } from '../geo/index.ts';
import { NAVPOINT_KINDS } from '../navdata/index.ts';

export const TRACK_SYSTEMS = ['NAT', 'PACOTS'] as const;

/** A track as its message gives it; the element type of `GET /tracks`. */
export const publishedTrackSchema = z.object({
  /** The letter or number. It is reused daily, so it is not a key on its own. */
  id: z.string(),
  system: z.enum(TRACK_SYSTEMS),
  direction: z.enum(['EAST', 'WEST']),
  /** In flying order, spelled as in the message. */
  fixes: z.array(z.string()),
  validFrom: z.iso.datetime(),
  validTo: z.iso.datetime(),
  /** Flight levels (350 is FL350). Empty means unrestricted. */
  levels: z.array(z.number()),
  tmi: z.string().nullable(),
  /** The band of flight levels that needs PBCS approval. */
  pbcs: z.object({ minLevel: z.number(), maxLevel: z.number() }).nullable(),
  narRoutes: z.array(z.string()),
  feederRoutes: z.array(z.string()),
  remarks: z.array(z.string()),
});
export type PublishedTrack = z.infer<typeof publishedTrackSchema>;

/** A published track as the app holds it. */
export const oceanicTrackSchema = publishedTrackSchema.extend({
  fetchedAt: z.iso.datetime(),
  source: z.enum(['FEED', 'PASTED']),
});
export type OceanicTrack = z.infer<typeof oceanicTrackSchema>;

const trackPointSchema = positionSchema.extend({
  ident: z.string(),
  kind: z.enum([...NAVPOINT_KINDS, 'COORDINATE']),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** A track with its fixes resolved to positions. It can be flown only when `unplaced` is empty. */
export const resolvedTrackSchema = oceanicTrackSchema.extend({
  points: z.array(trackPointSchema),
  unplaced: z.array(z.string()),
});
export type ResolvedTrack = z.infer<typeof resolvedTrackSchema>;

export type TrackSystem = PublishedTrack['system'];
export type TrackDirection = PublishedTrack['direction'];
export type TrackIdentity = Pick<PublishedTrack, 'system' | 'id'>;
export type ValidityWindow = Pick<PublishedTrack, 'validFrom' | 'validTo'>;

export function createPastedTrack(track: PublishedTrack, now: Date): OceanicTrack {
  return { ...track, source: 'PASTED', fetchedAt: now.toISOString() };
}

/** Unique among published tracks: two days' issues of one identifier can coexist. */
export function getTrackKey({ system, id, validFrom }: PublishedTrack): string {
  return `${system}-${id}-${validFrom}`;
}

/** Also tells a pasted track from the feed's, since an event may reuse a letter and its window. */
export function getSourcedTrackKey(track: OceanicTrack): string {
  return `${track.source}-${getTrackKey(track)}`;
}

/** "NAT V" or "PACOTS 2" */
export function formatTrackName({ system, id }: TrackIdentity): string {
  return `${system} ${id}`;
}

/** "NATV" or "PACOTS2": the `via` of a route's legs inside the track. */
export function formatTrackDesignator({ system, id }: TrackIdentity): string {
  return `${system}${id}`;
}

/** Orders by system, start of validity and identifier (2 before 11). */
export function compareTracks(left: PublishedTrack, right: PublishedTrack): number {
  return (
    left.system.localeCompare(right.system) ||
    Date.parse(left.validFrom) - Date.parse(right.validFrom) ||
    left.id.padStart(2, '0').localeCompare(right.id.padStart(2, '0'))
  );
}
