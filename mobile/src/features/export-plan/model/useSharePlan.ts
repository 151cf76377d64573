import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { exportPlan } from '@thirty-west/core/export';
import type { FlightPlan } from '@thirty-west/core/plan';
import type { ExportTarget } from '@thirty-west/core/settings';

import { useServices } from '@/shared/services';

export function useSharePlan(plan: FlightPlan): UseMutationResult<void, Error, ExportTarget> {
  const { fileSharing, navDatabase } = useServices();
  return useMutation({
    mutationFn: async (target) =>
      fileSharing.shareFile(exportPlan(plan, target, await navDatabase.getCycle())),
  });
}
