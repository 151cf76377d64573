import {
  canChooseTrack,
  describeMissedWindow,
  describeUnsuitableTrack,
  findFastestTrack,
  suggestDeparture,
} from '@thirty-west/core/oceanic';
import {
  proposeOceanicRoute,
  rankTracksForPlan,
  type PlanInputs,
  type PlanningContext,
  type RouteProposal,
} from '@thirty-west/core/plan';

/** Chooses a track as the Oceanic tracks screen does. Rejects with the reason that it would show. */
export async function chooseTrackById(
  trackId: string,
  inputs: PlanInputs,
  context: PlanningContext,
): Promise<RouteProposal> {
  const { now } = context;
  // One identifier can name tracks of two days, and of both oceans.
  const tracks = (await context.loadTracks()).filter(({ id }) => id === trackId);
  const ranking = await rankTracksForPlan(inputs, { ...context, loadTracks: async () => tracks });
  const option =
    findFastestTrack(ranking, now) ??
    ranking.trackOptions.find(({ track, crossingAt }) => canChooseTrack(track, crossingAt, now));
  if (option) {
    return proposeOceanicRoute(option, inputs, [
      describeMissedWindow(option.track, option.crossingAt),
    ]);
  }

  const [upcomingOption] = ranking.trackOptions;
  if (upcomingOption) {
    const { track, crossingAt } = upcomingOption;
    const departAt = suggestDeparture(track, { departAt: ranking.departAt, crossingAt }, now);
    const advice = departAt ? ` Depart at ${departAt.toISOString()} to fly it.` : '';
    throw new Error(describeMissedWindow(track, crossingAt) + advice);
  }
  const [unsuitable] = ranking.unsuitableTracks;
  if (unsuitable) throw new Error(describeUnsuitableTrack(unsuitable.track, unsuitable.reason));
  throw new Error(`trackFile has no track "${trackId}"`);
}
