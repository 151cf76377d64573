import { once } from 'node:events';

import type { Context } from 'hono';

const ERROR_PAGE = '<!DOCTYPE html><html><body><h1>Service unavailable</h1></body></html>';

/** The ways in which a feed can be made to fail. */
export const FAULTS = {
  refuse: (context) => context.html(ERROR_PAGE, 403),
  error: (context) => context.html(ERROR_PAGE, 500),
  html: (context) => context.html(ERROR_PAGE, 200),
  'changed-shape': (context) => context.json({ results: [{ id: 1 }] }),
  hang: async (context) => {
    await once(context.req.raw.signal, 'abort');
    return context.body(null, 504);
  },
} satisfies Record<string, (context: Context) => Response | Promise<Response>>;

export type Fault = keyof typeof FAULTS;
