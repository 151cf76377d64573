import {
  formatTrackLevels,
  formatTrackName,
  formatTrackWindow,
  type ResolvedTrack,
} from '@thirty-west/core/oceanic';
import type { DraftRoute } from '@thirty-west/core/plan';
import type { ReactElement } from 'react';

import { FieldRow } from '@/shared/ui';

interface TrackFieldProps {
  route: DraftRoute | null;
  chosenTrack: ResolvedTrack | null;
  now: Date;
  onPress: () => void;
}

/** The editor's row for the plan's track, which opens the Oceanic tracks screen. */
export function TrackField({ route, chosenTrack, now, onPress }: TrackFieldProps): ReactElement {
  const hasOceanicRoute = route?.routeType === 'OCEANIC';
  const track = hasOceanicRoute ? route.track : chosenTrack;
  const emptyTitle = hasOceanicRoute ? 'Off the tracks' : 'Choose a track';
  return (
    <FieldRow
      icon="git-network-outline"
      title={track ? formatTrackName(track) : emptyTitle}
      hint={
        track
          ? `${formatTrackLevels(track)} · ${formatTrackWindow(track, now)}`
          : 'Compare tracks in the forecast wind'
      }
      hasChevron
      onPress={onPress}
      testID="plan-editor-track"
    />
  );
}
