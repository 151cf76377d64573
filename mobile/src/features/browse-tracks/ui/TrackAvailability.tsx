import { OCEAN_NAMES, type TrackSystem } from '@thirty-west/core/oceanic';
import { formatAge } from '@thirty-west/core/time';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactElement } from 'react';

import type { OceanTracksState } from '@/entities/tracks';
import { EmptyState, Notice } from '@/shared/ui';

/** The server reads each feed several times an hour. */
const STALE_FEED_HOURS = 2;

interface TrackAvailabilityProps {
  system: TrackSystem;
  state: OceanTracksState;
  now: Date;
  /** Whether other content follows even when there are no tracks. */
  isCompact: boolean;
  onRetry: () => void;
}

/** Says why tracks are missing or may be out of date. Renders nothing when they are current. */
export function TrackAvailability({
  system,
  state,
  now,
  isCompact,
  onRetry,
}: TrackAvailabilityProps): ReactElement | null {
  const Message = isCompact ? Notice : EmptyState;
  const retryAction = { label: 'Try again', onPress: onRetry };

  if (state.kind === 'loading') return null;
  if (state.kind === 'unavailable') {
    return (
      <Message
        icon="cloud-offline-outline"
        title="Tracks unavailable"
        message={`The ${OCEAN_NAMES[system]} tracks couldn’t be loaded. Check your connection, or paste a track message.`}
        action={retryAction}
      />
    );
  }

  const { tracks, updatedAt, hasRefreshFailed } = state;
  if (hasRefreshFailed) {
    const shownTracks = updatedAt
      ? `the tracks saved ${formatAge(updatedAt, now)}`
      : 'only pasted tracks';
    return (
      <Notice
        tone="caution"
        icon="cloud-offline-outline"
        message={`Couldn’t refresh. Showing ${shownTracks}.`}
        action={retryAction}
      />
    );
  }
  if (updatedAt && differenceInHours(now, updatedAt) >= STALE_FEED_HOURS) {
    return (
      <Notice
        tone="caution"
        message={`The ${OCEAN_NAMES[system]} feed last answered ${formatAge(updatedAt, now)}. If you have a newer track message, paste it.`}
      />
    );
  }
  if (tracks.length > 0) return null;
  return (
    <Message
      icon="git-network-outline"
      title="No tracks published"
      message={`There are no ${OCEAN_NAMES[system]} tracks right now, so flights cross on their own best route.`}
      action={{ ...retryAction, label: 'Check again' }}
    />
  );
}
