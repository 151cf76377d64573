import {
  cloudLayerSchema,
  flightCategorySchema,
  type CloudLayer,
  type Metar,
  type Taf,
} from '@thirty-west/core/weather';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { z } from 'zod';

/** An absent or malformed value costs only its own field, since the raw text is still shown. */
const optionalNumber = z.number().nullable().catch(null);

const feedMetarSchema = z.object({
  icaoId: z.string(),
  rawOb: z.string(),
  obsTime: z.uint32(),
  fltCat: flightCategorySchema.nullable().catch(null),
  /** "VRB" becomes null. */
  wdir: optionalNumber,
  wspd: optionalNumber,
  wgst: optionalNumber,
  /** A number, or text such as "10+". */
  visib: z.coerce.string().catch(''),
  clouds: z.array(z.object({ cover: z.string(), base: optionalNumber })).catch([]),
  temp: optionalNumber,
  dewp: optionalNumber,
  altim: optionalNumber,
});
type FeedMetar = z.infer<typeof feedMetarSchema>;

const feedTafSchema = z.object({
  icaoId: z.string(),
  rawTAF: z.string(),
  issueTime: z.iso.datetime(),
});

/** One malformed entry is skipped. If all are malformed, the feed's shape has changed. */
function parseEntries<Entry>(body: unknown, schema: z.ZodType<Entry>): Entry[] {
  const results = z
    .array(z.unknown())
    .parse(body)
    .map((entry) => schema.safeParse(entry));
  const entries = results.flatMap((result) => (result.success ? [result.data] : []));
  if (entries.length === 0 && results[0]?.error) throw results[0].error;
  return entries;
}

function decodeWind({ wdir, wspd, wgst }: FeedMetar): Metar['wind'] {
  if (wspd === null) return null;
  return { directionDeg: wspd === 0 ? null : wdir, speedKt: wspd, gustKt: wgst };
}

function decodeVisibility({ visib }: FeedMetar): Metar['visibility'] {
  if (!/^\d+(\.\d+)?\+?$/.test(visib)) return null;
  return { statuteMiles: parseFloat(visib), isLowerBound: visib.endsWith('+') };
}

/** Drops the entries that are not layers, such as CLR and CAVOK. */
function decodeClouds({ clouds }: FeedMetar): CloudLayer[] {
  return clouds.flatMap(
    ({ cover, base }) => cloudLayerSchema.safeParse({ cover, baseFt: base }).data ?? [],
  );
}

function decodeMetar(entry: FeedMetar): Metar {
  return {
    raw: entry.rawOb,
    observedAt: fromUnixTime(entry.obsTime).toISOString(),
    flightCategory: entry.fltCat,
    wind: decodeWind(entry),
    visibility: decodeVisibility(entry),
    clouds: decodeClouds(entry),
    temperatureC: entry.temp,
    dewpointC: entry.dewp,
    pressureHpa: entry.altim,
  };
}

/** The newest METAR of each airport in the feed's JSON `body`, by ICAO code. */
export function decodeMetars(body: unknown): Map<string, Metar> {
  const entries = parseEntries(body, feedMetarSchema).sort(
    (left, right) => left.obsTime - right.obsTime,
  );
  return new Map(entries.map((entry) => [entry.icaoId, decodeMetar(entry)]));
}

/** The newest TAF of each airport in the feed's JSON `body`, by ICAO code. */
export function decodeTafs(body: unknown): Map<string, Taf> {
  const entries = parseEntries(body, feedTafSchema).sort(
    (left, right) => Date.parse(left.issueTime) - Date.parse(right.issueTime),
  );
  return new Map(
    entries.map(({ icaoId, rawTAF, issueTime }) => [icaoId, { raw: rawTAF, issuedAt: issueTime }]),
  );
}
