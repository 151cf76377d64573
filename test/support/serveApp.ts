import { execSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment.ts';

/**
 * Exports the dev entry for the web, serves it on a free loopback port, and sets `APP_URL`.
 * With `REUSE_BUILD=1` it serves the previous export. Returns the function that stops the server.
 */
export default async function serveApp(): Promise<() => void> {
  if (!process.env.REUSE_BUILD) {
    execSync(`npx expo export --platform web --no-minify --max-workers ${availableParallelism()}`, {
      cwd: 'dev',
      env: OFFLINE_EXPO_ENVIRONMENT,
    });
  }

  const app = new Hono().use(serveStatic({ root: 'dev/dist' }));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  process.env.APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
