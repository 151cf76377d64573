import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapPlan } from '@/entities/plan';
import type { FollowMode } from '@/features/track-flight';
import type { CameraControls } from '@/shared/map';
import { sampleGreatCircles, type Insets } from '@/shared/map/model';

/** Fits the route whenever a plan is opened or its route changes. Returns a way to do so again. */
export function usePlanFit(
  { plan, openCount }: MapPlan,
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

  const handledOpenCountRef = useRef(0);
  const handlePlanChange = useEffectEvent(() => {
    const isNewlyOpened = openCount > handledOpenCountRef.current;
    handledOpenCountRef.current = openCount;
    // A plan that is only restored, exported or edited does not end follow mode.
    if (isNewlyOpened || !followMode.isFollowing) fitPlan();
  });
  useEffect(() => handlePlanChange(), [plan?.waypoints, openCount]);
  return fitPlan;
}
