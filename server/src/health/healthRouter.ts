import { setTimeout } from 'node:timers/promises';

import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../database/database.ts';
import { createRouter, describeJson } from '../http/router.ts';
import type { SubjectContext } from '../subject.ts';
import type { Refresher } from '../upstream/refresher.ts';

const PING_TIMEOUT_MS = 2_000;

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  isDatabaseUp: z.boolean(),
  feeds: z.array(
    z.object({
      name: z.string(),
      updatedAt: z.iso.datetime().nullable(),
      ageSeconds: z.number().nullable(),
      failureCount: z.number(),
    }),
  ),
});

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'The state of the database and the age of each feed',
  responses: {
    200: describeJson('A degraded server still serves its last good data', healthSchema),
  },
});

function pingDatabase(db: Database): Promise<boolean> {
  const ping = db.execute(sql`select 1`).then(
    () => true,
    () => false,
  );
  return Promise.race([ping, setTimeout(PING_TIMEOUT_MS, false, { ref: false })]);
}

export function createHealthRouter(
  refreshers: Refresher[],
  { db, clock }: SubjectContext,
): OpenAPIHono {
  return createRouter().openapi(healthRoute, async (context) => {
    const isDatabaseUp = await pingDatabase(db);
    const feeds = refreshers
      .map((refresher) => refresher.getStatus())
      .map(({ name, updatedAt, failureCount }) => ({
        name,
        updatedAt: updatedAt && updatedAt.toISOString(),
        ageSeconds: updatedAt && differenceInSeconds(clock.now(), updatedAt),
        failureCount,
      }));
    const isHealthy = isDatabaseUp && feeds.every(({ failureCount }) => failureCount === 0);
    context.header('Cache-Control', 'no-store');
    return context.json(
      { status: isHealthy ? 'ok' : 'degraded', isDatabaseUp, feeds } as const,
      200,
    );
  });
}
