import { computeFlightProfile, type FlightInput } from '../flight/index.ts';
import { computeLegDistancesNm } from '../geo/index.ts';
import { sampleProfile } from '../profile/index.ts';
import type { RoutePoint } from '../route/index.ts';
import type { RouteWinds } from '../wind/index.ts';
import type { FlightPlan, Waypoint } from './flightPlan.ts';
import type { DraftRoute } from './planDraft.ts';
import type { PlanInputs } from './validateDraft.ts';

/** The time of departure: the one that the pilot set, otherwise `now`. */
export function resolveDepartureTime(
  { manualDepartAt }: Pick<PlanInputs, 'manualDepartAt'>,
  now: Date,
): Date {
  return manualDepartAt === null ? now : new Date(manualDepartAt);
}

/** A flight along `waypoints` in still air. */
export function createFlightInput(
  inputs: PlanInputs,
  waypoints: readonly RoutePoint[],
): FlightInput {
  const { dep, dest, alternate, aircraft, cruiseFt } = inputs;
  return {
    aircraftId: aircraft.id,
    cruiseFt,
    airports: { dep, dest, alternate },
    waypoints,
    winds: null,
  };
}

function assignAltitudes(flightInput: FlightInput): Waypoint[] {
  const { waypoints, airports } = flightInput;
  const profile = computeFlightProfile(flightInput);
  let distanceNm = 0;
  const legEndAltitudesFt = computeLegDistancesNm(waypoints).map((legNm) => {
    distanceNm += legNm;
    return Math.round(sampleProfile(profile, distanceNm).altitudeFt);
  });
  const altitudesFt = [
    airports.dep.elevationFt,
    ...legEndAltitudesFt.slice(0, -1),
    airports.dest.elevationFt,
  ];
  return waypoints.map((point, seq) => ({ ...point, seq, altFt: altitudesFt[seq] ?? null }));
}

interface PlanIdentity {
  id: string;
  /** Omitted for a new plan. */
  createdAt?: string;
}

/** A plan in still air; `applyWinds` adds a forecast. */
export function buildFlightPlan(
  identity: PlanIdentity,
  inputs: PlanInputs,
  route: DraftRoute,
  now: Date,
): FlightPlan {
  const flightInput = createFlightInput(inputs, route.points);
  return {
    ...flightInput,
    id: identity.id,
    dep: inputs.dep.icao,
    dest: inputs.dest.icao,
    alternate: inputs.alternate?.icao ?? null,
    rules: inputs.rules,
    isCruiseManual: inputs.isCruiseManual,
    routeType: inputs.routeType,
    trackId: route.track?.id ?? null,
    track: route.track,
    waypoints: assignAltitudes(flightInput),
    departAt: resolveDepartureTime(inputs, now).toISOString(),
    isDepartureManual: inputs.manualDepartAt !== null,
    createdAt: identity.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** Wind moves the top of climb and of descent, so the waypoints' altitudes change with it. */
export function applyWinds(plan: FlightPlan, winds: RouteWinds): FlightPlan {
  return { ...plan, winds, waypoints: assignAltitudes({ ...plan, winds }) };
}

function describeWindInputs({
  waypoints,
  cruiseFt,
  aircraftId,
  departAt,
  isDepartureManual,
}: FlightPlan): string {
  const positions = waypoints.map(({ lat, lon }) => [lat, lon]);
  return JSON.stringify([positions, cruiseFt, aircraftId, isDepartureManual && departAt]);
}

/** Without a new forecast, an edit that changes nothing the wind depends on keeps the saved wind. */
export function keepSavedWinds(plan: FlightPlan, savedPlan: FlightPlan | null): FlightPlan {
  return savedPlan?.winds && describeWindInputs(plan) === describeWindInputs(savedPlan)
    ? applyWinds({ ...plan, departAt: savedPlan.departAt }, savedPlan.winds)
    : plan;
}
