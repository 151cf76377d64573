import { getSourcedTrackKey, type ResolvedTrack } from '../oceanic/index.ts';
import type { SearchControl } from '../route/index.ts';
import { rankTracksForPlan } from './oceanicRoute.ts';
import type { PlanningContext, RouteProposal } from './planningContext.ts';
import { selectOceanicRoute } from './selectOceanicRoute.ts';
import type { PlanInputs } from './validateDraft.ts';

/** The plan's own copy of its track stands in while that track is not among the loaded ones. */
function includeTrack(
  tracks: readonly ResolvedTrack[],
  chosenTrack: ResolvedTrack | null,
): readonly ResolvedTrack[] {
  const isMissing =
    chosenTrack && !tracks.map(getSourcedTrackKey).includes(getSourcedTrackKey(chosenTrack));
  return isMissing ? [...tracks, chosenTrack] : tracks;
}

/** What "Generate route" does, for every route type. */
export async function generateRoute(
  inputs: PlanInputs,
  chosenTrack: ResolvedTrack | null,
  context: PlanningContext,
  control?: SearchControl,
): Promise<RouteProposal> {
  const { routeType } = inputs;
  if (routeType !== 'OCEANIC') {
    const points = await context.routeFinder.findRoute({ ...inputs, routeType }, control);
    return { inputs, route: { points, routeType, track: null }, chosenTrack: null, note: null };
  }
  const ranking = await rankTracksForPlan(
    inputs,
    { ...context, loadTracks: async () => includeTrack(await context.loadTracks(), chosenTrack) },
    control,
  );
  return selectOceanicRoute({ ranking, inputs, now: context.now }, chosenTrack);
}
