import { Hono } from 'hono';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { limitRate } from './rateLimit.ts';

function createClient(trustedProxyCount) {
  const app = new Hono()
    .use(limitRate({ requestsPerMinute: 1, trustedProxyCount }))
    .get('/', (context) => context.text('ok'));
  return (remoteAddress, forwardedFor = '') =>
    app.request(
      '/',
      { headers: { 'X-Forwarded-For': forwardedFor } },
      { incoming: { socket: { remoteAddress } } },
    );
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('limitRate', () => {
  it('refuses a client over the limit and says when to retry', async () => {
    const sendRequest = createClient(0);
    await sendRequest('192.0.2.1');
    const response = await sendRequest('192.0.2.1');
    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '60']);
  });

  it('admits the client again after a minute', async () => {
    const sendRequest = createClient(0);
    await sendRequest('192.0.2.1');
    vi.advanceTimersByTime(60_001);
    expect((await sendRequest('192.0.2.1')).status).toBe(200);
  });

  it('counts clients behind a trusted proxy separately', async () => {
    const sendRequest = createClient(1);
    await sendRequest('127.0.0.1', '192.0.2.1');
    expect((await sendRequest('127.0.0.1', '192.0.2.2')).status).toBe(200);
  });

  it.each([0, 1])(
    'ignores addresses that the client supplies, with %d proxies',
    async (proxyCount) => {
      const sendRequest = createClient(proxyCount);
      await sendRequest('127.0.0.1', '198.51.100.1, 192.0.2.1');
      expect((await sendRequest('127.0.0.1', '198.51.100.2, 192.0.2.1')).status).toBe(429);
    },
  );
});
