import { normalizeAirportCode, reverseDraft } from '@thirty-west/core/plan';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';

import { useAirportSuggestions } from '@/entities/navigation';
import { IconButton } from '@/shared/ui';

import type { DraftFieldProps } from '../model/draftFieldProps';
import { AirportCodeField } from './AirportCodeField';
import { AirportSuggestions } from './AirportSuggestions';

type AirportRole = 'dep' | 'dest';

export function AirportPair({ draft, lookup, errors, onChange }: DraftFieldProps): ReactElement {
  const destinationRef = useRef<TextInput>(null);
  const [typingRole, setTypingRole] = useState<AirportRole | null>(null);
  const typedText = typingRole ? draft[`${typingRole}Text`].trim() : '';
  const { data: suggestions = [], isPlaceholderData } = useAirportSuggestions(typedText);
  // A complete code can also be a name: LIMA is in Italy, and Lima is in Peru.
  const isAmbiguous = suggestions.some(({ icao }) => icao !== normalizeAirportCode(typedText));
  const needsSuggestions = typingRole && typedText !== '' && (!lookup[typingRole] || isAmbiguous);

  function changeAirportText(role: AirportRole, text: string): void {
    setTypingRole(role);
    // An alternate belongs to the destination that it was chosen for.
    const alternateText = role === 'dest' && lookup.dest ? '' : draft.alternateText;
    onChange({ [`${role}Text`]: text, alternateText });
  }

  function selectAirport(role: AirportRole, icao: string): void {
    onChange({ [`${role}Text`]: icao });
    setTypingRole(null);
    if (role === 'dep' && draft.destText === '') destinationRef.current?.focus();
    else Keyboard.dismiss();
  }

  function renderField(role: AirportRole, label: string): ReactElement {
    const text = draft[`${role}Text`];
    const bestMatch = role === typingRole && !isPlaceholderData ? suggestions[0] : undefined;
    return (
      <AirportCodeField
        ref={role === 'dest' ? destinationRef : undefined}
        label={label}
        value={lookup[role]?.icao === text.toUpperCase() ? text.toUpperCase() : text}
        airportName={lookup[role]?.name}
        error={errors[role]}
        onChangeText={(newText) => changeAirportText(role, newText)}
        onSubmitEditing={() => bestMatch && selectAirport(role, bestMatch.icao)}
      />
    );
  }

  function swapAirports(): void {
    setTypingRole(null);
    onChange(reverseDraft(draft));
  }

  return (
    <>
      <View className="flex-row gap-sm">
        {renderField('dep', 'Departure')}
        <View className="pt-xl">
          <IconButton
            label="Swap departure and destination"
            icon="swap-horizontal"
            onPress={swapAirports}
          />
        </View>
        {renderField('dest', 'Destination')}
      </View>
      {needsSuggestions && (
        <AirportSuggestions text={typedText} onSelect={(icao) => selectAirport(typingRole, icao)} />
      )}
    </>
  );
}
