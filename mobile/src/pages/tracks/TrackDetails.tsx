import { getSourcedTrackKey, getTrackStatus, type ResolvedTrack } from '@thirty-west/core/oceanic';
import type { ReactElement } from 'react';

import type { OceanTracksState } from '@/entities/tracks';
import { TrackDetailsSheet } from '@/features/inspect-track';
import { RemovePastedTracksButton } from '@/features/paste-tracks';
import { Button } from '@/shared/ui';

interface TrackDetailsProps {
  state: OceanTracksState;
  /** The sheet is open while this names one of the ocean's tracks. */
  trackKey: string | null;
  now: Date;
  /** Omitted where tracks are chosen from the ranked list instead. */
  onPlanFlight?: (track: ResolvedTrack) => void;
  onClose: () => void;
}

export function TrackDetails({
  state,
  trackKey,
  now,
  onPlanFlight,
  onClose,
}: TrackDetailsProps): ReactElement | null {
  const tracks = state.kind === 'ready' ? state.tracks : [];
  const track = tracks.find((candidate) => getSourcedTrackKey(candidate) === trackKey);
  if (!track) return null;

  const isFlyable = track.unplaced.length === 0 && getTrackStatus(track, now) !== 'EXPIRED';
  const footer = (onPlanFlight || track.source === 'PASTED') && (
    <>
      {onPlanFlight && (
        <Button
          label={`Plan a flight on track ${track.id}`}
          isDisabled={!isFlyable}
          onPress={() => {
            onClose();
            onPlanFlight(track);
          }}
        />
      )}
      <RemovePastedTracksButton tracks={[track]} />
    </>
  );
  return <TrackDetailsSheet track={track} now={now} footer={footer} onClose={onClose} />;
}
