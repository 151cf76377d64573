import type { ResolvedTrack } from '../oceanic/index.ts';
import type { FlightRules, RoutePoint, RouteType } from '../route/index.ts';
import type { FlightPlan } from './flightPlan.ts';

export interface DraftRoute {
  points: RoutePoint[];
  /** The route type that was selected when the route was made. */
  routeType: RouteType;
  track: ResolvedTrack | null;
}

/** A plan as the pilot enters it: possibly incomplete or invalid. */
export interface PlanDraft {
  depText: string;
  destText: string;
  alternateText: string;
  rules: FlightRules;
  routeType: RouteType;
  aircraftId: string | null;
  /** Null while the default altitude applies. */
  manualCruiseFt: number | null;
  /** ISO 8601; null means the time of planning. */
  manualDepartAt: string | null;
  /** The pilot's own choice, which a generated oceanic route keeps while it suits the flight. */
  chosenTrack: ResolvedTrack | null;
  /** May belong to other airports than the texts name. Read it with `getDraftRoute`. */
  route: DraftRoute | null;
}

export const EMPTY_DRAFT: PlanDraft = {
  depText: '',
  destText: '',
  alternateText: '',
  rules: 'IFR',
  routeType: 'AIRWAY',
  aircraftId: null,
  manualCruiseFt: null,
  manualDepartAt: null,
  chosenTrack: null,
  route: null,
};

export function normalizeAirportCode(text: string): string {
  return text.trim().toUpperCase();
}

/**
 * The draft's route, or null unless it joins the airports now entered. The route is hidden rather
 * than deleted so that undoing a mistyped letter brings it back.
 */
export function getDraftRoute({ route, depText, destText }: PlanDraft): DraftRoute | null {
  const joinsAirports =
    route?.points[0]?.ident === normalizeAirportCode(depText) &&
    route.points.at(-1)?.ident === normalizeAirportCode(destText);
  return joinsAirports ? route : null;
}

/** The return flight. The alternate served the old destination, and a track is one-way. */
export function reverseDraft(draft: PlanDraft): PlanDraft {
  return {
    ...draft,
    depText: draft.destText,
    destText: draft.depText,
    alternateText: '',
    // Without a route, the pilot may be swapping the airports to suit the track.
    chosenTrack: getDraftRoute(draft) ? null : draft.chosenTrack,
  };
}

export function createDraftFromPlan(plan: FlightPlan): PlanDraft {
  return {
    depText: plan.dep,
    destText: plan.dest,
    alternateText: plan.alternate ?? '',
    rules: plan.rules,
    routeType: plan.routeType,
    aircraftId: plan.aircraftId,
    manualCruiseFt: plan.isCruiseManual ? plan.cruiseFt : null,
    manualDepartAt: plan.isDepartureManual ? plan.departAt : null,
    chosenTrack: plan.track,
    route: { points: plan.waypoints, routeType: plan.routeType, track: plan.track },
  };
}
