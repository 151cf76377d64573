import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  isSelected: boolean;
  isDisabled?: boolean;
  /** For a crowded row: less padding, plus a share of the row's spare width. */
  isCompact?: boolean;
  /** `checkbox` for a chip that toggles on its own. */
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected,
  isDisabled,
  isCompact = false,
  role = 'checkbox',
  ...touchableProps
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      className={clsx(
        'items-center justify-center rounded-full border',
        isCompact ? 'grow px-sm' : 'px-card',
        isSelected ? 'border-accent bg-accent' : 'border-line bg-page',
      )}
      {...touchableProps}
    >
      <Text size="detail" weight="semibold" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among chips, which wrap when the row is full. */
export function ChipGroup<const Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row flex-wrap gap-sm">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          isDisabled={option.isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
