import { randomUUID } from 'node:crypto';

import { exportPlan, formatRouteText } from '@thirty-west/core/export';
import { computeFlight } from '@thirty-west/core/flight';
import {
  buildFlightPlan,
  generateRoute,
  lookUpDraft,
  validateDraft,
  type NavServices,
  type PlanDraft,
  type PlanningContext,
  type RouteProposal,
} from '@thirty-west/core/plan';
import { FLIGHT_RULES, ROUTE_TYPES, type RouteType } from '@thirty-west/core/route';
import { DEFAULT_SETTINGS, EXPORT_TARGETS } from '@thirty-west/core/settings';
import { z } from 'zod';

import { chooseTrackById } from './chooseTrackById.ts';
import { isoTimeSchema } from './isoTimeSchema.ts';
import { readTrackFile } from './readTrackFile.ts';

const keywordSchema = z.string().trim().toUpperCase();

const planRequestSchema = z.strictObject({
  dep: z.string(),
  dest: z.string(),
  aircraft: keywordSchema,
  rules: keywordSchema.pipe(z.enum(FLIGHT_RULES)).default('IFR'),
  routeType: keywordSchema.pipe(z.enum(ROUTE_TYPES)).optional(),
  cruiseFt: z.int().optional(),
  alternate: z.string().nullish(),
  now: isoTimeSchema.optional(),
  departAt: isoTimeSchema.optional(),
  trackFile: z.string().optional(),
  track: z.coerce.string().pipe(keywordSchema).optional(),
});
type PlanRequest = z.infer<typeof planRequestSchema>;

function selectRouteType({ routeType, rules, trackFile }: PlanRequest): RouteType {
  if (routeType) return routeType;
  if (trackFile) return 'OCEANIC';
  return rules === 'VFR' ? 'DIRECT' : 'AIRWAY';
}

function parseRequest(requestJson: string): PlanRequest {
  const { data, error } = planRequestSchema.safeParse(JSON.parse(requestJson));
  if (error) throw new Error(z.prettifyError(error));
  if (data.track && (!data.trackFile || selectRouteType(data) !== 'OCEANIC')) {
    throw new Error('track requires trackFile and the routeType OCEANIC');
  }
  return data;
}

function createDraft(request: PlanRequest): PlanDraft {
  return {
    depText: request.dep,
    destText: request.dest,
    alternateText: request.alternate ?? '',
    rules: request.rules,
    routeType: selectRouteType(request),
    aircraftId: request.aircraft,
    manualCruiseFt: request.cruiseFt ?? null,
    manualDepartAt: request.departAt?.toISOString() ?? null,
    chosenTrack: null,
    route: null,
  };
}

async function proposeRoute(
  request: PlanRequest,
  services: NavServices,
  now: Date,
): Promise<RouteProposal> {
  const draft = createDraft(request);
  const { inputs, errors } = validateDraft(
    draft,
    await lookUpDraft(draft, services),
    DEFAULT_SETTINGS,
  );
  if (!inputs) throw new Error(Object.values(errors).find((error) => error !== null));

  const { trackFile, track } = request;
  const context: PlanningContext = {
    routeFinder: services.routeFinder,
    reservePolicy: DEFAULT_SETTINGS,
    now,
    loadTracks: async () => (trackFile ? (await readTrackFile(trackFile, now)).tracks : []),
    loadForecast: async () => null,
  };
  return track ? chooseTrackById(track, inputs, context) : generateRoute(inputs, null, context);
}

/** Rejects with the message that the app would show. */
export async function answerPlanRequest(
  requestJson: string,
  services: NavServices,
): Promise<object> {
  const request = parseRequest(requestJson);
  const now = request.now ?? new Date();
  const { inputs, route, note } = await proposeRoute(request, services, now);
  const plan = buildFlightPlan({ id: randomUUID() }, inputs, route, now);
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
    ...(plan.trackId && { trackId: plan.trackId }),
    ...(note && { note }),
    routeText: formatRouteText(plan),
    files: Object.fromEntries(
      EXPORT_TARGETS.map((target) => [target, exportPlan(plan, target, cycle).content]),
    ),
  };
}
