import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { countWindLayerBytes, WIND_LEVELS, WIND_STEP_HOURS } from './grid.ts';

export const WINDS_PATH = '/weather/winds';

/** Leaves room for the header within a response of 1 MB. */
export const MAX_WIND_GRID_BYTES = 998_000;
export const MAX_WIND_TIME_COUNT = 16;

const STEP_MS = WIND_STEP_HOURS * millisecondsInHour;

const integer = z.coerce.number<string | number>().int();
const latitude = integer.min(-90).max(90);
const longitude = integer.min(-180).max(180);
const levelIndex = integer.min(0).max(WIND_LEVELS.length - 1);

const windQuerySchema = z.object({
  south: latitude,
  west: longitude.describe('Greater than east when the box spans 180°'),
  north: latitude,
  east: longitude,
  minLevel: levelIndex.describe('An index into 850, 700, 500, 400, 300, 250, 200 and 150 hPa'),
  maxLevel: levelIndex,
  from: z.iso.datetime().refine((time) => Date.parse(time) % STEP_MS === 0, {
    error: `Expected a multiple of ${WIND_STEP_HOURS} hours`,
  }),
  stepHours: integer.min(WIND_STEP_HOURS).max(24).multipleOf(WIND_STEP_HOURS),
  timeCount: integer.min(1).max(MAX_WIND_TIME_COUNT),
});

/** The query parameters of `GET /weather/winds`. */
export type WindRequest = z.infer<typeof windQuerySchema>;

export function countWindRequestBytes(request: WindRequest): number {
  const levelCount = request.maxLevel - request.minLevel + 1;
  return countWindLayerBytes(request) * levelCount * request.timeCount;
}

export const windRequestSchema = windQuerySchema
  .refine(({ south, north }) => south < north, { error: 'south must be less than north' })
  .refine(({ west, east }) => west !== east && west - east !== 360, {
    error: 'west and east must enclose an area',
  })
  .refine(({ minLevel, maxLevel }) => minLevel <= maxLevel, {
    error: 'minLevel must not exceed maxLevel',
  })
  .refine((request) => countWindRequestBytes(request) <= MAX_WIND_GRID_BYTES, {
    error: 'The response would exceed 1 MB: request a smaller box, or fewer levels or times',
  });
