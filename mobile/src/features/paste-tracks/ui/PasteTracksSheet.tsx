import { MAX_TRACK_TEXT_LENGTH, type ParsedTracks } from '@thirty-west/core/oceanic';
import type { ReactElement } from 'react';

import { Button, Sheet, Text, TextField } from '@/shared/ui';

import { usePasteTracks } from '../model/usePasteTracks';

/** Fixed, so that a long message scrolls inside the field and its error stays above the keyboard. */
const FIELD_STYLE = { height: 120 };

interface PasteTracksSheetProps {
  onAdded: (result: ParsedTracks) => void;
  onClose: () => void;
}

export function PasteTracksSheet({ onAdded, onClose }: PasteTracksSheetProps): ReactElement {
  const { text, changeText, addTracks, error, isSaving } = usePasteTracks();

  async function submitText(): Promise<void> {
    const result = await addTracks();
    if (result) onAdded(result);
  }

  return (
    <Sheet
      title="Paste a track message"
      onClose={onClose}
      footer={
        <Button
          label="Add tracks"
          isDisabled={text.trim() === ''}
          isBusy={isSaving}
          onPress={() => void submitText()}
        />
      }
    >
      <Text color="secondary">
        From a briefing, a NOTAM or an online event. North Atlantic and Pacific messages both work.
      </Text>
      <TextField
        label="Track message"
        placeholder="Include the lines with its valid times"
        multiline
        autoFocus
        autoCapitalize="characters"
        // One past the limit, so that a longer text is refused instead of being cut to fit.
        maxLength={MAX_TRACK_TEXT_LENGTH + 1}
        style={FIELD_STYLE}
        value={text}
        onChangeText={changeText}
        error={error}
      />
    </Sheet>
  );
}
