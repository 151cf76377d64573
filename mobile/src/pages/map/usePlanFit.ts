import { useEffect, useEffectEvent } from 'react';

import type { FollowMode } from '@/features/track-flight';
import type { CameraControls } from '@/shared/map';
import { sampleGreatCircles, type Insets } from '@/shared/map/model';

import type { ShownPlan } from './useShownPlan';

/** Fits the route whenever a plan is opened or its route changes. Returns a way to do so again. */
export function usePlanFit(
  { plan, openRequest }: ShownPlan,
  controls: CameraControls,
  insetOptions: readonly Insets[],
  followMode: FollowMode,
): () => void {
  function fitPlan(): void {
    if (!plan) return;
    followMode.stopFollowing();
    const { alternate } = plan.airports;
    controls.fitPositions(
      sampleGreatCircles([...plan.waypoints, ...(alternate ? [alternate] : [])]),
      insetOptions,
    );
  }

  const handlePlanOpened = useEffectEvent(() => {
    // A plan that is only restored from storage does not take the camera from the aircraft.
    if (openRequest || !followMode.isFollowing) fitPlan();
  });
  useEffect(() => handlePlanOpened(), [plan?.waypoints, openRequest]);
  return fitPlan;
}
