import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** Drawn as full from 1 up. */
  fraction: number;
  tone?: 'accent' | 'danger';
}

export function ProgressBar({
  accessibilityLabel,
  fraction,
  tone = 'accent',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-sm overflow-hidden rounded-full bg-fill"
    >
      <View
        className={clsx('h-full rounded-full', tone === 'danger' ? 'bg-danger' : 'bg-accent')}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
