import {
  describeMissedWindow,
  describeUnsuitableTrack,
  findFastestTrack,
  formatTrackName,
  getSourcedTrackKey,
  isCompetitive,
  recommendOption,
  suggestDeparture,
  type ResolvedTrack,
  type TrackOption,
  type TrackRanking,
} from '../oceanic/index.ts';
import { formatDuration, formatUtcTime } from '../time/index.ts';
import { proposeOceanicRoute } from './oceanicRoute.ts';
import type { RouteProposal } from './planningContext.ts';
import type { PlanInputs } from './validateDraft.ts';

interface RankedPlan {
  ranking: TrackRanking;
  inputs: PlanInputs;
  now: Date;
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
    return `No track is open when this flight crosses, ${outcome}`;
  }
  return unsuitableTracks.some(({ track }) => track.system === crossing.system)
    ? `No track suits this flight, ${outcome}`
    : `No tracks are available, ${outcome}`;
}

/** Flies `option` at the departure time that puts its crossing inside the track's window. */
function proposeRetimedRoute(
  option: TrackOption,
  { ranking, inputs, now }: RankedPlan,
): RouteProposal | null {
  const { track, crossingAt } = option;
  const departAt = suggestDeparture(track, { departAt: ranking.departAt, crossingAt }, now);
  if (!departAt) return null;
  return proposeOceanicRoute(option, { ...inputs, manualDepartAt: departAt.toISOString() }, [
    `Departure set to ${formatUtcTime(departAt)}, so that you cross while ${formatTrackName(track)} is open.`,
  ]);
}

/** `refusal` says why the pilot's own choice was passed over. */
function proposeRecommendedRoute(rankedPlan: RankedPlan, refusal: string | null): RouteProposal {
  const { ranking, inputs, now } = rankedPlan;
  const option = recommendOption(ranking, now);
  if (option.track) {
    const replacement =
      refusal && `This route follows the fastest current track, ${formatTrackName(option.track)}.`;
    return { ...proposeOceanicRoute(option, inputs, [refusal, replacement]), chosenTrack: null };
  }
  const [alternative] = ranking.trackOptions
    .filter((trackOption) => isCompetitive(trackOption, ranking))
    .flatMap((trackOption) => proposeRetimedRoute(trackOption, rankedPlan) ?? []);
  return {
    ...proposeOceanicRoute(option, inputs, [refusal, describeOffTrackChoice(ranking, now)]),
    alternative,
  };
}

/**
 * Routes over the pilot's track while it suits the flight, otherwise over the recommended option.
 * A departure time that the pilot has not set moves to fit the window of the pilot's track.
 */
export function selectOceanicRoute(
  rankedPlan: RankedPlan,
  chosenTrack: ResolvedTrack | null,
): RouteProposal {
  const { ranking, inputs } = rankedPlan;
  const isChosen = ({ track }: { track: ResolvedTrack }): boolean =>
    chosenTrack !== null && getSourcedTrackKey(track) === getSourcedTrackKey(chosenTrack);

  const option = ranking.trackOptions.find(isChosen);
  if (!option) {
    const unsuitable = ranking.unsuitableTracks.find(isChosen);
    const refusal = unsuitable && describeUnsuitableTrack(unsuitable.track, unsuitable.reason);
    return proposeRecommendedRoute(rankedPlan, refusal ?? null);
  }

  const missedWindow = describeMissedWindow(option.track, option.crossingAt);
  if (!missedWindow) return proposeOceanicRoute(option, inputs);
  const retimedRoute =
    inputs.manualDepartAt === null ? proposeRetimedRoute(option, rankedPlan) : null;
  return retimedRoute ?? proposeRecommendedRoute(rankedPlan, missedWindow);
}
