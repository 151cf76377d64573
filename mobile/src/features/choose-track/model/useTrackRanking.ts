import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ResolvedTrack, TrackRanking } from '@thirty-west/core/oceanic';
import { rankTracksForPlan, type PlanInputs } from '@thirty-west/core/plan';

import { useCreatePlanningContext } from './useCreatePlanningContext';

/** A flight that departs "now" crosses later with every minute. */
const RANKING_INTERVAL_MS = 60_000;

/** Idle while either argument is null. Keeps the last ranking as a placeholder during the next. */
export function useTrackRanking(
  inputs: PlanInputs | null,
  tracks: readonly ResolvedTrack[] | null,
): UseQueryResult<TrackRanking> {
  const createContext = useCreatePlanningContext();
  // A refresh that brings the same tracks must not restart the ranking.
  const trackContents = tracks?.map((track) => ({ ...track, fetchedAt: null }));
  return useQuery({
    queryKey: ['trackRanking', inputs, trackContents],
    queryFn:
      inputs && tracks
        ? ({ signal }) =>
            rankTracksForPlan(
              inputs,
              { ...createContext(), loadTracks: async () => tracks },
              { signal },
            )
        : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: RANKING_INTERVAL_MS,
    staleTime: RANKING_INTERVAL_MS,
    gcTime: 0,
  });
}
