import type { PlanningContext } from '@thirty-west/core/plan';

import { useSettings } from '@/entities/settings';
import { useLoadTracks } from '@/entities/tracks';
import { useFetchWindForecast } from '@/entities/wind';
import { useServices } from '@/shared/services';

/** Returns a function that creates the context for a search that starts at that moment. */
export function useCreatePlanningContext(): () => PlanningContext {
  const { routeFinder, clock } = useServices();
  const reservePolicy = useSettings();
  const loadTracks = useLoadTracks();
  const fetchForecast = useFetchWindForecast();
  return () => ({
    routeFinder,
    reservePolicy,
    now: clock.now(),
    loadTracks,
    loadForecast: (request) => fetchForecast(request).catch(() => null),
  });
}
