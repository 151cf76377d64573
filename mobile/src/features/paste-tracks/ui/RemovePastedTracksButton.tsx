import { formatTrackName, getTrackKey, type OceanicTrack } from '@thirty-west/core/oceanic';
import { useState, type ReactElement } from 'react';

import { pastedTracksDocument } from '@/entities/tracks';
import { useUpdateStoredDocument } from '@/shared/storage';
import { Button, Confirmation } from '@/shared/ui';

/** Removes the pasted tracks among `tracks`, after asking. Renders nothing when there are none. */
export function RemovePastedTracksButton({
  tracks,
}: {
  tracks: readonly OceanicTrack[];
}): ReactElement | null {
  const {
    mutate: updateTracks,
    isPending,
    isError,
  } = useUpdateStoredDocument(pastedTracksDocument);
  const [isConfirming, setIsConfirming] = useState(false);
  const pastedTracks = tracks.filter(({ source }) => source === 'PASTED');
  const [firstTrack, secondTrack] = pastedTracks;
  if (!firstTrack) return null;
  const subject = secondTrack
    ? `${pastedTracks.length} pasted tracks`
    : `pasted ${formatTrackName(firstTrack)}`;

  function removeTracks(): void {
    const removedKeys = new Set(pastedTracks.map(getTrackKey));
    updateTracks(
      (storedTracks) => storedTracks.filter((track) => !removedKeys.has(getTrackKey(track))),
      {
        onSuccess: () => setIsConfirming(false),
      },
    );
  }

  return (
    <>
      <Button
        variant="text"
        icon="trash-outline"
        label={`Remove ${subject}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Confirmation
          icon="trash-outline"
          title={`Remove ${subject}?`}
          message="Saved plans keep their own copy of a track."
          confirmLabel="Remove"
          isBusy={isPending}
          error={isError ? 'Couldn’t remove that. Try again.' : null}
          onConfirm={removeTracks}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
