import { checkTrack, type FlightPlan } from '@thirty-west/core/plan';
import type { ReactElement } from 'react';

import { useNow } from '@/shared/services';
import { Notice } from '@/shared/ui';

interface SavedTrackNoticesProps {
  plan: FlightPlan;
  onReplan: () => void;
}

/** Says when a saved plan's track has expired or does not fit the flight. */
export function SavedTrackNotices({ plan, onReplan }: SavedTrackNoticesProps): ReactElement[] {
  const now = useNow();
  const { track } = plan;
  const conflicts = track
    ? checkTrack({ ...plan, track, departAt: new Date(plan.departAt) }, now)
    : [];
  return conflicts.map(({ message }) => (
    <Notice
      key={message}
      tone="caution"
      message={message}
      action={{ label: 'Re-plan on current tracks', onPress: onReplan }}
      testID="plan-summary-track-conflict"
    />
  ));
}
