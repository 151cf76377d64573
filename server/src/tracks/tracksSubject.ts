import { createRoute } from '@hono/zod-openapi';
import {
  publishedTrackSchema,
  TRACK_UPDATED_AT_HEADERS,
  TRACKS_PATH,
} from '@thirty-west/core/oceanic';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';

import { createRouter, describeError, describeJson } from '../http/router.ts';
import type { Subject, SubjectContext } from '../subject.ts';
import type { TrackFeed } from './trackFeeds.ts';
import { createTrackStore, type TrackSet } from './trackStore.ts';

interface TracksResponse {
  body: Uint8Array<ArrayBuffer>;
  headers: Record<string, string>;
}

const updatedAtSchema = z.iso
  .datetime()
  .optional()
  .describe("The last good read of this system's feed. Absent when the system is unavailable");

const tracksRoute = createRoute({
  method: 'get',
  path: TRACKS_PATH,
  summary: 'The published NAT and PACOTS tracks',
  responses: {
    200: {
      ...describeJson('The last good tracks of each system', publishedTrackSchema.array()),
      headers: z.object({
        [TRACK_UPDATED_AT_HEADERS.NAT]: updatedAtSchema,
        [TRACK_UPDATED_AT_HEADERS.PACOTS]: updatedAtSchema,
      }),
    },
    503: describeError('Neither feed has been read yet'),
  },
});

function serializeTrackSets(trackSets: TrackSet[]): TracksResponse {
  const updatedAtHeaders = trackSets.map(({ system, fetchedAt }) => [
    TRACK_UPDATED_AT_HEADERS[system],
    fetchedAt.toISOString(),
  ]);
  return {
    body: Buffer.from(JSON.stringify(trackSets.flatMap(({ tracks }) => tracks))),
    headers: {
      'Content-Type': 'application/json',
      'Cache-Control': 'no-cache',
      ...Object.fromEntries(updatedAtHeaders),
    },
  };
}

export function createTracksSubject(feeds: TrackFeed[], subjectContext: SubjectContext): Subject {
  /** Serialized once for each refresh, not for each request. */
  let response: TracksResponse | null = null;
  const stores = feeds.map((feed) => createTrackStore(feed, subjectContext, updateResponse));

  function updateResponse(): void {
    response = serializeTrackSets(stores.flatMap((store) => store.getTrackSet() ?? []));
  }

  const router = createRouter();
  router.openAPIRegistry.registerPath(tracksRoute);
  router.get(TRACKS_PATH, (context) => {
    if (!response) throw new HTTPException(503, { message: 'No track feed has been read yet' });
    return context.body(response.body, 200, response.headers);
  });
  return { router, jobs: stores };
}
