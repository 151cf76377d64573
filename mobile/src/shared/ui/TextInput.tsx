import { clsx } from 'clsx';
import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { TYPE_SCALE, useColors } from '@/shared/theme';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

interface ThemedInputProps extends TextInputProps {
  accessibilityLabel: string;
  size: keyof typeof TYPE_SCALE;
  isFocused: boolean;
}

/** A themed input with no frame. Whatever frames it must show its focus. */
export function TextInput({
  size,
  isFocused,
  selectTextOnFocus,
  className,
  style,
  ...inputProps
}: ThemedInputProps): ReactElement {
  const colors = useColors();
  return (
    <NativeTextInput
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accent}
      // While this is set, Android selects a focused input's text again at its next layout.
      selectTextOnFocus={selectTextOnFocus && !isFocused}
      // A size class would add a line height, with which iOS draws an input's text off centre.
      style={[{ fontSize: TYPE_SCALE[size].fontSize }, style]}
      className={clsx('min-w-0 p-0 text-text web:outline-none', className)}
      {...inputProps}
    />
  );
}
