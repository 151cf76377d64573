import type { MiddlewareHandler } from 'hono';

import type { Logger } from '../logger.ts';

/** Logs failed requests at `info` and the rest at `debug`. Client addresses are never logged. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    const { method, path } = context.req;
    const { status } = context.res;
    const durationMs = Math.round(performance.now() - startMs);
    logger[status < 400 ? 'debug' : 'info']({ method, path, status, durationMs }, 'Request');
  };
}
