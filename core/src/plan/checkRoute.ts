import { computePathDistanceNm } from '../geo/index.ts';
import { isLegOpenAt, type RouteType } from '../route/index.ts';
import { formatCruiseAltitude, formatDistance, type Units } from '../units/index.ts';
import type { DraftRoute } from './planDraft.ts';
import type { PlanInputs } from './validateDraft.ts';

export interface RouteProblem {
  message: string;
  /** The step that resolves the problem. */
  remedy: 'GENERATE' | 'CHANGE_AIRCRAFT';
  /** True when the plan would contradict itself; other problems are the pilot's decision. */
  blocksSaving: boolean;
}

type RouteCheck = (route: DraftRoute, inputs: PlanInputs, units: Units) => RouteProblem | null;

const MAX_LISTED_AIRWAY_COUNT = 3;

const ROUTE_DESCRIPTIONS: Record<RouteType, string> = {
  AIRWAY: 'an airway route',
  DIRECT: 'a direct route',
  OCEANIC: 'an oceanic route',
};

const checkRouteType: RouteCheck = (route, { routeType, rules }) => {
  if (route.routeType === routeType) return null;
  const requirement = rules === 'VFR' ? 'VFR needs' : 'the plan now asks for';
  return {
    message: `This is ${ROUTE_DESCRIPTIONS[route.routeType]}, and ${requirement} ${ROUTE_DESCRIPTIONS[routeType]}.`,
    remedy: 'GENERATE',
    blocksSaving: true,
  };
};

const checkAirwayLevels: RouteCheck = ({ points }, { cruiseFt }, units) => {
  const closedLegs = points.filter((point) => !isLegOpenAt(point, cruiseFt));
  const names = [...new Set(closedLegs.map(({ via }) => via))];
  if (names.length === 0) return null;
  const unlistedCount = names.length - MAX_LISTED_AIRWAY_COUNT;
  const nameList =
    names.slice(0, MAX_LISTED_AIRWAY_COUNT).join(', ') +
    (unlistedCount > 0 ? ` and ${unlistedCount} more` : '');
  return {
    message: `${nameList} ${names.length === 1 ? 'isn’t' : 'aren’t'} open at ${formatCruiseAltitude(cruiseFt, units)}.`,
    remedy: 'GENERATE',
    blocksSaving: false,
  };
};

const checkRange: RouteCheck = ({ points }, { aircraft }, units) => {
  if (computePathDistanceNm(points) <= aircraft.maxRangeNm) return null;
  return {
    message: `This route is longer than the aircraft’s still-air range of ${formatDistance(aircraft.maxRangeNm, units)}.`,
    remedy: 'CHANGE_AIRCRAFT',
    blocksSaving: false,
  };
};

/** The ways in which `route` no longer suits the rules, the level or the aircraft. */
export function checkRoute(route: DraftRoute, inputs: PlanInputs, units: Units): RouteProblem[] {
  const routeTypeProblem = checkRouteType(route, inputs, units);
  if (routeTypeProblem) return [routeTypeProblem];
  return [checkAirwayLevels, checkRange].flatMap(
    (runCheck) => runCheck(route, inputs, units) ?? [],
  );
}
