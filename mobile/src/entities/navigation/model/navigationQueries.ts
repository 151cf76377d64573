import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AirportSummary } from '@thirty-west/core/navdata';

import { useServices } from '@/shared/services';

/** The AIRAC cycle of the airways; undefined while it loads. */
export function useNavCycle(): string | undefined {
  const { navDatabase } = useServices();
  return useQuery({ queryKey: ['navCycle'], queryFn: () => navDatabase.getCycle() }).data;
}

/** Keeps the previous suggestions while those for a new `text` load. */
export function useAirportSuggestions(text: string): UseQueryResult<AirportSummary[]> {
  const { navDatabase } = useServices();
  return useQuery({
    queryKey: ['airportSuggestions', text],
    queryFn: () => navDatabase.suggestAirports(text),
    placeholderData: keepPreviousData,
  });
}
