import { parseArgs } from 'node:util';

import { DEFAULT_BRIDGE_PORT } from '@thirty-west/core/simulator';
import { z } from 'zod';

import { FAULTS, type Fault } from '../feeds/faults.ts';

const port = z.coerce.number().int().min(1).max(65_535);
const faultSchema = z.enum(Object.keys(FAULTS) as Fault[]);

const optionsSchema = z.object({
  live: z.boolean().default(false),
  'app-port': port.default(8081),
  'server-port': port.default(8787),
  'bridge-port': port.default(DEFAULT_BRIDGE_PORT),
  tracks: z.enum(['continuous', 'daily']).optional(),
  /** FEED=FAULT, such as nat=refuse. */
  fault: z
    .string()
    .transform((text) => text.split('='))
    .pipe(z.tuple([z.string(), faultSchema]))
    .array()
    .default([]),
});

export type LauncherOptions = z.infer<typeof optionsSchema>;

export function parseLauncherOptions(args: string[]): LauncherOptions {
  const { values } = parseArgs({
    args,
    options: {
      live: { type: 'boolean' },
      'app-port': { type: 'string' },
      'server-port': { type: 'string' },
      'bridge-port': { type: 'string' },
      tracks: { type: 'string' },
      fault: { type: 'string', multiple: true },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(`Invalid options:\n${z.prettifyError(result.error)}`);
  return result.data;
}
