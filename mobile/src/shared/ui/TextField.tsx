import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useAutoFocus } from './useAutoFocus';

export interface TextFieldProps extends Omit<TextInputProps, 'ref'> {
  label: string;
  /** For a search field, whose icon and placeholder say what it is. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** A unit shown after the text. */
  suffix?: string;
  error?: string | null;
}

export function selectFieldBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-line';
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  suffix,
  error,
  autoFocus = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const autoFocusProps = useAutoFocus(autoFocus);
  return (
    <View className={className}>
      {!isLabelHidden && (
        <Text size="hint" color="quiet" className="pb-xs" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'min-h-button flex-row items-center gap-sm rounded-control border bg-page px-card',
          selectFieldBorderClass(Boolean(error), isFocused),
        )}
      >
        {icon && <Icon name={icon} size="md" />}
        <TextInput
          accessibilityLabel={label}
          size="value"
          isFocused={isFocused}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx('min-h-target flex-1 font-medium', inputProps.multiline && 'py-md')}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...autoFocusProps}
          {...inputProps}
        />
        {suffix ? <Text color="quiet">{suffix}</Text> : null}
      </View>
      <FieldError message={error} />
    </View>
  );
}
