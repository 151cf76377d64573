import { z } from 'zod';

const feedUrl = z.url({ protocol: /^https?$/ });
/** Paths are appended to it after a slash. */
const feedBaseUrl = feedUrl.overwrite((url) => url.replace(/\/+$/, ''));

const settingsSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'Required: the address of a PostgreSQL database' })
    .regex(/^postgres(ql)?:\/\//, 'Expected postgres://USER:PASSWORD@HOST:PORT/DATABASE'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6_000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  FEED_TIMEOUT_MS: z.coerce.number().int().positive().default(30_000),
  FEED_USER_AGENT: z.string().default('ThirtyWest/1.0'),
  AVIATION_WEATHER_URL: feedBaseUrl.default('https://aviationweather.gov/api/data'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws one error that lists every invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: Environment): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
