import { z } from 'zod';

export const flightCategorySchema = z.enum(['VFR', 'MVFR', 'IFR', 'LIFR']);
export type FlightCategory = z.infer<typeof flightCategorySchema>;

const surfaceWindSchema = z.object({
  /** Degrees true that the wind blows from; null when it is variable or calm. */
  directionDeg: z.number().nullable(),
  speedKt: z.number(),
  gustKt: z.number().nullable(),
});
export type SurfaceWind = z.infer<typeof surfaceWindSchema>;

const visibilitySchema = z.object({
  statuteMiles: z.number(),
  /** The report says "this or more", as in 10SM, 9999 and CAVOK. */
  isLowerBound: z.boolean(),
});

export const cloudLayerSchema = z.object({
  /** OVX is an obscured sky, whose base is the vertical visibility. */
  cover: z.enum(['FEW', 'SCT', 'BKN', 'OVC', 'OVX']),
  /** Above the airport. */
  baseFt: z.number().nullable(),
});
export type CloudLayer = z.infer<typeof cloudLayerSchema>;

/** A decoded observation. A field is null when the report omits it. */
const metarSchema = z.object({
  raw: z.string(),
  observedAt: z.iso.datetime(),
  flightCategory: flightCategorySchema.nullable(),
  wind: surfaceWindSchema.nullable(),
  visibility: visibilitySchema.nullable(),
  /** From the lowest up; empty when no cloud is reported. */
  clouds: z.array(cloudLayerSchema),
  temperatureC: z.number().nullable(),
  dewpointC: z.number().nullable(),
  pressureHpa: z.number().nullable(),
});
export type Metar = z.infer<typeof metarSchema>;

const tafSchema = z.object({ raw: z.string(), issuedAt: z.iso.datetime() });
export type Taf = z.infer<typeof tafSchema>;

/** The body of `GET /weather/airport/{icao}`. Null means "no report"; a failure is a 5xx. */
export const airportWeatherSchema = z.object({
  icao: z.string(),
  metar: metarSchema.nullable(),
  taf: tafSchema.nullable(),
});
export type AirportWeather = z.infer<typeof airportWeatherSchema>;

export function createAirportWeatherPath(icao: string): string {
  return `/weather/airport/${encodeURIComponent(icao)}`;
}
