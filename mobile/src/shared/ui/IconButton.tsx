import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import type { ColorName } from '@/shared/theme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  variant?: 'circle' | 'plain';
  isDisabled?: boolean;
}

/** `label` is for screen readers only. */
export function IconButton({
  label,
  icon,
  color = 'text',
  variant = 'circle',
  isDisabled,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      className={clsx(
        'h-target w-target items-center justify-center rounded-full',
        variant === 'circle' && 'border border-line bg-page',
      )}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={variant === 'circle' ? 'md' : 'xl'} />
    </Touchable>
  );
}
