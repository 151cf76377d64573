import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import { RateLimiterMemory } from 'rate-limiter-flexible';

export interface RateLimitOptions {
  requestsPerMinute: number;
  /** The number of reverse proxies in front of the server. */
  trustedProxyCount: number;
}

/** Each proxy appends its peer to X-Forwarded-For. Earlier entries come from the client itself. */
function getClientAddress(context: Context, trustedProxyCount: number): string {
  const forwardedAddress =
    trustedProxyCount > 0
      ? context.req.header('X-Forwarded-For')?.split(',').at(-trustedProxyCount)?.trim()
      : undefined;
  return forwardedAddress ?? getConnInfo(context).remote.address ?? 'unknown';
}

export function limitRate(options: RateLimitOptions): MiddlewareHandler {
  const { requestsPerMinute, trustedProxyCount } = options;
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });

  return async (context, next) => {
    const usage = await limiter.penalty(getClientAddress(context, trustedProxyCount));
    if (usage.consumedPoints <= requestsPerMinute) return next();
    context.header('Retry-After', String(Math.ceil(usage.msBeforeNext / 1000)));
    return context.json({ error: `The limit is ${requestsPerMinute} requests a minute` }, 429);
  };
}
