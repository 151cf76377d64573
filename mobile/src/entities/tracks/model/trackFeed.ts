import {
  oceanicTrackSchema,
  publishedTrackSchema,
  TRACK_SYSTEMS,
  TRACK_UPDATED_AT_HEADERS,
  TRACKS_PATH,
} from '@thirty-west/core/oceanic';
import { differenceInHours } from 'date-fns/differenceInHours';
import { z } from 'zod';

import type { AppServices } from '@/shared/services';
import { readDocument, writeDocument, type StoredDocument } from '@/shared/storage';

const CACHE_LIFETIME_HOURS = 12;
/** The server answers from memory, so a longer wait means that it cannot be reached. */
const REQUEST_TIMEOUT_MS = 5000;

const systemFeedSchema = z.object({
  tracks: z.array(oceanicTrackSchema),
  fetchedAt: z.iso.datetime(),
  /** When the server last read the system's feed. */
  updatedAt: z.iso.datetime(),
});

const trackFeedSchema = z.partialRecord(z.enum(TRACK_SYSTEMS), systemFeedSchema);

/** The tracks of each available system. The two systems fail, and are cached, separately. */
export type TrackFeed = z.infer<typeof trackFeedSchema>;

export const trackCacheDocument: StoredDocument<TrackFeed> = {
  key: 'trackCache',
  schema: trackFeedSchema,
  defaultValue: {},
};

export function isWithinCacheLifetime({ fetchedAt }: { fetchedAt: string }, now: Date): boolean {
  return differenceInHours(now, fetchedAt) < CACHE_LIFETIME_HOURS;
}

function parseResponse(body: unknown, headers: Record<string, unknown>, now: Date): TrackFeed {
  const fetchedAt = now.toISOString();
  const tracks = z
    .array(publishedTrackSchema)
    .parse(body)
    .map((track) => ({ ...track, fetchedAt, source: 'FEED' as const }));

  const feed: TrackFeed = {};
  for (const system of TRACK_SYSTEMS) {
    const systemTracks = tracks.filter((track) => track.system === system);
    const updatedAt = z.iso.datetime().safeParse(headers[TRACK_UPDATED_AT_HEADERS[system]]).data;
    if (updatedAt || systemTracks.length > 0) {
      feed[system] = { tracks: systemTracks, fetchedAt, updatedAt: updatedAt ?? fetchedAt };
    }
  }
  return feed;
}

/** Fetches the tracks and caches them. Rejects with `BackendError`, leaving the cache as it was. */
export async function refreshTrackFeed({
  backend,
  clock,
  userDatabase,
}: Pick<AppServices, 'backend' | 'clock' | 'userDatabase'>): Promise<TrackFeed> {
  const feed = await backend.get({
    path: TRACKS_PATH,
    timeoutMs: REQUEST_TIMEOUT_MS,
    parse: (body, headers) => parseResponse(body, headers, clock.now()),
  });
  try {
    const cachedFeed = await readDocument(userDatabase, trackCacheDocument);
    await writeDocument(userDatabase, trackCacheDocument, { ...cachedFeed, ...feed });
  } catch {
    // On a full device the fetched tracks still serve until the app closes.
  }
  return feed;
}
