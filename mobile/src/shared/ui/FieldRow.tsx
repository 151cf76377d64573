import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { ListRow, type ListRowProps } from './ListRow';

interface FieldRowProps extends ListRowProps {
  error?: string | null;
  /** Controls of their own beside the row, such as a stepper. */
  controls?: ReactNode;
  className?: string;
}

/** A form value in a bordered row, with its error below. */
export function FieldRow({ error, controls, className, ...rowProps }: FieldRowProps): ReactElement {
  return (
    <View className={className}>
      <View
        className={clsx(
          'flex-row items-center gap-sm rounded-control border px-card py-xxs',
          error ? 'border-danger' : 'border-line',
        )}
      >
        <View className="flex-1">
          <ListRow {...rowProps} />
        </View>
        {controls}
      </View>
      <FieldError message={error} />
    </View>
  );
}
