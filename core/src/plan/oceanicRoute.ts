import {
  formatTrackName,
  rankTracks,
  type OceanicOption,
  type TrackRanking,
} from '../oceanic/index.ts';
import type { SearchControl } from '../route/index.ts';
import { formatFlightLevel } from '../units/index.ts';
import { createFlightInput, resolveDepartureTime } from './buildFlightPlan.ts';
import {
  createFlightWindRequest,
  type PlanningContext,
  type RouteProposal,
} from './planningContext.ts';
import type { PlanInputs } from './validateDraft.ts';

export async function rankTracksForPlan(
  inputs: PlanInputs,
  { routeFinder, reservePolicy, now, loadTracks, loadForecast }: PlanningContext,
  control?: SearchControl,
): Promise<TrackRanking> {
  const { aircraftId, airports, cruiseFt } = createFlightInput(inputs, []);
  const flight = { aircraftId, airports, cruiseFt, departAt: resolveDepartureTime(inputs, now) };
  const [tracks, forecast] = await Promise.all([
    loadTracks(),
    loadForecast(createFlightWindRequest(flight)),
  ]);
  return rankTracks({ ...flight, tracks, forecast, reservePolicy, now }, routeFinder, control);
}

/** Flies `option`, at its own level if that differs. `reasons` open the note. */
export function proposeOceanicRoute(
  { track, waypoints, cruiseFt }: OceanicOption,
  inputs: PlanInputs,
  reasons: (string | null)[] = [],
): RouteProposal {
  const isLevelMoved = track !== null && cruiseFt !== inputs.cruiseFt;
  const levelNote = isLevelMoved
    ? `Cruise moved from ${formatFlightLevel(inputs.cruiseFt)} to ${formatFlightLevel(cruiseFt)}, the nearest level that ${formatTrackName(track)} and this aircraft allow.`
    : null;
  return {
    inputs: { ...inputs, cruiseFt, isCruiseManual: inputs.isCruiseManual || isLevelMoved },
    route: { points: waypoints, routeType: 'OCEANIC', track },
    chosenTrack: track,
    note: [...reasons, levelNote].filter((sentence) => sentence !== null).join(' ') || null,
  };
}
