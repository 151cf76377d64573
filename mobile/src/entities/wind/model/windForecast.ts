import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getAircraft } from '@thirty-west/core/aircraft';
import { applyWinds, createFlightWindRequest, type FlightPlan } from '@thirty-west/core/plan';
import {
  computeRouteWinds,
  createWindRequest,
  decodeWindForecast,
  WINDS_PATH,
  type RouteWinds,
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

/** Returns a function that resolves to a forecast, or rejects with `BackendError`. */
export function useFetchWindForecast(): (request: WindRequest) => Promise<WindForecast> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return (request) => queryClient.fetchQuery(createForecastQuery(backend, request));
}

/**
 * Returns a function that gives a plan the forecast wind on each leg. It resolves to null when the
 * forecast does not cover the whole flight, and rejects with `BackendError` when there is none.
 */
export function useAddForecastWinds(): (plan: FlightPlan) => Promise<FlightPlan | null> {
  const fetchForecast = useFetchWindForecast();
  return async (plan) => {
    const { waypoints, aircraftId, cruiseFt } = plan;
    const departAt = new Date(plan.departAt);
    const fetchWinds = async (request: WindRequest): Promise<RouteWinds | null> =>
      computeRouteWinds(plan, departAt, await fetchForecast(request));

    // The first request is usually cached. A route built by hand can leave its area or hours.
    const winds =
      (await fetchWinds(createFlightWindRequest({ ...plan, departAt }))) ??
      (await fetchWinds(
        createWindRequest({
          points: waypoints,
          departAt,
          aircraft: getAircraft(aircraftId),
          cruiseFt,
        }),
      ));
    return winds && applyWinds(plan, winds);
  };
}
