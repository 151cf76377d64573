import { formatDepartureTime, type ResolvedTrack } from '@thirty-west/core/oceanic';
import {
  checkTrack,
  createFlightInput,
  resolveDepartureTime,
  type PlanInputs,
  type TrackRemedy,
} from '@thirty-west/core/plan';
import type { RoutePoint } from '@thirty-west/core/route';
import { formatFlightLevel } from '@thirty-west/core/units';
import { computeRouteWinds, type WindForecast } from '@thirty-west/core/wind';
import { useMemo, type ReactElement } from 'react';

import { updateDraft } from '@/entities/plan';
import { Notice, type Action } from '@/shared/ui';

interface TrackConflictNoticesProps {
  inputs: PlanInputs;
  points: RoutePoint[];
  track: ResolvedTrack;
  forecast: WindForecast | undefined;
  now: Date;
  onReplan: () => void;
}

/** Flags each way in which the draft no longer fits its track, with the step that resolves it. */
export function TrackConflictNotices({
  inputs,
  points,
  track,
  forecast,
  now,
  onReplan,
}: TrackConflictNoticesProps): ReactElement[] {
  const conflicts = useMemo(() => {
    const departAt = resolveDepartureTime(inputs, now);
    const flightInput = createFlightInput(inputs, points);
    const winds = forecast ? computeRouteWinds(flightInput, departAt, forecast) : null;
    return checkTrack({ ...flightInput, winds, track, departAt }, now);
  }, [inputs, points, track, forecast, now]);

  function createAction(remedy: TrackRemedy): Action {
    switch (remedy.kind) {
      case 'REPLAN':
        return { label: 'Re-plan on current tracks', onPress: onReplan };
      case 'SET_CRUISE':
        return {
          label: `Cruise at ${formatFlightLevel(remedy.cruiseFt)}`,
          onPress: () => updateDraft({ manualCruiseFt: remedy.cruiseFt }),
        };
      case 'SET_DEPARTURE':
        return {
          label: `Depart ${formatDepartureTime(remedy.departAt, now)}`,
          onPress: () => updateDraft({ manualDepartAt: remedy.departAt.toISOString() }),
        };
    }
  }

  return conflicts.map(({ message, remedy }) => (
    <Notice
      key={message}
      tone="caution"
      message={message}
      action={createAction(remedy)}
      testID="plan-editor-track-conflict"
    />
  ));
}
