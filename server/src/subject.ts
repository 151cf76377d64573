import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Clock } from '@thirty-west/core/time';

import type { Database } from './database/database.ts';
import type { Logger } from './logger.ts';
import type { RefreshJob } from './upstream/refresher.ts';

export interface SubjectContext {
  db: Database;
  clock: Clock;
  logger: Logger;
}

/** One part of the API, such as tracks, with the jobs that keep its data current. */
export interface Subject {
  router: OpenAPIHono;
  jobs: RefreshJob[];
}
