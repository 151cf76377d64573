import {
  createPastedTrack,
  MAX_TRACK_COUNT,
  mergeTracks,
  parseTrackText,
  type ParsedTracks,
} from '@thirty-west/core/oceanic';
import { useState } from 'react';
import { create } from 'zustand';

import { pastedTracksDocument } from '@/entities/tracks';
import { useServices } from '@/shared/services';
import { useStoredDocument, useUpdateStoredDocument } from '@/shared/storage';

import { summarizeProblems } from './summarizeProblems';

/** Outlives the sheet, so that closing it by accident loses nothing. */
const usePastedTextStore = create(() => ({ text: '' }));

interface TrackPasting {
  text: string;
  changeText: (text: string) => void;
  /** Resolves to null, and sets `error`, when no track was stored. */
  addTracks: () => Promise<ParsedTracks | null>;
  error: string | null;
  isSaving: boolean;
}

export function usePasteTracks(): TrackPasting {
  const { clock } = useServices();
  const { text } = usePastedTextStore();
  const { data: storedTracks = [] } = useStoredDocument(pastedTracksDocument);
  const { mutateAsync: updateTracks, isPending } = useUpdateStoredDocument(pastedTracksDocument);
  const [error, setError] = useState<string | null>(null);

  function changeText(newText: string): void {
    usePastedTextStore.setState({ text: newText });
    setError(null);
  }

  function reportError(message: string): null {
    setError(message);
    return null;
  }

  async function addTracks(): Promise<ParsedTracks | null> {
    const now = clock.now();
    const parsed = parseTrackText(text, now);
    if (parsed.tracks.length === 0) return reportError(summarizeProblems(parsed.problems));

    const newTracks = parsed.tracks.map((track) => createPastedTrack(track, now));
    if (mergeTracks(storedTracks, newTracks).length > MAX_TRACK_COUNT) {
      return reportError(
        `You can keep ${MAX_TRACK_COUNT} pasted tracks. Remove the earlier ones first.`,
      );
    }
    try {
      await updateTracks((currentTracks) => mergeTracks(currentTracks, newTracks));
    } catch {
      return reportError(
        'Couldn’t save the tracks. Check that the device has free space, then try again.',
      );
    }
    changeText('');
    return parsed;
  }

  return { text, changeText, addTracks, error, isSaving: isPending };
}
