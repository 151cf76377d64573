import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** `rows` pads only the sides, for children that have their own height. */
  padding?: 'all' | 'rows' | 'none';
}

const PADDING_CLASSES = { all: 'p-card', rows: 'px-card', none: '' };

export function Card({ padding = 'all', className, ...viewProps }: CardProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card border border-line bg-page',
        PADDING_CLASSES[padding],
        className,
      )}
      {...viewProps}
    />
  );
}
