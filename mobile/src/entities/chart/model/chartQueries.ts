import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/shared/services';

import type { PublishedChartList, StoredChart } from './chart';
import {
  listChartUsage,
  listStoredCharts,
  removeCharts,
  type AirportChartUsage,
  type ChartFilter,
} from './chartRepository';
import { fetchChartList } from './chartRequests';

const STORED_CHARTS_KEY = 'storedCharts';

export function invalidateStoredCharts(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [STORED_CHARTS_KEY] });
}

export function usePublishedCharts(airportIcao: string): UseQueryResult<PublishedChartList> {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['publishedCharts', airportIcao],
    queryFn: ({ signal }) => fetchChartList(backend, airportIcao, signal),
    staleTime: 0,
  });
}

export function useStoredCharts(airportIcao: string): UseQueryResult<StoredChart[]> {
  const services = useServices();
  return useQuery({
    queryKey: [STORED_CHARTS_KEY, 'airport', airportIcao],
    queryFn: () => listStoredCharts(services, airportIcao),
  });
}

export function useChartUsage(): UseQueryResult<AirportChartUsage[]> {
  const services = useServices();
  return useQuery({
    queryKey: [STORED_CHARTS_KEY, 'usage'],
    queryFn: () => listChartUsage(services),
  });
}

export function useRemoveCharts(): UseMutationResult<void, Error, ChartFilter> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (filter) => removeCharts(services, filter),
    onSuccess: () => invalidateStoredCharts(queryClient),
  });
}
