import {
  createFlightInput,
  createFlightWindRequest,
  resolveDepartureTime,
  type PlanInputs,
} from '@thirty-west/core/plan';
import type { WindForecast } from '@thirty-west/core/wind';

import { useWindForecast } from '@/entities/wind';

/** The forecast for a flight with `inputs`. Fetching it while editing means that Save rarely waits. */
export function useDraftForecast(inputs: PlanInputs | null, now: Date): WindForecast | undefined {
  const request =
    inputs &&
    createFlightWindRequest({
      ...createFlightInput(inputs, []),
      departAt: resolveDepartureTime(inputs, now),
    });
  return useWindForecast(request).data;
}
