import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { format } from 'node:url';

import { getRequestListener } from '@hono/node-server';

export interface Listener {
  url: string;
  /** Refuses new connections, and cuts those that are still busy after `graceMs`. */
  close(graceMs: number): Promise<void>;
}

type FetchHandler = Parameters<typeof getRequestListener>[0];

/** Port 0 takes any free port. Rejects if the address is in use. */
export async function listen(fetch: FetchHandler, host: string, port: number): Promise<Listener> {
  const server = createServer(getRequestListener(fetch)).listen(port, host);
  await once(server, 'listening');

  return {
    url: format({ protocol: 'http', hostname: host, port: (server.address() as AddressInfo).port }),
    async close(graceMs) {
      const timer = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
