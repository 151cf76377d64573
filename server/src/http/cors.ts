import type { MiddlewareHandler } from 'hono';

/**
 * The API is public, read-only and takes no credentials, so no request needs a preflight.
 * Hono's `cors()` would turn each response into a stream, which costs most of the request rate.
 */
export const allowAnyOrigin: MiddlewareHandler = (context, next) => {
  context.header('Access-Control-Allow-Origin', '*');
  context.header('Access-Control-Expose-Headers', '*');
  return next();
};
