import { z } from 'zod';

const feedUrl = z.url({ protocol: /^https?$/ });
/** Paths are appended to it after a slash. */
const feedBaseUrl = feedUrl.overwrite((url) => url.replace(/\/+$/, ''));

const GFS_V16_PATH = 'gfs.{YYYYMMDD}/{HH}/atmos/gfs.t{HH}z.pgrb2.0p25.f{FFF}';
const GFS_V17_PATH =
  'gfs.{YYYYMMDD}/{HH}/products/atmos/grib2/0p25/gfs.t{HH}z.pres_a.0p25.f{FFF}.grib2';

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
  NAT_TRACKS_URL: feedUrl.default('https://nms.aim.faa.gov/datanat/nat.json'),
  PACIFIC_TRACKS_URL: feedUrl.default('https://www.daip.jcs.mil/daip/mobile/query'),
  PACIFIC_TRACKS_CA_FILE: z.string().optional(),
  AVIATION_WEATHER_URL: feedBaseUrl.default('https://aviationweather.gov/api/data'),
  FAA_CHARTS_URL: feedBaseUrl.default('https://aeronav.faa.gov/d-tpp'),
  GFS_URL: feedBaseUrl.default('https://noaa-gfs-bdp-pds.s3.amazonaws.com'),
  GFS_PATH_TEMPLATES: z
    .string()
    .transform((list) => list.split(',').map((template) => template.trim()))
    .pipe(z.array(z.string().includes('{FFF}')))
    .default([GFS_V16_PATH, GFS_V17_PATH]),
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
