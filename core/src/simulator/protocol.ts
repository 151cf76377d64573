import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';

import { aircraftStateSchema, type SimSample } from './sample.ts';

/** The DNS-SD service type that a bridge announces, as `_thirtywest._tcp`. */
export const BRIDGE_SERVICE_TYPE = 'thirtywest';

/** The end of the range of a `Date`. */
const MAX_UNIX_TIME_S = 8.64e12;

const { lat, lon, altFt, hdgDeg, gsKt } = aircraftStateSchema.shape;
const positionLineSchema = z.object({
  t: z.literal('pos'),
  lat,
  lon,
  alt: altFt,
  hdg: hdgDeg,
  gs: gsKt,
  ts: z.number().min(0).max(MAX_UNIX_TIME_S),
});
type PositionLine = z.infer<typeof positionLineSchema>;

/** One JSON line, with its line feed. Six decimals of a degree are about 10 cm. */
export function formatSampleLine(sample: SimSample): string {
  const line: PositionLine = {
    t: 'pos',
    lat: Number(sample.lat.toFixed(6)),
    lon: Number(sample.lon.toFixed(6)),
    alt: Math.round(sample.altFt),
    hdg: Number(sample.hdgDeg.toFixed(1)),
    gs: Number(sample.gsKt.toFixed(1)),
    ts: getUnixTime(sample.ts),
  };
  return `${JSON.stringify(line)}\n`;
}

function parseSampleLine(text: string): SimSample | null {
  try {
    const line = positionLineSchema.parse(JSON.parse(text));
    return {
      lat: line.lat,
      lon: line.lon,
      altFt: line.alt,
      hdgDeg: line.hdg,
      gsKt: line.gs,
      ts: fromUnixTime(line.ts),
    };
  } catch {
    return null;
  }
}

/** The samples of one WebSocket frame. Skips lines that are malformed, out of range or not `pos`. */
export function parseSampleFrame(frame: string): SimSample[] {
  return frame
    .trim()
    .split('\n')
    .map(parseSampleLine)
    .filter((sample) => sample !== null);
}
