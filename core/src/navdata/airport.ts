import { z } from 'zod';

import { positionSchema } from '../geo/index.ts';

export const ICAO_CODE_PATTERN = /^[A-Z]{4}$/;

export const airportSummarySchema = positionSchema.extend({
  icao: z.string().regex(ICAO_CODE_PATTERN),
  iata: z.string().nullable(),
  name: z.string(),
  city: z.string().nullable(),
  countryCode: z.string(),
  size: z.enum(['LARGE', 'MEDIUM', 'SMALL']),
  elevationFt: z.number(),
});

/** An airport without its runways and frequencies. */
export type AirportSummary = z.infer<typeof airportSummarySchema>;

/** One landing direction. `ident` and `headingDeg` are null where the source has only a length. */
export interface Runway {
  ident: string | null;
  lengthFt: number;
  /** Degrees true. */
  headingDeg: number | null;
}

export interface Frequency {
  type: string;
  mhz: number;
}

export interface Airport extends AirportSummary {
  runways: Runway[];
  frequencies: Frequency[];
}
