import { createRoute } from '@hono/zod-openapi';
import {
  WEATHER_LAYERS,
  WEATHER_TILE_MAX_ZOOM,
  WEATHER_TILE_MIN_ZOOM,
  WEATHER_TILE_SET_PATH,
  weatherTileSetSchema,
} from '@thirty-west/core/weather';
import { HTTPException } from 'hono/http-exception';
import { LRUCache } from 'lru-cache';
import { limitFunction } from 'p-limit';
import { z } from 'zod';

import { createRouter, describeBinary, describeError, describeJson } from '../../http/router.ts';
import type { Subject, SubjectContext } from '../../subject.ts';
import type { GfsFeed } from '../gfs/gfsFeed.ts';
import { renderTile, type Tile } from './renderTile.ts';
import type { TileFields } from './tileFields.ts';
import { createTileStore, type TileForecast } from './tileStore.ts';

/** Further tiles wait before their pixels are allocated, which bounds memory under load. */
const MAX_CONCURRENT_RENDERS = 8;
const MAX_CACHE_BYTES = 32_000_000;
const MAX_CACHED_TILE_COUNT = 10_000;
const SHORT_CACHE_CONTROL = 'public, max-age=60';
const VERSIONED_CACHE_CONTROL = 'public, max-age=3600, immutable';

const tileIndexSchema = z.coerce.number().int().min(0);
const tileSchema = z
  .object({
    layer: z.enum(WEATHER_LAYERS),
    z: z.coerce.number().int().min(WEATHER_TILE_MIN_ZOOM).max(WEATHER_TILE_MAX_ZOOM),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, {
    error: 'x and y must be less than 2^z',
  });

const tileSetRoute = createRoute({
  method: 'get',
  path: WEATHER_TILE_SET_PATH,
  summary: 'The forecast that the weather tiles show',
  responses: {
    200: describeJson('Its valid time and version', weatherTileSetSchema),
    503: describeError('No forecast has been read yet'),
  },
});

const tileRoute = createRoute({
  method: 'get',
  path: `${WEATHER_TILE_SET_PATH}/{layer}/{z}/{x}/{y}`,
  summary: 'A Web Mercator weather tile',
  request: {
    params: tileSchema,
    query: z.object({
      v: z.string().optional().describe('With the current version, the tile is cached for an hour'),
    }),
  },
  responses: {
    200: describeBinary('256 × 256 pixels with transparency', 'image/png'),
    400: describeError('The layer, zoom or tile does not exist'),
    503: describeError('No forecast has been read yet'),
  },
});

export function createTilesSubject(feed: GfsFeed, subjectContext: SubjectContext): Subject {
  const store = createTileStore(feed, subjectContext);
  const renderQueuedTile = limitFunction(renderTile, { concurrency: MAX_CONCURRENT_RENDERS });
  const pngCache = new LRUCache<
    string,
    Uint8Array<ArrayBuffer>,
    { fields: TileFields; tile: Tile }
  >({
    max: MAX_CACHED_TILE_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (png) => png.length,
    // An entry that is evicted while it renders must still reach the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stalePng, { context }) =>
      new Uint8Array(await renderQueuedTile(context.fields, context.tile)),
  });

  function getForecast(): TileForecast {
    const forecast = store.getForecast();
    if (!forecast) throw new HTTPException(503, { message: 'No forecast has been read yet' });
    return forecast;
  }

  const router = createRouter()
    .openapi(tileSetRoute, (context) =>
      context.json(getForecast().tileSet, 200, { 'Cache-Control': 'no-cache' }),
    )
    .openapi(tileRoute, async (context) => {
      const tile = context.req.valid('param');
      const { tileSet, fields } = getForecast();
      const key = [tileSet.version, tile.layer, tile.z, tile.x, tile.y].join('/');
      const isVersioned = context.req.valid('query').v === tileSet.version;
      return context.body(await pngCache.forceFetch(key, { context: { fields, tile } }), 200, {
        'Content-Type': 'image/png',
        'Cache-Control': isVersioned ? VERSIONED_CACHE_CONTROL : SHORT_CACHE_CONTROL,
      });
    });
  return { router, jobs: [store] };
}
