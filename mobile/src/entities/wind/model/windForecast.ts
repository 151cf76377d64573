import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getAircraft } from '@thirty-west/core/aircraft';
import { applyWinds, type FlightPlan } from '@thirty-west/core/plan';
import {
  computeRouteWinds,
  createWindRequest,
  decodeWindForecast,
  WINDS_PATH,
  type WindForecast,
  type WindRequest,
} from '@thirty-west/core/wind';

import type { BackendClient } from '@/shared/api';
import { useServices } from '@/shared/services';

/** Planning continues in still air rather than wait longer than this. */
const FORECAST_TIMEOUT_MS = 4000;
const FORECAST_STALE_TIME_MS = 10 * 60_000;

function createForecastQuery(
  backend: BackendClient,
  request: WindRequest | null,
): UseQueryOptions<WindForecast> {
  const fetchForecast = (params: WindRequest): Promise<WindForecast> =>
    backend.get({
      path: WINDS_PATH,
      params,
      responseType: 'arraybuffer',
      timeoutMs: FORECAST_TIMEOUT_MS,
      parse: (body) => decodeWindForecast(body as ArrayBuffer),
    });
  return {
    queryKey: ['windForecast', request],
    queryFn: request ? () => fetchForecast(request) : skipToken,
    staleTime: FORECAST_STALE_TIME_MS,
  };
}

/** Idle while `request` is null. An error means that the flight is planned in still air. */
export function useWindForecast(request: WindRequest | null): UseQueryResult<WindForecast> {
  const { backend } = useServices();
  return useQuery(createForecastQuery(backend, request));
}

/**
 * Returns a function that gives a plan the forecast wind on each leg. It resolves to null when the
 * forecast does not cover the whole flight, and rejects with `BackendError` when there is none.
 */
export function useAddForecastWinds(): (plan: FlightPlan) => Promise<FlightPlan | null> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return async (plan) => {
    const departAt = new Date(plan.departAt);
    const request = createWindRequest({
      points: plan.waypoints,
      departAt,
      aircraft: getAircraft(plan.aircraftId),
      cruiseFt: plan.cruiseFt,
    });
    const forecast = await queryClient.fetchQuery(createForecastQuery(backend, request));
    const winds = computeRouteWinds(plan, departAt, forecast);
    return winds && applyWinds(plan, winds);
  };
}
