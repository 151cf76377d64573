import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  FieldError,
  MAX_SEARCH_LENGTH,
  selectFieldBorderClass,
  Text,
  TextInput,
  type TextInputProps,
} from '@/shared/ui';

interface AirportCodeFieldProps extends Pick<
  TextInputProps,
  'ref' | 'onChangeText' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  airportName: string | undefined;
  error: string | null;
}

export function AirportCodeField({
  label,
  value,
  airportName,
  error,
  ...inputProps
}: AirportCodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const visibleError = value === '' ? null : error;

  return (
    <View className="flex-1">
      <View
        className={clsx(
          'rounded-control border px-card py-sm',
          selectFieldBorderClass(!isFocused && visibleError !== null, isFocused),
        )}
      >
        <Text size="hint" color="quiet" className="pt-xxs" aria-hidden>
          {label}
        </Text>
        <TextInput
          accessibilityLabel={label}
          size="code"
          isFocused={isFocused}
          value={value}
          placeholder="ICAO"
          autoCapitalize="characters"
          maxLength={MAX_SEARCH_LENGTH}
          selectTextOnFocus={airportName !== undefined}
          className="z-10 -my-sm min-h-target font-bold"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        <Text size="hint" color="quiet" className="pb-xxs" numberOfLines={1}>
          {airportName ?? 'Code or city'}
        </Text>
      </View>
      {/* While the field has focus its text may be incomplete, so the message is styled as a hint. */}
      {isFocused && visibleError ? (
        <Text size="hint" weight="bold" color="quiet" className="pt-xs">
          {visibleError}
        </Text>
      ) : (
        <FieldError message={visibleError} />
      )}
    </View>
  );
}
