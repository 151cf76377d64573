import { useEffect, useEffectEvent } from 'react';

import type { CameraControls } from '@/shared/map';
import { sampleGreatCircles, type Insets } from '@/shared/map/model';

import type { ShownPlan } from './useShownPlan';

/** Fits the route whenever a plan is opened or its route changes. Returns a way to do so again. */
export function usePlanFit(
  { plan, openRequest }: ShownPlan,
  controls: CameraControls,
  insets: Insets,
): () => void {
  function fitPlan(): void {
    if (!plan) return;
    const { alternate } = plan.airports;
    controls.fitPositions(
      sampleGreatCircles([...plan.waypoints, ...(alternate ? [alternate] : [])]),
      insets,
    );
  }

  const handlePlanOpened = useEffectEvent(fitPlan);
  useEffect(() => handlePlanOpened(), [plan?.waypoints, openRequest]);
  return fitPlan;
}
