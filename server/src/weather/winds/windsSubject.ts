import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import { createRoute } from '@hono/zod-openapi';
import {
  encodeWindGrid,
  windRequestSchema,
  WINDS_PATH,
  type WindRequest,
} from '@thirty-west/core/wind';
import { differenceInHours } from 'date-fns/differenceInHours';
import { HTTPException } from 'hono/http-exception';
import pLimit from 'p-limit';

import { createRouter, describeBinary, describeError } from '../../http/router.ts';
import type { Subject, SubjectContext } from '../../subject.ts';
import type { GfsFeed } from '../gfs/gfsFeed.ts';
import { cropWindFrames, type WindFrame } from './windFrame.ts';
import { createWindStore } from './windStore.ts';

const MEDIA_TYPE = 'application/octet-stream';
/** Further requests wait before their grid is built, which bounds memory under load. */
const MAX_CONCURRENT_COMPRESSIONS = 4;

const compress = promisify(gzip);

const windsRoute = createRoute({
  method: 'get',
  path: WINDS_PATH,
  summary: "Forecast wind at 1° for a flight's box, levels and hours",
  request: { query: windRequestSchema },
  responses: {
    200: describeBinary(
      'A wind grid of at most 1 MB, cut to the hours that are forecast',
      MEDIA_TYPE,
    ),
    400: describeError('The parameters are invalid or ask for more than 1 MB'),
    404: describeError('The forecast covers none of the hours'),
    503: describeError('No forecast has been read yet'),
  },
});

/** The frames at the requested times, plus the forecast's first and last if they fall between. */
function selectFrames(
  frames: WindFrame[],
  { from, stepHours, timeCount }: WindRequest,
): WindFrame[] {
  return frames.filter(({ validAt }, index) => {
    const offsetHours = differenceInHours(validAt, from);
    const isInPeriod = offsetHours >= 0 && offsetHours <= stepHours * (timeCount - 1);
    const isFirstOrLast = index === 0 || index === frames.length - 1;
    return isInPeriod && (offsetHours % stepHours === 0 || isFirstOrLast);
  });
}

export function createWindsSubject(feed: GfsFeed, subjectContext: SubjectContext): Subject {
  const store = createWindStore(feed, subjectContext);
  const limitConcurrency = pLimit(MAX_CONCURRENT_COMPRESSIONS);

  const router = createRouter().openapi(windsRoute, async (context) => {
    const request = context.req.valid('query');
    if (store.getFrames().length === 0) {
      throw new HTTPException(503, { message: 'No wind forecast has been read yet' });
    }
    const frames = selectFrames(store.getFrames(), request);
    if (frames.length === 0) {
      throw new HTTPException(404, {
        message: `No wind forecast covers the hours from ${request.from}`,
      });
    }

    const createBody = (): Uint8Array<ArrayBuffer> =>
      encodeWindGrid(cropWindFrames(frames, request));
    context.header('Content-Type', MEDIA_TYPE);
    context.header('Cache-Control', 'public, max-age=300');
    context.header('Vary', 'Accept-Encoding');
    if (!context.req.header('Accept-Encoding')?.includes('gzip')) return context.body(createBody());
    context.header('Content-Encoding', 'gzip');
    return context.body(
      await limitConcurrency(() => compress(createBody(), { level: constants.Z_BEST_SPEED })),
    );
  });
  return { router, jobs: [store] };
}
