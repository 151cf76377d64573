import { formatAge } from '@thirty-west/core/time';
import type { ReactElement } from 'react';

import type { OceanTracksState } from '@/entities/tracks';
import { Text } from '@/shared/ui';

interface TrackFeedAgeProps {
  state: OceanTracksState;
  tmi?: string | null;
  now: Date;
}

/** For a header: "TMI 305 · 4 min ago", or "Updated" over "4 min ago", which fits beside a tab title. */
export function TrackFeedAge({ state, tmi, now }: TrackFeedAgeProps): ReactElement | null {
  if (state.kind !== 'ready' || state.updatedAt === null) return null;
  return (
    <Text size="hint" color="quiet" className="max-w-[38%] text-right">
      {tmi ? `TMI ${tmi} · ` : 'Updated\n'}
      {formatAge(state.updatedAt, now)}
    </Text>
  );
}
