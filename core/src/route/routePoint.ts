import { z } from 'zod';

import {
  formatIcaoCoordinate,
  parseCoordinateToken,
  positionSchema,
  type Position,
} from '../geo/index.ts';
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

/** Whether the leg that ends at this point may be flown at `altitudeFt`. */
export function isLegOpenAt({ band }: RoutePoint, altitudeFt: number): boolean {
  return !band || (band.minAltFt <= altitudeFt && altitudeFt <= band.maxAltFt);
}

/** A point reached by a direct leg. */
export function createDirectPoint(point: Omit<RoutePoint, 'via' | 'band'>): RoutePoint {
  const { ident, kind, lat, lon } = point;
  return { ident, kind, lat, lon, via: null, band: null };
}

export function createAirportPoint(airport: AirportSummary): RoutePoint {
  return createDirectPoint({ ...airport, ident: airport.icao, kind: 'AIRPORT' });
}

export function createCoordinatePoint(position: Position): RoutePoint {
  return createDirectPoint({
    ...position,
    ident: formatIcaoCoordinate(position),
    kind: 'COORDINATE',
  });
}

/**
 * Some fixes are named like a coordinate, and often like the wrong one: "50N30" lies at 30°W but
 * reads as 130°W. They become coordinate points so that route text and exports cannot mislead.
 */
export function createNavpointPoint(navpoint: Omit<RoutePoint, 'via' | 'band'>): RoutePoint {
  const isNamedLikeCoordinate =
    /\d/.test(navpoint.ident) && parseCoordinateToken(navpoint.ident) !== null;
  return isNamedLikeCoordinate ? createCoordinatePoint(navpoint) : createDirectPoint(navpoint);
}
