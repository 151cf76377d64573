import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  buildFlightPlan,
  keepSavedWinds,
  type DraftRoute,
  type PlanInputs,
} from '@thirty-west/core/plan';

import { hasUnsavedChanges, usePlanDraftStore, useWritePlan } from '@/entities/plan';
import { useAddForecastWinds } from '@/entities/wind';
import { useServices } from '@/shared/services';

interface SaveRequest {
  inputs: PlanInputs;
  route: DraftRoute;
}

/** Stores the draft with the forecast wind, if there is one, and resolves to the plan's id. */
export function useSaveDraft(): UseMutationResult<string, Error, SaveRequest> {
  const { clock } = useServices();
  const addForecastWinds = useAddForecastWinds();
  const writePlan = useWritePlan();

  return useMutation({
    mutationFn: async ({ inputs, route }) => {
      const state = usePlanDraftStore.getState();
      const { planId, savedPlan } = state;
      // Saving an unchanged plan must not change its figures.
      if (!hasUnsavedChanges(state)) return planId;

      const plan = buildFlightPlan(savedPlan ?? { id: planId }, inputs, route, clock.now());
      const forecastPlan = await addForecastWinds(plan).catch(() => null);
      await writePlan(forecastPlan ?? keepSavedWinds(plan, savedPlan));
      return planId;
    },
  });
}
