import { z } from 'zod';

import type { Position } from '../geo/index.ts';

/** The velocity of the air: `eastKt` is positive when it moves toward the east. */
export interface WindVector {
  eastKt: number;
  northKt: number;
}

export interface WindForecast {
  /** The start of the model run, ISO 8601. */
  issuedAt: string;
  /** Null outside the forecast's area or hours. */
  sampleWind(position: Position, altitudeFt: number, timeMs: number): WindVector | null;
}

const legWindSchema = z.object({ tailwindKt: z.number(), crosswindKt: z.number() });

/** The mean wind on one leg, relative to its course. A headwind is a negative `tailwindKt`. */
export type LegWind = z.infer<typeof legWindSchema>;

export const routeWindsSchema = z.object({
  issuedAt: z.iso.datetime(),
  /** Element `i` belongs to the leg from waypoint `i` to waypoint `i + 1`. */
  legs: z.array(legWindSchema),
});
export type RouteWinds = z.infer<typeof routeWindsSchema>;
