import {
  compareTracks,
  getTrackStatus,
  mergeTracks,
  publishedTrackSchema,
  type PublishedTrack,
  type TrackSystem,
} from '@thirty-west/core/oceanic';
import { millisecondsInMinute } from 'date-fns/constants';
import { eq } from 'drizzle-orm';

import type { SubjectContext } from '../subject.ts';
import type { RefreshJob } from '../upstream/refresher.ts';
import { trackSets } from './schema.ts';
import type { TrackFeed } from './trackFeeds.ts';

export interface TrackSet {
  system: TrackSystem;
  tracks: PublishedTrack[];
  fetchedAt: Date;
}

export interface TrackStore extends RefreshJob {
  getTrackSet(): TrackSet | null;
}

const REFRESH_INTERVAL_MS = 10 * millisecondsInMinute;

/** Holds the last good tracks of one system, and calls `onChange` after replacing them. */
export function createTrackStore(
  feed: TrackFeed,
  { db, clock, logger }: SubjectContext,
  onChange: () => void,
): TrackStore {
  const { system } = feed;
  let trackSet: TrackSet | null = null;

  function setTracks(tracks: PublishedTrack[], fetchedAt: Date): void {
    trackSet = { system, tracks, fetchedAt };
    onChange();
  }

  return {
    name: `${system.toLowerCase()}-tracks`,
    intervalMs: REFRESH_INTERVAL_MS,
    getTrackSet: () => trackSet,

    async restore() {
      const [row] = await db.select().from(trackSets).where(eq(trackSets.system, system));
      if (!row) return null;
      setTracks(publishedTrackSchema.array().parse(row.tracks), row.fetchedAt);
      return row.fetchedAt;
    },

    async refresh() {
      const now = clock.now();
      const { tracks, problems } = await feed.fetchTracks(now);
      if (problems.length === 0) return setTracks(tracks, now);

      // A track that is absent from a partly unreadable response has not been withdrawn.
      logger.warn({ system, problems }, 'Some tracks were not parsed');
      const unexpiredTracks = (trackSet?.tracks ?? []).filter(
        (track) => getTrackStatus(track, now) !== 'EXPIRED',
      );
      setTracks(mergeTracks(unexpiredTracks, tracks).sort(compareTracks), now);
    },

    async persist() {
      if (!trackSet) return;
      await db
        .insert(trackSets)
        .values(trackSet)
        .onConflictDoUpdate({ target: trackSets.system, set: trackSet });
    },
  };
}
