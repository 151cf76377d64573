import { z } from 'zod';

import { findAircraft } from '../aircraft/index.ts';
import { airportSummarySchema } from '../navdata/index.ts';
import { resolvedTrackSchema } from '../oceanic/index.ts';
import { FLIGHT_RULES, ROUTE_TYPES, routePointSchema } from '../route/index.ts';
import { routeWindsSchema } from '../wind/index.ts';

const waypointSchema = routePointSchema.extend({
  seq: z.int().nonnegative(),
  altFt: z.number().nullable(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

/** The stored form of a plan. A change to it needs a migration of the user database. */
export const flightPlanSchema = z
  .object({
    id: z.uuid(),
    dep: z.string(),
    dest: z.string(),
    alternate: z.string().nullable(),
    /** Copies, so that the plan stays whole when the navigation data is replaced. */
    airports: z.object({
      dep: airportSummarySchema,
      dest: airportSummarySchema,
      alternate: airportSummarySchema.nullable(),
    }),
    rules: z.enum(FLIGHT_RULES),
    aircraftId: z.string().refine((id) => findAircraft(id) !== null, 'Unknown aircraftId'),
    cruiseFt: z.number(),
    /** False while `cruiseFt` is the default and follows the other inputs. */
    isCruiseManual: z.boolean(),
    routeType: z.enum(ROUTE_TYPES),
    trackId: z.string().nullable(),
    /** A copy, because track identifiers are reused daily. */
    track: resolvedTrackSchema.nullable(),
    /** The airports are the first and last elements. */
    waypoints: z.array(waypointSchema).min(2),
    departAt: z.iso.datetime(),
    /** False when `departAt` is the time of planning. */
    isDepartureManual: z.boolean(),
    /** Null means still air. */
    winds: routeWindsSchema.nullable(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .refine(
    ({ winds, waypoints }) => winds === null || winds.legs.length === waypoints.length - 1,
    'winds.legs must have one element for each leg',
  );
export type FlightPlan = z.infer<typeof flightPlanSchema>;
