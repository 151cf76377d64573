import type { Environment } from '@thirty-west/server/settings';
import type { Hono } from 'hono';

/** Imitates one upstream service. */
export interface StandInFeed {
  /** It is served under `/{name}`. */
  name: string;
  router: Hono;
  /** The server settings that point at the feed when it is served at `url`. */
  createSettings(url: string): Environment;
}
