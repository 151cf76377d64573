import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A row or card opts to be read by its text, which must then not be hidden behind a label. */
type TouchableProps = PressableProps &
  ({ accessibilityLabel: string } | { isLabelledByContent: true });

/** The base of every control: a label for screen readers, a pressed state and a 44 pt target. */
export function Touchable({
  className,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={clsx(
        'min-h-target min-w-target active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    />
  );
}
