import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { exportPlan } from '@thirty-west/core/export';
import type { FlightPlan } from '@thirty-west/core/plan';
import type { ExportTarget } from '@thirty-west/core/settings';
import { isFlying } from '@thirty-west/core/simulator';

import { useMapPlan } from '@/entities/plan';
import { useSimulator } from '@/entities/simulator';
import { useServices } from '@/shared/services';

/** An exported plan is about to be flown, so it goes on the map unless another is being flown. */
export function useSharePlan(plan: FlightPlan): UseMutationResult<void, Error, ExportTarget> {
  const { fileSharing, navDatabase } = useServices();
  const mapPlan = useMapPlan();
  const isAirborne = useSimulator(
    ({ state, trail }) => state === 'connected' && trail !== null && isFlying(trail.lastSample),
  );
  return useMutation({
    mutationFn: async (target) =>
      fileSharing.shareFile(exportPlan(plan, target, await navDatabase.getCycle())),
    onSuccess: () => {
      if (!isAirborne || !mapPlan.plan) mapPlan.setPlanId(plan.id);
    },
  });
}
