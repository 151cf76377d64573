import { findAircraft } from '@thirty-west/core/aircraft';
import { computeDistanceNm } from '@thirty-west/core/geo';
import { formatDistance } from '@thirty-west/core/units';
import { useState, type ReactElement } from 'react';

import { Button, FieldRow, SearchField, Sheet } from '@/shared/ui';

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
        <SearchField
          label="Search airports"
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

/** The distance reveals an alternate that was chosen for an earlier destination. */
function formatAlternateHint({ lookup: { dest, alternate }, units }: DraftFieldProps): string {
  if (!dest || !alternate) return 'Alternate';
  return `Alternate · ${formatDistance(computeDistanceNm(dest, alternate), units)}`;
}

export function AlternateField(props: DraftFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldRow
        icon="git-branch-outline"
        title={props.draft.alternateText || 'None'}
        hint={formatAlternateHint(props)}
        error={props.errors.alternate}
        className="flex-1"
        onPress={() => setIsOpen(true)}
        testID="plan-editor-alternate"
      />
      {isOpen && <AlternateSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
