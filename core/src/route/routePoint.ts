import { z } from 'zod';

import { positionSchema } from '../geo/index.ts';
import { NAVPOINT_KINDS, type AirportSummary } from '../navdata/index.ts';

export const FLIGHT_RULES = ['IFR', 'VFR'] as const;
export type FlightRules = (typeof FLIGHT_RULES)[number];

export const ROUTE_TYPES = ['AIRWAY', 'DIRECT', 'OCEANIC'] as const;
export type RouteType = (typeof ROUTE_TYPES)[number];

export const routePointSchema = positionSchema.extend({
  ident: z.string().min(1),
  kind: z.enum(['AIRPORT', ...NAVPOINT_KINDS, 'COORDINATE']),
  /** The airway or track ("NATV", "PACOTS2") of the leg that ends here; null on a direct leg. */
  via: z.string().nullable(),
  /** The altitudes at which that airway is open; null on a direct or track leg. */
  band: z.object({ minAltFt: z.number(), maxAltFt: z.number() }).nullable(),
});

/** A route is a list of these whose first and last elements are the airports. */
export type RoutePoint = z.infer<typeof routePointSchema>;

/** A point reached by a direct leg. */
export function createDirectPoint(point: Omit<RoutePoint, 'via' | 'band'>): RoutePoint {
  const { ident, kind, lat, lon } = point;
  return { ident, kind, lat, lon, via: null, band: null };
}

export function createAirportPoint(airport: AirportSummary): RoutePoint {
  return createDirectPoint({ ...airport, ident: airport.icao, kind: 'AIRPORT' });
}
