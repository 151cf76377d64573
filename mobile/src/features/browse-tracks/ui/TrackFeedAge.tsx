import { formatAge } from '@thirty-west/core/time';
import type { ReactElement } from 'react';

import type { OceanTracksState } from '@/entities/tracks';
import { Text } from '@/shared/ui';

interface TrackFeedAgeProps {
  state: OceanTracksState;
  tmi?: string | null;
  now: Date;
}

/** "Updated 4 min ago" or "TMI 305 · 4 min ago", for a header. */
export function TrackFeedAge({ state, tmi, now }: TrackFeedAgeProps): ReactElement | null {
  if (state.kind !== 'ready' || state.updatedAt === null) return null;
  return (
    <Text size="hint" color="quiet" className="max-w-[38%] text-right">
      {`${tmi ? `TMI ${tmi} ·` : 'Updated'} ${formatAge(state.updatedAt, now)}`}
    </Text>
  );
}
