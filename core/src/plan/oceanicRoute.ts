import {
  describeMissedWindow,
  describeUnsuitableTrack,
  findFastestTrack,
  formatTrackName,
  getSourcedTrackKey,
  isInWindow,
  rankTracks,
  recommendOption,
  suggestDeparture,
  type OceanicOption,
  type ResolvedTrack,
  type TrackRanking,
} from '../oceanic/index.ts';
import type { SearchControl } from '../route/index.ts';
import { formatDuration, formatUtcTime } from '../time/index.ts';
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

function describeOffTrackChoice(ranking: TrackRanking, now: Date): string {
  const { crossing, trackOptions, unsuitableTracks, offTrackOption } = ranking;
  if (!crossing) return 'No track system covers this flight, so this is an airway route.';

  const outcome = 'so this is the best route off the tracks.';
  const fastestTrack = findFastestTrack(ranking, now);
  if (fastestTrack) {
    const extraMin = fastestTrack.flight.fuel.eteMin - offTrackOption.flight.fuel.eteMin;
    return `Every track takes at least ${formatDuration(extraMin)} longer, ${outcome}`;
  }
  if (trackOptions.length > 0) {
    return `No track is open when this flight crosses, ${outcome} Compare tracks to find a departure time that fits one.`;
  }
  return unsuitableTracks.some(({ track }) => track.system === crossing.system)
    ? `No track suits this flight, ${outcome}`
    : `No tracks are available, ${outcome}`;
}

function proposeRecommendedRoute(
  ranking: TrackRanking,
  inputs: PlanInputs,
  now: Date,
  refusal: string | null,
): RouteProposal {
  const option = recommendOption(ranking, now);
  const choice = option.track
    ? refusal && `This route follows the fastest track, ${formatTrackName(option.track)}.`
    : describeOffTrackChoice(ranking, now);
  return { ...proposeOceanicRoute(option, inputs, [refusal, choice]), chosenTrack: null };
}

/**
 * Routes over the pilot's track while it suits the flight, otherwise over the recommended option.
 * A departure time that the pilot has not set moves to fit the window of the pilot's track.
 */
export function selectOceanicRoute(
  ranking: TrackRanking,
  inputs: PlanInputs,
  chosenTrack: ResolvedTrack | null,
  now: Date,
): RouteProposal {
  const isChosen = ({ track }: { track: ResolvedTrack }): boolean =>
    chosenTrack !== null && getSourcedTrackKey(track) === getSourcedTrackKey(chosenTrack);

  const option = ranking.trackOptions.find(isChosen);
  if (!option) {
    const unsuitable = ranking.unsuitableTracks.find(isChosen);
    const refusal = unsuitable && describeUnsuitableTrack(unsuitable.track, unsuitable.reason);
    return proposeRecommendedRoute(ranking, inputs, now, refusal ?? null);
  }

  const { track, crossingAt } = option;
  if (isInWindow(track, crossingAt)) return proposeOceanicRoute(option, inputs);
  const departAt = suggestDeparture(track, { departAt: ranking.departAt, crossingAt }, now);
  if (!departAt || inputs.manualDepartAt !== null) {
    return proposeRecommendedRoute(ranking, inputs, now, describeMissedWindow(track, crossingAt));
  }
  return proposeOceanicRoute(option, { ...inputs, manualDepartAt: departAt.toISOString() }, [
    `Departure set to ${formatUtcTime(departAt)}, so that you cross while ${formatTrackName(track)} is open.`,
  ]);
}
