import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/shared/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Important, because Tailwind orders `Touchable`'s `min-h-target` after `min-h-button`. */
const BLOCK = '!min-h-button rounded-control px-md';

const VARIANTS = {
  primary: { className: `${BLOCK} bg-accent`, color: 'onAccent', size: 'value' },
  secondary: { className: `${BLOCK} border border-line bg-page`, color: 'text', size: 'value' },
  danger: { className: `${BLOCK} bg-danger`, color: 'onAccent', size: 'value' },
  plain: { className: BLOCK, color: 'secondary', size: 'value' },
  pill: { className: 'rounded-full bg-accent px-lg', color: 'onAccent', size: 'detail' },
  text: { className: '', color: 'accent', size: 'detail' },
} as const;

/** What a component needs to offer one button. */
export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  className,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { color, size, className: variantClassName } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={clsx(
        'flex-row items-center justify-center gap-xs py-xs',
        variantClassName,
        className,
      )}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size="md" color={color} />}
      <Text size={size} weight="bold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
