import { randomUUID } from 'node:crypto';

import { exportPlan, formatRouteText } from '@thirty-west/core/export';
import { computeFlight } from '@thirty-west/core/flight';
import {
  buildFlightPlan,
  lookUpDraft,
  validateDraft,
  type FlightPlan,
  type NavServices,
  type PlanDraft,
} from '@thirty-west/core/plan';
import { FLIGHT_RULES, ROUTE_TYPES } from '@thirty-west/core/route';
import { DEFAULT_SETTINGS, EXPORT_TARGETS } from '@thirty-west/core/settings';
import { z } from 'zod';

const keywordSchema = z.string().trim().toUpperCase();

const planRequestSchema = z.strictObject({
  dep: z.string(),
  dest: z.string(),
  aircraft: keywordSchema,
  rules: keywordSchema.pipe(z.enum(FLIGHT_RULES)).default('IFR'),
  routeType: keywordSchema.pipe(z.enum(ROUTE_TYPES)).optional(),
  cruiseFt: z.int().optional(),
  alternate: z.string().nullish(),
  now: z.iso.datetime().optional(),
  departAt: z.iso.datetime().optional(),
});
type PlanRequest = z.infer<typeof planRequestSchema>;

function parseRequest(requestJson: string): PlanRequest {
  const { data, error } = planRequestSchema.safeParse(JSON.parse(requestJson));
  if (error) throw new Error(z.prettifyError(error));
  return data;
}

function createDraft(request: PlanRequest): PlanDraft {
  return {
    depText: request.dep,
    destText: request.dest,
    alternateText: request.alternate ?? '',
    rules: request.rules,
    routeType: request.routeType ?? (request.rules === 'VFR' ? 'DIRECT' : 'AIRWAY'),
    aircraftId: request.aircraft,
    manualCruiseFt: request.cruiseFt ?? null,
    manualDepartAt: request.departAt ?? null,
    route: null,
  };
}

async function planFlight(request: PlanRequest, services: NavServices): Promise<FlightPlan> {
  const now = request.now ? new Date(request.now) : new Date();
  const draft = createDraft(request);
  const { inputs, errors } = validateDraft(
    draft,
    await lookUpDraft(draft, services),
    DEFAULT_SETTINGS,
  );
  if (!inputs) throw new Error(Object.values(errors).find((error) => error !== null));
  const routeType = inputs.routeType === 'DIRECT' ? 'DIRECT' : 'AIRWAY';
  const points = await services.routeFinder.findRoute({ ...inputs, routeType });
  return buildFlightPlan({ id: randomUUID() }, inputs, { points, routeType, track: null }, now);
}

/** Rejects with the message that the app would show. */
export async function answerPlanRequest(
  requestJson: string,
  services: NavServices,
): Promise<object> {
  const plan = await planFlight(parseRequest(requestJson), services);
  const { profile, fuel } = computeFlight(plan, DEFAULT_SETTINGS);
  const cycle = await services.navDatabase.getCycle();
  return {
    distanceNm: profile.distanceNm,
    cruiseFt: plan.cruiseFt,
    waypoints: plan.waypoints.map(({ ident, lat, lon, altFt, via }) => ({
      ident,
      lat,
      lon,
      altFt,
      via,
    })),
    fuel,
    routeText: formatRouteText(plan),
    files: Object.fromEntries(
      EXPORT_TARGETS.map((target) => [target, exportPlan(plan, target, cycle).content]),
    ),
  };
}
