import { useMutation } from '@tanstack/react-query';
import { retimePlan, type FlightPlan } from '@thirty-west/core/plan';

import { useWritePlan } from '@/entities/plan';
import { useAddForecastWinds } from '@/entities/wind';
import { BackendError } from '@/shared/api';
import { useServices } from '@/shared/services';

const NO_FORECAST_MESSAGE = 'No forecast covers this flight. It must lie within the next 36 hours.';

interface WindUpdate {
  updateWinds: () => void;
  isPending: boolean;
  /** Why the last update changed nothing. */
  failureMessage: string | null;
}

function describeFailure(error: Error): string {
  if (!(error instanceof BackendError))
    return 'Couldn’t save the new winds. The plan is unchanged.';
  return error.kind === 'unreachable'
    ? 'Winds are unavailable offline. The plan is unchanged.'
    : NO_FORECAST_MESSAGE;
}

export function useUpdateWinds(plan: FlightPlan, eteMin: number): WindUpdate {
  const { clock } = useServices();
  const addForecastWinds = useAddForecastWinds();
  const writePlan = useWritePlan();
  const forecast = useMutation({ mutationFn: addForecastWinds });
  const write = useMutation({ mutationFn: writePlan });

  function updateWinds(): void {
    write.reset();
    // This callback does not run once the screen has closed, when the plan may be deleted.
    forecast.mutate(retimePlan(plan, eteMin, clock.now()), {
      onSuccess: (forecastPlan) => forecastPlan && write.mutate(forecastPlan),
    });
  }

  const error = forecast.error ?? write.error;
  const coverageMessage = forecast.data === null ? NO_FORECAST_MESSAGE : null;
  return {
    updateWinds,
    isPending: forecast.isPending || write.isPending,
    failureMessage: error ? describeFailure(error) : coverageMessage,
  };
}
