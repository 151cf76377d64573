import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';

import type { Logger } from '../logger.ts';
import { UpstreamError } from '../upstream/httpClient.ts';

/** Responds with `{ error }`. The details of an unexpected error go only to the log. */
export function createErrorHandler(logger: Logger): ErrorHandler {
  return (err, context) => {
    if (err instanceof HTTPException) return context.json({ error: err.message }, err.status);
    if (err instanceof UpstreamError) {
      logger.warn({ err, path: context.req.path }, 'Feed request failed');
      return context.json({ error: 'The upstream feed is unavailable' }, 502);
    }
    logger.error({ err, path: context.req.path }, 'Request failed');
    return context.json({ error: 'Internal server error' }, 500);
  };
}
