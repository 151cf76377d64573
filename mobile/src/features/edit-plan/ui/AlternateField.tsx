import { findAircraft } from '@thirty-west/core/aircraft';
import { useState, type ReactElement } from 'react';

import { Button, FieldRow, Sheet, TextField } from '@/shared/ui';

import type { DraftFieldProps } from '../model/draftFieldProps';
import { AirportSuggestions } from './AirportSuggestions';
import { NearbyAlternates } from './NearbyAlternates';

function AlternateSheet({
  draft,
  lookup,
  units,
  onChange,
  onClose,
}: DraftFieldProps & { onClose: () => void }): ReactElement {
  const [text, setText] = useState('');
  const isSearching = text.trim() !== '';

  function selectAlternate(alternateText: string): void {
    onChange({ alternateText });
    onClose();
  }

  return (
    <Sheet
      title="Alternate airport"
      onClose={onClose}
      header={
        <TextField
          label="Search airports"
          isLabelHidden
          icon="search"
          placeholder="Code, city or name"
          value={text}
          onChangeText={setText}
        />
      }
      footer={
        draft.alternateText !== '' && (
          <Button
            variant="secondary"
            label="Remove alternate"
            onPress={() => selectAlternate('')}
          />
        )
      }
    >
      {isSearching && <AirportSuggestions text={text} onSelect={selectAlternate} />}
      {!isSearching && lookup.dest && (
        <NearbyAlternates
          dest={lookup.dest}
          aircraft={findAircraft(draft.aircraftId ?? '')}
          units={units}
          onSelect={selectAlternate}
        />
      )}
    </Sheet>
  );
}

export function AlternateField(props: DraftFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldRow
        icon="git-branch-outline"
        title={props.draft.alternateText || 'None'}
        hint="Alternate"
        error={props.errors.alternate}
        className="flex-1"
        onPress={() => setIsOpen(true)}
        testID="plan-editor-alternate"
      />
      {isOpen && <AlternateSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
