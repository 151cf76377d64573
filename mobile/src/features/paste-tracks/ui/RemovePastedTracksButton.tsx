import { formatTrackName, getTrackKey, type OceanicTrack } from '@thirty-west/core/oceanic';
import { useState, type ReactElement } from 'react';

import { pastedTracksDocument } from '@/entities/tracks';
import { useUpdateStoredDocument } from '@/shared/storage';
import { Button, Confirmation, Notice } from '@/shared/ui';

interface RemovePastedTracksButtonProps {
  tracks: readonly OceanicTrack[];
}

/** Removes the pasted tracks among `tracks`, asking first when there are several. */
export function RemovePastedTracksButton({
  tracks,
}: RemovePastedTracksButtonProps): ReactElement | null {
  const {
    mutate: updateTracks,
    isPending,
    isError,
  } = useUpdateStoredDocument(pastedTracksDocument);
  const [isConfirming, setIsConfirming] = useState(false);
  const pastedTracks = tracks.filter(({ source }) => source === 'PASTED');
  if (!pastedTracks[0]) return null;
  const hasSeveral = pastedTracks.length > 1;
  const subject = hasSeveral
    ? `${pastedTracks.length} pasted tracks`
    : `pasted ${formatTrackName(pastedTracks[0])}`;

  function removeTracks(): void {
    const removedKeys = new Set(pastedTracks.map(getTrackKey));
    setIsConfirming(false);
    updateTracks((storedTracks) =>
      storedTracks.filter((track) => !removedKeys.has(getTrackKey(track))),
    );
  }

  return (
    <>
      {isError && <Notice tone="danger" message={`Couldn’t remove the ${subject}. Try again.`} />}
      <Button
        variant="text"
        icon="trash-outline"
        label={`Remove ${subject}`}
        isBusy={isPending}
        onPress={hasSeveral ? () => setIsConfirming(true) : removeTracks}
      />
      {isConfirming && (
        <Confirmation
          icon="trash-outline"
          title={`Remove ${subject}?`}
          message="Saved plans keep their own copy of a track."
          confirmLabel="Remove"
          onConfirm={removeTracks}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
