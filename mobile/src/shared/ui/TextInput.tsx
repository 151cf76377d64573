import { clsx } from 'clsx';
import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { useColors } from '@/shared/theme';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** A themed input with no frame. Whatever frames it must show its focus. */
export function TextInput({
  className,
  ...inputProps
}: TextInputProps & { accessibilityLabel: string }): ReactElement {
  const colors = useColors();
  return (
    <NativeTextInput
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accent}
      className={clsx('min-w-0 p-0 text-text web:outline-none', className)}
      {...inputProps}
    />
  );
}
