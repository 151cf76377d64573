import { getAircraft } from '@thirty-west/core/aircraft';
import { offsetPosition } from '@thirty-west/core/geo';
import type { AirportSummary } from '@thirty-west/core/navdata';
import { buildFlightPlan, type PlanInputs } from '@thirty-west/core/plan';
import { createAirportPoint, type RoutePoint } from '@thirty-west/core/route';

const PLANNING_TIME = new Date('2027-01-08T12:00:00Z');

export function createAirport(
  icao: string,
  overrides: Partial<AirportSummary> = {},
): AirportSummary {
  return {
    icao,
    iata: null,
    name: `${icao} Airport`,
    city: null,
    countryCode: 'ZZ',
    size: 'LARGE',
    lat: 0,
    lon: 0,
    elevationFt: 0,
    ...overrides,
  };
}

export function createFix(ident: string, overrides: Partial<RoutePoint> = {}): RoutePoint {
  return { ident, kind: 'FIX', lat: 0, lon: 1, via: null, band: null, ...overrides };
}

interface PlanOptions extends Partial<PlanInputs> {
  aircraftId?: string;
  /** Ignored when `dest` is given. */
  distanceNm?: number;
  enroute?: RoutePoint[];
}

/** By default an A320 flying 1,000 nm east along the equator, between airports at sea level. */
export function createPlanInputs({
  aircraftId = 'A320',
  distanceNm = 1000,
  ...overrides
}: PlanOptions = {}): PlanInputs {
  return {
    dep: createAirport('AAAA'),
    dest: createAirport('BBBB', offsetPosition({ lat: 0, lon: 0 }, 90, distanceNm)),
    alternate: null,
    aircraft: getAircraft(aircraftId),
    rules: 'IFR',
    routeType: 'AIRWAY',
    cruiseFt: 35_000,
    isCruiseManual: false,
    manualDepartAt: null,
    ...overrides,
  };
}

export function createFlightPlan({ enroute = [], ...options }: PlanOptions = {}) {
  const inputs = createPlanInputs(options);
  const points = [createAirportPoint(inputs.dep), ...enroute, createAirportPoint(inputs.dest)];
  const route = { points, routeType: inputs.routeType, track: null };
  return buildFlightPlan({ id: crypto.randomUUID() }, inputs, route, PLANNING_TIME);
}
