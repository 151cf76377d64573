import type { NamedPosition } from '@thirty-west/core/geo';
import {
  computeRouteProgress,
  createTrackedLegs,
  type RouteProgress,
  type SimSample,
} from '@thirty-west/core/simulator';
import { useMemo, useState } from 'react';

/** Carries the active leg from one sample to the next. Null without `waypoints`. */
export function useRouteProgress(
  waypoints: readonly NamedPosition[] | undefined,
  sample: SimSample,
): RouteProgress | null {
  const legs = useMemo(() => createTrackedLegs(waypoints ?? []), [waypoints]);
  const [latest, setLatest] = useState(() => ({
    legs,
    sample,
    progress: computeRouteProgress(legs, null, sample),
  }));
  if (latest.legs === legs && latest.sample === sample) return latest.progress;

  const progress = computeRouteProgress(
    legs,
    latest.legs === legs ? latest.progress : null,
    sample,
  );
  setLatest({ legs, sample, progress });
  return progress;
}
