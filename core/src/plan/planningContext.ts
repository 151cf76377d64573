import { getAircraft } from '../aircraft/index.ts';
import type { ReservePolicy } from '../fuel/index.ts';
import type { OceanicRequest, ResolvedTrack } from '../oceanic/index.ts';
import type { RouteFinder } from '../route/index.ts';
import { createWindRequest, type WindForecast, type WindRequest } from '../wind/index.ts';
import type { DraftRoute } from './planDraft.ts';
import type { PlanInputs } from './validateDraft.ts';

/** What generating a route needs. Only the oceanic route type loads tracks and a forecast. */
export interface PlanningContext {
  routeFinder: RouteFinder;
  reservePolicy: ReservePolicy;
  now: Date;
  loadTracks(): Promise<readonly ResolvedTrack[]>;
  /** Resolves to null for still air. */
  loadForecast(request: WindRequest): Promise<WindForecast | null>;
}

/** A route, and the inputs as that route has adjusted them. */
export interface RouteProposal {
  inputs: PlanInputs;
  route: DraftRoute;
  /** The route's track if the pilot chose it; otherwise null. */
  chosenTrack: ResolvedTrack | null;
  /** Tells the pilot where the proposal differs from what was asked for; otherwise null. */
  note: string | null;
  /** For a route off the tracks: the fastest track at another departure time, if there is one. */
  alternative?: RouteProposal;
}

/** Independent of the route, so that one response serves ranking, editing and saving. */
export function createFlightWindRequest({
  aircraftId,
  airports,
  cruiseFt,
  departAt,
}: Pick<OceanicRequest, 'aircraftId' | 'airports' | 'cruiseFt' | 'departAt'>): WindRequest {
  const points = [airports.dep, airports.dest];
  return createWindRequest({ points, departAt, aircraft: getAircraft(aircraftId), cruiseFt });
}
