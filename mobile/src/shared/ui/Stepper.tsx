import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';

interface StepperProps {
  /** Completes "Decrease …" and "Increase …" for screen readers. */
  label: string;
  /** Need not be one of `steps`. Null disables both buttons. */
  value: number | null;
  /** Ascending. */
  steps: readonly number[];
  onChange: (value: number) => void;
}

export function Stepper({ label, value, steps, onChange }: StepperProps): ReactElement {
  const buttons = [
    {
      verb: 'Decrease',
      icon: 'remove',
      target: steps.findLast((step) => value !== null && step < value),
    },
    { verb: 'Increase', icon: 'add', target: steps.find((step) => value !== null && step > value) },
  ] as const;

  return (
    <View className="flex-row gap-sm">
      {buttons.map(({ verb, icon, target }) => (
        <IconButton
          key={verb}
          label={`${verb} ${label}`}
          icon={icon}
          isDisabled={target === undefined}
          onPress={() => target !== undefined && onChange(target)}
        />
      ))}
    </View>
  );
}
