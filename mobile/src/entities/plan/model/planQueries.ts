import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { FlightPlan } from '@thirty-west/core/plan';

import { useServices } from '@/shared/services';

import {
  deletePlan,
  listPlans,
  PLAN_PAGE_SIZE,
  readPlan,
  writePlan,
  type StoredPlan,
} from './planRepository';

const PLAN_LIST_KEY = ['planList'];

export function useStoredPlans(): UseInfiniteQueryResult<StoredPlan[]> {
  const { userDatabase } = useServices();
  return useInfiniteQuery({
    queryKey: PLAN_LIST_KEY,
    queryFn: ({ pageParam }) => listPlans(userDatabase, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length === PLAN_PAGE_SIZE ? pages.length : null),
    select: ({ pages }) => pages.flat(),
  });
}

/** Idle without `planId`. The data is null once the plan is deleted. */
export function usePlan(planId: string | undefined): UseQueryResult<FlightPlan | null> {
  const { userDatabase } = useServices();
  return useQuery({
    queryKey: ['plan', planId],
    queryFn: planId ? () => readPlan(userDatabase, planId) : skipToken,
  });
}

function usePublishPlanChange(): (planId: string, plan: FlightPlan | null) => Promise<void> {
  const queryClient = useQueryClient();
  return (planId, plan) => {
    queryClient.setQueryData(['plan', planId], plan);
    return queryClient.invalidateQueries({ queryKey: PLAN_LIST_KEY });
  };
}

export function useWritePlan(): (plan: FlightPlan) => Promise<void> {
  const { userDatabase } = useServices();
  const publishPlanChange = usePublishPlanChange();
  return async (plan) => {
    await writePlan(userDatabase, plan);
    // The list is not on screen during a save, so the save does not wait for it.
    void publishPlanChange(plan.id, plan);
  };
}

export function useDeletePlan(): UseMutationResult<void, Error, string> {
  const { userDatabase } = useServices();
  const publishPlanChange = usePublishPlanChange();
  return useMutation({
    mutationFn: (planId) => deletePlan(userDatabase, planId),
    onSuccess: (_, planId) => publishPlanChange(planId, null),
  });
}
